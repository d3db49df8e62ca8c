import { groupBy, memoize } from "../collections";
import { type Task, TASK_STATUSES, type TaskStatus } from "../records";

export const MAX_DONE_UNFOLDED = 10;

export interface TaskItem {
  kind: "task";
  id: string;
  task: Task;
}

export type TaskListRow = TaskItem | { kind: "heading"; id: TaskStatus; count: number };

/** An unchanged task keeps its item, so a list can skip its row. */
export const taskItem = memoize((task: Task): TaskItem => ({ kind: "task", id: task.id, task }));

/** One project's tasks by status, each followed by its subtasks. */
export function groupTasks(tasks: readonly Task[], showDone: boolean): TaskListRow[] {
  const byStatus = groupBy(tasks, (task) => (task.parentTaskId === null ? task.status : null));
  const byParent = groupBy(tasks, (task) => task.parentTaskId);
  const rows: TaskListRow[] = [];
  const add = (task: Task): void => {
    rows.push(taskItem(task));
    byParent.get(task.id)?.forEach(add);
  };
  for (const status of TASK_STATUSES) {
    const group = byStatus.get(status);
    if (!group) continue;
    rows.push({ kind: "heading", id: status, count: group.length });
    if (status !== "done" || showDone) group.forEach(add);
  }
  return rows;
}
