import { runningEntry } from "../data/queries";
import { countRecords, toWorkspace, type Workspace } from "../data/workspace";
import { describeCounts } from "../labels";
import { type Counts, type ExportFile, perType, RECORD_TYPES } from "../records";
import { entryTitle, judgeSpan } from "../rules/time-entries";
import { afterImport, type ImportMode } from "./merge";

export type ImportEffect = Record<"added" | "updated" | "removed", Counts>;

export interface ImportPreview extends Record<ImportMode, ImportEffect> {
  counts: Counts;
  /** A timer in the file that Merge would stop after more than 12 hours. */
  longTimer: { title: string; minutes: number } | null;
}

function isSameRecord<Row extends object>(a: Row, b: Row): boolean {
  if (a === b) return true;
  for (const key in a) {
    if (a[key] !== b[key] && JSON.stringify(a[key]) !== JSON.stringify(b[key])) return false;
  }
  return true;
}

function effect(before: Workspace, after: Workspace): ImportEffect {
  const [added, updated] = [perType(() => 0), perType(() => 0)];
  for (const type of RECORD_TYPES) {
    if (before[type] === after[type]) continue;
    after[type].all().forEach((record) => {
      const old = before[type].get(record.id);
      if (!old) added[type]++;
      else if (!isSameRecord(old, record)) updated[type]++;
    });
  }
  return {
    added,
    updated,
    removed: perType((type) => before[type].all().length + added[type] - after[type].all().length),
  };
}

function longTimer(local: Workspace, file: ExportFile, merged: Workspace): ImportPreview["longTimer"] {
  const entry = merged.timeEntries.get(runningEntry(toWorkspace(file))?.id);
  if (!entry || entry.endedAt === null || local.timeEntries.get(entry.id)) return null;
  return judgeSpan(entry.startedAt, entry.endedAt) === "long"
    ? { title: entryTitle(merged, entry), minutes: entry.minutes }
    : null;
}

/** "Adds 2 tasks. Removes 1 idea." */
export function describeEffect({ added, updated, removed }: ImportEffect): string {
  const sentences = Object.entries({ Adds: added, Updates: updated, Removes: removed })
    .filter(([, counts]) => describeCounts(counts))
    .map(([verb, counts]) => `${verb} ${describeCounts(counts)}.`);
  return sentences.join(" ") || "No record changes.";
}

export function previewImport(local: Workspace, file: ExportFile): ImportPreview {
  const merged = afterImport(local, file, "merge");
  return {
    counts: countRecords(file),
    merge: effect(local, merged),
    replace: effect(local, afterImport(local, file, "replace")),
    longTimer: longTimer(local, file, merged),
  };
}
