import { endOfMonth } from "date-fns/endOfMonth";
import { endOfYear } from "date-fns/endOfYear";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import { startOfYear } from "date-fns/startOfYear";
import type { Day, WeekStart } from "../records";
import { addDays, DAY_MS, dayOf, daysBetween, dayStart, isInYearRange } from "./days";

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export type Unit = "day" | "week" | "month" | "year";

export interface Period extends DayRange {
  /** The range cuts this week, month or year short. */
  partial: boolean;
}

export function lastDays(count: number, today: Day): DayRange {
  return { from: addDays(today, 1 - count), to: today };
}

export function lengthInDays({ from, to }: DayRange): number {
  return daysBetween(from, to) + 1;
}

export function includesDay({ from, to }: DayRange, day: Day): boolean {
  return day >= from && day <= to;
}

export function monthOf(day: Day): DayRange {
  return { from: dayOf(startOfMonth(dayStart(day))), to: dayOf(endOfMonth(dayStart(day))) };
}

export function weekOf(day: Day, weekStart: WeekStart): DayRange {
  const from = dayOf(startOfWeek(dayStart(day), { weekStartsOn: weekStart === "mon" ? 1 : 0 }));
  return { from, to: addDays(from, 6) };
}

const UNIT_AROUND: Record<Unit, (day: Day, weekStart: WeekStart) => DayRange> = {
  day: (day) => ({ from: day, to: day }),
  week: weekOf,
  month: monthOf,
  year: (day) => ({ from: dayOf(startOfYear(dayStart(day))), to: dayOf(endOfYear(dayStart(day))) }),
};

export function splitRange(range: DayRange, unit: Unit, weekStart: WeekStart): Period[] {
  const periods: Period[] = [];
  for (let from = range.from; from <= range.to;) {
    const whole = UNIT_AROUND[unit](from, weekStart);
    const to = Math.min(whole.to, range.to);
    periods.push({ from, to, partial: from !== whole.from || to !== whole.to });
    from = addDays(to, 1);
  }
  return periods;
}

/** Reads a range of ISO dates from a link; null unless both are sound. */
export function parseRange(fromText = "", toText = ""): DayRange | null {
  const [from, to] = [Date.parse(fromText), Date.parse(toText)];
  const sound = [from, to].every((day) => isInYearRange(day) && day % DAY_MS === 0);
  return sound && from <= to ? { from, to } : null;
}
