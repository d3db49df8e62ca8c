import { emptyWorkspace } from "@/lib/data/workspace";
import { blankTask, toTaskInput } from "@/lib/rules/tasks";
import { checklistLinesForm, clockForm, entryForm, projectForm, taskForm } from "@/lib/schema/forms";
import { entry, project } from "../support/records";
import { at, day, THURSDAY } from "../support/time";

const checkTask = (typed) =>
  taskForm(() => null).validate({ ...toTaskInput(blankTask(emptyWorkspace())), title: "Title", ...typed });
const tagList = (count) => Array.from({ length: count }, (_, index) => `tag${index}`).join(", ");

test("119 letters and 🎮 is a valid title, and text is trimmed", () => {
  const title = `${"a".repeat(119)}🎮`;
  const { value, error } = checkTask({ title: `  ${title} `, notes: "  ", estimateMinutes: " 90 " });
  expect(error).toBeUndefined();
  expect(value).toMatchObject({ title, notes: "", estimateMinutes: 90, tags: [] });
});

test("tags keep their first spelling, and merge before the limit applies", () => {
  expect(checkTask({ tags: "Launch, launch ,#art #LAUNCH,, C#" }).value.tags).toEqual([
    "Launch",
    "art",
    "C#",
  ]);
  expect(checkTask({ tags: `${tagList(10)}, TAG0` }).error).toBeUndefined();
});

test.each([
  [{ title: "  " }, "Give the task a title."],
  [{ title: `${"a".repeat(120)}🎮` }, "Shorten this to 120 characters or fewer."],
  [{ tags: tagList(11) }, "A task can have up to 10 tags."],
  [{ tags: "{#max}".repeat(5) }, `Shorten the tag “${"{#max}".repeat(5)}” to 24 characters or fewer.`],
  [{ dueAt: day("2201-01-01") }, "Choose a date from 1970 to 2200."],
  ...["-5", "1.5", "1e3", "soon", "1000000"].map((estimateMinutes) => [
    { estimateMinutes },
    "Enter whole minutes, such as 90, up to 999999.",
  ]),
])("a task with %j", (typed, message) => {
  expect(checkTask(typed).error.message).toBe(message);
});

test.each([
  [{ name: "" }, "Give the project a name."],
  [{ name: "x".repeat(81) }, "Shorten this to 80 characters or fewer."],
  [{ description: "x".repeat(2001) }, "Shorten this to 2000 characters or fewer."],
  [
    { startDate: day("2027-01-07"), dueDate: day("2027-01-06") },
    "The due date can’t be before the start date.",
  ],
  [{ startDate: day("2027-01-07"), dueDate: day("2027-01-07") }, undefined],
])("project %#", (fields, message) => {
  expect(projectForm().validate(project("Game", fields)).error?.message).toBe(message);
});

test.each([
  ["10:00", "09:00", "The end must be after the start."],
  ["10:00", "10:00", "The end must be after the start."],
  ["14:00", "15:01", "The end can’t be in the future."],
  ["15:01", null, "The start can’t be in the future."],
  ["10:00:30", "10:01", "An entry must last at least a minute."],
  ["14:00", "15:00", undefined],
])("an entry from %s to %s, at 15:00", (from, to, message) => {
  const draft = entry("game", at(`2027-01-07 ${from}`), to && at(`2027-01-07 ${to}`));
  expect(entryForm(() => at(THURSDAY)).validate(draft).error?.message).toBe(message);
});

test("a paste names the line that is wrong, and has a limit", () => {
  const problem = (text) => checklistLinesForm().validate({ text }).error.message;
  expect(problem(`Fine\n${"x".repeat(201)}`)).toBe("Line 2: Shorten this to 200 characters or fewer.");
  expect(problem("Line\n".repeat(501))).toBe("Add up to 500 lines at a time.");
});

test.each([
  ["24", "00", 23],
  ["", "00", 23],
  ["9", "60", 59],
])("the clock %s:%s", (hour, minute, max) => {
  expect(clockForm().validate({ hour, minute }).error.message).toBe(`Enter a number from 0 to ${max}.`);
});
