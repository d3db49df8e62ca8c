import { launchOn, wait } from "../support/app";
import { memoryFiles } from "../support/memory-files";
import { everyKind, file, titles } from "../support/records";
import { at, DAY, MINUTE, THURSDAY } from "../support/time";

const [DOCUMENT, TEMP] = ["duskwork.json", "duskwork.json.tmp"];
const WHOLE = JSON.stringify(file(everyKind()));

let disk, steps, failing, files;
beforeEach(() => {
  jest.useFakeTimers({ now: at(THURSDAY) });
  [disk, steps, failing] = [new Map([[DOCUMENT, WHOLE]]), [], null];
  files = memoryFiles(disk, (step, name) => {
    steps.push(`${step} ${name}`);
    if (step === failing) throw new Error("The disk said no");
  });
});

const storedIdeas = () => titles(JSON.parse(disk.get(DOCUMENT)).ideas);
const saveCount = () => steps.filter((step) => step === `create ${TEMP}`).length;
const kinds = (app) => app.state.backups.snapshots.map(({ kind }) => kind);

async function launchDaily(days) {
  let app;
  for (let count = 0; count < days; count++) {
    jest.setSystemTime(Date.now() + DAY);
    app = await launchOn(files);
    await wait(MINUTE);
  }
  return app;
}

describe("saving", () => {
  test("comes after the paint, gathers quick changes, and doesn't follow the timer's ticks", async () => {
    const app = await launchOn(files);
    await app.startTimer("trailer");
    app.addIdea("New", null);
    expect(saveCount()).toBe(0);
    await wait(10 * MINUTE);
    app.refreshClock();
    await wait(MINUTE);
    expect([saveCount(), storedIdeas()]).toEqual([1, ["Daily", "New"]]);
  });

  test("runs one at a time, and a change made meanwhile goes into the next", async () => {
    const slowMove = (...names) =>
      new Promise((resolve) => setTimeout(resolve, 200)).then(() => files.move(...names));
    const app = await launchOn({ ...files, move: slowMove });
    app.addIdea("First", null);
    await wait(50);
    app.addIdea("Second", null);
    await wait(50);
    expect(saveCount()).toBe(1);
    await wait(1000);
    expect([saveCount(), storedIdeas()]).toEqual([2, ["Daily", "First", "Second"]]);
  });

  test("waits for no timer once the app has left the front", async () => {
    const app = await launchOn(files);
    let clock = 0;
    jest.spyOn(performance, "now").mockImplementation(() => (clock += 100));
    app.addIdea("Before", null);
    app.setInFront(false);
    app.addIdea("After", null);
    for (let turn = 0; turn < 500; turn++) await Promise.resolve();
    expect(storedIdeas()).toEqual(["Daily", "Before", "After"]);
  });

  test.each([
    ["the next change", (app) => app.updateSettings({ theme: "dark" })],
    ["a pause", () => wait(10_000)],
    ["leaving the front", (app) => app.setInFront(false)],
    ["Retry", (app) => app.retrySave()],
  ])("that fails keeps the change, says so, and is retried on %s", async (_, retry) => {
    const app = await launchOn(files);
    failing = "write";
    app.addIdea("New", null);
    await wait(100);
    expect([app.state.isSaveFailing, app.toast]).toEqual([true, "Couldn’t save. Duskwork will keep trying."]);
    expect(storedIdeas()).toEqual(["Daily"]);
    failing = null;
    await retry(app);
    await wait(100);
    expect([app.state.isSaveFailing, storedIdeas()]).toEqual([false, ["Daily", "New"]]);
  });
});

