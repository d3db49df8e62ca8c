import { runningEntries } from "@/lib/data/queries";
import { contents, startApp, wait } from "../support/app";
import { brokenRules } from "../support/invariants";
import { everyKind, file, project, task, titles } from "../support/records";
import { MINUTE } from "../support/time";

test.each([
  ["projects", "game"],
  ["tasks", "trailer"],
  ["checklistItems", "music"],
  ["ideas", "daily"],
  ["timeEntries", "morning"],
])("a delete from %s shows at once, and nothing stored changes for 5 seconds", async (type, id) => {
  const app = await startApp(everyKind());
  const { repository } = app.services;
  const before = repository.workspace();
  app.deleteRecord(type, id);
  expect(app.shown[type].get(id)).toBeUndefined();
  await wait(4999);
  expect(repository.workspace()).toBe(before);
  await wait(1);
  expect(repository.get(type, id)).toBeUndefined();
  expect(app.state.toasts).toEqual([]);
  expect(brokenRules(repository.workspace())).toEqual([]);
});

test("Undo at 4 s brings a project back whole, and keeps an idea's new title", async () => {
  const app = await startApp(everyKind());
  const before = contents(app.shown);
  app.deleteRecord("projects", "game");
  expect(app.shown.ideas.get("daily").projectId).toBeNull();
  app.updateIdea("daily", { title: "Weekly" });
  await wait(4000);
  app.undo();
  await wait(MINUTE);
  expect(contents(app.shown)).toEqual({
    ...before,
    ideas: { daily: expect.objectContaining({ title: "Weekly", projectId: "game" }) },
  });
});

test("deleting a project whose timer runs, starting another and undoing leaves one timer", async () => {
  const app = await startApp({
    projects: [project("A"), project("B")],
    tasks: [task("a", "One"), task("b", "Two")],
  });
  await app.startTimer("one");
  await wait(10 * MINUTE);
  app.deleteRecord("projects", "a");
  await app.startTimer("two");
  app.undo();
  expect(runningEntries(app.shown)).toMatchObject([{ taskId: "two" }]);
  expect(app.shown.timeEntries.all()[0]).toMatchObject({ taskId: "one", minutes: 10 });
});

test("deleting a task's only subtask, nesting that task and undoing leaves subtasks one level deep", async () => {
  const app = await startApp(everyKind());
  const [other] = app.createTasks("game", [{ title: "Other" }]);
  app.deleteRecord("tasks", "shots");
  app.updateTask("trailer", { parentTaskId: other });
  app.undo();
  expect(app.shown.tasks.all().map((each) => each.parentTaskId)).toEqual([null, "trailer", null]);
});

test.each([
  [0, ["One"]],
  [1, ["Two"]],
])("each of two quick deletes has its own Undo (%i)", async (position, left) => {
  const app = await startApp({ projects: [project("A")], tasks: [task("a", "One"), task("a", "Two")] });
  app.deleteRecord("tasks", "one");
  app.deleteRecord("tasks", "two");
  app.showToast("Something else happened");
  app.undo(position);
  await wait(5000);
  expect(titles(app.state.all.tasks.all())).toEqual(left);
});

test.each([
  ["an export", (app) => app.export()],
  ["an import", (app) => app.import(file())],
])("%s commits a pending delete", async (_, start) => {
  const app = await startApp(everyKind());
  app.deleteRecord("ideas", "daily");
  await start(app);
  expect(app.services.repository.list("ideas")).toEqual([]);
  expect(app.state.toasts).toEqual([]);
});
