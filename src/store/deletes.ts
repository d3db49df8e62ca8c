import type { RecordType } from "@/lib/records";
import { cascade, type DeleteIntent } from "@/lib/rules/deletion";
import { quote } from "@/lib/text";
import type { Core } from "./core";
import { expireToast, showToast } from "./feedback";

function settle({ get, services, publish }: Core, intent: DeleteIntent, outcome: "commit" | "undo"): void {
  const { all, pendingDeletes } = get();
  if (!pendingDeletes.includes(intent)) return;
  if (outcome === "commit") services.repository.transaction(cascade(all, intent));
  publish({ pendingDeletes: pendingDeletes.filter((other) => other !== intent) });
}

/** Hides a record at once. Nothing stored changes until the toast's time is up. */
export function deleteRecord(core: Core, type: RecordType, id: string): void {
  const record = core.get().visible[type].get(id);
  if (!record) return;
  const name =
    "name" in record ? record.name : "title" in record ? record.title : "text" in record && record.text;
  const intent = { type, id };
  core.publish({ pendingDeletes: [...core.get().pendingDeletes, intent] });
  showToast(core, name ? `Deleted ${quote(name)}` : "Time entry deleted", {
    action: { label: "Undo", run: () => settle(core, intent, "undo") },
    onExpire: () => settle(core, intent, "commit"),
  });
}

export function commitPendingDeletes(core: Core): void {
  for (const toast of core.get().toasts) expireToast(core, toast.id);
}
