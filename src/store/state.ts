import type { Workspace } from "@/lib/data/workspace";
import type { DateFormat } from "@/lib/dates/date-format";
import type { ImportPreview } from "@/lib/file/import-preview";
import type { ExportFile } from "@/lib/records";
import type { RecordLink } from "@/lib/routes";
import type { DeleteIntent } from "@/lib/rules/deletion";
import type { BackupList } from "@/services/backups";
import type { OpenResult } from "@/services/repository";

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; run: () => void };
  /** A record that the toast offers to open. */
  link?: RecordLink;
  /** Runs when its time is up. Such a toast is never pushed out by a later one. */
  onExpire?: () => void;
}

export interface Question<Choice extends string> {
  title: string;
  message: string;
  /** The main one last. */
  choices: readonly Choice[];
  dangerous?: NoInfer<Choice>;
  dismissLabel?: string;
}

export interface Prompt extends Question<string> {
  answer: (choice: string | null) => void;
}

/** An import, restore or erase that is under way. It holds the screen until it ends. */
export type DataJob =
  | { step: "working"; title: string; fraction: number }
  | { step: "preview"; title: string; file: ExportFile; preview: ImportPreview };

export interface AppState {
  launch: "opening" | OpenResult;
  /** What is stored. Rules are checked against this. */
  all: Workspace;
  /** What screens show: `all`, as if the pending deletes were done. */
  visible: Workspace;
  pendingDeletes: readonly DeleteIntent[];
  /** Moves with each change, minute and deadline, and never with the timer's seconds. */
  now: number;
  format: DateFormat;
  isInFront: boolean;
  isSaveFailing: boolean;
  toasts: readonly Toast[];
  prompts: readonly Prompt[];
  /** A timer that can't be stopped until the entry editor has its real times. */
  stopRequest: { entryId: string; finish: () => void } | null;
  isCelebrating: boolean;
  dataJob: DataJob | null;
  backups: BackupList;
}
