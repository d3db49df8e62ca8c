import type { ReactNode } from "react";
import { useActions, useRecords } from "@/hooks/useStore";
import type { Task } from "@/lib/records";
import { describeMove } from "@/lib/views/task-text";
import { ProjectPicker } from "../projects/ProjectPicker";

export function MoveTaskDialog({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { moveTask } = useActions();
  const message = useRecords((workspace) => describeMove(workspace, task));
  return (
    <ProjectPicker
      title="Move to which project?"
      message={message}
      exceptId={task.projectId}
      onPick={(projectId) => moveTask(task.id, projectId)}
      onClose={onClose}
    />
  );
}
