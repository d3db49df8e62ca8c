import { type ExportFile, RECORD_TYPES } from "../records";

const RUN_LENGTH = 400;
const SHORTEST_KEPT_RUN = RUN_LENGTH / 4;

interface Run {
  records: readonly object[];
  json: string;
}

/** The JSON of runs of records, by each run's first record. Records are immutable, so identity is proof. */
const knownRuns = new WeakMap<object, Run>();

function runAt(list: readonly object[], start: number): Run {
  const ahead = list.slice(start, start + RUN_LENGTH);
  const first = ahead[0] as object;
  const known = knownRuns.get(first);
  if (known?.records.every((record, offset) => record === ahead[offset])) return known;

  // Stopping where a known run starts keeps an insert or a delete from shifting every later run.
  const nextKnown = ahead.findIndex((record, offset) => offset > 0 && knownRuns.has(record));
  const records = nextKnown < 0 ? ahead : ahead.slice(0, nextKnown);
  const run = { records, json: JSON.stringify(records).slice(1, -1) };
  if (records.length >= SHORTEST_KEPT_RUN) knownRuns.set(first, run);
  else knownRuns.delete(first);
  return run;
}

/** A file's JSON in small pieces, made on demand. Only runs that hold a changed record are stringified. */
export function* serialise(file: ExportFile): Generator<string> {
  let lead = `{"schemaVersion":${file.schemaVersion},"exportedAt":${file.exportedAt}`;
  for (const type of RECORD_TYPES) {
    lead += `,"${type}":[`;
    for (let start = 0; start < file[type].length;) {
      const run = runAt(file[type], start);
      yield `${start === 0 ? lead : ","}${run.json}`;
      lead = "";
      start += run.records.length;
    }
    lead += "]";
  }
  yield `${lead},"settings":${JSON.stringify(file.settings)}}`;
}
