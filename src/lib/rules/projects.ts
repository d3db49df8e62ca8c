import { edited, type Stamp } from "../data/changes";
import { allProjects, nextSortOrder } from "../data/queries";
import type { Workspace } from "../data/workspace";
import { type Day, type Project, PROJECT_COLORS, type ProjectStatus } from "../records";

export type ProjectDraft = Omit<Project, "id" | "completedAt" | "createdAt" | "updatedAt" | "sortOrder">;

export function isOngoing({ status }: Pick<Project, "status">): boolean {
  return status === "active" || status === "paused";
}

/** Starts today, in a colour that no ongoing project has while one is free. */
export function blankProject(workspace: Workspace, today: Day): ProjectDraft {
  const taken = new Set(
    allProjects(workspace)
      .filter(isOngoing)
      .map((project) => project.color),
  );
  const color = Object.values(PROJECT_COLORS).find((preset) => !taken.has(preset)) ?? PROJECT_COLORS.Violet;
  return {
    name: "",
    description: "",
    color,
    category: "other",
    status: "active",
    startDate: today,
    dueDate: null,
  };
}

export function newProject(workspace: Workspace, draft: ProjectDraft, { now, newId }: Stamp): Project {
  return {
    id: newId(),
    ...draft,
    completedAt: draft.status === "completed" ? now : null,
    createdAt: now,
    updatedAt: now,
    sortOrder: nextSortOrder(allProjects(workspace)),
  };
}

export function editProject(project: Project, patch: Partial<ProjectDraft>, now: number): Project {
  const next = edited(project, patch, now);
  if (isOngoing(next)) return { ...next, completedAt: null };
  return next.status === "completed" ? { ...next, completedAt: project.completedAt ?? now } : next;
}

export function statusAfterUnarchiving(project: Project): ProjectStatus {
  return project.completedAt === null ? "active" : "completed";
}
