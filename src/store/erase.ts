import { emptyWorkspace, toExportFile } from "@/lib/data/workspace";
import type { Core } from "./core";
import { commitPendingDeletes } from "./deletes";
import { showToast, tell } from "./feedback";
import { refreshBackups } from "./snapshots";

/** The copies go first, so that an app which looks empty never has one left over. */
export async function eraseAll(core: Core): Promise<void> {
  const { repository, sharing, picker } = core.services;
  commitPendingDeletes(core);
  core.set({ dataJob: { step: "working", title: "Erasing", fraction: 1 } });
  try {
    sharing.clear();
    picker.clear();
    await core.backups.removeAll();
    repository.importAll(toExportFile(emptyWorkspace(), Date.now()), "replace");
    if (await repository.flush()) showToast(core, "All data erased");
  } catch {
    tell(core, "Couldn’t erase", "A file couldn’t be removed, so your records are still here. Try again.");
  }
  core.publish({ dataJob: null });
  await refreshBackups(core);
}
