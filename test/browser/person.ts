import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { putFiles } from "../../scripts/preview-server";
import { file } from "../support/records";

/** What a person sees and does, in the words on the screen. */
export function person(page) {
  const me = {
    find: (name, role = "button") => page.getByRole(role, { name, exact: true }),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    field: (label) => me.find(label, "textbox"),
    tap: async (...names) => {
      for (const name of names) await me.find(name).click();
    },
    tab: (name) => me.find(name, "tab").click(),
    tick: (title) => me.find(title, "checkbox").click(),
    see: async (...texts) => {
      for (const text of texts) await expect(me.text(text).first()).toBeVisible();
    },
    seeNo: (text) => expect(me.text(text)).toHaveCount(0),
    seeLabel: (label) =>
      expect(page.getByLabel(label, { exact: true }).filter({ visible: true })).toBeVisible(),
    /** From top to bottom, since a recycling list keeps its rows in no order. */
    seeTicks: (titles) =>
      expect
        .poll(() =>
          page
            .getByRole("checkbox")
            .evaluateAll((ticks) =>
              ticks
                .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
                .map((tick) => tick.ariaLabel),
            ),
        )
        .toEqual(titles),

    async open(path, records) {
      if (records) await putFiles(page, { "duskwork.json": JSON.stringify(file(records)) });
      await page.goto(path);
      await page.getByRole("heading").first().waitFor();
    },
    /** Closes and opens the app, once the stored document holds this text. */
    async restartAfterSaving(text) {
      const stored = () =>
        page.evaluate(async () =>
          (
            await (await (await navigator.storage.getDirectory()).getFileHandle("duskwork.json")).getFile()
          ).text(),
        );
      await expect(async () => expect(await stored()).toContain(text)).toPass({ timeout: 10_000 });
      await page.reload();
    },

    async enter(label, ...lines) {
      for (const line of lines) {
        await me.field(label).fill(line);
        await page.keyboard.press("Enter");
        await expect(me.field(label)).toHaveValue("");
      }
    },
    /** `date` is an ISO date in the month that the calendar opens on, unless `turn` names a button that leads to it. */
    async pickDay(label, date, turn) {
      const [year, month, day] = date.split("-").map(Number);
      await me.tap(new RegExp(`^${label}:`));
      if (turn) await me.tap(turn);
      await page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).click();
    },
    async pickTime(label, time) {
      const [hour, minute] = time.split(":");
      await me.tap(new RegExp(`^${label}:`));
      await me.field("Hour").fill(hour);
      await me.field("Minute").fill(minute);
      await me.tap("OK");
    },
    async createProject(name, due) {
      await me.tab("Projects");
      await me.tap("New project");
      await me.field("Name").fill(name);
      if (due) await me.pickDay("Due date", due);
      await me.tap("Save");
    },
    /** From a fresh install to the page of a new project with these tasks. */
    async startProject(name, ...tasks) {
      await me.open("/");
      await me.createProject(name);
      await me.openRow(name);
      await me.enter("Add a task", ...tasks);
    },
    openRow: (title) =>
      page
        .getByRole("button")
        .filter({ has: page.getByText(title, { exact: true }) })
        .first()
        .click(),

    async download(button) {
      const [download] = await Promise.all([page.waitForEvent("download"), me.tap(button)]);
      return { name: download.suggestedFilename(), text: await readFile(await download.path(), "utf8") };
    },
    async chooseImport({ name, text }) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), me.openRow("Import data")]);
      await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(text) });
    },
  };
  return me;
}
