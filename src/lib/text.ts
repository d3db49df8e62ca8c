/** Length in code points, so an emoji counts once. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

export function fitsIn(text: string, max: number): boolean {
  return text.length <= max || (text.length <= max * 2 && lengthOf(text) <= max);
}

export function plural(count: number, noun: string): string {
  return `${count} ${count === 1 ? noun : `${noun.replace(/ry$/, "rie")}s`}`;
}

/** The start of the user's text, where it has to share a line with other words. */
export function shorten(text: string, max = 40): string {
  if (fitsIn(text, max)) return text;
  const characters = Array.from(text.slice(0, max * 2));
  return `${characters.slice(0, max).join("")}…`;
}

export function quote(text: string): string {
  return `“${shorten(text)}”`;
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}

/** Trims tags and merges those that differ only in case, keeping the first spelling. */
export function mergeTags(tags: readonly string[]): string[] {
  const spellings = new Map<string, string>();
  for (const tag of tags) {
    const key = tag.trim().toLowerCase();
    if (key && !spellings.has(key)) spellings.set(key, tag.trim());
  }
  return [...spellings.values()];
}
