import { RECORD_TYPES } from "@/lib/records";
import { storedFormTest } from "@/lib/schema/stored-form";

/** Every broken rule between records, in words. */
export function brokenRules(workspace) {
  const { projects, tasks, checklistItems, ideas, timeEntries } = workspace;
  const broken = [];
  const check = (table, rule, holds) =>
    table.all().forEach((record) => holds(record) || broken.push(`${record.id}: ${rule}`));

  for (const type of RECORD_TYPES) check(workspace[type], "is in its stored form", storedFormTest(type));
  check(tasks, "has a project", (task) => projects.get(task.projectId));
  check(tasks, "has a top-level parent in its own project", (task) => {
    const parent = tasks.get(task.parentTaskId);
    return (
      task.parentTaskId === null || (parent?.parentTaskId === null && parent.projectId === task.projectId)
    );
  });
  check(checklistItems, "has a task", (item) => tasks.get(item.taskId));
  check(
    ideas,
    "links to a project that exists",
    (idea) => idea.projectId === null || projects.get(idea.projectId),
  );
  check(ideas, "links to a target that exists", (idea) =>
    idea.convertedToId === null
      ? idea.status !== "converted"
      : workspace[`${idea.convertedToType}s`].get(idea.convertedToId),
  );
  check(timeEntries, "has a project", (entry) => projects.get(entry.projectId));
  check(
    timeEntries,
    "is in its task's project",
    (entry) => entry.taskId === null || tasks.get(entry.taskId)?.projectId === entry.projectId,
  );
  check(
    timeEntries,
    "has the minutes of its times",
    ({ startedAt, endedAt, minutes }) =>
      minutes >= 0 && minutes === Math.round(((endedAt ?? startedAt) - startedAt) / 60_000),
  );
  if (timeEntries.all().filter((entry) => entry.endedAt === null).length > 1)
    broken.push("one timer runs at most");
  return broken;
}
