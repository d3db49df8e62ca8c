import { serialise } from "@/lib/file/serialise";
import type { Files } from "@/services/device";
import { DOCUMENT } from "@/services/file-names";
import { writeParts } from "@/services/write-parts";
import { sampleWorkspace } from "../sample/workspace";
import { browserFiles } from "./files";

const asksForSample = new URLSearchParams(location.search).has("sample");

/** Moving between screens drops `?sample` from the address, so a reload remembers it. A fresh visit doesn't. */
export function isSampleTab(): boolean {
  const [visit] = performance.getEntriesByType("navigation") as PerformanceNavigationTiming[];
  const isReturn = visit?.type === "reload" || visit?.type === "back_forward";
  if (asksForSample || !isReturn) sessionStorage.setItem("sample", String(asksForSample));
  return sessionStorage.getItem("sample") === "true";
}

/** A folder apart from the person's own data. Each visit to `?sample` fills it afresh, dated from today. */
export async function sampleFiles(root: FileSystemDirectoryHandle): Promise<Files> {
  const files = browserFiles(await root.getDirectoryHandle("sample", { create: true }));
  if (asksForSample) {
    await writeParts(files, DOCUMENT, serialise(sampleWorkspace(Date.now())));
    const address = new URL(location.href);
    address.searchParams.delete("sample");
    history.replaceState(null, "", address);
  }
  return files;
}
