import { readFileSync } from "node:fs";
import { toWorkspace } from "@/lib/data/workspace";
import { contents, startApp } from "../support/app";
import { everyKind, file, project } from "../support/records";
import { at, day, setTimeZone } from "../support/time";

const CLEAN = file(everyKind());
const TEXT = JSON.stringify(CLEAN);

function changed(change) {
  const copy = JSON.parse(TEXT);
  change(copy);
  return copy;
}
const rewritten = (rewrite) =>
  JSON.stringify(CLEAN, (_, value) =>
    value && typeof value === "object" && !Array.isArray(value)
      ? Object.fromEntries(rewrite(Object.entries(value)))
      : value,
  );

async function imported(content) {
  const app = await startApp();
  await app.import(content, "replace");
  expect(app.prompt?.message).toBeUndefined();
  return app.shown;
}

test.each([
  ["a byte-order mark", `\ufeff${TEXT}`],
  ["CRLF and tabs", `${JSON.stringify(CLEAN, null, "\t")}\n`.replaceAll("\n", "\r\n")],
  ["another key order", rewritten((entries) => entries.reverse())],
  [
    "optional fields missing",
    rewritten((entries) => entries.filter(([, value]) => ![null, "", false].includes(value))),
  ],
  [
    "optional fields null",
    rewritten((entries) =>
      entries.map(([key, value]) => [key, value === "" || value?.length === 0 ? null : value]),
    ),
  ],
  ["unknown keys", rewritten((entries) => [...entries, ["extra", [[1]]], ["__proto__", ["odd"]]])],
  [
    "enums in another case",
    TEXT.replace(/"(active|todo|high|none|new|system|mon|other)"/g, (word) => word.toUpperCase()),
  ],
  ["wrong minutes", changed((copy) => (copy.timeEntries[0].minutes = 5))],
  [
    "padded text and repeated tags",
    changed((copy) => Object.assign(copy.tasks[0], { title: " Trailer ", tags: ["launch", " LAUNCH"] })),
  ],
])("a file with %s imports like the clean one", async (_, content) => {
  expect(contents(await imported(content))).toEqual(contents(toWorkspace(CLEAN)));
});

test.each(["7", "__proto__", "a/b?c#d %", " "])("%j is as good an id as any", async (id) => {
  const workspace = await imported(TEXT.replaceAll('"trailer"', JSON.stringify(id)));
  expect(workspace.tasks.get(id).title).toBe("Trailer");
  expect(workspace.tasks.get("shots").parentTaskId).toBe(id);
});

test("an optional link to a missing record is cleared", async () => {
  const workspace = await imported(
    changed((copy) => {
      copy.tasks[1].parentTaskId = copy.timeEntries[0].taskId = "gone";
      Object.assign(copy.ideas[0], {
        projectId: "gone",
        status: "converted",
        convertedToType: "task",
        convertedToId: "gone",
      });
    }),
  );
  expect(workspace.tasks.get("shots").parentTaskId).toBeNull();
  expect(workspace.timeEntries.get("morning")).toMatchObject({ taskId: null, minutes: 90 });
  expect(workspace.ideas.get("daily")).toMatchObject({
    projectId: null,
    status: "exploring",
    convertedToId: null,
  });
});

test.each(["America/Los_Angeles", "Pacific/Auckland"])(
  "an instant in a date-only field means its local day in %s",
  async (zone) => {
    setTimeZone(zone);
    const workspace = await imported(
      changed((copy) => {
        copy.tasks[0].dueAt = at("2027-03-12 23:30");
        copy.projects[0].dueDate = at("2027-03-12 00:00");
      }),
    );
    expect([workspace.tasks.get("trailer").dueAt, workspace.projects.get("game").dueDate]).toEqual([
      day("2027-03-12"),
      day("2027-03-12"),
    ]);
  },
);

const DEEP = `${"[".repeat(200_000)}${"]".repeat(200_000)}`;

