import { expect, test } from "./fixtures";

test("1. a fresh install shows each empty state", async ({ me }) => {
  await me.open("/");
  await me.see("Create your first project");
  const emptyStates = {
    Projects: "No projects yet",
    Ideas: "No ideas yet",
    Stats: "Complete tasks or log time to see charts.",
  };
  for (const [tab, text] of Object.entries(emptyStates)) {
    await me.tab(tab);
    await me.see(text);
    await me.seeNo("Create your first project");
  }
});

test("2. a project due in 10 days is listed at 0% and under deadlines, also after a restart", async ({
  me,
}) => {
  await me.open("/");
  await me.createProject("Puzzle Game", "2027-01-17");
  await expect(me.find(/^Puzzle Game/)).toContainText("0%");
  await me.restartAfterSaving("Puzzle Game");
  await me.tab("Dashboard");
  await expect(me.find(/^Puzzle Game/)).toContainText("17 Jan · In 10 days");
});

test("3. completing 1 of 4 tasks shows 25% on the project and the Dashboard", async ({ me }) => {
  await me.startProject("Game", "One", "Two", "Three", "Four");
  await me.tick("Two");
  await me.see("25%", "To do · 3", "Done · 1");
  await me.tap("Back");
  await me.tab("Dashboard");
  await me.see("25%", "1 of 4 tasks done");
});

test("4. completing both subtasks offers to complete the parent", async ({ me }) => {
  await me.startProject("Game", "Trailer");
  await me.openRow("Trailer");
  await me.tap("Add subtask");
  await me.enter("New subtask", "Script", "Capture");
  await me.tick("Script");
  await me.tick("Capture");
  await me.tap("Complete", "Back");
  await expect(me.find("Trailer", "checkbox")).toBeChecked();
});

test("5. an overdue task is listed first, with its badge", async ({ me }) => {
  await me.startProject("Game", "Soon sunday");
  await me.tap("Add task");
  await me.field("Title").fill("Late");
  await me.pickDay("Due date", "2027-01-06");
  await me.tap("Save", "Back");
  await me.tab("Dashboard");
  await me.seeTicks(["Late", "Soon"]);
  await expect(me.find(/^Late/)).toContainText("Overdue");
  await expect(me.find(/^Soon/)).not.toContainText("Overdue");
});

test("6. a timer survives closing the app", async ({ me, page }) => {
  await me.startProject("Game", "Trailer");
  await me.openRow("Trailer");
  await me.tap("Start timer");
  await me.restartAfterSaving('"endedAt":null');
  await page.goto("/metadata.json");
  await page.clock.fastForward("02:00");
  await me.open("/");
  await expect(page.getByRole("timer")).toHaveText(/^02:/);
  await me.tap("Stop timer");
  await me.openRow("Trailer");
  await expect(me.find(/^Today/)).toContainText("2m");
});

test("7. starting a timer on B stops and saves A's", async ({ me, page }) => {
  await me.startProject("Game", "Task A", "Task B");
  await me.openRow("Task A");
  await me.tap("Start timer", "Back");
  await page.clock.fastForward("05:00");
  await me.openRow("Task B");
  await me.tap("Start timer");
  await me.see("Stop timer");
  await me.tap("Back");
  await me.openRow("Task A");
  await me.see("Start timer", "5m logged");
});

test("8. an idea becomes a task in a chosen project, and links to it", async ({ me }) => {
  await me.open("/");
  await me.createProject("Game");
  await me.createProject("Site");
  await me.tab("Ideas");
  await me.enter("Jot down an idea", "Dark mode");
  await me.openRow("Dark mode");
  await me.tap("Convert to task", "Site");
  await expect(me.find(/^Dark mode/)).toContainText("Converted");
  await me.tap("Open task");
  await me.see("Dark mode", "Site", "Start timer");
});

test("9. the daily bars and the donut match 3 days of entries in 2 projects", async ({ me }) => {
  await me.open("/");
  await me.createProject("Game");
  await me.createProject("Site");
  await me.tab("Stats");
  await me.tap("Time log");
  for (const [project, day, from, to] of [
    ["Game", "05", "09:00", "10:30"],
    ["Site", "06", "09:00", "09:45"],
    ["Game", "06", "13:00", "13:30"],
    ["Site", "07", "08:00", "08:15"],
  ]) {
    await me.tap("Add time entry", /^Project:/, project);
    await me.pickDay("Start date", `2027-01-${day}`);
    await me.pickTime("Start time", from);
    await me.pickTime("End time", to);
    await me.tap("Save");
  }
  await me.seeLabel("Total: 3h");
  await me.tap("Back");
  await me.seeLabel(
    /^Time per day\..* 4 Jan: 0m; Tue,? 5 Jan: 1h 30m; Wed,? 6 Jan: 1h 15m; Thu,? 7 Jan: 15m$/,
  );
  await me.seeLabel("Time per project. Game: 2h, 67%; Site: 1h, 33%");
  await me.seeLabel("Average per day: 26m");
});

test("10. Undo restores a deleted project and its tasks", async ({ me, page }) => {
  await me.startProject("Game", "One", "Two");
  await me.tap("More actions", "Delete project");
  await me.see(/^Its 2 tasks and 0m/);
  await me.tap("Delete");
  await me.see("No projects yet");
  await me.tap("Undo");
  await page.clock.fastForward(6000);
  await me.openRow("Game");
  await me.seeTicks(["One", "Two"]);
});

test("11. export, erase and import in replace mode bring every record back", async ({ me }) => {
  await me.open("/settings?sample");
  const exported = await me.download(/^Export data/);
  expect(exported.name).toBe("duskwork-2027-01-07.json");
  await me.see("Last exported today");

  await me.openRow("Erase all data");
  await me.field("Type DELETE to confirm").fill("delete");
  await expect(me.find("Erase")).toBeDisabled();
  await me.field("Type DELETE to confirm").fill("DELETE");
  await me.tap("Erase");
  await me.see("All data erased", "Never exported", "0 kept on this device");
  await me.tab("Dashboard");
  await me.see("Create your first project");

  await me.tab("Settings");
  await me.chooseImport(exported);
  await me.see("5 projects, 38 tasks, 5 checklist items, 4 ideas, 43 time entries");
  await me.tap("Replace");
  const again = await me.download(/^Export data/);
  expect(JSON.parse(again.text)).toEqual({ ...JSON.parse(exported.text), exportedAt: expect.any(Number) });
});

test("12. a file that is not JSON is refused, and the data stays", async ({ me }) => {
  await me.open("/");
  await me.createProject("Game");
  await me.tab("Settings");
  await me.chooseImport({ name: "notes.txt", text: "Buy milk" });
  await me.see(/not valid JSON/);
  await me.tap("OK");
  await me.tab("Projects");
  await me.see("Game");
});
