import { sumOf } from "../collections";
import { type Tables, toExportFile, toWorkspace, type Workspace } from "../data/workspace";
import { isInYearRange } from "../dates/days";
import {
  type ExportFile,
  perType,
  RECORD_TYPES,
  type RecordLists,
  type Records,
  type RecordType,
  SCHEMA_VERSION,
} from "../records";
import { isObject, storedFormTest } from "../schema/stored-form";
import { inSlices } from "../slices";
import { FileProblem, nameRecord } from "./file-problem";
import { parseJson } from "./parse-json";
import { keepOneTimer, repair } from "./repair";
import { tidyRecord } from "./tidy-record";

const BATCH_SIZE = 250;

type RawLists = Record<RecordType, unknown[]>;

function readEnvelope(json: unknown): { lists: RawLists; exportedAt: number; settings: unknown } {
  if (!isObject(json) || json.schemaVersion === undefined) {
    throw new FileProblem("This is JSON, but not a Duskwork export: it has no “schemaVersion”.");
  }
  const { schemaVersion, exportedAt, settings } = json;
  if (typeof schemaVersion === "number" && schemaVersion > SCHEMA_VERSION) {
    throw new FileProblem(
      `This file is from a newer version of Duskwork (format ${schemaVersion}). Update the app to open it.`,
      true,
    );
  }
  if (schemaVersion !== SCHEMA_VERSION)
    throw new FileProblem(`The file’s “schemaVersion” must be the number ${SCHEMA_VERSION}.`);
  const lists = perType((type): unknown[] => {
    const list = json[type];
    if (!Array.isArray(list))
      throw new FileProblem(`This is JSON, but not a Duskwork export: it has no “${type}” list.`);
    return list;
  });
  if (typeof exportedAt !== "number" || !isInYearRange(exportedAt)) {
    throw new FileProblem(
      "The file’s “exportedAt” must be a time in milliseconds, in the years 1970 to 2200.",
    );
  }
  return { lists, exportedAt, settings: settings ?? {} };
}

async function tidyInPlace(lists: RawLists, onProgress?: (fraction: number) => void): Promise<RecordLists> {
  const total = sumOf(RECORD_TYPES, (type) => lists[type].length);
  const batches = RECORD_TYPES.flatMap((type) =>
    Array.from({ length: Math.ceil(lists[type].length / BATCH_SIZE) }, (_, batch) => ({
      type,
      start: batch * BATCH_SIZE,
    })),
  );
  let checked = 0;
  const tidyBatch = ({ type, start }: (typeof batches)[number]): void => {
    const [list, isStoredForm] = [lists[type], storedFormTest(type)];
    const end = Math.min(start + BATCH_SIZE, list.length);
    for (let position = start; position < end; position++) {
      const record = list[position];
      if (!isStoredForm(record))
        list[position] = tidyRecord(type, record, () => nameRecord(type, position, record));
    }
    checked += end - start;
    onProgress?.(checked / total);
  };
  // With no screen to keep alive, as at launch, resting would only add time.
  if (onProgress) await inSlices(batches, tidyBatch);
  else batches.forEach(tidyBatch);
  return lists as RecordLists;
}

function checkRelations(lists: RecordLists, workspace: Workspace): void {
  const refuse = <Type extends RecordType>(
    type: Type,
    problem: string,
    isFaulty: (record: Records[Type]) => boolean,
  ): void => {
    const position = lists[type].findIndex(isFaulty);
    if (position >= 0)
      throw new FileProblem(`In ${nameRecord(type, position, lists[type][position])}, ${problem}.`);
  };
  const tables: Tables = workspace;
  for (const type of RECORD_TYPES) {
    if (tables[type].all().length === lists[type].length) continue;
    refuse(
      type,
      "the id is a duplicate: another record has it too",
      (record) => tables[type].get(record.id) !== record,
    );
  }
  refuse("tasks", "its project is missing from the file", (task) => !workspace.projects.get(task.projectId));
  refuse("checklistItems", "its task is missing from the file", (item) => !workspace.tasks.get(item.taskId));
  refuse(
    "timeEntries",
    "its project is missing from the file",
    (entry) => !workspace.projects.get(entry.projectId),
  );
  refuse(
    "timeEntries",
    "the end is before the start",
    ({ startedAt, endedAt }) => endedAt !== null && endedAt < startedAt,
  );
}

/** The one reader of exports, snapshots and the stored document. Throws a `FileProblem` to refuse. */
export async function readFile(text: string, onProgress?: (fraction: number) => void): Promise<ExportFile> {
  const { lists: rawLists, exportedAt, settings: rawSettings } = readEnvelope(parseJson(text));
  const settings = storedFormTest("settings")(rawSettings)
    ? rawSettings
    : tidyRecord("settings", rawSettings, () => "the settings");
  const lists = await tidyInPlace(rawLists, onProgress);
  const workspace = toWorkspace({ ...lists, settings: { ...settings, schemaVersion: SCHEMA_VERSION } });
  checkRelations(lists, workspace);
  return toExportFile(keepOneTimer(repair(workspace), exportedAt), exportedAt);
}
