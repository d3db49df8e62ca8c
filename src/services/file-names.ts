import { dayOf, isoDay } from "@/lib/dates/days";
import { type Counts, perType, RECORD_TYPES } from "@/lib/records";

export const DOCUMENT = "duskwork.json";
export const DOCUMENT_TEMP = "duskwork.json.tmp";
/** Starts the name of every file that is kept beside the document. */
export const SIDE_PREFIX = "duskwork-";
export const SIDE_TEMP = `${SIDE_PREFIX}unfinished.tmp`;

/** "daily" and "import" are snapshots, "damaged" is a copy of a bad document, and "exported" marks a time. */
export type SideFileKind = "daily" | "import" | "damaged" | "exported";

/** All of this is in the file's name, so listing them reads no file. */
export interface SideFile {
  name: string;
  kind: SideFileKind;
  madeAt: number;
  counts: Counts;
}

const SIDE_FILE = /^duskwork-(daily|import|damaged|exported)-[\d-]{10}-(\d+)((?:_\d+)*)\.json$/;

export function sideFileName(kind: SideFileKind, madeAt: number, counts?: Counts): string {
  const figures = [madeAt, ...(counts ? RECORD_TYPES.map((type) => counts[type]) : [])];
  return `${SIDE_PREFIX}${kind}-${isoDay(dayOf(madeAt))}-${figures.join("_")}.json`;
}

/** Newest first. */
export function sideFiles(names: readonly string[], ...kinds: SideFileKind[]): SideFile[] {
  return names
    .flatMap((name) => {
      const [, named, madeAt, figures = ""] = SIDE_FILE.exec(name) ?? [];
      const kind = kinds.find((wanted) => wanted === named);
      const counts = perType((type) => Number(figures.split("_")[RECORD_TYPES.indexOf(type) + 1] ?? 0));
      return kind ? { name, kind, madeAt: Number(madeAt), counts } : [];
    })
    .sort((a, b) => b.madeAt - a.madeAt);
}
