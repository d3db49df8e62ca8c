import { applyChanges, type Change, put } from "../data/changes";
import { conversionTarget, runningEntry } from "../data/queries";
import { type Tables, toWorkspace, type Workspace } from "../data/workspace";
import type { ExportFile, Idea, Records, RecordType, TimeEntry } from "../records";
import { keepOneTimer, repair } from "./repair";

export type ImportMode = "merge" | "replace";

/** One side's copy of a record, with the workspace that it lives in. */
interface Copy<Row> {
  record: Row;
  home: Workspace;
}

type Reconcile<Row> = (local: Copy<Row>, incoming: Copy<Row>) => Row;

function newerFirst<Row extends { updatedAt: number }>(
  local: Copy<Row>,
  incoming: Copy<Row>,
): [Copy<Row>, Copy<Row>] {
  return incoming.record.updatedAt > local.record.updatedAt ? [incoming, local] : [local, incoming];
}

function newer<Row extends { updatedAt: number }>(local: Copy<Row>, incoming: Copy<Row>): Row {
  return newerFirst(local, incoming)[0].record;
}

// A link that the winning copy lost only because its target was deleted there returns with the target.

const reconcileIdea: Reconcile<Idea> = (local, incoming) => {
  const [{ record: winner, home }, { record: loser }] = newerFirst(local, incoming);
  let idea = winner;
  if (idea.projectId === null && loser.projectId !== null && !home.projects.get(loser.projectId)) {
    idea = { ...idea, projectId: loser.projectId };
  }
  if (idea.status === "exploring" && loser.status === "converted" && !conversionTarget(home, loser)) {
    idea = {
      ...idea,
      status: loser.status,
      convertedToType: loser.convertedToType,
      convertedToId: loser.convertedToId,
    };
  }
  return idea;
};

const reconcileEntry: Reconcile<TimeEntry> = (local, incoming) => {
  let [winner, loser] = newerFirst(local, incoming);
  if (winner.record.endedAt === null && loser.record.endedAt !== null) [winner, loser] = [loser, winner];
  const entry = winner.record;
  const task = entry.taskId === null ? loser.home.tasks.get(loser.record.taskId) : undefined;
  if (!task || winner.home.tasks.get(task.id)) return entry;
  const wasMovedByHand = entry.projectId !== task.projectId && entry.updatedAt > loser.record.updatedAt;
  if (wasMovedByHand) return entry;
  return { ...entry, taskId: task.id, note: entry.note === task.title ? loser.record.note : entry.note };
};

function merge(local: Workspace, file: ExportFile): Workspace {
  const incoming = toWorkspace(file);
  const [ours, theirs]: [Tables, Tables] = [local, incoming];
  const changes: Change[] = [];
  const take = <Type extends RecordType>(type: Type, reconcile: Reconcile<Records[Type]>): void =>
    theirs[type].all().forEach((record) => {
      const own = ours[type].get(record.id);
      const merged = own ? reconcile({ record: own, home: local }, { record, home: incoming }) : record;
      if (merged !== own) changes.push(put(type, merged));
    });
  take("projects", newer);
  take("tasks", newer);
  take("checklistItems", newer);
  take("ideas", reconcileIdea);
  take("timeEntries", reconcileEntry);
  if (changes.length === 0) return local;
  return keepOneTimer(repair(applyChanges(local, changes)), file.exportedAt, runningEntry(local)?.id);
}

/** `file` must have come from `readFile` or from an export of our own. */
export function afterImport(local: Workspace, file: ExportFile, mode: ImportMode): Workspace {
  return mode === "merge" ? merge(local, file) : toWorkspace(file);
}
