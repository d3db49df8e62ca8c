import { put } from "@/lib/data/changes";
import { entriesOfProject, tasksOfProject, totalMinutes } from "@/lib/data/queries";
import { formatDuration } from "@/lib/dates/durations";
import { markConverted } from "@/lib/rules/ideas";
import { editProject, isOngoing, newProject, type ProjectDraft } from "@/lib/rules/projects";
import { isTopLevel } from "@/lib/rules/tasks";
import { plural, quote } from "@/lib/text";
import type { Core } from "./core";
import { ask, showToast } from "./feedback";
import { stopTimer } from "./timer";

export function createProject(core: Core, draft: ProjectDraft, fromIdeaId?: string): void {
  const [{ all }, stamp] = [core.get(), core.stamp()];
  const project = newProject(all, draft, stamp);
  core.commit([
    put("projects", project),
    ...markConverted(all, fromIdeaId, "project", project.id, stamp.now),
  ]);
  if (fromIdeaId) showToast(core, "The idea is now a project", { link: { type: "project", id: project.id } });
}

/** Resolves to false when the user backs out of stopping the project's timer. */
export async function updateProject(core: Core, id: string, patch: Partial<ProjectDraft>): Promise<boolean> {
  const { status = "active" } = patch;
  if (!isOngoing({ status }) && !(await stopTimer(core, (entry) => entry.projectId === id))) return false;
  const project = core.get().all.projects.get(id);
  if (project) core.commit([put("projects", editProject(project, patch, Date.now()))]);
  return true;
}

export async function confirmProjectDelete(core: Core, id: string): Promise<boolean> {
  const { visible } = core.get();
  const tasks = tasksOfProject(visible, id);
  const topLevel = tasks.filter(isTopLevel).length;
  const subtasks = tasks.length > topLevel ? `, ${plural(tasks.length - topLevel, "subtask")}` : "";
  const hours = formatDuration(totalMinutes(entriesOfProject(visible, id)));
  const choice = await ask(core, {
    title: `Delete ${quote(visible.projects.get(id)?.name ?? "")}?`,
    message: `Its ${plural(topLevel, "task")}${subtasks} and ${hours} of logged time go with it. Linked ideas are kept.`,
    choices: ["Delete"],
    dangerous: "Delete",
  });
  return choice !== null;
}
