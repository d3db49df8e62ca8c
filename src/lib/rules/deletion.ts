import { applyChanges, type Change, put, remove } from "../data/changes";
import {
  checklistOf,
  entriesOfProject,
  entriesOfTask,
  ideasConvertedTo,
  ideasOfProject,
  tasksOfProject,
  withSubtasks,
} from "../data/queries";
import type { Workspace } from "../data/workspace";
import type { Idea, RecordType, Task } from "../records";
import { withoutTarget } from "./ideas";

export interface DeleteIntent {
  type: RecordType;
  id: string;
}

function removeTasks(workspace: Workspace, tasks: readonly Task[]): Change[] {
  return tasks.flatMap((task) => [
    remove("tasks", task.id),
    ...checklistOf(workspace, task.id).map((item) => remove("checklistItems", item.id)),
  ]);
}

function ideasBehind(workspace: Workspace, tasks: readonly Task[]): Idea[] {
  return tasks.flatMap((task) => ideasConvertedTo(workspace, "task", task.id));
}

function deleteTask(workspace: Workspace, id: string): Change[] {
  const task = workspace.tasks.get(id);
  const tasks = task ? withSubtasks(workspace, task) : [];
  const hours = tasks.flatMap(({ id: taskId, title }) =>
    entriesOfTask(workspace, taskId).map((entry) => ({ ...entry, taskId: null, note: entry.note || title })),
  );
  return [
    ...removeTasks(workspace, tasks),
    ...hours.map((entry) => put("timeEntries", entry)),
    ...ideasBehind(workspace, tasks).map((idea) => put("ideas", withoutTarget(idea))),
  ];
}

function deleteProject(workspace: Workspace, id: string): Change[] {
  const tasks = tasksOfProject(workspace, id);
  const unconverted = [...ideasConvertedTo(workspace, "project", id), ...ideasBehind(workspace, tasks)].map(
    withoutTarget,
  );
  // An idea in both lists is put twice, and the later put carries both changes.
  const ideas = [...ideasOfProject(workspace, id), ...unconverted];
  return [
    remove("projects", id),
    ...removeTasks(workspace, tasks),
    ...entriesOfProject(workspace, id).map((entry) => remove("timeEntries", entry.id)),
    ...ideas.map((idea) => put("ideas", idea.projectId === id ? { ...idea, projectId: null } : idea)),
  ];
}

/** A delete with all that follows from it. Records that only lose a link don't count as edited. */
export function cascade(workspace: Workspace, { type, id }: DeleteIntent): Change[] {
  if (type === "projects") return deleteProject(workspace, id);
  return type === "tasks" ? deleteTask(workspace, id) : [remove(type, id)];
}

export function afterDeletes(workspace: Workspace, intents: readonly DeleteIntent[]): Workspace {
  return intents.reduce((rest, intent) => applyChanges(rest, cascade(rest, intent)), workspace);
}
