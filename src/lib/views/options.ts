import { firstThose } from "../collections";
import { allProjects } from "../data/queries";
import type { Workspace } from "../data/workspace";
import { LABELS, type Option } from "../labels";
import type { Task } from "../records";
import { isOngoing } from "../rules/projects";
import { isOpen } from "../rules/tasks";
import { joinDetails } from "../text";

export function projectOptions(workspace: Workspace): Option<string>[] {
  return firstThose(allProjects(workspace), isOngoing).map((project) => ({
    value: project.id,
    label: joinDetails(project.name, !isOngoing(project) && LABELS[project.status]),
    color: project.color,
  }));
}

export function taskOptions(tasks: readonly Task[]): Option<string>[] {
  return firstThose(tasks, isOpen).map((task) => ({
    value: task.id,
    label: joinDetails(task.title, !isOpen(task) && LABELS.done),
  }));
}

export function orNone(label: string, options: readonly Option<string>[]): Option<string | null>[] {
  return [{ value: null, label }, ...options];
}
