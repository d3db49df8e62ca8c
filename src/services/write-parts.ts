import { inSlices } from "@/lib/slices";
import type { Files } from "./device";

/** A phone's write is synchronous, so a big file goes out in slices with a rest between them. */
export async function writeParts(
  files: Files,
  name: string,
  parts: Iterable<string>,
  rest?: () => Promise<void>,
): Promise<void> {
  const writer = await files.create(name);
  try {
    await inSlices(parts, (part) => writer.append(part), rest);
  } finally {
    await writer.close();
  }
}
