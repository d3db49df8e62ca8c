import { entriesBetween } from "../data/queries";
import type { Workspace } from "../data/workspace";
import { addDays, dayEnd, dayOf, dayStart } from "../dates/days";
import type { DayRange } from "../dates/ranges";
import type { Day, TimeEntry } from "../records";
import { minutesOf } from "../rules/time-entries";

/** The share of an entry that falls on one local day. Every total in the app is a sum of these. */
export interface DayPart {
  entry: TimeEntry;
  day: Day;
  from: number;
  to: number;
  minutes: number;
}

export function splitByDay(entry: TimeEntry, range: DayRange): DayPart[] {
  const { startedAt, endedAt } = entry;
  if (endedAt === null) return [];
  const minutesUpTo = (instant: number): number =>
    instant >= endedAt ? entry.minutes : minutesOf({ startedAt, endedAt: instant });

  const parts: DayPart[] = [];
  const firstDay = dayOf(startedAt);
  let from = firstDay >= range.from ? startedAt : Math.max(startedAt, dayStart(range.from));
  for (let day = Math.max(firstDay, range.from); day <= range.to && from < endedAt; day = addDays(day, 1)) {
    const to = Math.min(dayStart(addDays(day, 1)), endedAt);
    if (to <= from) continue; // Clocks can skip a whole day, or fall back across midnight.
    parts.push({ entry, day, from, to, minutes: minutesUpTo(to) - minutesUpTo(from) });
    from = to;
  }
  return parts;
}

export function partsInRange(
  workspace: Workspace,
  range: DayRange,
  projectId: string | null = null,
): DayPart[] {
  return entriesBetween(workspace, dayStart(range.from), dayEnd(range.to))
    .filter((entry) => projectId === null || entry.projectId === projectId)
    .flatMap((entry) => splitByDay(entry, range));
}
