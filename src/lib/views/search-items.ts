import type { Idea, Project } from "../records";
import type { SearchResults } from "./search";
import { taskItem, type TaskItem } from "./task-groups";

type Heading = { kind: "heading"; id: "Projects" | "Tasks" | "Ideas"; count: number };

export type SearchItem =
  | Heading
  | TaskItem
  | { kind: "project"; id: string; project: Project }
  | { kind: "idea"; id: string; idea: Idea };

function group(id: Heading["id"], items: SearchItem[]): SearchItem[] {
  const heading: SearchItem[] = items.length > 0 ? [{ kind: "heading", id, count: items.length }] : [];
  return heading.concat(items);
}

/** The results as one list, with a heading before each kind. */
export function searchItems({ projects, tasks, ideas }: SearchResults): SearchItem[] {
  return group(
    "Projects",
    projects.map((project) => ({ kind: "project", id: project.id, project })),
  ).concat(
    group("Tasks", tasks.map(taskItem)),
    group(
      "Ideas",
      ideas.map((idea) => ({ kind: "idea", id: idea.id, idea })),
    ),
  );
}
