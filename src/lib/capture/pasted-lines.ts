import { splitLines } from "../text";

/** A bullet or a number, a checkbox, or one after the other. */
const LIST_MARKER = /^(?:[•◦▪‣]\s*|(?:[-*+–—]|\d{1,3}[.)])(?:\s+|$))?(?:(?:\[[ xX]?\]|[☐☑✓])(?:\s+|$))?/;

/** The lines of a typed or pasted list, without blank lines and list markers. */
export function listLines(text: string): string[] {
  return splitLines(text)
    .map((line) => line.trim().replace(LIST_MARKER, ""))
    .filter(Boolean);
}
