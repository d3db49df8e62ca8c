import { groupBy, memoize, sumOf } from "../collections";
import { entriesOfProject } from "../data/queries";
import type { Workspace } from "../data/workspace";
import { addDays, dayOf } from "../dates/days";
import { type DayRange, monthOf, weekOf } from "../dates/ranges";
import type { Day, WeekStart } from "../records";
import { type DayPart, partsInRange } from "./day-parts";

export interface LoggedDay {
  day: Day;
  minutes: number;
  parts: DayPart[];
}

export interface TimeLog {
  /** Newest first, as are the parts of each. */
  days: LoggedDay[];
  minutes: number;
}

export function timeLog(workspace: Workspace, range: DayRange, projectId: string | null): TimeLog {
  const newestFirst = partsInRange(workspace, range, projectId).sort(
    (a, b) => b.day - a.day || b.from - a.from,
  );
  const days = Array.from(
    groupBy(newestFirst, (part) => part.day),
    ([day, parts]) => ({
      day,
      parts,
      minutes: sumOf(parts, (part) => part.minutes),
    }),
  );
  return { days, minutes: sumOf(days, (day) => day.minutes) };
}

export type LogItem =
  { kind: "day"; id: string; day: LoggedDay } | { kind: "part"; id: string; part: DayPart };

/** The log as one list, with a heading before each day. */
export const logItems = memoize(({ days }: TimeLog) =>
  days.flatMap((day): LogItem[] => [
    { kind: "day", id: String(day.day), day },
    ...day.parts.map((part): LogItem => ({ kind: "part", id: `${day.day} ${part.entry.id}`, part })),
  ]),
);

export function timeLogPresets(
  today: Day,
  weekStart: WeekStart,
): Record<"This week" | "This month" | "Last month", DayRange> {
  const month = monthOf(today);
  return {
    "This week": weekOf(today, weekStart),
    "This month": month,
    "Last month": monthOf(addDays(month.from, -1)),
  };
}

/** A range that holds all of a project's time, so the log shows the same total as its header. */
export function wholeProjectRange(workspace: Workspace, projectId: string, now: number): DayRange {
  const entries = entriesOfProject(workspace, projectId);
  return {
    from: dayOf(entries.reduce((first, entry) => Math.min(first, entry.startedAt), now)),
    to: dayOf(entries.reduce((last, entry) => Math.max(last, entry.endedAt ?? now), now)),
  };
}
