import { casual } from "chrono-node/en";
import { addDays, dayOf, dayStart, instantAt, isInYearRange } from "../dates/days";

const WEEKDAY =
  "(?:(?:this|next) )?(?:(?:mon|fri|sun)(?:day)?|tue(?:s|sday)?|wed(?:nesday)?|thu(?:r|rs|rsday)?|sat(?:urday)?)";
const MONTH =
  "(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)";
const DAY_NUMBER = "\\d{1,2}(?:st|nd|rd|th)?";
const MONTH_DAY = `(?:${WEEKDAY},? )?(?:${MONTH}\\.? ${DAY_NUMBER}|${DAY_NUMBER} (?:of )?${MONTH})(?:,? \\d{4})?`;
const DATE = `(?:today|tomorrow|${MONTH_DAY}|${WEEKDAY})`;
const TIME_12 = "\\d{1,2}(?:[:.]\\d{2})? ?[ap]m";
const TIME = `(?:${TIME_12}|\\d{1,2}:\\d{2}|noon)`;
const LEAD = "(?:due (?:by |on )?|by |on )";

/** The only phrases that count as a due date. chrono works out their meaning, but would read far more. */
const DATE_PHRASE = new RegExp(
  `(?:^| )${LEAD}?((?:at )?${TIME} (?:on )?${DATE}|${DATE}(?:,? (?:at )?${TIME})?)$`,
  "i",
);
/** A bare "3:16" may be a verse or a running time, so alone it needs a word before it. */
const TIME_PHRASE = new RegExp(`(?:^| )(?:(?:due at |at |by |due )(${TIME})|(${TIME_12}))$`, "i");
const NOT_A_DEADLINE = /(?:^| )(?:last|every|each|the|after|before|since)$/i;

export interface TypedDate {
  dueAt: number;
  hasDueTime: boolean;
  wordCount: number;
}

/** Reads a due date from the last few of a line's words. */
export function readTrailingDate(words: readonly string[], now: number): TypedDate | null {
  const text = words.join(" ");
  const dated = DATE_PHRASE.exec(text);
  const match = dated ?? TIME_PHRASE.exec(text);
  const phrase = match?.[1] ?? match?.[2];
  if (!match || !phrase || NOT_A_DEADLINE.test(text.slice(0, match.index))) return null;

  // From any later moment than midnight, chrono would send today's date to next year.
  const [result] = casual.parse(phrase, new Date(dayStart(dayOf(now))), { forwardDate: true });
  if (result?.text !== phrase) return null;
  const { start } = result;
  if (dated && !start.isCertain("day") && !start.isCertain("weekday")) return null;

  const part = (name: "year" | "month" | "day" | "hour" | "minute"): number => start.get(name) ?? 0;
  const clock = { hours: part("hour"), minutes: part("minute") };
  const named = Date.UTC(part("year"), part("month") - 1, part("day"));
  const day = !dated && instantAt(named, clock) < now ? addDays(named, 1) : named;
  const hasDueTime = start.isCertain("hour");
  const dueAt = hasDueTime ? instantAt(day, clock) : day;
  return isInYearRange(dueAt) ? { dueAt, hasDueTime, wordCount: match[0].trim().split(" ").length } : null;
}
