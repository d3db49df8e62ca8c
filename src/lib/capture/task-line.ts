import { PRIORITIES, type Priority } from "../records";
import type { TaskDraft } from "../rules/tasks";
import { LIMITS } from "../schema/fields";
import { mergeTags } from "../text";
import { readTrailingDate } from "./typed-date";

type Meaning =
  | { kind: "due"; dueAt: number; hasDueTime: boolean }
  | { kind: "priority"; priority: Priority }
  | { kind: "estimate"; estimateMinutes: number }
  | { kind: "tag"; tag: string };

/** Something read from a line, with the words that it was read from. */
export type Reading = Meaning & { source: string; positions: number[] };

export interface TaskLine {
  draft: Partial<TaskDraft> & Pick<TaskDraft, "title" | "tags">;
  readings: Reading[];
}

const TAG = /^#(?!\d+[.,;:!?)]*$)([^#\s,]+),?$/;
const ESTIMATE = /^~(?:(\d+(?:[.,]\d+)?)h(?:rs?)?)?(?:(\d+)m(?:ins?)?)?$/i;

function readWord(word: string): Meaning | null {
  const priority = PRIORITIES.find((name) => name !== "none" && word.toLowerCase() === `!${name}`);
  if (priority) return { kind: "priority", priority };
  const tag = TAG.exec(word)?.[1];
  if (tag) return { kind: "tag", tag };
  const [, hours = "0", minutes = "0"] = ESTIMATE.exec(word) ?? [];
  const estimateMinutes = Math.round(Number(hours.replace(",", ".")) * 60) + Number(minutes);
  return estimateMinutes > 0 && estimateMinutes <= LIMITS.estimateMinutes
    ? { kind: "estimate", estimateMinutes }
    : null;
}

function readWords(words: readonly string[], now: number): Reading[] {
  const readings: Reading[] = [];
  const plain: { word: string; position: number }[] = [];
  words.forEach((word, position) => {
    const meaning = readWord(word);
    // A second priority or estimate has nowhere to go, so it stays in the title.
    const usable = meaning && (meaning.kind === "tag" || readings.every(({ kind }) => kind !== meaning.kind));
    if (usable) readings.push({ ...meaning, source: word, positions: [position] });
    else plain.push({ word, position });
  });

  const date = readTrailingDate(
    plain.map(({ word }) => word),
    now,
  );
  // A line that is only a date, such as "Friday", is a title.
  if (!date || date.wordCount === plain.length) return readings;
  const phrase = plain.slice(-date.wordCount);
  const source = phrase.map(({ word }) => word).join(" ");
  const positions = phrase.map(({ position }) => position);
  return [{ kind: "due", dueAt: date.dueAt, hasDueTime: date.hasDueTime, source, positions }, ...readings];
}

/** Reads one line of quick add. `keptAsText` holds the sources of readings that the user turned down. */
export function readTaskLine(line: string, now: number, keptAsText: readonly string[] = []): TaskLine {
  const spacedWords: string[] = line.match(/\S+\s*/g) ?? [];
  const readings = readWords(
    spacedWords.map((word) => word.trim()),
    now,
  ).filter(({ source }) => !keptAsText.includes(source));
  const taken = new Set(readings.flatMap(({ positions }) => positions));
  const draft: TaskLine["draft"] = {
    title: spacedWords
      .filter((_, position) => !taken.has(position))
      .join("")
      .trim(),
    tags: mergeTags(readings.flatMap((reading) => (reading.kind === "tag" ? reading.tag : []))),
  };
  for (const reading of readings) {
    if (reading.kind === "due")
      Object.assign(draft, { dueAt: reading.dueAt, hasDueTime: reading.hasDueTime });
    if (reading.kind === "priority") draft.priority = reading.priority;
    if (reading.kind === "estimate") draft.estimateMinutes = reading.estimateMinutes;
  }
  return { draft, readings };
}
