import { readFileSync } from "node:fs";
import * as fc from "fast-check";

const TEXT = JSON.stringify(JSON.parse(readFileSync("test/fixtures/export-v1.json", "utf8")));

function pathsIn(value, path = []) {
  const children = value && typeof value === "object" ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [[...path, key], ...pathsIn(child, [...path, key])]);
}

const IDS = [...TEXT.matchAll(/"id":"([^"]+)"/g)].map(([, id]) => id);
const ODD_VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  0.5,
  1e308,
  Date.UTC(2200, 11, 31, 23, 59),
  "",
  " ",
  "DONE",
  "converted",
  "#FFF",
  "\ud83c",
  "x".repeat(3000),
  [],
  [[]],
  {},
];

const withOddValues = fc
  .array(
    fc.tuple(
      fc.constantFrom(...pathsIn(JSON.parse(TEXT))),
      fc.oneof(fc.constantFrom(...ODD_VALUES), fc.constantFrom(...IDS)),
    ),
    { minLength: 1, maxLength: 2 },
  )
  .map((edits) => {
    const copy = JSON.parse(TEXT);
    const holders = edits.map(([path]) => path.slice(0, -1).reduce((value, key) => value[key], copy));
    edits.forEach(([path, value], index) => (holders[index][path.at(-1)] = value));
    return Buffer.from(JSON.stringify(copy));
  });

const withOddBytes = fc
  .tuple(fc.nat(TEXT.length), fc.oneof(fc.nat(2), fc.nat(TEXT.length)), fc.uint8Array({ maxLength: 2 }))
  .map(([start, length, filling]) => {
    const bytes = Buffer.from(TEXT);
    return Buffer.concat([bytes.subarray(0, start), filling, bytes.subarray(start + length)]);
  });

/** Our own export, with a few values or bytes gone wrong. */
export const damagedExport = fc.noBias(fc.oneof({ arbitrary: withOddValues, weight: 3 }, withOddBytes));
