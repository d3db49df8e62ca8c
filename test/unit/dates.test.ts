import { fromClockInput, toClockInput } from "@/lib/dates/clock-input";
import { DateFormat } from "@/lib/dates/date-format";
import { clockOf, dayOf, moveInstant } from "@/lib/dates/days";
import { formatDuration, formatStopwatch } from "@/lib/dates/durations";
import { isProjectOverdue, isTaskOverdue, nextRefresh } from "@/lib/rules/deadlines";
import { agenda, upcomingDeadlines } from "@/lib/views/dashboard";
import { stats } from "@/lib/views/stats";
import { startApp } from "../support/app";
import { project, task, titles } from "../support/records";
import { at, day, setTimeZone, ZONES } from "../support/time";

const projects = [project("Game")];

test.each(["America/Los_Angeles", "Pacific/Auckland"])(
  "12 March, set in Berlin, is still 12 March in %s",
  (zone) => {
    setTimeZone("Europe/Berlin");
    const due = task("game", "Ship", { dueAt: dayOf(at("2027-03-12 23:59:59")) });
    setTimeZone(zone);
    expect(new DateFormat("en-GB", true, day("2027-01-07")).due(due, "near")).toBe("12 Mar");
    expect(isTaskOverdue(due, at("2027-03-12 23:59:59.999"))).toBe(false);
    expect(isTaskOverdue(due, at("2027-03-13 00:00"))).toBe(true);
  },
);

describe.each(ZONES)("in %s", (zone) => {
  beforeEach(() => setTimeZone(zone));

  test("due today is not overdue at 23:59, and on time if completed then", async () => {
    const today = day("2027-01-07");
    const app = await startApp(
      { projects, tasks: [task("game", "Ship", { dueAt: today })] },
      "2027-01-07 23:59",
    );
    expect(agenda(app.shown, Date.now())).toMatchObject({ urgent: [{ id: "ship" }], overdueCount: 0 });
    await app.setTaskStatus("ship", "done");
    expect(stats(app.shown, { from: today, to: today }).onTimePercent).toBe(100);
  });

  test("7 days and 30 days run through the end of their last day", async () => {
    const app = await startApp({
      projects: [
        project("Game", { dueDate: day("2027-02-06") }),
        project("Later", { dueDate: day("2027-02-07") }),
      ],
      tasks: [
        task("game", "Last day", { dueAt: day("2027-01-14") }),
        task("game", "Last minute", { dueAt: at("2027-01-14 23:59"), hasDueTime: true }),
        task("game", "Day after", { dueAt: day("2027-01-15") }),
        task("game", "Minute after", { dueAt: at("2027-01-15 00:00"), hasDueTime: true }),
      ],
    });
    expect(titles(agenda(app.shown, Date.now()).urgent)).toEqual(["Last minute", "Last day"]);
    expect(titles(upcomingDeadlines(app.shown, app.state.format.today))).toEqual(["Game"]);
  });
});

test.each([
  ["active", true],
  ["paused", true],
  ["completed", false],
  ["archived", false],
])("a %s project past its due day: overdue is %s", (status, overdue) => {
  const game = project("Game", { status, dueDate: day("2027-01-06") });
  expect(isProjectOverdue(game, day("2027-01-06"))).toBe(false);
  expect(isProjectOverdue(game, day("2027-01-07"))).toBe(overdue);
});

test("screens refresh when a deadline passes, or else on the minute", async () => {
  const dueAt = at("2027-01-07 15:00:20");
  const app = await startApp({ projects, tasks: [task("game", "Call", { dueAt, hasDueTime: true })] });
  expect(nextRefresh(app.shown, Date.now())).toBe(dueAt + 1);
  expect(nextRefresh(app.shown, dueAt + 1)).toBe(at("2027-01-07 15:01"));
});

test("picking the time that an instant already shows keeps it, even in the hour that comes twice", () => {
  setTimeZone("Europe/Berlin");
  const second = Date.parse("2026-10-25T01:30:45Z");
  expect(moveInstant(second, dayOf(second), clockOf(second))).toBe(second);
  expect(moveInstant(second, dayOf(second), { hours: 9, minutes: 0 })).toBe(at("2026-10-25 09:00"));
});

test("durations and the stopwatch", () => {
  expect([135, 40, 180, 0].map(formatDuration)).toEqual(["2h 15m", "40m", "3h", "0m"]);
  expect([-5000, 1_448_000, 5_048_000].map(formatStopwatch)).toEqual(["00:00", "24:08", "1:24:08"]);
});

test("clock times follow the device", () => {
  const time = (locale, uses24HourClock) =>
    new DateFormat(locale, uses24HourClock, 0).time(at("2027-01-07 00:05"));
  expect(time("en-GB", true)).toBe("00:05");
  expect(time("en-US", false)).toMatch(/^12:05\sAM$/);
});

test.each([true, false])("every hour survives the time picker (24-hour clock: %s)", (uses24HourClock) => {
  for (let hours = 0; hours < 24; hours++) {
    expect(fromClockInput(toClockInput({ hours, minutes: 5 }, uses24HourClock))).toEqual({
      hours,
      minutes: 5,
    });
  }
  expect(fromClockInput({ hour: "15", minute: "0", half: "am" })).toEqual({ hours: 15, minutes: 0 });
});
