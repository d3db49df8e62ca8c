import { addEntry, editEntry, type EntryDraft, judgeSpan } from "@/lib/rules/time-entries";
import type { Core } from "./core";
import { deleteRecord } from "./deletes";
import { askAboutLongEntry } from "./timer";

async function confirmLength(core: Core, entry: EntryDraft): Promise<"Keep" | "Discard" | null> {
  if (judgeSpan(entry.startedAt, entry.endedAt ?? entry.startedAt) !== "long") return "Keep";
  const choice = await askAboutLongEntry(core, entry);
  return choice === "Change end" ? null : choice;
}

/** Resolves to false when the user wants to go on editing. */
export async function createEntry(core: Core, draft: EntryDraft): Promise<boolean> {
  const choice = await confirmLength(core, draft);
  const { all } = core.get();
  if (choice === "Keep" && all.projects.get(draft.projectId))
    core.commit([addEntry(all, draft, core.stamp())]);
  return choice !== null;
}

/** Resolves to false when the user wants to go on editing. */
export async function updateEntry(core: Core, id: string, patch: Partial<EntryDraft>): Promise<boolean> {
  const before = core.get().all.timeEntries.get(id);
  const movesTimes = "startedAt" in patch || "endedAt" in patch;
  const choice = before && movesTimes ? await confirmLength(core, { ...before, ...patch }) : "Keep";
  if (choice === null) return false;

  const { all } = core.get();
  const entry = all.timeEntries.get(id);
  // Discard drops what is new: a timer's whole run, but only the edit to an entry that was already logged.
  if (!entry || (choice === "Discard" && entry.endedAt !== null)) return true;
  core.commit([editEntry(all, entry, patch, Date.now())]);
  if (choice === "Discard") deleteRecord(core, "timeEntries", id);
  return true;
}