test.each([
  ["not JSON", "Shopping list", "not valid JSON"],
  ["edited to hold a trailing comma", TEXT.replace(/}$/, ",}"), `at position ${TEXT.length}`],
  ["empty", "", "empty"],
  ["UTF-16", Buffer.from(`\ufeff${TEXT}`, "utf16le"), "save it again as UTF-8"],
  ["Latin-1", Buffer.from(TEXT, "latin1"), "save it again as UTF-8"],
  ["cut short", TEXT.slice(0, -30), "cut short"],
  ["cut inside a character", Buffer.from(TEXT).subarray(0, Buffer.from(TEXT).indexOf("🎮") + 2), "cut short"],
  ["another app's", { tasks: [], version: 3 }, "not a Duskwork export"],
  ["another app's, with a schemaVersion", { schemaVersion: 1, notes: [] }, "not a Duskwork export"],
  ["newer, and of another shape", { schemaVersion: 2, tasks: "elsewhere" }, "newer version of Duskwork"],
  [
    "of a wrong type",
    changed((copy) => (copy.tasks[1].dueAt = "tomorrow")),
    "In task 2 (“Shots”), “dueAt” must be a number.",
  ],
  [
    "of an unknown status",
    changed((copy) => (copy.tasks[0].status = "later")),
    "In task 1 (“Trailer”), “status” must be one of todo, in_progress, done.",
  ],
  [
    "over a length limit",
    changed((copy) => (copy.projects[0].description = "x".repeat(2001))),
    "In project 1 (“Game”), “description” is longer than 2000 characters.",
  ],
  [
    "with a duplicate id",
    changed((copy) => (copy.tasks[1].id = "trailer")),
    "In task 1 (“Trailer”), the id is a duplicate",
  ],
  [
    "missing a project",
    changed((copy) => (copy.projects = [])),
    "In task 1 (“Trailer”), its project is missing",
  ],
  [
    "missing a task",
    changed((copy) => (copy.tasks = [])),
    "In checklist item 1 (“Music”), its task is missing",
  ],
  [
    "out of range",
    changed((copy) => (copy.ideas[0].createdAt = 9e15)),
    "In idea 1 (“Daily”), “createdAt” is outside the years 1970 to 2200.",
  ],
  [
    "with an end before its start",
    changed((copy) => (copy.timeEntries[0].endedAt = 5)),
    "In time entry 1 (“morning”), the end is before the start.",
  ],
  ["deeply nested", DEEP, "not a Duskwork export"],
  ["deeply nested in a record", TEXT.replace('["launch"]', DEEP), "In task 1 (“Trailer”)"],
  ["deeply nested in a choice", TEXT.replace('"high"', DEEP), "In task 1 (“Trailer”)"],
])("a file that is %s is refused, with the data untouched", async (_, content, cause) => {
  const app = await startApp({ projects: [project("Own")] });
  const before = app.services.repository.workspace();
  await app.import(content, "replace");
  expect(app.prompt.message).toContain(cause);
  expect(app.state.dataJob).toBeNull();
  expect(app.services.repository.workspace()).toBe(before);
});

test("a file over 64 MB is refused before it is read", async () => {
  const app = await startApp();
  const bytes = jest.fn();
  app.services.picker.pick.mockResolvedValueOnce({ size: 64 * 1024 * 1024 + 1, bytes });
  await app.pickImport();
  expect(app.prompt.message).toContain("over 64 MB");
  expect(bytes).not.toHaveBeenCalled();
  expect(app.services.picker.clear).toHaveBeenCalled();
});

test("cancelling the picker or the preview does nothing", async () => {
  const app = await startApp({ projects: [project("Own")] });
  const before = app.shown;
  await app.pickImport();
  await app.import(CLEAN);
  app.cancelImport();
  expect(app.state).toMatchObject({ dataJob: null, prompts: [], toasts: [] });
  expect(app.shown).toBe(before);
});

test("the frozen version 1 export opens whole", async () => {
  const text = readFileSync("test/fixtures/export-v1.json", "utf8");
  const frozen = JSON.parse(text);
  expect(frozen.tasks.length).toBeGreaterThan(0);
  expect(contents(await imported(text))).toMatchObject(contents(toWorkspace(frozen)));
});
