import { listLines } from "@/lib/capture/pasted-lines";
import { readTaskLine } from "@/lib/capture/task-line";
import { at, day, setTimeZone, THURSDAY, ZONES } from "../support/time";

const read = (line, keptAsText) => readTaskLine(line, at(THURSDAY), keptAsText).draft;
const on = (date) => ({ dueAt: day(date), hasDueTime: false });
const timed = (time) => ({ dueAt: at(time), hasDueTime: true });

test.each(ZONES)("dates, priority, tags and estimates are read in %s", (zone) => {
  setTimeZone(zone);
  const lines = {
    "Press kit fri !high #launch ~2h": {
      title: "Press kit",
      ...on("2027-01-08"),
      priority: "high",
      tags: ["launch"],
      estimateMinutes: 120,
    },
    "Call the printer tomorrow at 3pm": { title: "Call the printer", ...timed("2027-01-08 15:00") },
    "Taxes by jan 3": { title: "Taxes", ...on("2028-01-03") },
    "Pay rent jan 7": { title: "Pay rent", ...on("2027-01-07") },
    "Pay rent thu": { title: "Pay rent", ...on("2027-01-07") },
    "Invoice due 12 March": { title: "Invoice", ...on("2027-03-12") },
    "Stand-up on Monday 09:30": { title: "Stand-up", ...timed("2027-01-11 09:30") },
    "Water plants TODAY": { title: "Water plants", ...on("2027-01-07") },
    "!URGENT #art Sketch #Art ~90m": {
      title: "Sketch",
      priority: "urgent",
      tags: ["art"],
      estimateMinutes: 90,
    },
    "Edit ~1.5h": { title: "Edit", estimateMinutes: 90 },
  };
  for (const [line, draft] of Object.entries(lines))
    expect([line, read(line)]).toEqual([line, { tags: [], ...draft }]);
});

test.each([
  "Invoice for December",
  "Part 1/2",
  "Cut trailer 30s",
  "Game night",
  "Sun shader",
  "May release notes",
  "Fix bug #123",
  "Learn C#",
  "Ship v1.2",
  "Chapter 3",
  "Done!",
  "Friday",
  "Paint the sun",
  "Notes from last friday",
  "Party feb 30",
  "Capsule jan 1 2300",
])("%j is the title as typed, and nothing else", (title) => {
  expect(read(title)).toEqual({ title, tags: [] });
});

test("a chip that is turned down goes back into the title, in its place", () => {
  const line = "Press kit by fri !high #launch";
  expect(readTaskLine(line, at(THURSDAY)).readings.map(({ source }) => source)).toEqual([
    "by fri",
    "!high",
    "#launch",
  ]);
  expect(read(line, ["by fri", "#launch"])).toEqual({
    title: "Press kit by fri #launch",
    priority: "high",
    tags: [],
  });
});

test("pasted lines lose their list markers and nothing else", () => {
  expect(listLines("- One\r\n\r\n  * [ ] Two\n3. Three\n• Four\n-5 degrees\n1.5 release\n")).toEqual([
    "One",
    "Two",
    "Three",
    "Four",
    "-5 degrees",
    "1.5 release",
  ]);
});
