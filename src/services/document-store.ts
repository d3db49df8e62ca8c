import { toWorkspace, type Workspace } from "@/lib/data/workspace";
import type { Files } from "./device";
import { DocumentFile } from "./document-file";
import { type OpenResult, WorkspaceRepository } from "./repository";
import { SaveQueue } from "./save-queue";

/** The on-device repository: every record in one JSON document, saved after each change. */
export class DocumentStore extends WorkspaceRepository {
  private readonly document: DocumentFile;
  /** Exists only once the document is known to be safe to overwrite. */
  private saves: SaveQueue | undefined;

  constructor(files: Files) {
    super();
    this.document = new DocumentFile(files);
  }

  async open(onSaveResult: (saved: boolean) => void): Promise<OpenResult> {
    const { result, file } = await this.document.load();
    if (file) this.current = toWorkspace(file);
    if (result === "ready" || result === "damaged") {
      this.saves = new SaveQueue((rest) => this.document.save(this.exportAll(), rest), onSaveResult);
    }
    return result;
  }

  async flush(): Promise<boolean> {
    return this.saves?.flush() ?? true;
  }

  protected adopt(next: Workspace): void {
    if (!this.saves) throw new Error("The document is not open, so it can't be changed.");
    this.current = next;
    this.saves.noteChange();
  }
}
