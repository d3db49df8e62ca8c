import { runningEntry } from "@/lib/data/queries";
import { findOverlap } from "@/lib/rules/time-entries";
import { startApp, wait } from "../support/app";
import { entry, project, task } from "../support/records";
import { at, HOUR, MINUTE, SECOND } from "../support/time";

async function timing(elapsed, startedAt = "2027-01-07 14:01") {
  const app = await startApp(
    { projects: [project("A")], tasks: [task("a", "One"), task("a", "Two")] },
    startedAt,
  );
  await app.startTimer("one");
  jest.setSystemTime(Date.now() + elapsed);
  return app;
}

const firstEntry = (app) => app.shown.timeEntries.all().find(({ taskId }) => taskId === "one");
const projectIs = (status) => [
  `making its project ${status}`,
  (app) => app.updateProject("a", { status }),
  (app) => app.shown.projects.get("a").status === status,
];

describe.each([
  ["Stop", (app) => app.stopTimer(), (app) => !runningEntry(app.shown)],
  ["starting another", (app) => app.startTimer("two"), (app) => runningEntry(app.shown)?.taskId === "two"],
  [
    "completing its task",
    (app) => app.setTaskStatus("one", "done"),
    (app) => app.shown.tasks.get("one").status === "done",
  ],
  projectIs("completed"),
  projectIs("archived"),
])("a timer stopped by %s", (_, stop, hasGoneThrough) => {
  test.each([40 * SECOND, MINUTE - 1])("is dropped with a toast after %i ms", async (elapsed) => {
    const app = await timing(elapsed);
    await stop(app);
    expect(firstEntry(app)).toBeUndefined();
    expect(app.toast).toMatch(/^Under 1 minute/);
    expect(hasGoneThrough(app)).toBe(true);
  });

  test.each([
    [90 * SECOND, 2],
    [12 * HOUR, 720],
  ])("is saved after %i ms as %i minutes", async (elapsed, minutes) => {
    const app = await timing(elapsed);
    await stop(app);
    expect(firstEntry(app)).toMatchObject({ minutes, endedAt: Date.now() });
    expect(hasGoneThrough(app)).toBe(true);
  });

  test.each([
    ["Keep", 780],
    ["Discard", undefined],
  ])("asks after 13 hours: %s", async (choice, minutes) => {
    const app = await timing(13 * HOUR);
    void stop(app);
    await app.answer(choice);
    expect(firstEntry(app)?.minutes).toBe(minutes);
    expect(hasGoneThrough(app)).toBe(true);
  });

  test("changes nothing when that question is dismissed", async () => {
    const app = await timing(13 * HOUR);
    const before = app.shown;
    void stop(app);
    await app.answer(null);
    expect(app.shown).toBe(before);
  });

  test("can have its end changed", async () => {
    const app = await timing(13 * HOUR);
    void stop(app);
    await app.answer("Change end");
    const { entryId, finish } = app.state.stopRequest;
    await app.updateEntry(entryId, { endedAt: at("2027-01-07 16:01") });
    finish();
    await wait();
    expect(firstEntry(app).minutes).toBe(120);
    expect(hasGoneThrough(app)).toBe(true);
  });

  test("asks for the real times when the clock went from 14:01 back to 13:02", async () => {
    const app = await timing(-59 * MINUTE);
    const before = app.shown;
    void stop(app);
    await wait();
    expect(app.state.stopRequest.entryId).toBe(firstEntry(app).id);
    app.state.stopRequest.finish();
    await wait();
    expect(app.shown).toBe(before);
  });
});

test("starting a timer puts a To do task in progress, and a double tap starts one", async () => {
  const app = await timing(5 * MINUTE);
  await Promise.all([app.startTimer("two"), app.startTimer("two")]);
  expect(app.shown.tasks.get("two").status).toBe("in_progress");
  expect(app.shown.timeEntries.all()).toMatchObject([{ minutes: 5 }, { taskId: "two", endedAt: null }]);
});

test.each([
  ["Keep", true, 1],
  ["Change end", false, 0],
  ["Discard", true, 0],
  [null, false, 0],
])("a manual entry over 12 hours, answered %s", async (choice, closesEditor, count) => {
  const app = await startApp({ projects: [project("A")] });
  const saving = app.createEntry({
    projectId: "a",
    taskId: null,
    startedAt: Date.now() - 13 * HOUR,
    endedAt: Date.now(),
    note: "",
  });
  await app.answer(choice);
  expect(await saving).toBe(closesEditor);
  expect(app.shown.timeEntries.all()).toHaveLength(count);
});

test("editing an entry works out its minutes again, and an overlap is found", async () => {
  const startedAt = at("2027-01-07 09:00:17");
  const app = await startApp({
    projects: [project("A")],
    timeEntries: [entry("a", startedAt, at("2027-01-07 10:00"), { id: "work" })],
  });
  await app.updateEntry("work", { endedAt: at("2027-01-07 11:00:20") });
  expect(app.shown.timeEntries.get("work")).toMatchObject({ startedAt, minutes: 120 });
  const overlapFrom = (time) =>
    findOverlap(app.shown, { startedAt: at(`2027-01-07 ${time}`), endedAt: Date.now() }, Date.now())?.id;
  expect(["10:59", "11:00"].map(overlapFrom)).toEqual(["work", undefined]);
});
