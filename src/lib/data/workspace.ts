import type { Counts, ExportFile, RecordLists, Records, RecordType, Settings } from "../records";
import { DEFAULT_SETTINGS, perType, SCHEMA_VERSION } from "../records";
import { Table } from "./table";

export type Tables = { readonly [Type in RecordType]: Table<Records[Type]> };

/** Everything the user has, at one moment. Immutable. */
export interface Workspace extends Tables {
  readonly settings: Settings;
}

/** The workspace that each file was made from, so that turning it back doesn't index it again. */
const origins = new WeakMap<RecordLists, Workspace>();

export function toWorkspace(lists: RecordLists & { settings: Settings }): Workspace {
  return (
    origins.get(lists) ?? {
      projects: Table.of(lists.projects),
      tasks: Table.of(lists.tasks),
      checklistItems: Table.of(lists.checklistItems),
      ideas: Table.of(lists.ideas),
      timeEntries: Table.of(lists.timeEntries),
      settings: lists.settings,
    }
  );
}

export function emptyWorkspace(): Workspace {
  return toWorkspace({ ...perType(() => []), settings: DEFAULT_SETTINGS });
}

export function toExportFile(workspace: Workspace, exportedAt: number): ExportFile {
  const lists = perType((type) => workspace[type].all()) as RecordLists;
  const file = { schemaVersion: SCHEMA_VERSION, exportedAt, ...lists, settings: workspace.settings };
  origins.set(file, workspace);
  return file;
}

export function countRecords(lists: RecordLists): Counts {
  return perType((type) => lists[type].length);
}

/** Every other record belongs to a project. */
export function isEmpty(lists: RecordLists): boolean {
  return lists.projects.length === 0 && lists.ideas.length === 0;
}
