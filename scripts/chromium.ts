import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** The system's own Chromium: the one named by CHROMIUM_PATH, or else the first on PATH. */
export function chromiumOptions(): LaunchOptions {
  const folders: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.");
  return { executablePath };
}
