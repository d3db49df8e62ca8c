import { dayOf, isoDay } from "@/lib/dates/days";
import type { DayRange } from "@/lib/dates/ranges";
import { serialise } from "@/lib/file/serialise";
import { timeLogCsv } from "@/lib/file/time-csv";
import { timeLog } from "@/lib/views/time-log";
import type { SharedFile } from "@/services/device";
import type { Core } from "./core";
import { commitPendingDeletes } from "./deletes";
import { tell } from "./feedback";
import { refreshBackups } from "./snapshots";

async function share(core: Core, makeFile: () => SharedFile | Promise<SharedFile>): Promise<boolean> {
  try {
    await core.services.sharing.share(await makeFile());
    return true;
  } catch {
    tell(core, "Couldn’t share the file", "Check that this device has free space, then try again.");
    return false;
  }
}

export async function exportData(core: Core): Promise<void> {
  commitPendingDeletes(core);
  const file = core.services.repository.exportAll();
  const name = `duskwork-${isoDay(dayOf(file.exportedAt))}.json`;
  if (await share(core, () => ({ name, format: "json", parts: serialise(file) }))) {
    await refreshBackups(core, core.backups.noteExport(file.exportedAt));
  }
}

export async function shareTimeLog(core: Core, range: DayRange, projectId: string | null): Promise<void> {
  const { visible } = core.get();
  await share(core, () => ({
    name: `duskwork-time-${isoDay(range.from)}-to-${isoDay(range.to)}.csv`,
    format: "csv",
    parts: [timeLogCsv(visible, timeLog(visible, range, projectId))],
  }));
}

export async function shareDamagedCopy(core: Core, name: string): Promise<void> {
  await share(core, async () => ({ name, format: "json", parts: [await core.services.files.read(name)] }));
}
