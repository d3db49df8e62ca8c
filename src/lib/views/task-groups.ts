import { groupBy } from "../collections";
import { type Task, TASK_STATUSES, type TaskStatus } from "../records";

export const MAX_DONE_UNFOLDED = 10;

export type TaskListRow =
  | { kind: "heading"; key: string; status: TaskStatus; count: number }
  | { kind: "task"; key: string; task: Task };

/** One project's tasks by status, each followed by its subtasks. */
export function groupTasks(tasks: readonly Task[], showDone: boolean): TaskListRow[] {
  const byStatus = groupBy(tasks, (task) => (task.parentTaskId === null ? task.status : null));
  const byParent = groupBy(tasks, (task) => task.parentTaskId);
  const rows: TaskListRow[] = [];
  const add = (task: Task): void => {
    rows.push({ kind: "task", key: task.id, task });
    byParent.get(task.id)?.forEach(add);
  };
  for (const status of TASK_STATUSES) {
    const group = byStatus.get(status);
    if (!group) continue;
    rows.push({ kind: "heading", key: status, status, count: group.length });
    if (status !== "done" || showDone) group.forEach(add);
  }
  return rows;
}
