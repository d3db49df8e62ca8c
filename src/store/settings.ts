import type { Settings } from "@/lib/records";
import type { Core } from "./core";

export function updateSettings({ get, commit }: Core, patch: Partial<Omit<Settings, "schemaVersion">>): void {
  commit([{ type: "settings", record: { ...get().all.settings, ...patch } }]);
}
