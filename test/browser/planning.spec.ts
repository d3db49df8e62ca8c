import { entry, everyKind, project, task } from "../support/records";
import { day } from "../support/time";
import { berlin, expect, test } from "./fixtures";

const projects = [project("Game")];
const numbered = (count, fields) =>
  Array.from({ length: count }, (_, index) => task("game", `Task ${index + 1}`, fields));

for (const [timezoneId, offset] of [
  ["Europe/Berlin", "+01:00"],
  ["America/Los_Angeles", "-08:00"],
  ["Pacific/Auckland", "+13:00"],
]) {
  test.describe(() => {
    test.use({ timezoneId });
    test(`the Dashboard rolls over from 23:58 to 00:02 in ${timezoneId}`, async ({ me, page }) => {
      const at = (time) => Date.parse(`2027-01-08T${time}${offset}`);
      await page.clock.setSystemTime(at("23:58"));
      await me.open("/", {
        projects: [project("Game", { dueDate: day("2027-01-08") })],
        tasks: [task("game", "Ship", { dueAt: day("2027-01-08") })],
        timeEntries: [entry("game", at("23:28"), null, { note: "Late work" })],
      });
      await me.seeLabel("Logged today: 30m");
      await me.seeLabel("Overdue: 0");
      await page.clock.fastForward("04:00");
      await me.seeLabel("Logged today: 2m");
      await me.seeLabel("Overdue: 1");
      for (const row of [/^Ship/, /^Game/]) await expect(me.find(row)).toContainText("Overdue");
    });
  });
}

test("the Dashboard shows 5 urgent tasks, ticks them in place, and See all has the rest", async ({
  me,
  page,
}) => {
  await me.open("/", { projects, tasks: numbered(7, { dueAt: day("2027-01-09") }) });
  await me.seeLabel("Due in 7 days: 7");
  await me.tick("Task 1");
  await me.seeTicks(["Task 2", "Task 3", "Task 4", "Task 5", "Task 6"]);
  await me.tap("Reopen", "See all");
  await expect(page.getByRole("checkbox")).toHaveCount(7);
});

test("a long press archives and unarchives, and the filters follow", async ({ me }) => {
  await me.open("/projects", { projects: [...projects, project("Site", { status: "paused" })] });
  await me.find(/^Game/).click({ delay: 900 });
  await me.tap("Archive");
  await me.see("No active projects");
  await me.tap("Archived");
  await me.find(/^Game/).click({ delay: 900 });
  await me.tap("Unarchive", "All");
  await me.see("2 in all", "0 of 0 tasks", "0 of 0 tasks · Paused");
});

test("an editor shows errors inline, keeps what was typed, and asks before it is left", async ({ me }) => {
  await me.open("/");
  await me.tap("Create your first project");
  await me.field("Name").fill("x".repeat(81));
  await me.pickDay("Due date", "2027-01-06");
  await me.tap("Save");
  await me.see("Shorten this to 80 characters or fewer.", "The due date can’t be before the start date.");
  await me.tap("Close", "Keep editing");
  await expect(me.field("Name")).toHaveValue("x".repeat(81));
  await me.pickDay("Start date", "2027-01-01");
  await me.seeNo("The due date can’t be before the start date.");
  await me.tap("Close", "Discard");
  await me.see("Create your first project");
});

test("a double tap on Save makes one record", async ({ me }) => {
  await me.open("/projects");
  await me.tap("New project");
  await me.field("Name").fill("Game");
  await me.find("Save").evaluate((save) => [save.click(), save.click()]);
  await me.see("1 active");
});

