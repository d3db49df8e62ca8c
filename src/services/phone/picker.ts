import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { Picker } from "../device";
import { removeCacheFolder } from "./files";
import { withSystemSheet } from "./system-sheet";

export const phonePicker: Picker = {
  async pick() {
    // No filter by type: some Android providers report a backup as something other than JSON.
    const asset = (await withSystemSheet(() => getDocumentAsync({ copyToCacheDirectory: true })))
      ?.assets?.[0];
    return asset ? new File(asset.uri) : null;
  },
  clear: () => removeCacheFolder("DocumentPicker"),
};
