import type { Day } from "../records";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const FIRST_YEAR = 1970;
export const LAST_YEAR = 2200;
export const EARLIEST_TIME = Date.UTC(FIRST_YEAR, 0, 1);
export const LATEST_TIME = Date.UTC(LAST_YEAR + 1, 0, 1) - 1;

export interface Clock {
  hours: number;
  minutes: number;
}

export function isInYearRange(time: number): boolean {
  return time >= EARLIEST_TIME && time <= LATEST_TIME;
}

/** The local day that an instant falls on. */
export function dayOf(instant: number | Date): Day {
  const local = new Date(instant);
  return Date.UTC(local.getFullYear(), local.getMonth(), local.getDate());
}

export function clockOf(instant: number): Clock {
  const local = new Date(instant);
  return { hours: local.getHours(), minutes: local.getMinutes() };
}

/** The instant at which local clocks show this time on this day. */
export function instantAt(day: Day, { hours, minutes }: Clock): number {
  const date = new Date(day);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), hours, minutes).getTime();
}

/** Picking the day and time that an instant already shows leaves it exactly as it is. */
export function moveInstant(instant: number, day: Day, clock: Clock): number {
  const moved = instantAt(day, clock);
  return moved === instantAt(dayOf(instant), clockOf(instant)) ? instant : moved;
}

/** A day's first local instant, which is 01:00 where clocks skip midnight. */
export function dayStart(day: Day): number {
  return instantAt(day, { hours: 0, minutes: 0 });
}

export function dayEnd(day: Day): number {
  return dayStart(addDays(day, 1)) - 1;
}

export function addDays(day: Day, count: number): Day {
  return day + count * DAY_MS;
}

export function daysBetween(from: Day, to: Day): number {
  return (to - from) / DAY_MS;
}

/** "2027-01-07" */
export function isoDay(day: Day): string {
  return new Date(day).toISOString().slice(0, 10);
}

/** Reads a value from a date-only field: anything but a `Day` means the local day that it falls on. */
export function asDay(value: number): Day {
  if (value % DAY_MS === 0) return value;
  return Math.min(Math.max(dayOf(value), EARLIEST_TIME), LATEST_TIME + 1 - DAY_MS);
}
