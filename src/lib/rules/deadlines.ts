import { openTasksDue } from "../data/queries";
import type { Workspace } from "../data/workspace";
import { dayEnd, MINUTE_MS } from "../dates/days";
import type { Day, Project, Task } from "../records";
import { isOngoing } from "./projects";

/** The last instant at which a task is on time. An undated task is never late. */
export function deadlineOf({ dueAt, hasDueTime }: Task): number {
  if (dueAt === null) return Number.MAX_SAFE_INTEGER;
  return hasDueTime ? dueAt : dayEnd(dueAt);
}

export function isTaskOverdue(task: Task, now: number): boolean {
  return task.status !== "done" && deadlineOf(task) < now;
}

export function isProjectOverdue(project: Project, today: Day): boolean {
  return isOngoing(project) && project.dueDate !== null && project.dueDate < today;
}

/** When the passing of time can next change a screen: on the minute, or at a deadline before it. */
export function nextRefresh(workspace: Workspace, now: number): number {
  return openTasksDue(workspace, "instant").reduce(
    (soonest, task) => (deadlineOf(task) >= now ? Math.min(soonest, deadlineOf(task) + 1) : soonest),
    (Math.floor(now / MINUTE_MS) + 1) * MINUTE_MS,
  );
}
