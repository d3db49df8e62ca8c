import { everyKind, item } from "../support/records";
import { expect, test } from "./fixtures";

test.use({ hasTouch: true });

const STEPS = 12;
const withChecklist = {
  ...everyKind(),
  checklistItems: ["One", "Two", "Three"].map((text) => item("shots", text)),
};

async function drag(page, target, byX, byY, holdMs = 200) {
  // The list takes gestures only once it has measured its rows.
  await page.waitForTimeout(1000);
  const { x, y, width, height } = await target.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const touch = async (type, share, restMs) => {
    const touchPoints =
      type === "touchEnd" ? [] : [{ x: x + width / 2 + byX * share, y: y + height / 2 + byY * share }];
    await devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
    await page.waitForTimeout(restMs);
  };
  await touch("touchStart", 0, holdMs);
  for (let step = 1; step <= STEPS; step++) await touch("touchMove", step / STEPS, 40);
  await touch("touchEnd", 1, 0);
}

test("a checklist item is dragged to a new place", async ({ me, page }) => {
  await me.open("/tasks/shots", withChecklist);
  await me.seeTicks(["One", "Two", "Three"]);
  await drag(page, page.getByTestId("Drag One"), 0, 100);
  await me.seeTicks(["Two", "Three", "One"]);
  await me.restartAfterSaving('"text":"One","done":false,"sortOrder":2,');
  await me.seeTicks(["Two", "Three", "One"]);
});

test("a checklist item is swiped away, and Undo brings it back", async ({ me, page }) => {
  await me.open("/tasks/shots", withChecklist);
  await drag(page, me.find("Two"), -160, 0, 0);
  await me.seeTicks(["One", "Three"]);
  await me.tap("Undo");
  await me.seeTicks(["One", "Two", "Three"]);
  await me.tick("Two");
  await expect(me.find("Two", "checkbox")).toBeChecked();
});

test("a finger held on a project opens its menu", async ({ me, page }) => {
  await me.open("/projects", everyKind());
  await drag(page, me.find(/^Game/), 0, 0, 900);
  await me.see("Archive", "Delete project");
});
