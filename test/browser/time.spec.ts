import { entry, everyKind, project } from "../support/records";
import { HOUR } from "../support/time";
import { berlin, expect, NOW, test } from "./fixtures";

const timingSince = (startedAt) => ({
  ...everyKind(),
  timeEntries: [entry("game", startedAt, null, { taskId: "trailer" })],
});

test("a timer under a minute is dropped with a toast, and the last task resumes in one tap", async ({
  me,
  page,
}) => {
  await me.open("/", everyKind());
  await me.tap("Resume timer");
  await expect(page.getByRole("timer")).toBeVisible();
  await me.tap("Stop timer");
  await me.see(/^Under 1 minute/);
  await me.seeLabel("Logged today: 0m");
});

test("only the digits redraw each second", async ({ me, page }) => {
  await me.open("/", timingSince(NOW - HOUR));
  await expect(page.getByRole("timer")).toHaveText(/^1:00:(0[2-9]|[1-5])/);
  await page.evaluate(() => {
    window.redrawn = new Set();
    const note = (changes) =>
      changes.forEach(({ target }) =>
        window.redrawn.add((target.closest ? target : target.parentElement).role),
      );
    new MutationObserver(note).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
  });
  await page.clock.runFor(3000);
  expect(await page.evaluate(() => [...window.redrawn])).toEqual(["timer"]);
});

test("a forgotten timer has its end changed, and then the next one starts", async ({ me }) => {
  await me.open("/tasks/shots", timingSince(berlin("2027-01-06 20:00")));
  await me.tap("Start timer");
  await me.see("Longer than 12 hours", "Keep", "Discard");
  await me.tap("Change end");
  await me.pickDay("End date", "2027-01-06");
  await me.pickTime("End time", "22:15");
  await me.tap("Save");
  await me.see("Stop timer");
  await me.tap("More actions", "Open parent task");
  await me.see("2h 15m logged");
});

test("when the clock was set back, Stop asks for the real times", async ({ me, page }) => {
  await me.open("/tasks/trailer", timingSince(berlin("2027-01-07 14:01")));
  await page.clock.setSystemTime(berlin("2027-01-07 13:02"));
  await me.tap("Stop timer");
  await me.see(/^The clock has gone back/);
  await me.tap("Save");
  await me.see("The end must be after the start.");
  await me.pickTime("Start time", "12:32");
  await me.tap("Save");
  await me.see("30m logged", "Start timer");
});

test("the start of a running timer can be corrected", async ({ me, page }) => {
  await me.open("/tasks/trailer", timingSince(NOW));
  await me.openRow("Running");
  await me.pickTime("Start time", "14:20");
  await me.tap("Save");
  await expect(page.getByRole("timer")).toHaveText(/^40:/);
});

test("an entry is checked, may overlap, and is edited and deleted with undo", async ({ me }) => {
  await me.open("/tasks/trailer", everyKind());
  await me.tap("Add time entry");
  await me.pickTime("End time", "16:00");
  await me.tap("Save");
  await me.see("The end can’t be in the future.");
  await me.pickDay("Start date", "2027-01-06");
  await me.pickTime("Start time", "11:00");
  await me.see(/^This overlaps “Trailer”, 10:00 to 11:30/);
  await me.tap("Save");
  await me.see("6h 30m logged");
  await me.openRow("5h");
  await me.pickTime("End time", "12:00");
  await me.tap("Save");
  await me.openRow("1h");
  await me.tap("Delete entry");
  await me.see("1h 30m logged");
  await me.tap("Undo");
  await me.see("2h 30m logged");
});

test("the Time log agrees with the project's total, and its CSV with the Time log", async ({ me }) => {
  await me.open("/projects/site", {
    projects: [project("Game"), project("Café", { id: "site" })],
    timeEntries: [
      entry("site", berlin("2026-12-31 23:00"), berlin("2027-01-01 00:30"), { note: "=1+1" }),
      entry("game", berlin("2026-12-10 09:00"), berlin("2026-12-10 09:20")),
    ],
  });
  await me.tap("1h 30m logged");
  await me.seeLabel("Total: 1h 30m");
  await me.tap("Last month");
  await me.seeLabel("Total: 1h");
  expect(await me.download("Share CSV")).toEqual({
    name: "duskwork-time-2026-12-01-to-2026-12-31.csv",
    text: `\ufeffDate,Start,End,Minutes,Hours,Project,Task,Note\r\n2026-12-31,23:00,24:00,60,1.00,Café,,"'=1+1"`,
  });
  await me.tap("Café", "All projects");
  await me.seeLabel("Total: 1h 20m");
});

test("tapping a chart shows an exact value", async ({ me }) => {
  await me.open("/stats", everyKind());
  await me.seeLabel("On time: –");
  const tapChart = async (title, across) => {
    const chart = me.find(new RegExp(`^${title}`), "img");
    await chart.click({ position: { x: (await chart.boundingBox()).width * across, y: 60 } });
  };
  await tapChart("Time per day", 5.5 / 7);
  await me.see(/^Wed,? 6 Jan: 1h 30m$/);
  await tapChart("Time per project", 0.9);
  await me.see("Game: 1h 30m, 100%");
  await tapChart("Tasks completed per week", 0.9);
  await me.see("4 Jan to 7 Jan (partial): 0 tasks");
  await me.tap(/^Game: 2 open/);
  await me.see("High 1 · None 1");
  await me.tap("Custom");
  await me.pickDay("From", "2027-01-05");
  await me.seeLabel("Average per day: 30m");
});