test("the task editor sets every field", async ({ me }) => {
  await me.open("/projects/game", everyKind());
  await me.tap("Add task");
  for (const [label, text] of Object.entries({
    Title: "Voice-over",
    Notes: "Calm voice",
    Tags: "Audio, audio, promo",
    Estimate: "90",
  })) {
    await me.field(label).fill(text);
  }
  await me.tap("Urgent", "Tomorrow", /^Parent task/, "Trailer");
  await me.pickTime("Due time", "9:30");
  await me.tap("Save");
  await me.seeTicks(["Trailer", "Shots", "Voice-over"]);
  await me.openRow("Voice-over");
  await me.see(
    "Game · Trailer",
    "Urgent",
    /^Fri,? 8 Jan 09:30$/,
    "#Audio",
    "#promo",
    "0m of 1h 30m estimated",
  );
  await expect(me.field("Notes")).toHaveValue("Calm voice");
  await me.tap("More actions", "Edit task", /^Due time/, "Clear", "Save");
  await me.see(/^Fri,? 8 Jan$/);
});

test("the Done group starts collapsed above 10 tasks, and a long list draws only what is near", async ({
  me,
  page,
}) => {
  await me.open("/projects/game", {
    projects,
    tasks: numbered(500, { completedAt: berlin("2027-01-05 10:00") }),
  });
  await me.see("Done · 500");
  await me.seeTicks([]);
  await me.tap("Show done tasks");
  await me.openRow("Task 1");
  await me.tap("Start timer", "Back");
  await me.see("Task 1");
  expect(await page.locator("[role=checkbox]").count()).toBeLessThan(60);
});

test("completing a parent asks about its subtasks, and 100% gets one short flourish", async ({ me }) => {
  await me.open("/projects/game", everyKind());
  await me.tick("Trailer");
  await me.see("Only this task", "Cancel");
  await me.tap("Complete all");
  await me.see("Every task is done", "100%");
  await expect(me.find("Shots", "checkbox")).toBeChecked();
  await me.seeNo("Every task is done");
  await me.tap("More actions", "Mark as completed");
  await me.see("Completed");
});

test("checklist items are added, ticked, edited, moved and deleted without a gesture", async ({ me }) => {
  await me.open("/tasks/shots", everyKind());
  await me.tap("Add checklist item");
  await me.enter("New checklist item", "- Wide\n- Close");
  await me.tick("Wide");
  await me.see("1 of 2 checklist items done");
  await me.tap("Close");
  await me.field("Text").fill("Close-up");
  await me.tap("Move up");
  await me.seeTicks(["Close-up", "Wide"]);
  await me.tap("Wide");
  await me.field("Text").fill("");
  await me.tap("Delete");
  await me.seeTicks(["Close-up"]);
});

test("notes typed in place are saved on leaving the screen", async ({ me, page }) => {
  await me.open("/projects/game", everyKind());
  await me.openRow("Trailer");
  await me.field("Notes").fill("Open on the mirror");
  await page.goBack();
  await me.restartAfterSaving("Open on the mirror");
  await me.openRow("Trailer");
  await expect(me.field("Notes")).toHaveValue("Open on the mirror");
});

test("a task moves with its time, to a project made on the way", async ({ me }) => {
  await me.open("/tasks/trailer", everyKind());
  await me.tap("More actions", "Move to another project", "New project");
  await me.field("Name").fill("Marketing");
  await me.tap("Save");
  await me.see("Its 1 subtask and 1h 30m of logged time move with it.");
  await me.tap("Marketing", "More actions", "Open project");
  await me.see("Marketing", "1h 30m logged");
});

test("Undo survives navigation, and each of two quick deletes has its own", async ({ me, page }) => {
  await me.open("/projects/game", { projects, tasks: numbered(3) });
  for (const title of ["Task 1", "Task 2"]) {
    await me.openRow(title);
    await me.tap("More actions", "Delete task");
  }
  await me.tap("Back");
  await page.getByRole("alert").filter({ hasText: "Task 1" }).getByRole("button", { name: "Undo" }).click();
  await page.clock.fastForward(6000);
  await me.tab("Projects");
  await me.openRow("Game");
  await me.seeTicks(["Task 1", "Task 3"]);
});

test("a path to a record that is gone has a way back", async ({ me }) => {
  await me.open("/projects/gone");
  await me.see("Not found");
  await me.tap("Go back");
  await me.see("Create your first project");
});
