import { countRecords, isEmpty } from "@/lib/data/workspace";
import { dayOf } from "@/lib/dates/days";
import { serialise } from "@/lib/file/serialise";
import type { Day, ExportFile } from "@/lib/records";
import type { Files } from "./device";
import { SIDE_PREFIX, SIDE_TEMP, type SideFile, sideFileName, sideFiles } from "./file-names";
import { writeParts } from "./write-parts";

const KEPT = { daily: 7, import: 3, exported: 1 };

export interface BackupList {
  /** Newest first, as are the damaged copies. */
  snapshots: SideFile[];
  damagedCopies: SideFile[];
  lastExportedAt: number | null;
}

export function listBackups(names: readonly string[]): BackupList {
  return {
    snapshots: sideFiles(names, "daily", "import"),
    damagedCopies: sideFiles(names, "damaged"),
    lastExportedAt: sideFiles(names, "exported")[0]?.madeAt ?? null,
  };
}

export function hasDailySnapshot({ snapshots }: BackupList, day: Day): boolean {
  return snapshots.some(({ kind, madeAt }) => kind === "daily" && dayOf(madeAt) === day);
}

/** Keeps the files beside the document. Jobs take turns, so an erase never misses one that is being written. */
export class Backups {
  private lastJob: Promise<unknown> = Promise.resolve();

  constructor(private readonly files: Files) {}

  list(): Promise<BackupList> {
    return this.inTurn(async (names) => listBackups(names));
  }

  keepSnapshot(kind: "daily" | "import", file: ExportFile): Promise<void> {
    return this.inTurn(async (names) => {
      const hasTodays = hasDailySnapshot(listBackups(names), dayOf(file.exportedAt));
      if (isEmpty(file) || (kind === "daily" && hasTodays)) return;
      await this.write(sideFileName(kind, file.exportedAt, countRecords(file)), serialise(file), kind);
    });
  }

  noteExport(now: number): Promise<void> {
    return this.inTurn(() => this.write(sideFileName("exported", now), ["{}"], "exported"));
  }

  removeAll(): Promise<void> {
    return this.inTurn(async (names) => {
      for (const name of names) if (name.startsWith(SIDE_PREFIX)) await this.files.remove(name);
    });
  }

  private async write(name: string, parts: Iterable<string>, kind: keyof typeof KEPT): Promise<void> {
    try {
      await writeParts(this.files, SIDE_TEMP, parts);
    } catch (error) {
      // On a full disk, half a snapshot would take the room that the document needs.
      await this.files.remove(SIDE_TEMP);
      throw error;
    }
    await this.files.move(SIDE_TEMP, name);
    await this.rotate(kind, name);
  }

  private async rotate(kind: keyof typeof KEPT, justMade: string): Promise<void> {
    const older = (await this.files.list()).filter((name) => name !== justMade);
    const { snapshots, damagedCopies } = listBackups(older);
    const lastGoodOnes = damagedCopies.map(
      (copy) => snapshots.find(({ madeAt }) => madeAt <= copy.madeAt)?.name,
    );
    for (const { name } of sideFiles(older, kind).slice(KEPT[kind] - 1)) {
      if (!lastGoodOnes.includes(name)) await this.files.remove(name);
    }
  }

  private inTurn<Result>(job: (names: string[]) => Promise<Result>): Promise<Result> {
    const run = async (): Promise<Result> => job(await this.files.list());
    const result = this.lastJob.then(run, run);
    this.lastJob = result;
    return result;
  }
}
