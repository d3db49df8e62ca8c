import { FileProblem } from "@/lib/file/file-problem";
import { previewImport } from "@/lib/file/import-preview";
import type { ImportMode } from "@/lib/file/merge";
import { checkFileSize, decodeText } from "@/lib/file/parse-json";
import { readFile } from "@/lib/file/read-file";
import type { PickedFile } from "@/services/device";
import type { Core } from "./core";
import { commitPendingDeletes } from "./deletes";
import { showToast, tell } from "./feedback";
import { refreshBackups } from "./snapshots";

export function cancelImport({ set }: Core): void {
  set({ dataJob: null });
}

function refuse(core: Core, error: unknown, otherwise = "The file couldn’t be read."): void {
  cancelImport(core);
  tell(
    core,
    "Couldn’t import",
    `${error instanceof FileProblem ? error.message : otherwise} Your data is unchanged.`,
  );
}

async function preview(core: Core, title: string, readText: () => Promise<string>): Promise<void> {
  const report = (fraction: number): void =>
    core.set({ dataJob: { step: "working", title: "Reading the file", fraction } });
  commitPendingDeletes(core);
  report(0);
  const file = await readFile(await readText(), report);
  core.set({ dataJob: { step: "preview", title, file, preview: previewImport(core.get().all, file) } });
}

async function textOf(picked: PickedFile): Promise<string> {
  checkFileSize(picked.size);
  return decodeText(await picked.bytes());
}

export async function pickImport(core: Core): Promise<void> {
  const { picker } = core.services;

  try {
    const picked = await picker.pick();
    if (picked) await preview(core, "Import this file?", () => textOf(picked).finally(() => picker.clear()));
  } catch (error) {
    refuse(core, error);
  }
}

export async function previewSnapshot(core: Core, name: string): Promise<void> {
  await preview(core, "Restore this snapshot?", () => core.services.files.read(name)).catch((error) =>
    refuse(core, error),
  );
}

export async function applyImport(core: Core, mode: ImportMode): Promise<void> {
  const { dataJob } = core.get();
  if (dataJob?.step !== "preview") return;
  const { repository } = core.services;
  core.set({ dataJob: { step: "working", title: "Importing", fraction: 1 } });
  try {
    await core.backups.keepSnapshot("import", repository.exportAll());
  } catch (error) {
    return refuse(
      core,
      error,
      "A snapshot of your data couldn’t be kept first. Free some space and try again.",
    );
  }
  repository.importAll(dataJob.file, mode);
  core.publish({ dataJob: null, launch: "ready" });
  showToast(
    core,
    mode === "merge" ? "Import done: your data is merged" : "Import done: your data is replaced",
  );
  await refreshBackups(core);
}

/** After a damaged launch the workspace is empty, so there is no mode to choose. */
export async function recoverFromSnapshot(core: Core, name: string): Promise<void> {
  await previewSnapshot(core, name);
  await applyImport(core, "replace");
}
