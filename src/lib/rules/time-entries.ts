import { type Change, edited, put, type Stamp } from "../data/changes";
import { entriesBetween, runningEntries } from "../data/queries";
import type { Workspace } from "../data/workspace";
import { HOUR_MS, MINUTE_MS } from "../dates/days";
import type { Task, TimeEntry } from "../records";
import { changeStatus } from "./tasks";

export type EntryDraft = Pick<TimeEntry, "projectId" | "taskId" | "startedAt" | "endedAt" | "note">;
type Span = Pick<TimeEntry, "startedAt" | "endedAt">;

export const LONG_ENTRY_HOURS = 12;

/** Judged before rounding. */
export function judgeSpan(startedAt: number, endedAt: number): "backwards" | "short" | "usual" | "long" {
  const length = endedAt - startedAt;
  if (length < 0) return "backwards";
  if (length < MINUTE_MS) return "short";
  return length > LONG_ENTRY_HOURS * HOUR_MS ? "long" : "usual";
}

export function minutesOf({ startedAt, endedAt }: Span): number {
  return endedAt === null ? 0 : Math.round((endedAt - startedAt) / MINUTE_MS);
}

/** The hour up to now. */
export function blankEntry(projectId: string, taskId: string | null, now: number): EntryDraft {
  const endedAt = now - (now % MINUTE_MS);
  return { projectId, taskId, startedAt: endedAt - HOUR_MS, endedAt, note: "" };
}

function putEntry(workspace: Workspace, entry: Omit<TimeEntry, "minutes">): Change {
  const inProject = workspace.tasks.get(entry.taskId)?.projectId === entry.projectId;
  return put("timeEntries", { ...entry, taskId: inProject ? entry.taskId : null, minutes: minutesOf(entry) });
}

export function addEntry(workspace: Workspace, draft: EntryDraft, { now, newId }: Stamp): Change {
  return putEntry(workspace, { id: newId(), ...draft, updatedAt: now });
}

export function editEntry(
  workspace: Workspace,
  entry: TimeEntry,
  patch: Partial<EntryDraft>,
  now: number,
): Change {
  return putEntry(workspace, edited(entry, patch, now));
}

export function startTimer(workspace: Workspace, task: Task, stamp: Stamp): Change[] {
  const draft = { projectId: task.projectId, taskId: task.id, startedAt: stamp.now, endedAt: null, note: "" };
  const begun = task.status === "todo" ? changeStatus(workspace, task.id, "in_progress", stamp.now) : [];
  return [addEntry(workspace, draft, stamp), ...begun];
}

/** Seconds are never shown, so an overlap of less than a minute isn't one. */
export function findOverlap(
  workspace: Workspace,
  span: Span & { id?: string },
  now: number,
): TimeEntry | undefined {
  const end = span.endedAt ?? now;
  return [...entriesBetween(workspace, span.startedAt, end), ...runningEntries(workspace)].find(
    (other) =>
      other.id !== span.id &&
      Math.min(other.endedAt ?? now, end) - Math.max(other.startedAt, span.startedAt) >= MINUTE_MS,
  );
}

/** What an entry is called: its task, else its note, else its project. */
export function entryTitle(workspace: Workspace, entry: EntryDraft): string {
  return (
    workspace.tasks.get(entry.taskId)?.title ??
    (entry.note || (workspace.projects.get(entry.projectId)?.name ?? ""))
  );
}
