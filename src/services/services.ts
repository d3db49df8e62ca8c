import type { Files, Haptics, Picker, Region, Sharing } from "./device";
import type { Repository } from "./repository";

/** All that the app takes from outside. An entry point builds these and hands them in. */
export interface Services {
  repository: Repository;
  files: Files;
  sharing: Sharing;
  picker: Picker;
  haptics: Haptics;
  region: Region;
  newId: () => string;
}
