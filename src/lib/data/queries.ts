import { memoize, sumOf } from "../collections";
import { DAY_MS } from "../dates/days";
import type { ChecklistItem, ConversionTarget, Idea, Project, Task, TimeEntry } from "../records";
import type { Index, Table } from "./table";
import type { Workspace } from "./workspace";

const WEEK_MS = 7 * DAY_MS;
const weekNumber = (instant: number): number => Math.floor(instant / WEEK_MS);

const byProject: Index<{ projectId: string | null }> = (row) => row.projectId;
const byTask: Index<{ taskId: string | null }> = (row) => row.taskId;
const byParent: Index<Task> = (task) => task.parentTaskId;
const byTarget: Index<Idea> = (idea) => idea.convertedToId && `${idea.convertedToType} ${idea.convertedToId}`;
const byOpenDueKind: Index<Task> = (task) => {
  if (task.status === "done" || task.dueAt === null) return null;
  return task.hasDueTime ? "instant" : "day";
};
const byProminence: Index<Task> = ({ status, priority }) =>
  status === "in_progress" || (status === "todo" && (priority === "urgent" || priority === "high"))
    ? "prominent"
    : null;
const byWeekDone: Index<Task> = (task) =>
  task.status === "done" && task.completedAt !== null ? weekNumber(task.completedAt) : null;
const byWeekStarted: Index<TimeEntry> = ({ startedAt, endedAt }) => {
  if (endedAt === null) return "running";
  return endedAt - startedAt > WEEK_MS ? "over a week" : weekNumber(startedAt);
};

type Ordered = { sortOrder: number };
const sorted = memoize((rows: readonly Ordered[]) => [...rows].sort((a, b) => a.sortOrder - b.sortOrder));
const inOrder = <Row extends Ordered>(rows: readonly Row[]): readonly Row[] => sorted(rows) as Row[];

function inWeeks<Row extends { id: string }>(
  table: Table<Row>,
  index: Index<Row>,
  from: number,
  to: number,
): Row[] {
  const weeks: (readonly Row[])[] = [];
  for (let week = weekNumber(from); week <= weekNumber(to); week++) weeks.push(table.where(index, week));
  return weeks.flat();
}

/** `rows` must be in order. */
export function nextSortOrder(rows: readonly Ordered[]): number {
  return (rows[rows.length - 1]?.sortOrder ?? -1) + 1;
}

export function allProjects(workspace: Workspace): readonly Project[] {
  return inOrder(workspace.projects.all());
}

/** Subtasks included. */
export function tasksOfProject(workspace: Workspace, projectId: string): readonly Task[] {
  return inOrder(workspace.tasks.where(byProject, projectId));
}

export function subtasksOf(workspace: Workspace, taskId: string): readonly Task[] {
  return inOrder(workspace.tasks.where(byParent, taskId));
}

export function withSubtasks(workspace: Workspace, task: Task): Task[] {
  return [task, ...subtasksOf(workspace, task.id)];
}

export function checklistOf(workspace: Workspace, taskId: string): readonly ChecklistItem[] {
  return inOrder(workspace.checklistItems.where(byTask, taskId));
}

export function openTasksDue(workspace: Workspace, kind: "day" | "instant"): readonly Task[] {
  return workspace.tasks.where(byOpenDueKind, kind);
}

/** Open tasks that are in progress, urgent or high. */
export function prominentTasks(workspace: Workspace): readonly Task[] {
  return workspace.tasks.where(byProminence, "prominent");
}

/** Holds at least every task completed between the two instants. */
export function tasksDoneAround(workspace: Workspace, from: number, to: number): Task[] {
  return inWeeks(workspace.tasks, byWeekDone, from, to);
}

export function ideasOfProject(workspace: Workspace, projectId: string): readonly Idea[] {
  return workspace.ideas.where(byProject, projectId);
}

export function ideasConvertedTo(workspace: Workspace, type: ConversionTarget, id: string): readonly Idea[] {
  return workspace.ideas.where(byTarget, `${type} ${id}`);
}

export function conversionTarget(workspace: Workspace, idea: Idea): Project | Task | undefined {
  if (idea.convertedToType === null) return undefined;
  return workspace[`${idea.convertedToType}s`].get(idea.convertedToId);
}

export function entriesOfProject(workspace: Workspace, projectId: string): readonly TimeEntry[] {
  return workspace.timeEntries.where(byProject, projectId);
}

export function entriesOfTask(workspace: Workspace, taskId: string): readonly TimeEntry[] {
  return workspace.timeEntries.where(byTask, taskId);
}

export function entriesWithSubtasks(workspace: Workspace, task: Task): TimeEntry[] {
  return withSubtasks(workspace, task).flatMap(({ id }) => entriesOfTask(workspace, id));
}

export function runningEntries(workspace: Workspace): readonly TimeEntry[] {
  return workspace.timeEntries.where(byWeekStarted, "running");
}

export function runningEntry(workspace: Workspace): TimeEntry | undefined {
  return runningEntries(workspace)[0];
}

/** Finished entries that touch the time between two instants. */
export function entriesBetween(workspace: Workspace, from: number, to: number): TimeEntry[] {
  return inWeeks(workspace.timeEntries, byWeekStarted, from - WEEK_MS, to)
    .concat(workspace.timeEntries.where(byWeekStarted, "over a week"))
    .filter(({ startedAt, endedAt }) => startedAt <= to && endedAt !== null && endedAt >= from);
}

export const totalMinutes = memoize((entries: readonly TimeEntry[]): number =>
  sumOf(entries, (entry) => entry.minutes),
);
