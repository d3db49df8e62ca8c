import { readFile } from "@/lib/file/read-file";
import { contents, launchOn, wait } from "../support/app";
import { memoryFiles } from "../support/memory-files";
import { everyKind, file, project } from "../support/records";
import { at, THURSDAY } from "../support/time";

const WHOLE = JSON.stringify(file(everyKind()));
const OTHER = JSON.stringify(file({ projects: [project("Other")] }));
const SNAPSHOT = "duskwork-daily-2027-01-01-1798761600000_1_0_0_0_0.json";
const SAVED = { "duskwork.json": WHOLE, [SNAPSHOT]: OTHER };

const rename = (app) => app.updateIdea("daily", { title: "Renamed" });

const JOBS = [
  ["a save", SAVED, rename],
  ["a delete", SAVED, (app) => app.deleteRecord("projects", "game")],
  ["launch from a lone temp file, then a save", { "duskwork.json.tmp": WHOLE }, rename],
  ["launch beside a half-written temp file", { ...SAVED, "duskwork.json.tmp": OTHER.slice(0, 99) }, rename],
  [
    "launch from a damaged document and a whole temp file",
    { "duskwork.json": "{", "duskwork.json.tmp": WHOLE },
    rename,
  ],
  ["the daily snapshot", SAVED, () => {}],
  ["a merge", SAVED, (app) => app.import(OTHER, "merge")],
  ["a replace", SAVED, (app) => app.import(OTHER, "replace")],
  ["a restore", SAVED, (app) => app.recoverFromSnapshot(SNAPSHOT)],
  ["an erase", SAVED, (app) => app.eraseAll()],
];

/** Each says whether the disk refuses a step, given how many steps past the chosen one it is. */
const FAULTS = {
  "fails once": (past) => past === 0,
  "stops dead": (past) => past >= 0,
  "fills up": (past, step) => past >= 0 && step === "write",
  ...Object.fromEntries(
    [2, 3, 4, 5, 6, 7].map((gap) => [
      `fails, and stops dead ${gap} steps on`,
      (past) => past === 0 || past >= gap,
    ]),
  ),
};

async function run(startingFiles, job, refuses = () => false) {
  jest.useFakeTimers({ now: at(THURSDAY) });
  const disk = new Map(Object.entries(startingFiles));
  let stepCount = 0;
  const app = await launchOn(
    memoryFiles(disk, (step) => {
      if (refuses(stepCount++, step)) throw new Error("The disk said no");
    }),
  );
  if (app.state.launch === "ready") {
    await wait(1000);
    await job(app);
  }
  await wait(30_000);
  jest.clearAllTimers();

  const relaunched = await launchOn(memoryFiles(disk));
  await wait();
  expect(relaunched.state.launch).toBe("ready");
  for (const { name } of relaunched.state.backups.snapshots) await readFile(disk.get(name));
  return { stepCount, state: contents(relaunched.shown) };
}

describe.each(JOBS)("during %s", (_, startingFiles, job) => {
  test.each(Object.entries(FAULTS))(
    "a disk that %s, at any step, leaves the state before or after",
    async (__, fault) => {
      const before = await run(startingFiles, () => {});
      const after = await run(startingFiles, job);
      expect(Object.keys(before.state.projects)).toEqual(["game"]);
      expect(after.stepCount).toBeGreaterThan(10);

      for (let chosen = 0; chosen < after.stepCount; chosen++) {
        const { state } = await run(startingFiles, job, (count, step) => fault(count - chosen, step));
        expect([before.state, after.state]).toContainEqual(state);
      }
    },
  );
});

test("a damaged document is never lost, at whichever step its launch is killed", async () => {
  jest.useFakeTimers({ now: at(THURSDAY) });
  for (let stepsAllowed = 0; stepsAllowed < 8; stepsAllowed++) {
    const disk = new Map([["duskwork.json", "damaged"]]);
    let stepCount = 0;
    await launchOn(
      memoryFiles(disk, () => {
        if (stepCount++ >= stepsAllowed) throw new Error("Killed");
      }),
    );
    const { launch, backups } = (await launchOn(memoryFiles(disk))).state;
    expect([launch, disk.get(backups.damagedCopies[0].name)]).toEqual(["damaged", "damaged"]);
  }
});
