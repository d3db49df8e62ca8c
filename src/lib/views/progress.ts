import { memoize, sumOf } from "../collections";
import { allProjects, checklistOf, subtasksOf, tasksOfProject } from "../data/queries";
import type { Workspace } from "../data/workspace";
import type { Task } from "../records";
import { isOpen, isTopLevel } from "../rules/tasks";
import { plural } from "../text";

export interface Progress {
  done: number;
  total: number;
  percent: number;
  /** What is being counted. */
  noun: "task" | "subtask" | "checklist item";
}

function progress(done: number, total: number, noun: Progress["noun"]): Progress {
  return { done, total, noun, percent: total === 0 ? 0 : Math.round((done * 100) / total) };
}

function tally(tasks: readonly Task[], noun: Progress["noun"]): Progress {
  return progress(tasks.length - tasks.filter(isOpen).length, tasks.length, noun);
}

const topLevelTally = memoize((tasks: readonly Task[]) => tally(tasks.filter(isTopLevel), "task"));

export function projectProgress(workspace: Workspace, projectId: string): Progress {
  return topLevelTally(tasksOfProject(workspace, projectId));
}

export function overallProgress(workspace: Workspace): Progress {
  const parts = allProjects(workspace)
    .filter((project) => project.status === "active")
    .map((project) => projectProgress(workspace, project.id));
  return progress(
    sumOf(parts, (part) => part.done),
    sumOf(parts, (part) => part.total),
    "task",
  );
}

export function taskProgress(workspace: Workspace, task: Task): Progress {
  const subtasks = subtasksOf(workspace, task.id);
  if (subtasks.length > 0) return tally(subtasks, "subtask");
  const items = checklistOf(workspace, task.id);
  if (items.length > 0)
    return progress(items.filter((item) => item.done).length, items.length, "checklist item");
  return tally([task], "task");
}

/** "2 of 5 subtasks" */
export function describeProgress({ done, total, noun }: Progress): string {
  return `${done} of ${plural(total, noun)}`;
}
