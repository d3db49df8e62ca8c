export const SCHEMA_VERSION = 1;

export const PROJECT_STATUSES = ["active", "paused", "completed", "archived"] as const;
export const CATEGORIES = ["app", "game", "content", "course", "writing", "client", "other"] as const;
export const TASK_STATUSES = ["todo", "in_progress", "done"] as const;
/** Lowest first. */
export const PRIORITIES = ["none", "low", "medium", "high", "urgent"] as const;
export const IDEA_STATUSES = ["new", "exploring", "shelved", "converted"] as const;
export const CONVERSION_TARGETS = ["project", "task"] as const;
export const THEMES = ["system", "light", "dark"] as const;
export const WEEK_STARTS = ["mon", "sun"] as const;

/** Stored in each project, so these are data and do not follow the theme. */
export const PROJECT_COLORS = {
  Violet: "#8B5CF6",
  Berry: "#BD518B",
  Coral: "#E75564",
  Copper: "#B06C30",
  Olive: "#A29201",
  Green: "#11A677",
  Cyan: "#2A9FB7",
  Denim: "#5B74B9",
} as const;

export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
export type Category = (typeof CATEGORIES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type Priority = (typeof PRIORITIES)[number];
export type IdeaStatus = (typeof IDEA_STATUSES)[number];
export type ConversionTarget = (typeof CONVERSION_TARGETS)[number];
export type WeekStart = (typeof WEEK_STARTS)[number];

/** A calendar day, as the epoch milliseconds of 00:00 UTC on it, so that travel can't move it. */
export type Day = number;

export interface Project {
  id: string;
  name: string;
  description: string;
  color: string;
  category: Category;
  status: ProjectStatus;
  startDate: Day | null;
  dueDate: Day | null;
  completedAt: number | null;
  createdAt: number;
  updatedAt: number;
  sortOrder: number;
}

export interface Task {
  id: string;
  projectId: string;
  parentTaskId: string | null;
  title: string;
  notes: string;
  status: TaskStatus;
  priority: Priority;
  tags: readonly string[];
  /** An instant when `hasDueTime`, otherwise a `Day`. */
  dueAt: number | null;
  hasDueTime: boolean;
  estimateMinutes: number | null;
  completedAt: number | null;
  createdAt: number;
  updatedAt: number;
  sortOrder: number;
}

export interface ChecklistItem {
  id: string;
  taskId: string;
  text: string;
  done: boolean;
  sortOrder: number;
  updatedAt: number;
}

export interface Idea {
  id: string;
  title: string;
  body: string;
  projectId: string | null;
  status: IdeaStatus;
  convertedToType: ConversionTarget | null;
  convertedToId: string | null;
  createdAt: number;
  updatedAt: number;
}

export interface TimeEntry {
  id: string;
  taskId: string | null;
  projectId: string;
  startedAt: number;
  /** Null while the timer runs. */
  endedAt: number | null;
  minutes: number;
  note: string;
  updatedAt: number;
}

export interface Settings {
  theme: (typeof THEMES)[number];
  weekStart: WeekStart;
  defaultPriority: Priority;
  schemaVersion: number;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: "system",
  weekStart: "mon",
  defaultPriority: "none",
  schemaVersion: SCHEMA_VERSION,
};

export interface Records {
  projects: Project;
  tasks: Task;
  checklistItems: ChecklistItem;
  ideas: Idea;
  timeEntries: TimeEntry;
}

export const RECORD_TYPES = ["projects", "tasks", "checklistItems", "ideas", "timeEntries"] as const;
export type RecordType = keyof Records;
export type RecordLists = { [Type in RecordType]: readonly Records[Type][] };
export type Counts = Record<RecordType, number>;

/** The shape of an export, a snapshot and the stored document. */
export interface ExportFile extends RecordLists {
  schemaVersion: number;
  exportedAt: number;
  settings: Settings;
}

export function perType<Value>(make: (type: RecordType) => Value): Record<RecordType, Value> {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, make(type)])) as Record<RecordType, Value>;
}
