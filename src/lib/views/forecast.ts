import { tasksOfProject } from "../data/queries";
import type { Workspace } from "../data/workspace";
import type { DateFormat } from "../dates/date-format";
import { addDays, dayOf, daysBetween, dayStart } from "../dates/days";
import type { Day, Project } from "../records";
import { isOpen, isTopLevel } from "../rules/tasks";
import { plural } from "../text";
import { projectProgress } from "./progress";

const LONGEST_WINDOW = 28;
const SHORTEST_WINDOW = 7;
const FEWEST_COMPLETIONS = 3;

function forecastFinish(workspace: Workspace, project: Project, today: Day): Day | null {
  const { done, total } = projectProgress(workspace, project.id);
  if (project.status !== "active" || done === total) return null;

  const age = daysBetween(dayOf(project.createdAt), today);
  const windowDays = Math.max(SHORTEST_WINDOW, Math.min(LONGEST_WINDOW, age));
  // A young project's window reaches back to the day that it was created.
  const since = dayStart(addDays(today, -Math.min(windowDays, LONGEST_WINDOW - 1)));
  const completions = tasksOfProject(workspace, project.id).filter(
    (task) => (task.completedAt ?? 0) >= since && isTopLevel(task) && !isOpen(task),
  ).length;
  if (completions < FEWEST_COMPLETIONS) return null;
  return addDays(today, Math.ceil(((total - done) * windowDays) / completions));
}

/** "At this pace: done 15 Jan, 2 days early" */
export function forecastLine(workspace: Workspace, project: Project, format: DateFormat): string | null {
  const finish = forecastFinish(workspace, project, format.today);
  if (finish === null) return null;
  const line = `At this pace: done ${format.day(finish)}`;
  if (project.dueDate === null) return line;
  const spare = daysBetween(finish, project.dueDate);
  if (spare === 0) return `${line}, on the due date`;
  return `${line}, ${plural(Math.abs(spare), "day")} ${spare > 0 ? "early" : "late"}`;
}
