import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useGo } from "@/hooks/useGo";
import { useActions, useAppState } from "@/hooks/useStore";
import { LABELS } from "@/lib/labels";
import type { Task } from "@/lib/records";
import { isTaskOverdue } from "@/lib/rules/deadlines";
import { isOpen } from "@/lib/rules/tasks";
import { describeTask, locateTask } from "@/lib/views/task-text";
import { PRIORITY_TONES, SPACE } from "@/theme/tokens";
import { Badge } from "../basics/Badge";
import { Row } from "../basics/Row";
import { Tick } from "../basics/Tick";

interface Props {
  task: Task;
  /** The list that the row is in. */
  within: "project" | "parent" | "agenda" | "search";
  /** Ticking takes the row out of sight, so a toast offers to reopen it. */
  leavesWhenDone?: boolean;
}

export const TaskRow = memo(function TaskRow({
  task,
  within,
  leavesWhenDone = within === "agenda",
}: Props): ReactNode {
  const go = useGo();
  const { setTaskStatus } = useActions();
  const isAmongProjects = within === "agenda" || within === "search";
  const { details, color, isOverdue } = useAppState(({ visible, format, now }) => ({
    details: (isAmongProjects ? locateTask : describeTask)(visible, task, format),
    color: isAmongProjects ? visible.projects.get(task.projectId)?.color : undefined,
    isOverdue: isTaskOverdue(task, now),
  }));
  const tick = (done: boolean): void => void setTaskStatus(task.id, done ? "done" : "todo", leavesWhenDone);

  return (
    <Row
      title={task.title}
      tone={isOpen(task) ? "text" : "secondary"}
      details={details}
      detailsColor={color}
      control={<Tick label={task.title} checked={!isOpen(task)} onChange={tick} />}
      onPress={() => go.to("Task", { id: task.id })}
      style={within === "project" && task.parentTaskId !== null && styles.nested}
    >
      {isOverdue ? (
        <Badge label="Overdue" tone="danger" />
      ) : (
        isOpen(task) &&
        task.priority !== "none" && (
          <Badge label={LABELS[task.priority]} tone={PRIORITY_TONES[task.priority]} />
        )
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  nested: { paddingLeft: SPACE.xxxl + SPACE.sm },
});
