import { shorten } from "../text";
import { FileProblem } from "./file-problem";

const MAX_MEGABYTES = 64;

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1024 * 1024) {
    throw new FileProblem(`This file is over ${MAX_MEGABYTES} MB, the most that Duskwork imports.`);
  }
}

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new FileProblem(
      "This file is not JSON text in UTF-8, or is cut short in the middle of a character. If you edited an export, save it again as UTF-8.",
    );
  }
}

function opensButNeverCloses(text: string): boolean {
  if (!/^\s*\{\s*(?:"|$)/.test(text)) return false;
  let depth = 0;
  let inString = false;
  for (let position = 0; position < text.length; position++) {
    const character = text[position];
    if (character === "\\") position++;
    else if (character === '"') inString = !inString;
    else if (!inString && character === "{") depth++;
    else if (!inString && character === "}") depth--;
  }
  return depth > 0;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (text.trim() === "") throw new FileProblem("This file is empty.");
    if (opensButNeverCloses(text))
      throw new FileProblem(
        "This file is cut short: its JSON stops before the end. Copy or export it again.",
      );
    // The parser's own words help only someone who has edited an export.
    const advice = text.includes('"schemaVersion"')
      ? `${shorten((error as Error).message, 120)}.`
      : "Choose a file made by Export data.";
    throw new FileProblem(`This file is not valid JSON. ${advice}`);
  }
}
