import { type Change, edited, put, type Stamp } from "../data/changes";
import type { Workspace } from "../data/workspace";
import type { ConversionTarget, Idea, Project, Task } from "../records";
import { LIMITS } from "../schema/fields";
import { fitsIn, splitLines } from "../text";

export type IdeaDraft = Pick<Idea, "title" | "body" | "projectId" | "status">;

const NO_TARGET = { convertedToType: null, convertedToId: null };

/** The first line is the title, and the rest is the body. */
export function newIdea(text: string, projectId: string | null, { now, newId }: Stamp): Idea {
  const [title = "", ...rest] = splitLines(text.trim());
  const body = rest.join("\n").trim();
  return {
    id: newId(),
    title: title.trim(),
    body,
    projectId,
    status: "new",
    ...NO_TARGET,
    createdAt: now,
    updatedAt: now,
  };
}

export function editIdea(idea: Idea, patch: Partial<IdeaDraft>, now: number): Idea {
  const next = edited(idea, patch, now);
  return next.status === "converted" ? next : { ...next, ...NO_TARGET };
}

export function withoutTarget(idea: Idea): Idea {
  return { ...idea, ...NO_TARGET, status: idea.status === "converted" ? "exploring" : idea.status };
}

export function markConverted(
  workspace: Workspace,
  ideaId: string | undefined,
  type: ConversionTarget,
  id: string,
  now: number,
): Change[] {
  const idea = workspace.ideas.get(ideaId);
  return idea
    ? [put("ideas", edited(idea, { status: "converted", convertedToType: type, convertedToId: id }, now))]
    : [];
}

export function projectFromIdea({ title, body }: Idea): Pick<Project, "name" | "description"> {
  return { name: title, description: body };
}

export function taskFromIdea({ title, body }: Idea): Pick<Task, "title" | "notes"> {
  return { title, notes: body };
}

export function fitsTarget({ title, body }: IdeaDraft, target: ConversionTarget): boolean {
  if (target === "task") return fitsIn(title, LIMITS.taskTitle);
  return fitsIn(title, LIMITS.projectName) && fitsIn(body, LIMITS.projectDescription);
}
