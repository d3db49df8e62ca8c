import { type Core, currentFormat } from "./core";
import { showToast } from "./feedback";
import { updateSettings } from "./settings";
import { keepDailySnapshot, refreshBackups } from "./snapshots";

/** Leaves the first screen time to appear. */
const SNAPSHOT_DELAY_MS = 500;

function noteSaveResult(core: Core, saved: boolean): void {
  if (saved) void keepDailySnapshot(core);
  const isSaveFailing = !saved;
  if (isSaveFailing === core.get().isSaveFailing) return;
  core.set({ isSaveFailing });
  showToast(core, saved ? "Everything is saved" : "Couldn’t save. Duskwork will keep trying.");
}

export async function open(core: Core): Promise<void> {
  core.set({ launch: "opening" });
  const launch = await core.services.repository.open((saved) => noteSaveResult(core, saved));
  const listing = refreshBackups(core);
  if (launch === "damaged") await listing;
  core.publish({ launch });
  setTimeout(() => void keepDailySnapshot(core), SNAPSHOT_DELAY_MS);
}

/** Saves a new document, so the warning about the damaged one doesn't return. */
export function startEmpty(core: Core): void {
  updateSettings(core, {});
  core.set({ launch: "ready" });
}

export function refreshClock(core: Core): void {
  core.publish();
}

export function setInFront(core: Core, isInFront: boolean): void {
  core.publish(isInFront ? { isInFront, format: currentFormat(core.services) } : { isInFront });
  if (isInFront) void keepDailySnapshot(core);
}

export async function retrySave(core: Core): Promise<void> {
  if (!(await core.services.repository.flush()))
    showToast(core, "Still can’t save. Free some space on this device.");
}

/** Restarts the app if that is the only way to pick up a new time zone, and nothing would be lost by it. */
export async function followTimeZone({ services, get }: Core): Promise<void> {
  if (!services.region.isTimeZoneStale() || !(await services.repository.flush())) return;
  const { pendingDeletes, prompts, dataJob } = get();
  if (pendingDeletes.length === 0 && prompts.length === 0 && !dataJob) await services.region.restartApp();
}
