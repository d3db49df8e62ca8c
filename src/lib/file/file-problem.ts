import { RECORD_NOUNS } from "../labels";
import type { RecordType } from "../records";
import { isObject } from "../schema/stored-form";
import { quote } from "../text";

/** Why a file is refused, in words for the user. */
export class FileProblem extends Error {
  constructor(
    message: string,
    readonly isFromNewerVersion = false,
  ) {
    super(message);
  }
}

/** "task 3 (“Press kit”)": enough to find a record in the file, whatever state it is in. */
export function nameRecord(type: RecordType, position: number, record: unknown): string {
  const names = isObject(record) ? [record.name, record.title, record.text, record.note, record.id] : [];
  const name = names.find(
    (candidate): candidate is string => typeof candidate === "string" && candidate.trim() !== "",
  );
  return `${RECORD_NOUNS[type]} ${position + 1}${name ? ` (${quote(name)})` : ""}`;
}
