import { edited, put } from "@/lib/data/changes";
import type { ChecklistItem } from "@/lib/records";
import * as rules from "@/lib/rules/checklist";
import type { Core } from "./core";

export function addChecklistItems(core: Core, taskId: string, texts: readonly string[]): void {
  const { all } = core.get();
  if (all.tasks.get(taskId)) core.commit(rules.addChecklistItems(all, taskId, texts, core.stamp()));
}

export function updateChecklistItem(
  core: Core,
  id: string,
  patch: Partial<Pick<ChecklistItem, "text" | "done">>,
): void {
  const item = core.get().all.checklistItems.get(id);
  if (!item) return;
  core.commit([put("checklistItems", edited(item, patch, Date.now()))]);
  if (patch.done) core.services.haptics.tick();
}

export function reorderChecklist(core: Core, taskId: string, orderedIds: readonly string[]): void {
  core.commit(rules.reorderChecklist(core.get().all, taskId, orderedIds, Date.now()));
}
