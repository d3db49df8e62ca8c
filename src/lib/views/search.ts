import { firstThose, memoize } from "../collections";
import { allProjects } from "../data/queries";
import type { Workspace } from "../data/workspace";
import type { ChecklistItem, Idea, IdeaStatus, Project, Task } from "../records";
import { isOpen } from "../rules/tasks";
import { inSlices } from "../slices";

const NON_ASCII = /[\u0080-\uffff]/;
/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0655]/g;
/** Letters that Unicode doesn't decompose, and the quotes that phone keyboards curl. */
const PLAIN_FORMS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ß: "ss",
  ς: "σ",
  "’": "'",
  "‘": "'",
  "“": '"',
  "”": '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!NON_ASCII.test(lower)) return lower;
  return lower
    .normalize("NFD")
    .replace(ACCENTS, "")
    .normalize("NFC")
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter);
}

const projectText = memoize((project: Project) => fold(`${project.name}\n${project.description}`));
const taskText = memoize((task: Task) => fold([`${task.title}\n${task.notes}`, ...task.tags].join("\n#")));
const itemText = memoize((item: ChecklistItem) => fold(item.text));
const ideaText = memoize((idea: Idea) => fold(`${idea.title}\n${idea.body}`));
// Reversed first, so that of two ideas with the same time the later one leads.
const newestFirst = memoize((ideas: readonly Idea[]) =>
  [...ideas].reverse().sort((a, b) => b.createdAt - a.createdAt),
);

export function filterOptions<Item extends { label: string }>(
  options: readonly Item[],
  query: string,
): readonly Item[] {
  const needle = fold(query.trim());
  return needle ? options.filter(({ label }) => fold(label).includes(needle)) : options;
}

export interface IdeaFilter {
  query?: string;
  projectId?: string | null;
  status?: IdeaStatus | null;
}

export function filterIdeas(ideas: readonly Idea[], { query = "", projectId, status }: IdeaFilter): Idea[] {
  const needle = fold(query.trim());
  return newestFirst(ideas).filter(
    (idea) =>
      (!projectId || idea.projectId === projectId) &&
      (!status || idea.status === status) &&
      (!needle || ideaText(idea).includes(needle)),
  );
}

export interface SearchResults {
  projects: Project[];
  /** Open ones first. */
  tasks: Task[];
  ideas: Idea[];
}

/** Folds every text ahead of the first keystroke. */
export async function prepareSearch({ tasks, checklistItems, ideas }: Workspace): Promise<void> {
  await inSlices(tasks.all(), taskText);
  await inSlices(checklistItems.all(), itemText);
  await inSlices(ideas.all(), ideaText);
}

export function search(workspace: Workspace, query: string): SearchResults {
  const needle = fold(query.trim());
  if (!needle) return { projects: [], tasks: [], ideas: [] };
  const items = workspace.checklistItems.all().filter((item) => itemText(item).includes(needle));
  const foundByChecklist = new Set(items.map((item) => item.taskId));
  const tasks = workspace.tasks
    .all()
    .filter((task) => taskText(task).includes(needle) || foundByChecklist.has(task.id));
  return {
    projects: allProjects(workspace).filter((project) => projectText(project).includes(needle)),
    tasks: firstThose(tasks, isOpen),
    ideas: filterIdeas(workspace.ideas.all(), { query }),
  };
}
