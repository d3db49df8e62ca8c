import { MIME_TYPES, type Picker, type Sharing } from "@/services/device";
import { getDocumentAsync } from "expo-document-picker";

const DOWNLOAD_MS = 60_000;

/** A download stands in for the share sheet. */
export const browserSharing: Sharing = {
  async share({ name, format, parts }) {
    const href = URL.createObjectURL(new Blob([...parts], { type: MIME_TYPES[format] }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  },
  clear: () => undefined,
};

export const browserPicker: Picker = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) } : null;
  },
  clear: () => undefined,
};
