import { applyChanges, type Change, put, remove } from "@/lib/data/changes";
import { emptyWorkspace, type Tables, toExportFile, type Workspace } from "@/lib/data/workspace";
import { afterImport, type ImportMode } from "@/lib/file/merge";
import type { ExportFile, Records, RecordType } from "@/lib/records";

/** After "damaged" the workspace is empty and usable. After "unreadable" or "newer" nothing can be saved. */
export type OpenResult = "ready" | "damaged" | "unreadable" | "newer";

export interface Repository {
  open(onSaveResult: (saved: boolean) => void): Promise<OpenResult>;
  /** Every record at this moment, indexed. */
  workspace(): Workspace;
  list<Type extends RecordType>(type: Type): readonly Records[Type][];
  get<Type extends RecordType>(type: Type, id: string): Records[Type] | undefined;
  put<Type extends RecordType>(type: Type, record: Records[Type]): void;
  delete(type: RecordType, id: string): void;
  /** The changes are seen and saved together, or not at all. */
  transaction(changes: readonly Change[]): void;
  exportAll(): ExportFile;
  importAll(file: ExportFile, mode: ImportMode): void;
  /** Saves now, without waiting on any timer. Resolves to whether everything is saved. */
  flush(): Promise<boolean>;
}

/** The part of a repository that works in memory. A subclass decides how the records last. */
export abstract class WorkspaceRepository implements Repository {
  protected current: Workspace = emptyWorkspace();

  abstract open(onSaveResult: (saved: boolean) => void): Promise<OpenResult>;
  abstract flush(): Promise<boolean>;
  protected abstract adopt(next: Workspace): void;

  workspace(): Workspace {
    return this.current;
  }

  list<Type extends RecordType>(type: Type): readonly Records[Type][] {
    return (this.current as Tables)[type].all();
  }

  get<Type extends RecordType>(type: Type, id: string): Records[Type] | undefined {
    return (this.current as Tables)[type].get(id);
  }

  put<Type extends RecordType>(type: Type, record: Records[Type]): void {
    this.transaction([put(type, record)]);
  }

  delete(type: RecordType, id: string): void {
    this.transaction([remove(type, id)]);
  }

  transaction(changes: readonly Change[]): void {
    if (changes.length > 0) this.adopt(applyChanges(this.current, changes));
  }

  exportAll(): ExportFile {
    return toExportFile(this.current, Date.now());
  }

  importAll(file: ExportFile, mode: ImportMode): void {
    this.adopt(afterImport(this.current, file, mode));
  }
}
