import type { Region } from "@/services/device";
import { DocumentStore } from "@/services/document-store";
import type { Services } from "@/services/services";
import { browserFiles } from "./files";
import { waitForOtherTabs } from "./one-tab";
import { isSampleTab, sampleFiles } from "./sample-folder";
import { browserPicker, browserSharing } from "./transfer";

const browserRegion: Region = {
  locale() {
    const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();
    return { tag: locale, uses24HourClock: !hour12 };
  },
  // A browser follows the system's time zone by itself.
  isTimeZoneStale: () => false,
  restartApp: async () => location.reload(),
};

export async function browserServices(): Promise<Services> {
  const isSample = isSampleTab();
  const [root] = await Promise.all([
    navigator.storage.getDirectory(),
    waitForOtherTabs(isSample ? "sample" : "own"),
  ]);
  const files = isSample ? await sampleFiles(root) : browserFiles(root);
  return {
    repository: new DocumentStore(files),
    files,
    sharing: browserSharing,
    picker: browserPicker,
    haptics: { tick: () => undefined, celebrate: () => undefined },
    region: browserRegion,
    newId: () => crypto.randomUUID(),
  };
}
