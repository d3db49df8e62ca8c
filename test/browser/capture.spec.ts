import { everyKind, idea, project } from "../support/records";
import { expect, test } from "./fixtures";

test("from the Dashboard, an idea takes 2 taps", async ({ me, page }) => {
  await me.open("/");
  await me.tab("Ideas");
  await me.field("Jot down an idea").click();
  await page.keyboard.type("Font pack\n");
  await me.see("Font pack", "1 in your notebook");
});

test("from the Dashboard, a task with a date, a priority and a tag takes 1 tap", async ({ me, page }) => {
  await me.open("/", { projects: [project("Site"), project("Game")] });
  await me.tap("New task");
  await me.see(/^Try: /);
  await page.keyboard.type("Press kit fri !high #launch\n");
  await expect(me.find(/^Press kit/)).toContainText("Game · Tomorrow");
  await expect(me.field("Add a task")).toBeFocused();
  await me.tap("Game", "Site");
  await me.enter("Add a task", "Invoice today");
  await me.see("Site · Today");
  await me.openRow("Press kit");
  await me.see("High", "#launch");
});

test("what the field read shows as chips, and a tap turns one back into text", async ({ me }) => {
  await me.open("/projects/game", { projects: [project("Game")] });
  await me.field("Add a task").fill("Plan for Black Friday ~2h");
  await me.see("2h ×");
  await me.tap(/^Fri,? 8 Jan, keep as title text/, "Add task");
  await me.see("Plan for Black Friday", "2h estimated");
});

test("pasted lines become tasks, and a line that is too long stops them all", async ({ me }) => {
  await me.open("/projects/game", { projects: [project("Game")] });
  await me.field("Add a task").fill(`One\n${"x".repeat(121)}`);
  await me.tap("Add task");
  await me.see("Line 2: Shorten this to 120 characters or fewer.", "No tasks yet");
  await me.enter("Add a task", "1. One\n2. Two !low\n- [ ] Three");
  await me.seeTicks(["One", "Two", "Three"]);
});

test("a task is duplicated with its subtasks and checklist", async ({ me }) => {
  await me.open("/tasks/trailer", everyKind());
  await me.tap("More actions", "Duplicate", "Open");
  await me.see("0m logged");
  await me.seeTicks(["Shots", "Music"]);
});

test("ideas are filtered and searched, and a new one is never hidden", async ({ me }) => {
  await me.open("/ideas", {
    projects: [project("Game")],
    ideas: [idea("Loose", { body: "A café map" }), idea("Linked", { projectId: "game" })],
  });
  await me.tap("Search");
  await me.field("Search").fill("CAFE");
  await me.see("Loose");
  await me.seeNo("Linked");
  await me.tap("All projects", "Game", "Shelved");
  await me.see("No matching ideas");
  await me.enter("Jot down an idea", "Fresh\nWith a body");
  await me.see("Fresh", "With a body", "Game · Today");
});

test("an idea added on a project is linked to it, and is edited and converted", async ({ me }) => {
  await me.open("/projects/game", { projects: [project("Game")] });
  await me.tap("Ideas");
  await me.enter("Jot down an idea", "Sequel");
  await me.openRow("Sequel");
  await me.field("Body").fill("Now with prisms");
  await me.tap("Convert to project", "Open project", "Notes");
  await me.see("Sequel", "Now with prisms", "Start date");
});

test("an idea too long for a project opens the editor prefilled, and keeps its full text", async ({ me }) => {
  const title = "A long thought ".repeat(7).trim();
  await me.open("/ideas", { ideas: [idea(title)] });
  await me.openRow(title);
  await me.tap("Convert to project");
  await expect(me.field("Name")).toHaveValue(title);
  await me.field("Name").fill("Short");
  await me.tap("Save");
  await me.see(title, "Open project");
});

test("with no project yet, Convert to task offers to create one", async ({ me }) => {
  await me.open("/ideas", { ideas: [idea("Daily")] });
  await me.openRow("Daily");
  await me.tap("Convert to task", "New project");
  await me.field("Name").fill("Game");
  await me.tap("Save", "Game");
  await me.see("Open task");
});

test("search groups its results by kind, and a tag searches for itself", async ({ me }) => {
  await me.open("/projects", everyKind());
  await me.tap("Search");
  await me.field("Search").fill("a");
  await me.see("Projects · 1", "Tasks · 1", "Ideas · 1");
  await me.openRow("Trailer");
  await me.tap("#launch");
  await expect(me.field("Search")).toHaveValue("#launch");
  await me.seeTicks(["Trailer"]);
});
