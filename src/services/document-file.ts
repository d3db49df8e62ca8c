import { FileProblem } from "@/lib/file/file-problem";
import { readFile } from "@/lib/file/read-file";
import { serialise } from "@/lib/file/serialise";
import type { ExportFile } from "@/lib/records";
import type { Files } from "./device";
import { DOCUMENT, DOCUMENT_TEMP, sideFileName, sideFiles } from "./file-names";
import type { OpenResult } from "./repository";
import { writeParts } from "./write-parts";

interface Loaded {
  result: OpenResult;
  file?: ExportFile;
}

/** The one JSON document on disk. At every moment, either it or its temp file is whole. */
export class DocumentFile {
  private tempAwaitsMove = false;

  constructor(private readonly files: Files) {}

  async load(): Promise<Loaded> {
    try {
      return await this.recover();
    } catch (error) {
      return { result: error instanceof FileProblem ? "newer" : "unreadable" };
    }
  }

  async save(file: ExportFile, rest: () => Promise<void>): Promise<void> {
    // A failed move may have deleted the document, which leaves the temp file as the only copy.
    if (this.tempAwaitsMove && !(await this.files.list()).includes(DOCUMENT)) await this.placeTemp();
    this.tempAwaitsMove = false;
    await writeParts(this.files, DOCUMENT_TEMP, serialise(file), rest);
    await this.placeTemp();
  }

  private async placeTemp(): Promise<void> {
    this.tempAwaitsMove = true;
    await this.files.move(DOCUMENT_TEMP, DOCUMENT);
    this.tempAwaitsMove = false;
  }

  private async recover(): Promise<Loaded> {
    const names = await this.files.list();
    const hasDocument = names.includes(DOCUMENT);
    if (hasDocument) {
      const file = await this.readIfWhole(DOCUMENT);
      if (file) return { result: "ready", file };
      await this.files.move(DOCUMENT, sideFileName("damaged", Date.now()));
    }
    const file = names.includes(DOCUMENT_TEMP) && (await this.readIfWhole(DOCUMENT_TEMP));
    if (file) {
      await this.placeTemp();
      return { result: "ready", file };
    }
    // The warning returns at each launch until a new document is saved.
    return { result: hasDocument || sideFiles(names, "damaged").length > 0 ? "damaged" : "ready" };
  }

  private async readIfWhole(name: string): Promise<ExportFile | null> {
    try {
      return await readFile(await this.files.read(name));
    } catch (error) {
      if (error instanceof FileProblem && !error.isFromNewerVersion) return null;
      throw error;
    }
  }
}
