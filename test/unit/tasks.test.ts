import {
  checklistOf,
  entriesOfProject,
  runningEntry,
  subtasksOf,
  tasksOfProject,
  totalMinutes,
} from "@/lib/data/queries";
import { nestingProblem } from "@/lib/rules/tasks";
import { projectProgress, taskProgress } from "@/lib/views/progress";
import { describeMove } from "@/lib/views/task-text";
import { startApp, wait } from "../support/app";
import { entry, item, project, task, titles } from "../support/records";
import { at, day, MINUTE } from "../support/time";

const halfHour = (taskId, note = "") =>
  entry("a", at("2027-01-06 09:00"), at("2027-01-06 09:30"), { taskId, note });

const family = () =>
  startApp({
    projects: [project("A"), project("B")],
    tasks: [
      task("a", "Parent", { dueAt: day("2027-01-09"), tags: ["launch"], priority: "high" }),
      task("a", "First", { parentTaskId: "parent" }),
      task("a", "Second", { parentTaskId: "parent" }),
    ],
    checklistItems: [
      item("parent", "One", { done: true }),
      item("first", "Two", { done: true }),
      item("first", "Three"),
      item("first", "Four"),
    ],
    timeEntries: [halfHour("parent"), halfHour("first", "Kept note"), halfHour("second")],
  });

const statuses = (app) => ["parent", "first", "second"].map((id) => app.shown.tasks.get(id).status);

test("progress counts subtasks, else checklist items, else the status", async () => {
  const app = await family();
  const percents = () => app.shown.tasks.all().map((each) => taskProgress(app.shown, each).percent);
  expect(percents()).toEqual([0, 33, 0]);
  await app.setTaskStatus("second", "done");
  expect(percents()).toEqual([50, 33, 100]);
  expect(["a", "b"].map((id) => projectProgress(app.shown, id).percent)).toEqual([0, 0]);
});

test("completing sets completedAt, and reopening clears it", async () => {
  const app = await family();
  await app.setTaskStatus("first", "done");
  expect(app.shown.tasks.get("first").completedAt).toBe(Date.now());
  expect(app.services.haptics.tick).toHaveBeenCalledTimes(1);
  await app.setTaskStatus("first", "in_progress");
  expect(app.shown.tasks.get("first").completedAt).toBeNull();
});

test.each([
  ["Complete all", ["done", "done", "done"]],
  ["Only this task", ["done", "todo", "todo"]],
  [null, ["todo", "todo", "todo"]],
])("completing a parent with open subtasks, answered %s", async (choice, expected) => {
  const app = await family();
  void app.setTaskStatus("parent", "done");
  await app.answer(choice);
  expect(statuses(app)).toEqual(expected);
  expect(app.state.isCelebrating).toBe(choice !== null);
});

test.each([
  ["Complete", "done"],
  [null, "todo"],
])("the last subtask offers to complete the parent, answered %s", async (choice, status) => {
  const app = await family();
  await app.setTaskStatus("first", "done");
  expect(app.prompt).toBeUndefined();
  void app.setTaskStatus("second", "done");
  await app.answer(choice);
  expect(statuses(app)).toEqual([status, "done", "done"]);
});

test.each([
  ["reopening", (app) => app.setTaskStatus("first", "todo")],
  ["adding", (app) => app.createTasks("a", [{ title: "Third", parentTaskId: "parent" }])],
  [
    "nesting",
    (app) => app.updateTask(app.createTasks("a", [{ title: "Third" }])[0], { parentTaskId: "parent" }),
  ],
  ["duplicating", (app) => app.duplicateTask("first")],
])("%s a subtask reopens a done parent", async (_, act) => {
  const app = await family();
  void app.setTaskStatus("parent", "done");
  await app.answer("Complete all");
  await act(app);
  expect(app.shown.tasks.get("parent")).toMatchObject({ status: "todo", completedAt: null });
});

