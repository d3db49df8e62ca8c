import * as fc from "fast-check";
import { parse } from "papaparse";
import { sumOf } from "@/lib/collections";
import { entriesOfProject, totalMinutes } from "@/lib/data/queries";
import { toWorkspace } from "@/lib/data/workspace";
import { isoDay } from "@/lib/dates/days";
import { timeLogCsv } from "@/lib/file/time-csv";
import { stats } from "@/lib/views/stats";
import { timeLog, wholeProjectRange } from "@/lib/views/time-log";
import { entry, file, project, task } from "../support/records";
import { at, DAY, day, HOUR, SECOND, setTimeZone, ZONES } from "../support/time";

const YEARS = { from: day("2026-01-01"), to: day("2027-12-31") };
const PROJECT_IDS = [..."abcdefgh"];

const logged = (...timeEntries) =>
  toWorkspace(file({ projects: PROJECT_IDS.map((id) => project(id)), timeEntries }));
const csvRows = (workspace, range = YEARS) =>
  parse(timeLogCsv(workspace, timeLog(workspace, range, null)), { header: true, skipEmptyLines: true }).data;
const perDay = (from, to) =>
  Object.fromEntries(
    timeLog(logged(entry("a", at(from), at(to))), YEARS, null).days.map((each) => [
      isoDay(each.day),
      each.minutes,
    ]),
  );

function everyTotal(workspace, range) {
  const { time, shares } = stats(workspace, range);
  const log = timeLog(workspace, range, null);
  const rows = csvRows(workspace, range);
  return [
    sumOf(time.points, (bar) => bar.value),
    sumOf(shares, (slice) => slice.minutes),
    log.minutes,
    sumOf(PROJECT_IDS, (id) => timeLog(workspace, range, id).minutes),
    sumOf(rows, (row) => Number(row.Minutes)),
    Math.round(sumOf(rows, (row) => Number(row.Hours)) * 60),
  ];
}

test("23:59:30 to 00:00:30 is 1 minute in all", () => {
  expect(perDay("2027-01-06 23:59:30", "2027-01-07 00:00:30")).toEqual({ "2027-01-06": 1, "2027-01-07": 0 });
});

test("three entries of 90 s are 6 minutes on every screen", () => {
  const workspace = logged(
    ...[9, 10, 11]
      .map((hour) => day("2027-01-07") + hour * HOUR)
      .map((start) => entry("a", start, start + 90 * SECOND)),
  );
  expect(new Set([...everyTotal(workspace, YEARS), totalMinutes(entriesOfProject(workspace, "a"))])).toEqual(
    new Set([6]),
  );
});

test("on Berlin's 25-hour day, 23:00 to 00:30 is 60 minutes and 30", () => {
  setTimeZone("Europe/Berlin");
  expect(perDay("2026-10-25 23:00", "2026-10-26 00:30")).toEqual({ "2026-10-25": 60, "2026-10-26": 30 });
});

test("in New York, 01:30 to 03:30 is 120 minutes on 7 March 2026 and 60 on 8 March", () => {
  setTimeZone("America/New_York");
  expect(perDay("2026-03-07 01:30", "2026-03-07 03:30")).toEqual({ "2026-03-07": 120 });
  expect(perDay("2026-03-08 01:30", "2026-03-08 03:30")).toEqual({ "2026-03-08": 60 });
});

test("in Santiago, where midnight is skipped, 23:30 to 01:30 is 30 minutes on each day", () => {
  setTimeZone("America/Santiago");
  expect(perDay("2026-09-05 23:30", "2026-09-06 01:30")).toEqual({ "2026-09-05": 30, "2026-09-06": 30 });
});

test.each(ZONES)("bars, donut, Time log and CSV sum alike in %s", (zone) => {
  setTimeZone(zone);
  const clockChange = fc.constantFrom(
    ...["03-08", "03-29", "04-05", "09-06", "09-27", "10-04", "10-25", "11-01"].map((date) =>
      day(`2026-${date}`),
    ),
  );
  const span = fc.tuple(
    fc.constantFrom(...PROJECT_IDS),
    fc.integer({ min: -3 * DAY, max: 3 * DAY }),
    fc.oneof(fc.nat(3 * HOUR), fc.nat(9 * DAY)),
  );
  const daysAround = fc.oneof(fc.nat(3), fc.nat(400));
  fc.assert(
    fc.property(
      clockChange,
      fc.array(span, { maxLength: 12 }),
      daysAround,
      daysAround,
      (middle, spans, before, after) => {
        const workspace = logged(
          ...spans.map(([id, offset, length]) => entry(id, middle + offset, middle + offset + length)),
        );
        const range = { from: middle - before * DAY, to: middle + (after + 1) * DAY };
        const halves = [
          { ...range, to: middle },
          { ...range, from: middle + DAY },
        ];
        const totals = [
          ...everyTotal(workspace, range),
          sumOf(halves, (half) => timeLog(workspace, half, null).minutes),
        ];
        expect(new Set(totals).size).toBe(1);
        expect(timeLog(workspace, wholeProjectRange(workspace, "a", middle), "a").minutes).toBe(
          totalMinutes(entriesOfProject(workspace, "a")),
        );
      },
    ),
    { seed: 7, numRuns: 60 },
  );
});

describe("the CSV", () => {
  const withText = (title, note) =>
    toWorkspace(
      file({
        projects: [project("Café, “Zoë”", { id: "a" })],
        tasks: [task("a", title, { id: "t" })],
        timeEntries: [entry("a", at("2027-01-06 22:30"), at("2027-01-07 00:15"), { taskId: "t", note })],
      }),
    );

  test("has a row for each day's part, with accents, commas and line breaks intact", () => {
    const workspace = withText('Say "hi"', "One\nTwo; three");
    const texts = { Project: "Café, “Zoë”", Task: 'Say "hi"', Note: "One\nTwo; three" };
    expect(timeLogCsv(workspace, timeLog(workspace, YEARS, null))).toMatch(
      /^\ufeffDate,Start,End,Minutes,Hours,Project,Task,Note\r\n/,
    );
    expect(csvRows(workspace)).toEqual([
      { Date: "2027-01-06", Start: "22:30", End: "24:00", Minutes: "90", Hours: "1.50", ...texts },
      { Date: "2027-01-07", Start: "00:00", End: "00:15", Minutes: "15", Hours: "0.25", ...texts },
    ]);
  });

  test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nmore"])("keeps %j as text", (text) => {
    expect(csvRows(withText(text, text))[0]).toMatchObject({ Task: `'${text}`, Note: `'${text}` });
  });
});
