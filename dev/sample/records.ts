import { DAY_MS } from "@/lib/dates/days";
import {
  type ChecklistItem,
  DEFAULT_SETTINGS,
  type ExportFile,
  type Idea,
  perType,
  type Project,
  PROJECT_COLORS,
  SCHEMA_VERSION,
  type Task,
  type TimeEntry,
} from "@/lib/records";
import { minutesOf } from "@/lib/rules/time-entries";

export interface RecordMakers {
  project: (name: string, fields?: Partial<Project>) => Project;
  task: (projectId: string, title: string, fields?: Partial<Task>) => Task;
  item: (taskId: string, text: string, fields?: Partial<ChecklistItem>) => ChecklistItem;
  idea: (title: string, fields?: Partial<Idea>) => Idea;
  entry: (
    projectId: string,
    startedAt: number,
    endedAt: number | null,
    fields?: Partial<TimeEntry>,
  ) => TimeEntry;
  file: (lists?: Partial<ExportFile>) => ExportFile;
}

/** "Puzzle Game" has the id "puzzle-game". */
function idOf(name: string): string {
  return name.toLowerCase().replace(/\s+/g, "-");
}

/** Whole records from the few fields that matter, for the sample, the benchmark and the tests. */
export function recordMakers(now: number): RecordMakers {
  let count = 0;
  const updatedAt = now - 60 * DAY_MS;
  const times = { createdAt: updatedAt, updatedAt };
  return {
    project: (name, fields) => ({
      id: idOf(name),
      name,
      description: "",
      color: PROJECT_COLORS.Violet,
      category: "other",
      status: "active",
      startDate: null,
      dueDate: null,
      completedAt: null,
      ...times,
      sortOrder: count++,
      ...fields,
    }),
    task: (projectId, title, fields) => ({
      id: idOf(title),
      projectId,
      parentTaskId: null,
      title,
      notes: "",
      status: fields?.completedAt ? "done" : "todo",
      priority: "none",
      tags: [],
      dueAt: null,
      hasDueTime: false,
      estimateMinutes: null,
      completedAt: null,
      ...times,
      sortOrder: count++,
      ...fields,
    }),
    item: (taskId, text, fields) => ({
      id: idOf(text),
      taskId,
      text,
      done: false,
      sortOrder: count++,
      updatedAt,
      ...fields,
    }),
    idea: (title, fields) => ({
      id: idOf(title),
      title,
      body: "",
      projectId: null,
      status: "new",
      convertedToType: null,
      convertedToId: null,
      ...times,
      ...fields,
    }),
    entry: (projectId, startedAt, endedAt, fields) => ({
      id: `entry-${count++}`,
      taskId: null,
      projectId,
      startedAt,
      endedAt,
      minutes: minutesOf({ startedAt, endedAt }),
      note: "",
      updatedAt,
      ...fields,
    }),
    file: (lists) => ({
      schemaVersion: SCHEMA_VERSION,
      exportedAt: now,
      ...perType(() => []),
      settings: DEFAULT_SETTINGS,
      ...lists,
    }),
  };
}
