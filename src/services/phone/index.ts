import { randomUUID } from "expo-crypto";
import { Paths } from "expo-file-system";
import { DocumentStore } from "../document-store";
import type { Services } from "../services";
import { phoneFiles } from "./files";
import { phoneHaptics } from "./haptics";
import { phonePicker } from "./picker";
import { phoneRegion } from "./region";
import { phoneSharing } from "./sharing";

export function phoneServices(): Services {
  const files = phoneFiles(Paths.document);
  return {
    repository: new DocumentStore(files),
    files,
    sharing: phoneSharing,
    picker: phonePicker,
    haptics: phoneHaptics,
    region: phoneRegion(),
    newId: randomUUID,
  };
}
