interface FileWriter {
  append(text: string): void;
  close(): Promise<void>;
}

/** One private folder. Nothing here is atomic: the app can be killed part-way through any call. */
export interface Files {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** Starts the file afresh. */
  create(name: string): Promise<FileWriter>;
  /** Deletes whatever is at `to`, and then moves. */
  move(from: string, to: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface SharedFile {
  name: string;
  format: "json" | "csv";
  parts: Iterable<string>;
}

export const MIME_TYPES: Record<SharedFile["format"], string> = { json: "application/json", csv: "text/csv" };

export interface Sharing {
  share(file: SharedFile): Promise<void>;
  /** Removes the copies that sharing left in the cache. */
  clear(): void;
}

export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface Picker {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes the copies that picking left in the cache. */
  clear(): void;
}

export interface Haptics {
  tick(): void;
  celebrate(): void;
}

export interface Region {
  locale(): { tag: string; uses24HourClock: boolean };
  /** The device has changed time zone, and the JavaScript engine has not followed. */
  isTimeZoneStale(): boolean;
  restartApp(): Promise<void>;
}
