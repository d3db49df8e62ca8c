import * as fc from "fast-check";
import { PROJECT_STATUSES, RECORD_TYPES, TASK_STATUSES } from "@/lib/records";
import { blankProject } from "@/lib/rules/projects";
import { anotherDevice, contents, startApp, wait } from "../support/app";
import { brokenRules } from "../support/invariants";
import { everyKind, project, task } from "../support/records";
import { HOUR, MINUTE, SECOND } from "../support/time";

const pick = (items, number) => items[number % items.length];

/** What a user can do. `id(type)` picks a record on screen, and `n` picks anything else. */
const ACTIONS = {
  createProject: ({ app }) =>
    app.createProject({ ...blankProject(app.shown, app.state.format.today), name: "Project" }),
  setProjectStatus: ({ app, id, n }) =>
    app.updateProject(id("projects"), { status: pick(PROJECT_STATUSES, n) }),
  createTask: ({ app, id }) => app.createTasks(id("projects"), [{ title: "Task" }]),
  createSubtask: ({ app, id }) =>
    app.createTasks(app.shown.tasks.get(id("tasks"))?.projectId, [
      { title: "Subtask", parentTaskId: id("tasks") },
    ]),
  rename: ({ app, id, n }) => app.updateTask(id("tasks"), { title: `Task ${n}` }),
  nest: ({ app, id, n }) => app.updateTask(id("tasks"), { parentTaskId: id("tasks", n) }),
  move: ({ app, id, n }) => app.moveTask(id("tasks"), id("projects", n)),
  duplicate: ({ app, id }) => app.duplicateTask(id("tasks")),
  setStatus: ({ app, id, n }) => app.setTaskStatus(id("tasks"), pick(TASK_STATUSES, n)),
  addItem: ({ app, id }) => app.addChecklistItems(id("tasks"), ["Item"]),
  tickItem: ({ app, id }) => app.updateChecklistItem(id("checklistItems"), { done: true }),
  addIdea: ({ app, id }) => app.addIdea("Idea", id("projects")),
  shelveIdea: ({ app, id, n }) =>
    app.updateIdea(id("ideas"), { status: "shelved", projectId: id("projects", n) }),
  convertToProject: ({ app, id }) => app.convertToProject(id("ideas")),
  convertToTask: ({ app, id, n }) => app.convertToTask(id("ideas"), id("projects", n)),
  startTimer: ({ app, id }) => app.startTimer(id("tasks")),
  stopTimer: ({ app }) => app.stopTimer(),
  logTime: ({ app, id, n }) =>
    app.createEntry({
      projectId: id("projects"),
      taskId: id("tasks", n),
      startedAt: Date.now() - pick([1, 13], n) * HOUR,
      endedAt: Date.now(),
      note: "",
    }),
  moveEntry: ({ app, id, n }) => app.updateEntry(id("timeEntries"), { projectId: id("projects", n) }),
  delete: ({ app, id, n }) => app.deleteRecord(pick(RECORD_TYPES, n), id(pick(RECORD_TYPES, n))),
  deleteTask: ({ app, id }) => app.deleteRecord("tasks", id("tasks")),
  undo: ({ app, n }) => app.state.pendingDeletes.length > 0 && app.undo(n % app.state.pendingDeletes.length),
  pause: ({ n }) => jest.advanceTimersByTime(pick([2 * SECOND, 3 * MINUTE, 13 * HOUR], n)),
  setClockBack: () => jest.setSystemTime(Date.now() - HOUR),
  merge: async ({ app, other }) => {
    const exported = await other.export();
    await app.import(exported, "merge");
    const once = contents(app.shown);
    await app.import(exported, "merge");
    expect(contents(app.shown)).toEqual(once);
  },
};

async function perform(name, app, other, [first, n, reply]) {
  const id = (type, number = first) => pick(app.shown[type].all(), number)?.id ?? null;
  const outcome = Promise.allSettled([ACTIONS[name]({ app, other, id, n })]);
  await wait();
  while (app.prompt) {
    expect(app.prompt.choices).not.toEqual([]);
    await app.answer(pick([...app.prompt.choices, null], reply));
  }
  app.state.stopRequest?.finish();
  const [{ reason }] = await outcome;
  if (reason) throw reason;
}

test("any use of two devices that merge now and then keeps every rule, and exports whole", async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS), "merge", "startTimer", "nest"),
    fc.nat(1),
    fc.tuple(fc.nat(59), fc.nat(59), fc.nat(11)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: "max" }), async (steps) => {
      const start = everyKind();
      start.projects.push(project("Site"));
      start.tasks.push(task("game", "Levels"), task("game", "Sound"), task("site", "Menu"));
      const devices = [await startApp(start), await anotherDevice(start)];
      const restored = await anotherDevice();

      for (const [name, side, numbers] of steps) {
        const app = devices[side];
        await perform(name, app, devices[1 - side], numbers);
        expect([...brokenRules(app.state.all), ...brokenRules(app.shown)]).toEqual([]);
        await restored.import(app.services.repository.exportAll(), "replace");
        expect(contents(restored.shown)).toEqual(contents(app.state.all));
      }
    }),
    { seed: 7, numRuns: 80 },
  );
});
