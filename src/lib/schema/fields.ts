import { EARLIEST_TIME, LATEST_TIME } from "../dates/days";
import {
  CATEGORIES,
  CONVERSION_TARGETS,
  DEFAULT_SETTINGS,
  IDEA_STATUSES,
  PRIORITIES,
  PROJECT_COLORS,
  PROJECT_STATUSES,
  type Records,
  SCHEMA_VERSION,
  type Settings,
  TASK_STATUSES,
  THEMES,
  WEEK_STARTS,
} from "../records";

/** Lengths count code points. */
export const LIMITS = {
  projectName: 80,
  projectDescription: 2000,
  taskTitle: 120,
  checklistText: 200,
  tags: 10,
  tagLength: 24,
  estimateMinutes: 999_999,
  pastedLines: 500,
} as const;

export const HEX_COLOR = /^#(?:[0-9a-f]{3}){1,2}$/i;

export type Field = (
  | { kind: "id" | "flag" | "color" | "tags" }
  | { kind: "text"; max: number }
  | { kind: "choice"; options: readonly string[] }
  | { kind: "number" | "time"; min: number; max: number }
) & {
  /** What a missing or null value becomes. A field without one is required. */
  fallback?: unknown;
};

const id: Field = { kind: "id" };
const flag: Field = { kind: "flag", fallback: false };
const time: Field = { kind: "time", min: EARLIEST_TIME, max: LATEST_TIME };
const number: Field = { kind: "number", min: -Number.MAX_VALUE, max: Number.MAX_VALUE, fallback: 0 };
const text = (max = Infinity): Field => ({ kind: "text", max });
const choice = (options: readonly string[]): Field => ({ kind: "choice", options });
const optional = (field: Field, fallback: unknown = null): Field => ({ ...field, fallback });
/** Without it, a record loses to any other copy of itself in a merge. */
const updatedAt = optional(time, EARLIEST_TIME);

export type Shapes = Records & { settings: Settings };

/** Every stored field's rule, declared once for forms, import and launch. */
export const FIELDS: { [Name in keyof Shapes]: Record<keyof Shapes[Name], Field> } = {
  projects: {
    id,
    name: text(LIMITS.projectName),
    description: optional(text(LIMITS.projectDescription), ""),
    color: optional({ kind: "color" }, PROJECT_COLORS.Violet),
    category: optional(choice(CATEGORIES), "other"),
    status: choice(PROJECT_STATUSES),
    startDate: optional(time),
    dueDate: optional(time),
    completedAt: optional(time),
    createdAt: time,
    updatedAt,
    sortOrder: number,
  },
  tasks: {
    id,
    projectId: id,
    parentTaskId: optional(id),
    title: text(LIMITS.taskTitle),
    notes: optional(text(), ""),
    status: choice(TASK_STATUSES),
    priority: optional(choice(PRIORITIES), "none"),
    tags: optional({ kind: "tags" }, []),
    dueAt: optional(time),
    hasDueTime: flag,
    estimateMinutes: optional({ kind: "number", min: 0, max: LIMITS.estimateMinutes }),
    completedAt: optional(time),
    createdAt: time,
    updatedAt,
    sortOrder: number,
  },
  checklistItems: {
    id,
    taskId: id,
    text: text(LIMITS.checklistText),
    done: flag,
    sortOrder: number,
    updatedAt,
  },
  ideas: {
    id,
    title: text(),
    body: optional(text(), ""),
    projectId: optional(id),
    status: choice(IDEA_STATUSES),
    convertedToType: optional(choice(CONVERSION_TARGETS)),
    convertedToId: optional(id),
    createdAt: time,
    updatedAt,
  },
  timeEntries: {
    id,
    taskId: optional(id),
    projectId: id,
    startedAt: time,
    endedAt: optional(time),
    minutes: number,
    note: optional(text(), ""),
    updatedAt,
  },
  settings: {
    theme: optional(choice(THEMES), DEFAULT_SETTINGS.theme),
    weekStart: optional(choice(WEEK_STARTS), DEFAULT_SETTINGS.weekStart),
    defaultPriority: optional(choice(PRIORITIES), DEFAULT_SETTINGS.defaultPriority),
    schemaVersion: optional(number, SCHEMA_VERSION),
  },
};
