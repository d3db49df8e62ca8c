import type {
  Category,
  Counts,
  IdeaStatus,
  Priority,
  ProjectStatus,
  RecordType,
  Settings,
  TaskStatus,
  WeekStart,
} from "./records";
import { RECORD_TYPES } from "./records";
import { plural } from "./text";

type Labelled =
  ProjectStatus | Category | TaskStatus | Priority | IdeaStatus | Settings["theme"] | WeekStart | "all";

export const LABELS: Record<Labelled, string> = {
  all: "All",
  active: "Active",
  paused: "Paused",
  completed: "Completed",
  archived: "Archived",
  app: "App",
  game: "Game",
  content: "Content",
  course: "Course",
  writing: "Writing",
  client: "Client",
  other: "Other",
  todo: "To do",
  in_progress: "In progress",
  done: "Done",
  none: "None",
  low: "Low",
  medium: "Medium",
  high: "High",
  urgent: "Urgent",
  new: "New",
  exploring: "Exploring",
  shelved: "Shelved",
  converted: "Converted",
  system: "System",
  light: "Light",
  dark: "Dark",
  mon: "Monday",
  sun: "Sunday",
};

export const RECORD_NOUNS: Record<RecordType, string> = {
  projects: "project",
  tasks: "task",
  checklistItems: "checklist item",
  ideas: "idea",
  timeEntries: "time entry",
};

export interface Option<Value> {
  value: Value;
  label: string;
  color?: string;
}

export function optionsFor<Value extends Labelled>(values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({ value, label: LABELS[value] }));
}

/** "2 projects, 14 tasks"; empty when there is nothing to count. */
export function describeCounts(counts: Counts): string {
  return RECORD_TYPES.filter((type) => counts[type] > 0)
    .map((type) => plural(counts[type], RECORD_NOUNS[type]))
    .join(", ");
}
