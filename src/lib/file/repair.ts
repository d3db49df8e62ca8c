import { maxBy } from "../collections";
import { applyChanges, type Change, put, remove } from "../data/changes";
import { conversionTarget, runningEntries } from "../data/queries";
import type { Tables, Workspace } from "../data/workspace";
import { asDay } from "../dates/days";
import type { Idea, Project, Records, RecordType, Task, TimeEntry } from "../records";
import { withoutTarget } from "../rules/ideas";
import { judgeSpan, minutesOf } from "../rules/time-entries";

const optionalDay = (value: number | null): number | null => (value === null ? null : asDay(value));

function repairProject(project: Project): Project {
  const [startDate, dueDate] = [optionalDay(project.startDate), optionalDay(project.dueDate)];
  return startDate === project.startDate && dueDate === project.dueDate
    ? project
    : { ...project, startDate, dueDate };
}

function repairTask(task: Task, { tasks }: Workspace): Task {
  const named = tasks.get(task.parentTaskId);
  const parent = named && !tasks.get(named.parentTaskId) ? named : undefined;
  const parentTaskId = parent?.id ?? null;
  const projectId = parent?.projectId ?? task.projectId;
  const dueAt = task.hasDueTime ? task.dueAt : optionalDay(task.dueAt);
  const isSound = parentTaskId === task.parentTaskId && projectId === task.projectId && dueAt === task.dueAt;
  return isSound ? task : { ...task, parentTaskId, projectId, dueAt };
}

function repairIdea(idea: Idea, workspace: Workspace): Idea {
  const linked =
    idea.projectId === null || workspace.projects.get(idea.projectId) ? idea : { ...idea, projectId: null };
  const claimsTarget =
    idea.status === "converted" || idea.convertedToType !== null || idea.convertedToId !== null;
  return claimsTarget && !conversionTarget(workspace, idea) ? withoutTarget(linked) : linked;
}

function repairEntry(entry: TimeEntry, { tasks }: Workspace): TimeEntry {
  const task = tasks.get(entry.taskId);
  const taskId = task ? entry.taskId : null;
  const projectId = task?.projectId ?? entry.projectId;
  const minutes = minutesOf(entry);
  const isSound = taskId === entry.taskId && projectId === entry.projectId && minutes === entry.minutes;
  return isSound ? entry : { ...entry, taskId, projectId, minutes };
}

function repairAll<Type extends RecordType>(
  workspace: Workspace,
  type: Type,
  mend: (record: Records[Type], workspace: Workspace) => Records[Type],
): Workspace {
  const tables: Tables = workspace;
  const changes: Change[] = [];
  tables[type].all().forEach((record) => {
    const mended = mend(record, workspace);
    if (mended !== record) changes.push(put(type, mended));
  });
  return applyChanges(workspace, changes);
}

/** Makes the rules between records hold again, after reading a file or merging one. */
export function repair(workspace: Workspace): Workspace {
  const withTasks = repairAll(repairAll(workspace, "projects", repairProject), "tasks", repairTask);
  return repairAll(repairAll(withTasks, "ideas", repairIdea), "timeEntries", repairEntry);
}

/** Stops every timer but the preferred one, or else the latest, at `endedAt`. */
export function keepOneTimer(workspace: Workspace, endedAt: number, preferredId?: string): Workspace {
  const running = runningEntries(workspace);
  const kept =
    running.find((entry) => entry.id === preferredId) ?? maxBy(running, (entry) => entry.startedAt);
  const stop = (entry: TimeEntry): Change => {
    const verdict = judgeSpan(entry.startedAt, endedAt);
    if (verdict === "short" || verdict === "backwards") return remove("timeEntries", entry.id);
    return put("timeEntries", repairEntry({ ...entry, endedAt }, workspace));
  };
  return applyChanges(workspace, running.filter((entry) => entry !== kept).map(stop));
}
