import {
  agenda,
  lastUsedProject,
  minutesToday,
  resumableTask,
  upcomingDeadlines,
} from "@/lib/views/dashboard";
import { forecastLine } from "@/lib/views/forecast";
import { overallProgress } from "@/lib/views/progress";
import { locateTask } from "@/lib/views/task-text";
import { startApp } from "../support/app";
import { entry, project, task, titles } from "../support/records";
import { at, DAY, day, THURSDAY } from "../support/time";

const tasksOf = (projectId, open, done, completedAt = () => at(THURSDAY)) =>
  Array.from({ length: open + done }, (_, index) =>
    task(projectId, `${projectId} ${index}`, { completedAt: index < done ? completedAt(index) : null }),
  );

test("1 of 4 and 0 of 6 give 10%, whatever subtasks and other projects hold", async () => {
  const others = ["paused", "completed", "archived"];
  const app = await startApp({
    projects: [project("A"), project("B"), ...others.map((status) => project(status, { status }))],
    tasks: [
      ...tasksOf("a", 3, 1),
      ...tasksOf("b", 6, 0),
      task("b", "Sub", { parentTaskId: "b-0", completedAt: 1 }),
      ...others.flatMap((id) => tasksOf(id, 0, 5)),
    ],
  });
  expect(overallProgress(app.shown)).toMatchObject({ done: 1, total: 10, percent: 10 });
});

test("urgent tasks come overdue first, then by deadline, then by priority, and the tiles split all of them", async () => {
  const due = (title, date, priority = "none") => task("a", title, { dueAt: day(date), priority });
  const app = await startApp({
    projects: [project("A")],
    tasks: [
      due("Sunday low", "2027-01-10", "low"),
      due("Sunday urgent", "2027-01-10", "urgent"),
      due("Today", "2027-01-07", "urgent"),
      task("a", "This evening", { dueAt: at("2027-01-07 18:00"), hasDueTime: true }),
      task("a", "This morning", { dueAt: at("2027-01-07 09:00"), hasDueTime: true }),
      due("Yesterday", "2027-01-06"),
      task("a", "Finished", { dueAt: day("2027-01-01"), completedAt: 1 }),
    ],
  });
  const { urgent, overdueCount } = agenda(app.shown, Date.now());
  expect(titles(urgent)).toEqual([
    "Yesterday",
    "This morning",
    "This evening",
    "Today",
    "Sunday urgent",
    "Sunday low",
  ]);
  expect(overdueCount).toBe(2);
});

test("Up next fills the spare rows from active projects", async () => {
  const app = await startApp({
    projects: [project("A"), project("Resting", { status: "paused" })],
    tasks: [
      ...["One", "Two"].map((title) => task("a", title, { dueAt: day("2027-01-08"), priority: "urgent" })),
      task("a", "High", { priority: "high" }),
      task("a", "Also high", { priority: "high" }),
      task("a", "Urgent", { priority: "urgent" }),
      task("a", "Begun", { status: "in_progress" }),
      task("a", "Medium", { priority: "medium" }),
      task("resting", "Paused", { status: "in_progress", priority: "urgent" }),
    ],
  });
  expect(titles(agenda(app.shown, Date.now()).upNext)).toEqual(["Begun", "Urgent", "High"]);
});

test("paused projects show, marked; completed and archived ones only through a running timer", async () => {
  const statuses = ["paused", "completed", "archived"];
  const app = await startApp({
    projects: [
      project("Soon", { dueDate: day("2027-01-09") }),
      ...statuses.map((status) =>
        project(`Site ${status}`, { id: status, status, dueDate: day("2026-11-01") }),
      ),
    ],
    tasks: statuses.flatMap((id) => [
      task(id, `Parent ${id}`),
      task(id, `Child ${id}`, { parentTaskId: `parent-${id}`, dueAt: day("2027-01-08") }),
    ]),
    timeEntries: [
      ...statuses.map((id) => entry(id, at("2027-01-07 09:00"), at("2027-01-07 10:00"))),
      entry("archived", at("2027-01-07 14:55"), null),
    ],
  });
  const { urgent } = agenda(app.shown, Date.now());
  expect(urgent.map((child) => locateTask(app.shown, child, app.state.format))).toEqual([
    "Site paused · Paused · Parent paused · Tomorrow",
  ]);
  expect(titles(upcomingDeadlines(app.shown, day("2027-01-07")))).toEqual(["Site paused", "Soon"]);
  expect(minutesToday(app.shown, Date.now())).toBe(65);
});

test("today's minutes hold the running timer's part since midnight", async () => {
  const app = await startApp(
    { projects: [project("A")], timeEntries: [entry("a", at("2027-01-06 23:00"), null)] },
    "2027-01-07 00:20",
  );
  expect(minutesToday(app.shown, Date.now())).toBe(20);
});

test("the task to resume is the last timed one that is still open, however long ago", async () => {
  const app = await startApp({
    projects: [project("A")],
    tasks: [task("a", "Old"), task("a", "Recent")],
    timeEntries: [
      entry("a", at("2027-01-06 09:00"), at("2027-01-06 10:00"), { taskId: "recent" }),
      entry("a", at("2026-06-01 09:00"), at("2026-06-01 10:00"), { taskId: "old" }),
    ],
  });
  expect(resumableTask(app.shown, Date.now()).id).toBe("recent");
  await app.setTaskStatus("recent", "done");
  expect(resumableTask(app.shown, Date.now()).id).toBe("old");
});

test("the last-used project is the one that last got a task", async () => {
  const app = await startApp({ projects: [project("A"), project("B"), project("C")] });
  app.createTasks("b", [{ title: "New" }]);
  expect(lastUsedProject(app.shown).id).toBe("b");
});

describe("the forecast", () => {
  async function lineFor(fields, open, done, daysApart = 2) {
    const tasks = tasksOf("game", open, done, (index) => at(THURSDAY) - index * daysApart * DAY);
    const app = await startApp({ projects: [project("Game", fields)], tasks });
    return forecastLine(app.shown, app.shown.projects.get("game"), app.state.format);
  }

  test.each([
    ["2027-01-17", ", 2 days early"],
    ["2027-01-15", ", on the due date"],
    ["2027-01-14", ", 1 day late"],
    [null, ""],
  ])("14 done in 28 days and 4 open, due %s", async (due, standing) => {
    expect(await lineFor({ dueDate: due && day(due) }, 4, 14)).toBe(`At this pace: done 15 Jan${standing}`);
  });

  test("a young project's window is its age, and never under 7 days", async () => {
    expect(await lineFor({ createdAt: at(THURSDAY) - 10 * DAY }, 5, 5)).toBe("At this pace: done 17 Jan");
    expect(await lineFor({ createdAt: at(THURSDAY) }, 3, 3, 0)).toBe("At this pace: done 14 Jan");
  });

  test("there is no line without 3 recent completions, open tasks and an active project", async () => {
    expect(await lineFor({}, 4, 5, 14)).toBeNull();
    expect(await lineFor({}, 0, 14)).toBeNull();
    expect(await lineFor({ status: "paused" }, 4, 14)).toBeNull();
  });
});
