import type { Option } from "../labels";
import type { Clock } from "./days";

/** A clock time as typed. `half` is null on a 24-hour clock. */
export interface ClockInput {
  hour: string;
  minute: string;
  half: "am" | "pm" | null;
}

export const HALVES: Option<ClockInput["half"]>[] = [
  { value: "am", label: "AM" },
  { value: "pm", label: "PM" },
];

const twoDigits = (part: number): string => String(part).padStart(2, "0");

export function toClockInput({ hours, minutes }: Clock, uses24HourClock: boolean): ClockInput {
  const minute = twoDigits(minutes);
  if (uses24HourClock) return { hour: twoDigits(hours), minute, half: null };
  return { hour: String(hours % 12 || 12), minute, half: hours < 12 ? "am" : "pm" };
}

/** An hour that only a 24-hour clock has, such as 0 or 15, means just that. */
export function fromClockInput({ hour, minute, half }: ClockInput): Clock {
  const [hours, minutes] = [Number(hour), Number(minute)];
  if (half === null || hours === 0 || hours > 12) return { hours, minutes };
  return { hours: (hours % 12) + (half === "pm" ? 12 : 0), minutes };
}
