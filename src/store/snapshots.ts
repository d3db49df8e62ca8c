import { hasDailySnapshot } from "@/services/backups";
import type { Core } from "./core";

/** For upkeep that the user didn't ask for: if it fails, the list stays as it was and the next try mends it. */
export async function refreshBackups({ backups, set }: Core, after?: Promise<void>): Promise<void> {
  const [, listed] = await Promise.allSettled([after, backups.list()]);
  if (listed.status === "fulfilled") set({ backups: listed.value });
}

export async function keepDailySnapshot(core: Core): Promise<void> {
  const { backups, format, launch, dataJob } = core.get();
  if (hasDailySnapshot(backups, format.today) || launch !== "ready" || dataJob) return;
  await refreshBackups(core, core.backups.keepSnapshot("daily", core.services.repository.exportAll()));
}
