import { runningEntries } from "@/lib/data/queries";
import { describeEffect } from "@/lib/file/import-preview";
import { DEFAULT_SETTINGS } from "@/lib/records";
import { contents, startApp } from "../support/app";
import { brokenRules } from "../support/invariants";
import { entry, everyKind, file, item, project, task, titles } from "../support/records";
import { at, HOUR, MINUTE, SECOND, THURSDAY } from "../support/time";

const NOW = at(THURSDAY);
const projects = [project("A"), project("B")];

test("the newer record wins, a tie or an omission keeps the local one, and settings stay", async () => {
  const items = (text, times) =>
    times.map((updatedAt, index) => item("t", text, { id: `${index}`, updatedAt }));
  const tasks = [task("a", "T")];
  const app = await startApp({ projects, tasks, checklistItems: items("Local", [5, 5, 5, 5]) });
  await app.import(
    file({
      projects,
      tasks,
      checklistItems: items("File", [6, 5, 4, undefined]),
      settings: { ...DEFAULT_SETTINGS, theme: "dark" },
    }),
    "merge",
  );
  expect(titles(app.shown.checklistItems.all())).toEqual(["File", "Local", "Local", "Local"]);
  expect(app.shown.settings.theme).toBe("system");
});

test("the preview says what each mode would do, and a second merge changes nothing", async () => {
  const local = everyKind();
  const incoming = file({
    ...local,
    ideas: [],
    tasks: [{ ...local.tasks[0], title: "Teaser", updatedAt: NOW }, task("game", "New")],
  });
  const app = await startApp(local);
  await app.import(incoming);
  const { counts, merge, replace } = app.state.dataJob.preview;
  expect(counts).toEqual({ projects: 1, tasks: 2, checklistItems: 1, ideas: 0, timeEntries: 1 });
  expect(describeEffect(merge)).toBe("Adds 1 task. Updates 1 task.");
  expect(describeEffect(replace)).toBe("Adds 1 task. Updates 1 task. Removes 1 task, 1 idea.");

  await app.applyImport("merge");
  const once = contents(app.shown);
  await app.import(incoming, "merge");
  expect(contents(app.shown)).toEqual(once);
});

test("export 3 tasks, delete 2, merge the file: 3 tasks, with their hours linked again", async () => {
  const tasks = ["One", "Two", "Three"].map((title) => task("a", title));
  const app = await startApp({
    projects,
    tasks,
    timeEntries: tasks.map(({ id }) => entry("a", NOW - HOUR, NOW, { taskId: id })),
  });
  const [before, exported] = [contents(app.shown), await app.export()];
  app.deleteRecord("tasks", "one");
  app.deleteRecord("tasks", "two");
  await app.import(exported, "merge");
  expect(contents(app.shown)).toEqual(before);
});

test("a subtask and its hours follow a parent that was moved here", async () => {
  const parent = task("a", "Parent");
  const app = await startApp({ projects, tasks: [parent] });
  app.moveTask("parent", "b");
  const timeEntries = [entry("a", NOW - HOUR, NOW, { taskId: "child" })];
  await app.import(
    file({ projects, tasks: [parent, task("a", "Child", { parentTaskId: "parent" })], timeEntries }),
    "merge",
  );
  expect(
    [...app.shown.tasks.all(), ...app.shown.timeEntries.all()].map(({ projectId }) => projectId),
  ).toEqual(["b", "b", "b"]);
});

test("two tasks nested under each other on two devices both survive", async () => {
  const [one, two] = [task("a", "One"), task("a", "Two")];
  const app = await startApp({ projects, tasks: [one, two] });
  app.updateTask("one", { parentTaskId: "two" });
  await app.import(
    file({ projects, tasks: [one, { ...two, parentTaskId: "one", updatedAt: NOW }] }),
    "merge",
  );
  expect(titles(app.shown.tasks.all())).toEqual(["One", "Two"]);
  expect(brokenRules(app.shown)).toEqual([]);
});

test.each([
  ["here", 0],
  ["in the file", 1],
])("a copy stopped %s beats a newer running one", async (_, side) => {
  const copies = [
    entry("a", NOW - HOUR, NOW, { id: "e", updatedAt: 1 }),
    entry("a", NOW - HOUR, null, { id: "e", updatedAt: 2 }),
  ];
  const app = await startApp({ projects, timeEntries: [copies[side]] });
  await app.import(file({ projects, timeEntries: [copies[1 - side]] }), "merge");
  expect(app.shown.timeEntries.all()).toEqual([copies[0]]);
});

test.each([
  [30 * SECOND, undefined, null],
  [45 * MINUTE, 45, null],
  [13 * HOUR, 780, { title: "B", minutes: 780 }],
])(
  "with a timer running here, the file's is stopped at exportedAt, after %i ms",
  async (elapsed, minutes, pointedOut) => {
    const app = await startApp({ projects, timeEntries: [entry("a", NOW - HOUR, null, { id: "ours" })] });
    const exportedAt = NOW - 10 * MINUTE;
    await app.import(
      file({ exportedAt, projects, timeEntries: [entry("b", exportedAt - elapsed, null, { id: "theirs" })] }),
    );
    expect(app.state.dataJob.preview.longTimer).toEqual(pointedOut);
    await app.applyImport("merge");
    expect(runningEntries(app.shown)).toMatchObject([{ id: "ours" }]);
    expect(app.shown.timeEntries.get("theirs")?.minutes).toBe(minutes);
  },
);
