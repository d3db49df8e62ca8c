import { groupBy, memoize, sumOf } from "../collections";
import { allProjects, tasksDoneAround, tasksOfProject } from "../data/queries";
import type { Workspace } from "../data/workspace";
import { addDays, dayEnd, dayOf, dayStart } from "../dates/days";
import {
  type DayRange,
  includesDay,
  lengthInDays,
  type Period,
  splitRange,
  type Unit,
} from "../dates/ranges";
import type { Day, Priority, Project, Task, WeekStart } from "../records";
import { deadlineOf } from "../rules/deadlines";
import { isOngoing } from "../rules/projects";
import { isOpen } from "../rules/tasks";
import { type DayPart, partsInRange } from "./day-parts";

const MAX_BARS = 92;
const MAX_SLICES = 6;

export interface Series {
  unit: Unit;
  points: (Period & { value: number })[];
}

interface ProjectShare {
  /** Absent for the smallest projects, grouped as Other. */
  project?: Project;
  minutes: number;
}

export interface OpenTasks {
  project: Project;
  total: number;
  byPriority: Record<Priority, number>;
}

export interface Stats {
  tasksDone: number;
  /** Null when no completed task had a due date. */
  onTimePercent: number | null;
  totalMinutes: number;
  averageMinutes: number;
  time: Series;
  shares: ProjectShare[];
  completions: Series;
  openTasks: OpenTasks[];
}

function barUnit(range: DayRange): Unit {
  const daysPerBar = lengthInDays(range) / MAX_BARS;
  if (daysPerBar <= 1) return "day";
  if (daysPerBar <= 7) return "week";
  return daysPerBar <= 30 ? "month" : "year";
}

function series<Item extends { day: Day }>(
  items: readonly Item[],
  amount: (item: Item) => number,
  { range, unit, weekStart }: { range: DayRange; unit: Unit; weekStart: WeekStart },
): Series {
  const byDay = groupBy(items, (item) => item.day);
  const points = splitRange(range, unit, weekStart).map((period) => {
    let value = 0;
    for (let day = period.from; day <= period.to; day = addDays(day, 1))
      value += sumOf(byDay.get(day) ?? [], amount);
    return { ...period, value };
  });
  return { unit, points };
}

const partMinutes = (part: { minutes: number }): number => part.minutes;

function projectShares(workspace: Workspace, parts: readonly DayPart[]): ProjectShare[] {
  const shares = Array.from(
    groupBy(parts, (part) => part.entry.projectId),
    ([id, own]) => ({
      project: workspace.projects.get(id),
      minutes: sumOf(own, partMinutes),
    }),
  )
    .filter((share) => share.minutes > 0)
    .sort((a, b) => b.minutes - a.minutes);
  if (shares.length <= MAX_SLICES) return shares;
  return [...shares.slice(0, MAX_SLICES - 1), { minutes: sumOf(shares.slice(MAX_SLICES - 1), partMinutes) }];
}

const countOpen = memoize((tasks: readonly Task[]): Omit<OpenTasks, "project"> => {
  const open = tasks.filter(isOpen);
  const byPriority = { none: 0, low: 0, medium: 0, high: 0, urgent: 0 };
  open.forEach((task) => byPriority[task.priority]++);
  return { total: open.length, byPriority };
});

export function stats(workspace: Workspace, range: DayRange): Stats {
  const parts = partsInRange(workspace, range);
  const totalMinutes = sumOf(parts, partMinutes);
  const done = tasksDoneAround(workspace, dayStart(range.from), dayEnd(range.to))
    .flatMap((task) =>
      task.completedAt === null ? [] : { task, at: task.completedAt, day: dayOf(task.completedAt) },
    )
    .filter(({ day }) => includesDay(range, day));
  const dated = done.filter(({ task }) => task.dueAt !== null);
  const onTime = dated.filter(({ task, at }) => at <= deadlineOf(task));
  const scale = { range, unit: barUnit(range), weekStart: workspace.settings.weekStart };

  return {
    tasksDone: done.length,
    onTimePercent: dated.length === 0 ? null : Math.round((onTime.length * 100) / dated.length),
    totalMinutes,
    averageMinutes: Math.round(totalMinutes / lengthInDays(range)),
    time: series(parts, partMinutes, scale),
    shares: projectShares(workspace, parts),
    completions: series(done, () => 1, scale.unit === "day" ? { ...scale, unit: "week" } : scale),
    openTasks: allProjects(workspace)
      .filter(isOngoing)
      .map((project) => ({ project, ...countOpen(tasksOfProject(workspace, project.id)) }))
      .sort((a, b) => b.total - a.total),
  };
}

export function hasAnyStats(workspace: Workspace): boolean {
  return (
    workspace.timeEntries.all().some((entry) => entry.endedAt !== null) ||
    !workspace.tasks.all().every(isOpen)
  );
}
