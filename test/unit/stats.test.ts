import { toWorkspace } from "@/lib/data/workspace";
import { isoDay } from "@/lib/dates/days";
import { lastDays } from "@/lib/dates/ranges";
import { DEFAULT_SETTINGS } from "@/lib/records";
import { countCeiling, minutesCeiling } from "@/lib/views/chart-scale";
import { stats } from "@/lib/views/stats";
import { entry, file, project, task } from "../support/records";
import { at, day, MINUTE, setTimeZone, ZONES } from "../support/time";

const range = (from, to) => ({ from: day(from), to: day(to) });
const WEEK = lastDays(7, day("2027-01-07"));
const statsOf = (records, over = WEEK) =>
  stats(toWorkspace(file({ projects: [project("A")], ...records })), over);

describe.each(ZONES)("in %s", (zone) => {
  beforeEach(() => setTimeZone(zone));

  test.each([
    ["mon", "2026-12-28"],
    ["sun", "2027-01-03"],
  ])("done on Sunday 3 January, with weeks from %s, is in the week of %s", (weekStart, week) => {
    const tasks = [task("a", "Ship", { completedAt: at("2027-01-03 23:30") })];
    const { points } = statsOf(
      { tasks, settings: { ...DEFAULT_SETTINGS, weekStart } },
      lastDays(30, day("2027-01-07")),
    ).completions;
    expect(points.filter(({ value }) => value === 1).map(({ from }) => isoDay(from))).toEqual([week]);
    expect(points.map(({ partial }) => partial)).toEqual([true, false, false, false, true]);
  });

  test("1 to 31 December counts an entry on the 31st from 22:00 to 23:00", () => {
    const timeEntries = [entry("a", at("2026-12-31 22:00"), at("2026-12-31 23:00"))];
    expect(statsOf({ timeEntries }, range("2026-12-01", "2026-12-31")).totalMinutes).toBe(60);
  });
});

test("7 days is today and the six before, counts archived projects and no running timer, and averages over all of them", () => {
  const { time, averageMinutes } = statsOf({
    projects: [project("A", { status: "archived" })],
    timeEntries: [
      entry("a", at("2026-12-31 23:00"), at("2027-01-01 00:40")),
      entry("a", at("2027-01-07 09:00"), at("2027-01-07 09:30")),
      entry("a", at("2027-01-07 10:00"), null),
    ],
  });
  expect(time.points.map(({ value }) => value)).toEqual([40, 0, 0, 0, 0, 0, 30]);
  expect(averageMinutes).toBe(10);
});

test("the on-time rate counts dated tasks and subtasks, and is absent without any", () => {
  const completedAt = at("2027-01-05 12:00");
  const undated = task("a", "Undated", { completedAt });
  const dated = [
    task("a", "Early", { completedAt, dueAt: day("2027-01-06") }),
    task("a", "Just", { completedAt, dueAt: completedAt, hasDueTime: true, parentTaskId: "undated" }),
    task("a", "Late", { completedAt, dueAt: day("2027-01-04") }),
    task("a", "Before the range", { completedAt: at("2026-12-31 23:59"), dueAt: day("2026-12-01") }),
  ];
  expect(statsOf({ tasks: [undated] })).toMatchObject({ tasksDone: 1, onTimePercent: null });
  expect(statsOf({ tasks: [undated, ...dated] })).toMatchObject({ tasksDone: 4, onTimePercent: 67 });
});

test("open tasks have one bar for each active or paused project", () => {
  const statuses = ["active", "paused", "completed", "archived"];
  const { openTasks } = statsOf({
    projects: statuses.map((status) => project(status, { status })),
    tasks: [
      ...statuses.map((id) => task(id, id, { priority: "high" })),
      task("paused", "Low", { priority: "low" }),
      task("active", "Done", { completedAt: 1 }),
    ],
  });
  expect(openTasks).toMatchObject([
    { project: { id: "paused" }, total: 2, byPriority: { high: 1, low: 1 } },
    { project: { id: "active" }, total: 1, byPriority: { high: 1, none: 0 } },
  ]);
});

test.each([
  ["2026-10-10", "day", 90],
  ["2026-01-08", "week", 53],
  ["2022-01-08", "month", 61],
  ["1970-01-01", "year", 58],
])("a range from %s has a bar for each %s", (from, unit, length) => {
  const { time } = statsOf({}, range(from, "2027-01-07"));
  expect([time.unit, time.points.length]).toEqual([unit, length]);
});

test("of 50 projects, the smallest are grouped as Other", () => {
  const projects = Array.from({ length: 50 }, (_, index) => project(`P${index + 1}`));
  const timeEntries = projects.map(({ id }, index) =>
    entry(id, at("2027-01-05 09:00"), at("2027-01-05 09:00") + (index + 1) * MINUTE),
  );
  const { shares } = statsOf({ projects, timeEntries });
  expect(shares.map((share) => [share.project?.name, share.minutes])).toEqual([
    ["P50", 50],
    ["P49", 49],
    ["P48", 48],
    ["P47", 47],
    ["P46", 46],
    [undefined, 1035],
  ]);
});

test("axes end on a round figure", () => {
  expect([0, 3, 13, 130].map(countCeiling)).toEqual([2, 4, 16, 160]);
  expect([0, 25, 61, 210].map(minutesCeiling)).toEqual([10, 30, 120, 240]);
});
