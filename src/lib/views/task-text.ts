import { entriesWithSubtasks, subtasksOf, totalMinutes } from "../data/queries";
import type { Workspace } from "../data/workspace";
import type { DateFormat } from "../dates/date-format";
import { formatDuration } from "../dates/durations";
import { LABELS } from "../labels";
import type { Task } from "../records";
import { joinDetails, plural, shorten } from "../text";
import { describeProgress, taskProgress } from "./progress";

/** The line under a task's title, within its project. */
export function describeTask(workspace: Workspace, task: Task, format: DateFormat): string {
  const progress = taskProgress(workspace, task);
  return joinDetails(
    format.due(task, "near"),
    progress.noun !== "task" && describeProgress(progress),
    task.estimateMinutes ? `${formatDuration(task.estimateMinutes)} estimated` : null,
    task.tags.map((tag) => `#${tag}`).join(" "),
  );
}

/** The line under a task's title, where projects are mixed. */
export function locateTask(workspace: Workspace, task: Task, format: DateFormat): string {
  const project = workspace.projects.get(task.projectId);
  return joinDetails(
    project && shorten(project.name),
    project && project.status !== "active" && LABELS[project.status],
    shorten(workspace.tasks.get(task.parentTaskId)?.title ?? ""),
    format.due(task, "near"),
  );
}

export function describeMove(workspace: Workspace, task: Task): string {
  const time = `${formatDuration(totalMinutes(entriesWithSubtasks(workspace, task)))} of logged time`;
  const { length } = subtasksOf(workspace, task.id);
  if (length > 0) return `Its ${plural(length, "subtask")} and ${time} move with it.`;
  return `${time} moves with it.${task.parentTaskId ? " It becomes a top-level task." : ""}`;
}