test("a parent is a top-level task of the same project, and can't become a subtask", async () => {
  const app = await family();
  const [[loose], [elsewhere]] = ["a", "b"].map((id) => app.createTasks(id, [{ title: "Other" }]));
  const problem = (id, parentId) => nestingProblem(app.shown, app.shown.tasks.get(id), parentId);
  expect(problem(loose, "parent")).toBeNull();
  expect(problem("parent", loose)).toBe("A task that has subtasks can’t become one.");
  for (const parentId of ["first", elsewhere, loose])
    expect(problem(loose, parentId)).toBe("Choose a top-level task of this project.");
});

test("a parent with 2 subtasks and 90 minutes, moved from A to B, outlives A", async () => {
  const app = await family();
  await app.startTimer("first");
  expect(describeMove(app.shown, app.shown.tasks.get("parent"))).toBe(
    "Its 2 subtasks and 1h 30m of logged time move with it.",
  );
  app.moveTask("parent", "b");
  app.deleteRecord("projects", "a");
  await wait(5000);
  expect(titles(tasksOfProject(app.state.all, "b"))).toEqual(["Parent", "First", "Second"]);
  expect(totalMinutes(entriesOfProject(app.state.all, "b"))).toBe(90);
  expect(runningEntry(app.state.all)).toMatchObject({ projectId: "b", taskId: "first" });
});

test("a subtask moved alone becomes top-level", async () => {
  const app = await family();
  app.moveTask("first", "b");
  expect(app.shown.tasks.get("first")).toMatchObject({ projectId: "b", parentTaskId: null });
});

test("deleting a task takes its subtasks and checklists, and leaves its hours on the project", async () => {
  const app = await family();
  app.deleteRecord("tasks", "parent");
  await wait(5000);
  const { tasks, checklistItems, timeEntries } = app.state.all;
  expect([...tasks.all(), ...checklistItems.all()]).toEqual([]);
  expect(timeEntries.all()).toMatchObject(
    ["Parent", "Kept note", "Second"].map((note) => ({ note, taskId: null, projectId: "a", minutes: 30 })),
  );
});

test("a duplicate has the subtasks and checklists, all open and unticked, without dates or time", async () => {
  const app = await family();
  await app.setTaskStatus("first", "done");
  app.duplicateTask("parent");
  const copy = app.shown.tasks.get(app.state.toasts.at(-1).link.id);
  const subtasks = subtasksOf(app.shown, copy.id);
  expect(copy).toMatchObject({ title: "Parent", tags: ["launch"], priority: "high", dueAt: null });
  expect(subtasks).toMatchObject(
    ["First", "Second"].map((title) => ({ title, status: "todo", completedAt: null })),
  );
  expect([copy, ...subtasks].flatMap(({ id }) => checklistOf(app.shown, id))).toMatchObject(
    ["One", "Two", "Three", "Four"].map((text) => ({ text, done: false })),
  );
  expect(app.shown.timeEntries.all()).toHaveLength(3);
});

test("reordering a checklist keeps the place of an item whose delete is then undone", async () => {
  const app = await family();
  app.deleteRecord("checklistItems", "three");
  app.reorderChecklist("first", ["four", "two"]);
  app.undo();
  expect(titles(checklistOf(app.shown, "first"))).toEqual(["Four", "Three", "Two"]);
});

test("archiving a project keeps completedAt, and returning to active or paused clears it", async () => {
  const app = await family();
  const completedAfter = async (status) =>
    (await app.updateProject("a", { status })) && app.shown.projects.get("a").completedAt;
  const completedAt = Date.now();
  expect(await completedAfter("completed")).toBe(completedAt);
  await wait(MINUTE);
  expect(await completedAfter("archived")).toBe(completedAt);
  expect(await completedAfter("paused")).toBeNull();
});

test("the dialog for deleting a project names its tasks and hours", async () => {
  const app = await family();
  void app.confirmProjectDelete("a");
  expect(app.prompt.message).toContain("1 task, 2 subtasks and 1h 30m");
});
