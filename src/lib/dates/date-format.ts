import type { Day, Task } from "../records";
import { plural } from "../text";
import { clockOf, dayOf, daysBetween, HOUR_MS, MINUTE_MS } from "./days";
import type { DayRange } from "./ranges";

const STYLES = {
  short: { day: "numeric", month: "short" },
  full: { day: "numeric", month: "short", year: "numeric" },
  heading: { weekday: "long", day: "numeric", month: "long" },
  withWeekday: { weekday: "short", day: "numeric", month: "short" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
  month: { month: "short", year: "numeric" },
  year: { year: "numeric" },
  clock12: { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
  clock24: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

const NEAR_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };
const yearOf = (day: Day): number => new Date(day).getUTCFullYear();

/** "Today", "In 10 days", "2 days ago" */
export function formatDistance(day: Day, today: Day): string {
  const days = daysBetween(today, day);
  return NEAR_DAYS[days] ?? (days > 0 ? `In ${plural(days, "day")}` : `${plural(-days, "day")} ago`);
}

/** Dates and clock times in the device's locale, as seen from one day. */
export class DateFormat {
  private readonly formatters: Partial<Record<Style, Intl.DateTimeFormat>> = {};

  constructor(
    readonly locale: string,
    readonly uses24HourClock: boolean,
    readonly today: Day,
  ) {}

  /** Formats in UTC, so that a cached formatter never holds on to an old time zone. */
  styled(day: Day, style: Style): string {
    this.formatters[style] ??= new Intl.DateTimeFormat(this.locale, { ...STYLES[style], timeZone: "UTC" });
    return this.formatters[style].format(day);
  }

  /** "17 Jan", with the year when it isn't this one. */
  day(day: Day, style: "short" | "withWeekday" = "short"): string {
    return this.styled(day, yearOf(day) === yearOf(this.today) ? style : "full");
  }

  /** "Yesterday", "Sunday" for the days just ahead, otherwise the date. */
  nearDay(day: Day, style?: "withWeekday"): string {
    const days = daysBetween(this.today, day);
    return NEAR_DAYS[days] ?? (days > 0 && days < 7 ? this.styled(day, "weekday") : this.day(day, style));
  }

  time(instant: number): string {
    const { hours, minutes } = clockOf(instant);
    return this.styled(hours * HOUR_MS + minutes * MINUTE_MS, this.uses24HourClock ? "clock24" : "clock12");
  }

  /** "17 Jan, 14:30" */
  moment(instant: number): string {
    return `${this.day(dayOf(instant))}, ${this.time(instant)}`;
  }

  timeSpan(from: number, to: number): string {
    return `${this.time(from)} to ${this.time(to)}`;
  }

  range({ from, to }: DayRange): string {
    if (from === to) return this.day(from, "withWeekday");
    if (yearOf(from) === yearOf(to)) return `${this.styled(from, "short")} to ${this.day(to)}`;
    return `${this.styled(from, "full")} to ${this.styled(to, "full")}`;
  }

  due({ dueAt, hasDueTime }: Pick<Task, "dueAt" | "hasDueTime">, wording: "near" | "exact"): string | null {
    if (dueAt === null) return null;
    const day = hasDueTime ? dayOf(dueAt) : dueAt;
    const date = wording === "near" ? this.nearDay(day) : this.day(day, "withWeekday");
    return hasDueTime ? `${date} ${this.time(dueAt)}` : date;
  }
}
