import { put } from "@/lib/data/changes";
import { editIdea, type IdeaDraft, newIdea, projectFromIdea, taskFromIdea } from "@/lib/rules/ideas";
import { blankProject } from "@/lib/rules/projects";
import type { Core } from "./core";
import { createProject } from "./projects";
import { createTasks } from "./tasks";

export function addIdea(core: Core, text: string, projectId: string | null): void {
  const idea = newIdea(text, core.get().visible.projects.get(projectId)?.id ?? null, core.stamp());
  core.commit([put("ideas", idea)]);
}

export function updateIdea(core: Core, id: string, patch: Partial<IdeaDraft>): void {
  const idea = core.get().all.ideas.get(id);
  if (idea) core.commit([put("ideas", editIdea(idea, patch, Date.now()))]);
}

/** For an idea whose text fits a project's limits. Any other goes through the project editor. */
export function convertToProject(core: Core, ideaId: string): void {
  const { visible, format } = core.get();
  const idea = visible.ideas.get(ideaId);
  if (idea) createProject(core, { ...blankProject(visible, format.today), ...projectFromIdea(idea) }, ideaId);
}

/** For an idea whose text fits a task's limits. Any other goes through the task editor. */
export function convertToTask(core: Core, ideaId: string, projectId: string): void {
  const idea = core.get().visible.ideas.get(ideaId);
  if (idea) createTasks(core, projectId, [taskFromIdea(idea)], ideaId);
}
