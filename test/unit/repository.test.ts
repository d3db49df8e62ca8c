import * as fc from "fast-check";
import { put, remove } from "@/lib/data/changes";
import { tasksOfProject } from "@/lib/data/queries";
import { serialise } from "@/lib/file/serialise";
import { DEFAULT_SETTINGS, RECORD_TYPES } from "@/lib/records";
import { DocumentStore } from "@/services/document-store";
import { memoryFiles } from "../support/memory-files";
import { MemoryRepository } from "../support/memory-repository";
import { everyKind, file, project, task, titles } from "../support/records";

jest.useFakeTimers();

describe.each([
  ["the in-memory repository", () => new MemoryRepository()],
  ["the document store", () => new DocumentStore(memoryFiles())],
])("%s", (_, create) => {
  let repository;
  beforeEach(async () => {
    repository = create();
    expect(await repository.open(() => {})).toBe("ready");
  });

  test("starts empty, with the default settings", () => {
    expect(repository.exportAll()).toEqual(file({ exportedAt: Date.now() }));
  });

  test.each(RECORD_TYPES)("puts, gets, lists and deletes %s", async (type) => {
    const [record] = everyKind()[type];
    const edited = { ...record, updatedAt: 5 };
    repository.put(type, record);
    repository.put(type, edited);
    expect(repository.get(type, record.id)).toEqual(edited);
    expect(repository.list(type)).toEqual([edited]);
    repository.delete(type, record.id);
    expect(repository.get(type, record.id)).toBeUndefined();
    expect(repository.list(type)).toEqual([]);
    expect(await repository.flush()).toBe(true);
  });

  test("applies a transaction as one step, and leaves earlier views as they were", () => {
    repository.put("projects", project("Old"));
    const before = repository.workspace();
    const settings = { ...DEFAULT_SETTINGS, theme: "dark" };
    repository.transaction([
      remove("projects", "old"),
      put("projects", project("New")),
      put("tasks", task("new", "Task")),
      { type: "settings", record: settings },
    ]);
    expect(repository.exportAll()).toMatchObject({
      projects: [{ id: "new" }],
      tasks: [{ id: "task" }],
      settings,
    });
    expect(titles(before.projects.all())).toEqual(["Old"]);
  });

  test.each([
    ["merge", ["Own", "Game"]],
    ["replace", ["Game"]],
  ])("imports in %s mode", (mode, names) => {
    repository.put("projects", project("Own"));
    repository.importAll(file(everyKind()), mode);
    expect(titles(repository.list("projects"))).toEqual(names);
  });
});

test("indexes and cached JSON stay true through any edits to a large table", () => {
  const edit = fc.record({
    from: fc.nat(1100),
    count: fc.oneof(fc.nat(3), fc.nat(400)),
    projectId: fc.constantFrom("a", "b", null),
  });
  fc.assert(
    fc.property(fc.array(edit, { minLength: 4 }), (edits) => {
      const [repository, expected] = [new MemoryRepository(), new Map()];
      for (const { from, count, projectId } of [{ from: 0, count: 1000, projectId: "a" }, ...edits]) {
        const ids = Array.from({ length: count }, (_, offset) => `${from + offset}`);
        repository.transaction(
          ids.map((id) => (projectId ? put("tasks", task(projectId, id)) : remove("tasks", id))),
        );
        ids.forEach((id) => expected.set(id, projectId));

        const exported = repository.exportAll();
        expect([...serialise(exported)].join("") === JSON.stringify(exported)).toBe(true);
        const inA = [...expected.keys()].filter((id) => expected.get(id) === "a");
        expect(titles(tasksOfProject(repository.workspace(), "a")).sort()).toEqual(inA.sort());
      }
    }),
    { seed: 7, numRuns: 20 },
  );
});
