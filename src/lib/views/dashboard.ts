import { maxBy, sumOf } from "../collections";
import {
  allProjects,
  entriesBetween,
  openTasksDue,
  prominentTasks,
  runningEntry,
  tasksOfProject,
} from "../data/queries";
import type { Workspace } from "../data/workspace";
import { addDays, DAY_MS, dayEnd, dayOf } from "../dates/days";
import { type Day, PRIORITIES, type Project, type Task, type TimeEntry } from "../records";
import { deadlineOf } from "../rules/deadlines";
import { isOngoing } from "../rules/projects";
import { isOpen } from "../rules/tasks";
import { minutesOf } from "../rules/time-entries";
import { partsInRange, splitByDay } from "./day-parts";

export const DASHBOARD_ROWS = 5;
export const URGENT_DAYS = 7;
export const DEADLINE_DAYS = 30;

export interface Agenda {
  /** All of them, most pressing first. */
  urgent: Task[];
  overdueCount: number;
  /** Fills the rows that urgent tasks leave spare. */
  upNext: Task[];
}

const rank = (task: Task): number => PRIORITIES.indexOf(task.priority);
const begun = (task: Task): number => Number(task.status === "in_progress");

function inProjects(
  workspace: Workspace,
  wanted: (project: Project) => boolean,
): (record: { projectId: string }) => boolean {
  const ids = new Set(
    allProjects(workspace)
      .filter(wanted)
      .map((project) => project.id),
  );
  return (record) => ids.has(record.projectId);
}

function upNext(workspace: Workspace, urgent: readonly Task[]): Task[] {
  if (urgent.length >= DASHBOARD_ROWS) return [];
  return prominentTasks(workspace)
    .filter(inProjects(workspace, (project) => project.status === "active"))
    .filter((task) => !urgent.includes(task))
    .sort(
      (a, b) =>
        begun(b) - begun(a) || rank(b) - rank(a) || a.createdAt - b.createdAt || a.sortOrder - b.sortOrder,
    )
    .slice(0, DASHBOARD_ROWS - urgent.length);
}

export function agenda(workspace: Workspace, now: number): Agenda {
  const lastDay = addDays(dayOf(now), URGENT_DAYS);
  const dueBy = (kind: "day" | "instant", limit: number): Task[] =>
    openTasksDue(workspace, kind).filter(({ dueAt }) => dueAt !== null && dueAt <= limit);
  const dated = [...dueBy("day", lastDay), ...dueBy("instant", dayEnd(lastDay))]
    .filter(inProjects(workspace, isOngoing))
    .map((task) => ({ task, deadline: deadlineOf(task) }))
    .sort(
      (a, b) => a.deadline - b.deadline || rank(b.task) - rank(a.task) || a.task.createdAt - b.task.createdAt,
    );
  const urgent = dated.map(({ task }) => task);
  return {
    urgent,
    overdueCount: dated.filter(({ deadline }) => deadline < now).length,
    upNext: upNext(workspace, urgent),
  };
}

/** Soonest first, so missed deadlines stay at the top. */
export function upcomingDeadlines(workspace: Workspace, today: Day): (Project & { dueDate: Day })[] {
  return allProjects(workspace)
    .filter((project): project is Project & { dueDate: Day } => project.dueDate !== null)
    .filter((project) => isOngoing(project) && project.dueDate <= addDays(today, DEADLINE_DAYS))
    .sort((a, b) => a.dueDate - b.dueDate);
}

/** Includes the running timer's part since midnight. */
export function minutesToday(workspace: Workspace, now: number): number {
  const today = dayOf(now);
  const isOnDashboard = inProjects(workspace, isOngoing);
  const parts = partsInRange(workspace, { from: today, to: today }).filter((part) =>
    isOnDashboard(part.entry),
  );
  const running = runningEntry(workspace);
  if (running && running.startedAt < now) {
    const soFar = { ...running, endedAt: now };
    parts.push(...splitByDay({ ...soFar, minutes: minutesOf(soFar) }, { from: today, to: today }));
  }
  return sumOf(parts, (part) => part.minutes);
}

/** The last timed task that is still open. */
export function resumableTask(workspace: Workspace, now: number): Task | undefined {
  const isOnDashboard = inProjects(workspace, isOngoing);
  const latestIn = (entries: readonly TimeEntry[]): Task | undefined => {
    const resumable = entries.filter((entry) => {
      const task = workspace.tasks.get(entry.taskId);
      return task && isOpen(task) && isOnDashboard(task);
    });
    return workspace.tasks.get(maxBy(resumable, (entry) => entry.startedAt)?.taskId);
  };
  // The answer is nearly always in the last week, which spares a pass over years of entries.
  return (
    latestIn(entriesBetween(workspace, now - 7 * DAY_MS, now + DAY_MS)) ??
    latestIn(workspace.timeEntries.all())
  );
}

/** The ongoing project that was last given a task, or was made since. */
export function lastUsedProject(workspace: Workspace): Project | undefined {
  return maxBy(allProjects(workspace).filter(isOngoing), (project) =>
    tasksOfProject(workspace, project.id).reduce(
      (latest, task) => Math.max(latest, task.createdAt),
      project.createdAt,
    ),
  );
}
