import { lightFormat } from "date-fns/lightFormat";
import { unparse } from "papaparse";
import type { Workspace } from "../data/workspace";
import { dayOf, isoDay } from "../dates/days";
import type { TimeLog } from "../views/time-log";

const COLUMNS = ["Date", "Start", "End", "Minutes", "Hours", "Project", "Task", "Note"];
/** Without it, Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = "\ufeff";
/** papaparse's own pattern misses a formula that holds a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

const hundredthsOfAnHour = (minutes: number): number => Math.round((minutes * 100) / 60);

/** One row for each part that the Time log shows, oldest first. */
export function timeLogCsv(workspace: Workspace, log: TimeLog): string {
  let minutesSoFar = 0;
  const rows = log.days
    .flatMap((day) => day.parts)
    .reverse()
    .map(({ entry, day, from, to, minutes }) => {
      // Rounding the running total, not each row, makes the Hours column add up to the true total.
      const hours = (hundredthsOfAnHour(minutesSoFar + minutes) - hundredthsOfAnHour(minutesSoFar)) / 100;
      minutesSoFar += minutes;
      return [
        isoDay(day),
        lightFormat(from, "HH:mm"),
        dayOf(to) > day ? "24:00" : lightFormat(to, "HH:mm"),
        minutes,
        hours.toFixed(2),
        workspace.projects.get(entry.projectId)?.name,
        workspace.tasks.get(entry.taskId)?.title,
        entry.note,
      ];
    });
  // A spreadsheet may also split on semicolons and tabs, so text that holds one is quoted.
  const quotes = (cell: unknown): boolean => /[;\t]/.test(String(cell));
  return BYTE_ORDER_MARK + unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA_START, quotes });
}
