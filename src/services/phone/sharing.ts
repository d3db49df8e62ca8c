import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { MIME_TYPES, type Sharing } from "../device";
import { writeParts } from "../write-parts";
import { cacheFolder, phoneFiles, removeCacheFolder } from "./files";
import { withSystemSheet } from "./system-sheet";

const FOLDER = "exports";
const APPLE_TYPES = { json: "public.json", csv: "public.comma-separated-values-text" };

export const phoneSharing: Sharing = {
  // The file stays in the cache, because the receiving app may read it after the sheet has closed.
  async share({ name, format, parts }) {
    const folder = cacheFolder(FOLDER);
    await withSystemSheet(async () => {
      await writeParts(phoneFiles(folder), name, parts);
      await shareAsync(new File(folder, name).uri, {
        mimeType: MIME_TYPES[format],
        UTI: APPLE_TYPES[format],
      });
    });
  },
  clear: () => removeCacheFolder(FOLDER),
};
