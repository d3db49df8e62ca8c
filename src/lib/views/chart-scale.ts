import type { DateFormat } from "../dates/date-format";
import type { Period, Unit } from "../dates/ranges";
import type { Series } from "./stats";

const ROUND_STEPS = [1, 2, 3, 4, 5, 6, 8, 10];
const ROUND_MINUTES = [5, 10, 15, 30];

/** A round top for an axis of counts, whose half is whole too. */
export function countCeiling(highest: number): number {
  const half = Math.max(1, highest / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  return 2 * magnitude * (ROUND_STEPS.find((step) => step * magnitude >= half) ?? 10);
}

export function minutesCeiling(highest: number): number {
  const half = ROUND_MINUTES.find((minutes) => 2 * minutes >= highest);
  return half ? 2 * half : 60 * countCeiling(highest / 60);
}

export function periodName(period: Period, format: DateFormat): string {
  return `${format.range(period)}${period.partial ? " (partial)" : ""}`;
}

const AXIS_STYLES: Record<Unit, "short" | "month" | "year"> = {
  day: "short",
  week: "short",
  month: "month",
  year: "year",
};

/** A label for each point where they all fit, otherwise for the ends and, given room, the middle. */
export function axisLabels({ unit, points }: Series, format: DateFormat, hasRoom: boolean): string[] {
  if (hasRoom && unit === "day" && points.length <= 7)
    return points.map(({ from }) => format.styled(from, "shortWeekday"));
  const last = points.length - 1;
  const shown =
    hasRoom && points.length <= 5
      ? points
      : points.filter(
          (_, index) => index === 0 || index === last || (hasRoom && index === Math.round(last / 2)),
        );
  return shown.map(({ from }) => format.styled(from, AXIS_STYLES[unit]));
}
