import { remove } from "@/lib/data/changes";
import { runningEntry } from "@/lib/data/queries";
import { formatDuration } from "@/lib/dates/durations";
import type { TimeEntry } from "@/lib/records";
import * as rules from "@/lib/rules/time-entries";
import { quote } from "@/lib/text";
import type { Core } from "./core";
import { deleteRecord } from "./deletes";
import { ask, showToast } from "./feedback";

export function askAboutLongEntry(
  core: Core,
  entry: rules.EntryDraft,
): Promise<"Keep" | "Change end" | "Discard" | null> {
  const title = quote(rules.entryTitle(core.get().all, entry));
  return ask(core, {
    title: `Longer than ${rules.LONG_ENTRY_HOURS} hours`,
    message: `This would log ${formatDuration(rules.minutesOf(entry))} on ${title}. Is that right?`,
    choices: ["Discard", "Change end", "Keep"],
    dangerous: "Discard",
  });
}

async function askForRealTimes({ get, set }: Core, entryId: string): Promise<void> {
  if (get().stopRequest) return;
  await new Promise<void>((finish) => set({ stopRequest: { entryId, finish } }));
  set({ stopRequest: null });
}

async function stop(core: Core, entry: TimeEntry): Promise<void> {
  const endedAt = Date.now();
  const verdict = rules.judgeSpan(entry.startedAt, endedAt);
  if (verdict === "backwards") return askForRealTimes(core, entry.id);
  if (verdict === "short") {
    core.commit([remove("timeEntries", entry.id)]);
    return showToast(core, "Under 1 minute, so the time wasn’t saved");
  }

  const choice = verdict === "long" ? await askAboutLongEntry(core, { ...entry, endedAt }) : "Keep";
  const { all } = core.get();
  const stored = all.timeEntries.get(entry.id);
  if (choice === null || stored?.endedAt !== null) return;
  if (choice === "Change end") return askForRealTimes(core, entry.id);
  core.commit([rules.editEntry(all, stored, { endedAt }, endedAt)]);
  if (choice === "Discard") deleteRecord(core, "timeEntries", entry.id);
}

/**
 * Every way of stopping a timer comes through here. Resolves to false when the timer still runs because
 * the user backed out, and then whatever wanted it stopped must not happen either.
 */
export async function stopTimer(
  core: Core,
  concerns: (entry: TimeEntry) => boolean = () => true,
): Promise<boolean> {
  const entry = runningEntry(core.get().all);
  if (!entry || !concerns(entry)) return true;
  await stop(core, entry);
  return runningEntry(core.get().all)?.id !== entry.id;
}

export async function startTimer(core: Core, taskId: string): Promise<void> {
  const shown = runningEntry(core.get().visible);
  if (shown?.taskId === taskId) return;
  await stopTimer(core);
  const { all, visible } = core.get();
  const task = visible.tasks.get(taskId);
  if (task && !runningEntry(all)) core.commit(rules.startTimer(all, task, core.stamp()));
}