describe("launch", () => {
  test("renames a whole temp file into place when it stands alone", async () => {
    disk.set(TEMP, WHOLE).delete(DOCUMENT);
    expect(titles((await launchOn(files)).shown.projects.all())).toEqual(["Game"]);
    expect([...disk]).toEqual([[DOCUMENT, WHOLE]]);
  });

  test.each(["", "{not json", WHOLE.slice(0, 200), "[]", WHOLE.replace('"tasks":[', '"tasks":[7,')])(
    "keeps a dated copy of damaged document %#, and starts empty",
    async (text) => {
      disk.set(DOCUMENT, text);
      expect((await launchOn(files)).state.launch).toBe("damaged");
      const app = await launchOn(files);
      expect([app.state.launch, app.shown.projects.all()]).toEqual(["damaged", []]);
      await app.shareDamagedCopy(app.state.backups.damagedCopies[0].name);
      expect(app.services.shared).toEqual([
        { name: expect.stringMatching(/^duskwork-damaged-2027-01-07/), text },
      ]);
      app.startEmpty();
      await wait(100);
      expect((await launchOn(files)).state.launch).toBe("ready");
    },
  );

  test.each([
    ["unreadable", () => (failing = "read")],
    ["newer", () => disk.set(DOCUMENT, '{"schemaVersion":2,"things":[]}')],
  ])("never overwrites a document that is %s, and Retry opens it once it can", async (trouble, cause) => {
    cause();
    const before = new Map(disk);
    const app = await launchOn(files);
    expect(app.state.launch).toBe(trouble);
    expect(() => app.addIdea("New", null)).toThrow("not open");
    app.setInFront(false);
    await wait(MINUTE);
    expect(disk).toEqual(before);

    failing = null;
    disk.set(DOCUMENT, WHOLE);
    await app.open();
    expect([app.state.launch, titles(app.shown.ideas.all())]).toEqual(["ready", ["Daily"]]);
  });
});

describe("snapshots", () => {
  test("one is kept on each day of use, the newest 7; and one before each import, the newest 3", async () => {
    const app = await launchDaily(9);
    for (let count = 0; count < 4; count++) {
      await app.import(WHOLE, "merge");
      await wait(MINUTE);
    }
    expect(kinds(app)).toEqual([...Array(3).fill("import"), ...Array(7).fill("daily")]);
    expect(app.state.backups.snapshots.at(-1)).toMatchObject({
      name: expect.stringContaining("2027-01-10"),
      counts: { projects: 1, tasks: 2, checklistItems: 1, ideas: 1, timeEntries: 1 },
    });
  });

  test("an empty workspace makes none", async () => {
    disk.clear();
    const app = await launchDaily(1);
    await app.import(file(), "replace");
    await wait(MINUTE);
    expect([...disk.keys()]).toEqual([DOCUMENT]);
  });

  test("the last good one before a damaged launch is never rotated out, and restores", async () => {
    const [lastGood] = (await launchDaily(1)).state.backups.snapshots;
    disk.set(DOCUMENT, "damaged");
    const damaged = await launchOn(files);
    damaged.startEmpty();
    damaged.addIdea("Afresh", null);
    await wait(MINUTE);
    const app = await launchDaily(9);
    expect(kinds(app)).toHaveLength(8);
    await app.previewSnapshot(lastGood.name);
    await app.applyImport("merge");
    expect(titles(app.shown.ideas.all())).toEqual(["Afresh", "Daily"]);
  });

  test("an import is refused when its snapshot can't be kept", async () => {
    const app = await launchOn(files);
    failing = "write";
    await app.import(file(), "replace");
    expect(app.prompt.message).toMatch(/snapshot.*Your data is unchanged/);
    expect(titles(app.shown.projects.all())).toEqual(["Game"]);
    expect([...disk.keys()]).toEqual([DOCUMENT]);
  });
});

test("Last exported belongs to the device, and erase removes it with every copy", async () => {
  disk.set("duskwork-damaged-2027-01-01-1798761600000.json", "old").set("someone-elses", "kept");
  await (await launchDaily(2)).export();
  const exportedAt = Date.now();
  const app = await launchDaily(1);
  await app.import(WHOLE, "replace");
  expect(app.state.backups.lastExportedAt).toBe(exportedAt);

  app.services.picker.clear.mockClear();
  await app.eraseAll();
  await wait(MINUTE);
  expect([...disk.keys()].sort()).toEqual([DOCUMENT, "someone-elses"]);
  expect(JSON.parse(disk.get(DOCUMENT))).toEqual(file({ exportedAt: expect.any(Number) }));
  expect(app.state.backups).toEqual({ snapshots: [], damagedCopies: [], lastExportedAt: null });
  expect(app.services.sharing.clear).toHaveBeenCalled();
  expect(app.services.picker.clear).toHaveBeenCalled();
});

test("a new time zone restarts the app only once everything is saved", async () => {
  const app = await launchOn(files);
  const { isTimeZoneStale, restartApp } = app.services.region;
  isTimeZoneStale.mockReturnValue(true);
  failing = "write";
  app.addIdea("New", null);
  await app.followTimeZone();
  expect(restartApp).not.toHaveBeenCalled();
  failing = null;
  await app.followTimeZone();
  expect([restartApp.mock.calls.length, storedIdeas()]).toEqual([1, ["Daily", "New"]]);
});
