import { type Change, edited, put, type Stamp } from "../data/changes";
import { checklistOf, entriesWithSubtasks, nextSortOrder, subtasksOf, tasksOfProject } from "../data/queries";
import type { Workspace } from "../data/workspace";
import type { Task, TaskStatus } from "../records";

export type TaskDraft = Pick<
  Task,
  "title" | "notes" | "priority" | "tags" | "dueAt" | "hasDueTime" | "estimateMinutes" | "parentTaskId"
>;

/** The task editor holds tags and the estimate as typed. */
export type TaskInput = Omit<TaskDraft, "tags" | "estimateMinutes"> & {
  tags: string;
  estimateMinutes: string;
};

export function toTaskInput({
  title,
  notes,
  priority,
  tags,
  dueAt,
  hasDueTime,
  estimateMinutes,
  parentTaskId,
}: TaskDraft): TaskInput {
  const estimate = estimateMinutes === null ? "" : String(Math.round(estimateMinutes));
  return {
    title,
    notes,
    priority,
    dueAt,
    hasDueTime,
    parentTaskId,
    tags: tags.join(", "),
    estimateMinutes: estimate,
  };
}

export const isOpen = (task: Task): boolean => task.status !== "done";
export const isTopLevel = (task: Task): boolean => task.parentTaskId === null;

export function blankTask(workspace: Workspace): TaskDraft {
  return {
    parentTaskId: null,
    title: "",
    notes: "",
    priority: workspace.settings.defaultPriority,
    tags: [],
    dueAt: null,
    hasDueTime: false,
    estimateMinutes: null,
  };
}

/** Why a task can't go under this parent, or null if it can. A task not yet made has no id. */
export function nestingProblem(
  workspace: Workspace,
  task: { id?: string; projectId: string },
  parentId: string | null,
): string | null {
  if (parentId === null) return null;
  if (task.id && subtasksOf(workspace, task.id).length > 0)
    return "A task that has subtasks can’t become one.";
  const parent = workspace.tasks.get(parentId);
  const fits = parent && parent.id !== task.id && isTopLevel(parent) && parent.projectId === task.projectId;
  return fits ? null : "Choose a top-level task of this project.";
}

function withStatus(task: Task, status: TaskStatus, now: number): Task {
  return edited(task, { status, completedAt: status === "done" ? now : null }, now);
}

/** Puts a task that is new, reopened or newly nested. If it is open, its parent can't stay done. */
export function placeTask(workspace: Workspace, task: Task, now: number): Change[] {
  const parent = workspace.tasks.get(task.parentTaskId);
  const reopened = parent && isOpen(task) && !isOpen(parent) ? [withStatus(parent, "todo", now)] : [];
  return [task, ...reopened].map((record) => put("tasks", record));
}

export function newTasks(
  workspace: Workspace,
  projectId: string,
  drafts: readonly Partial<TaskDraft>[],
  { now, newId }: Stamp,
): Task[] {
  const firstOrder = nextSortOrder(tasksOfProject(workspace, projectId));
  return drafts.map((draft, position) => ({
    id: newId(),
    projectId,
    ...blankTask(workspace),
    ...draft,
    status: "todo",
    completedAt: null,
    createdAt: now,
    updatedAt: now,
    sortOrder: firstOrder + position,
  }));
}

export function editTask(workspace: Workspace, task: Task, patch: Partial<TaskDraft>, now: number): Change[] {
  const next = edited(task, patch, now);
  return next.parentTaskId === task.parentTaskId ? [put("tasks", next)] : placeTask(workspace, next, now);
}

export function changeStatus(
  workspace: Workspace,
  taskId: string,
  status: TaskStatus,
  now: number,
): Change[] {
  const task = workspace.tasks.get(taskId);
  return task && task.status !== status ? placeTask(workspace, withStatus(task, status, now), now) : [];
}

/** Subtasks and hours follow without counting as edited, so a merge keeps real edits made to them elsewhere. */
export function moveTask(workspace: Workspace, task: Task, projectId: string, now: number): Change[] {
  if (task.projectId === projectId) return [];
  const sortOrder = nextSortOrder(tasksOfProject(workspace, projectId));
  return [
    put("tasks", edited(task, { projectId, parentTaskId: null, sortOrder }, now)),
    ...subtasksOf(workspace, task.id).map((subtask) => put("tasks", { ...subtask, projectId })),
    ...entriesWithSubtasks(workspace, task).map((entry) => put("timeEntries", { ...entry, projectId })),
  ];
}

/** Copies a task with its subtasks and checklists: all open and unticked, without dates or time. */
export function duplicateTask(
  workspace: Workspace,
  original: Task,
  copyId: string,
  { now, newId }: Stamp,
): Change[] {
  const fresh = {
    status: "todo",
    dueAt: null,
    hasDueTime: false,
    completedAt: null,
    createdAt: now,
    updatedAt: now,
  } as const;
  const copy = (task: Task, id: string, place: Partial<Task>): Change[] => [
    ...placeTask(workspace, { ...task, ...fresh, ...place, id }, now),
    ...checklistOf(workspace, task.id).map((item) =>
      put("checklistItems", { ...item, id: newId(), taskId: id, done: false, updatedAt: now }),
    ),
  ];
  return [
    ...copy(original, copyId, { sortOrder: nextSortOrder(tasksOfProject(workspace, original.projectId)) }),
    ...subtasksOf(workspace, original.id).flatMap((subtask) =>
      copy(subtask, newId(), { parentTaskId: copyId }),
    ),
  ];
}
