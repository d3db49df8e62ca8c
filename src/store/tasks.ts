import { markConverted } from "@/lib/rules/ideas";
import * as rules from "@/lib/rules/tasks";
import { quote } from "@/lib/text";
import type { Core } from "./core";
import { showToast } from "./feedback";

/** Returns the new tasks' ids. */
export function createTasks(
  core: Core,
  projectId: string,
  drafts: readonly Partial<rules.TaskDraft>[],
  fromIdeaId?: string,
): string[] {
  const [{ all }, stamp] = [core.get(), core.stamp()];
  const tasks = rules.newTasks(all, projectId, drafts, stamp);
  const [first] = tasks;
  if (!first || !all.projects.get(projectId)) return [];
  if (tasks.some((task) => rules.nestingProblem(all, task, task.parentTaskId))) return [];
  core.commit([
    ...tasks.flatMap((task) => rules.placeTask(all, task, stamp.now)),
    ...markConverted(all, fromIdeaId, "task", first.id, stamp.now),
  ]);
  if (fromIdeaId) showToast(core, "The idea is now a task", { link: { type: "task", id: first.id } });
  return tasks.map((task) => task.id);
}

export function updateTask(core: Core, id: string, patch: Partial<rules.TaskDraft>): void {
  const { all } = core.get();
  const task = all.tasks.get(id);
  if (!task || rules.nestingProblem(all, task, patch.parentTaskId ?? null)) return;
  core.commit(rules.editTask(all, task, patch, Date.now()));
}

export function moveTask(core: Core, id: string, projectId: string): void {
  const { all } = core.get();
  const [task, project] = [all.tasks.get(id), all.projects.get(projectId)];
  if (!task || !project) return;
  core.commit(rules.moveTask(all, task, projectId, Date.now()));
  showToast(core, `Moved to ${quote(project.name)}`);
}

export function duplicateTask(core: Core, id: string): void {
  const [{ visible }, stamp] = [core.get(), core.stamp()];
  const task = visible.tasks.get(id);
  if (!task) return;
  const copyId = stamp.newId();
  core.commit(rules.duplicateTask(visible, task, copyId, stamp));
  showToast(core, "Task duplicated", { link: { type: "task", id: copyId } });
}
