import type { ReactNode } from "react";
import { useRecords } from "@/hooks/useStore";
import { subtasksOf } from "@/lib/data/queries";
import type { Task } from "@/lib/records";
import { PagedCard } from "../basics/PagedCard";
import { AddableSection } from "./AddableSection";
import { TaskQuickAdd } from "./TaskQuickAdd";
import { TaskRow } from "./TaskRow";

export function Subtasks({ parent }: { parent: Task }): ReactNode {
  const subtasks = useRecords((workspace) => subtasksOf(workspace, parent.id));
  const field = <TaskQuickAdd projectId={parent.projectId} parentTaskId={parent.id} autoFocus />;
  return (
    <AddableSection
      icon="git-branch"
      title="Subtasks"
      noun="subtask"
      hint="Split the task into steps with their own dates."
      field={field}
    >
      {subtasks.length > 0 && (
        <PagedCard items={subtasks} firstPage={30}>
          {(shown) => shown.map((task) => <TaskRow key={task.id} task={task} within="parent" />)}
        </PagedCard>
      )}
    </AddableSection>
  );
}
