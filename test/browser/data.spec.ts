import { putFiles } from "../../scripts/preview-server";
import { everyKind, file } from "../support/records";
import { expect, test } from "./fixtures";
import { person } from "./person";
import { DAMAGED_WITH_SNAPSHOT, fillDisk } from "./troubles";

test("each setting takes effect at once, and lasts", async ({ me }) => {
  await me.open("/settings", everyKind());
  await me.see(/^Duskwork \d+\.\d+\.\d+$/);
  await me.tap("Dark", "Sunday", "Medium");
  await expect(me.text("Theme")).toHaveCSS("color", "rgb(255, 255, 255)");
  await me.tab("Dashboard");
  await me.tap("New task");
  await me.enter("Add a task", "Plain today");
  await expect(me.find(/^Plain/)).toContainText("Medium");
  await me.tap(/^Logged today/);
  await me.see("3 Jan to 9 Jan");
  await me.restartAfterSaving("Plain");
  await expect(me.text("This week")).toHaveCSS("color", "rgb(255, 255, 255)");
});

test("a snapshot from before an import undoes it", async ({ me }) => {
  await me.open("/settings", everyKind());
  await me.chooseImport({ name: "empty", text: JSON.stringify(file()) });
  await me.see(/^Removes 1 project, 2 tasks/);
  await me.tap("Replace", /^Restore a snapshot/, /Before an import/, "Merge", "Back");
  await me.tab("Projects");
  await me.see("Game");
});

test("a damaged document can be shared, and the newest snapshot restored", async ({ me, page }) => {
  await putFiles(page, DAMAGED_WITH_SNAPSHOT);
  await me.open("/projects");
  await me.see("Your data file is damaged");
  expect((await me.download("Share the damaged copy")).text).toBe(DAMAGED_WITH_SNAPSHOT["duskwork.json"]);
  await me.tap("Restore the snapshot");
  await me.restartAfterSaving("Trailer");
  await me.see("Game");
});

test("a document from a newer version is left alone", async ({ me, page }) => {
  await putFiles(page, { "duskwork.json": '{"schemaVersion":2}' });
  await me.open("/");
  await me.tap("Retry");
  await me.restartAfterSaving('{"schemaVersion":2}');
  await me.see("Update Duskwork");
});

test("Not saved stays until a save succeeds", async ({ me, page }) => {
  await me.open("/ideas");
  const freeDisk = await fillDisk(page);
  await me.enter("Jot down an idea", "Precious");
  await me.see(/^Couldn’t save/);
  await page.clock.fastForward(20_000);
  await me.see("Not saved", "Precious");
  await freeDisk();
  await me.tap("Retry");
  await me.seeNo("Not saved");
  await page.reload();
  await me.see("Precious");
});

test("a second tab waits for the first, and then has its data", async ({ me, page, context }) => {
  await me.open("/ideas");
  const second = await context.newPage();
  await second.goto("/ideas");
  await person(second).see(/open in another tab/);
  await me.enter("Jot down an idea", "From the first tab");
  await me.restartAfterSaving("From the first tab");
  await page.close();
  await person(second).see("From the first tab");
});

test("the sample is kept apart from one's own data", async ({ me }) => {
  await me.open("/ideas?sample", everyKind());
  await me.enter("Jot down an idea", "Only a sample");
  await me.see("5 in your notebook");
  await me.open("/");
  await me.tab("Ideas");
  await me.see("1 in your notebook");
});
