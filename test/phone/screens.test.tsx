import { fireEvent, screen } from "@testing-library/react-native";
import * as fc from "fast-check";
import { checklistOf } from "@/lib/data/queries";
import { readFile } from "@/lib/file/read-file";
import { sampleWorkspace } from "../../dev/sample/workspace";
import { damagedExport } from "../support/damaged-exports";
import { addLine, expectText, followLink, openApp, pass, tap, type } from "../support/phone";
import { everyKind, titles } from "../support/records";
import { servicesInMemory } from "../support/services";
import { at, THURSDAY } from "../support/time";

const sample = () => servicesInMemory(sampleWorkspace(at(THURSDAY)));

test.each([
  ["", "Send last month’s invoice"],
  ["projects", "Bakery site"],
  ["projects/puzzle-game", "Store page copy"],
  ["tasks/record-the-trailer", "License the music"],
  ["urgent", "Draft issue 14"],
  ["ideas", "Daily challenge mode"],
  ["stats", "Open tasks by priority"],
  ["time-log", "Record the trailer"],
  ["search?query=cafe", "Café logo"],
  ["settings", "Export data"],
  ["snapshots", "Snapshots"],
  ["edit/project?id=newsletter", "Edit project"],
  ["edit/task?id=order-form", "Edit task"],
  ["edit/idea/pixel-font-pack", "Convert to task"],
  ["edit/time", "Log time"],
  ["tasks/gone", "This task isn’t here"],
  ["nowhere", "This page isn’t here"],
])("duskwork://%s shows %s", async (path, text) => {
  await openApp(sample(), path);
  expectText(text);
});

test("a first project is made, planned and ticked", async () => {
  const { haptics } = await openApp(servicesInMemory());
  await tap("Create your first project");
  await tap("Save");
  expectText("Give the project a name.");
  await type("Name", "Puzzle Game");
  await tap("Save");
  await tap("Add your first task");
  await addLine("Add a task", "Press kit fri !high\nTrailer tomorrow");
  await tap("Press kit", "checkbox");
  expectText("1 of 2 tasks done");
  expect(haptics.tick).toHaveBeenCalledTimes(1);
});

test("a screen reader can reorder and delete checklist items", async () => {
  const { repository } = await openApp(sample(), "tasks/draft-issue-14");
  const perform = (name, actionName) =>
    fireEvent(screen.getByRole("button", { name }), "accessibilityAction", { nativeEvent: { actionName } });
  perform("Proofread", "Move up");
  await pass();
  perform("Pick three links", "Delete");
  await pass(5000);
  expect(titles(checklistOf(repository.workspace(), "draft-issue-14"))).toEqual([
    "Proofread",
    "Write the intro",
  ]);
});

test("a screen that fails to draw leaves a way to export", async () => {
  const services = servicesInMemory(everyKind());
  services.region.locale = () => ({ tag: "not a locale", uses24HourClock: true });
  console.error.mockImplementationOnce(() => {});
  await openApp(services);
  console.error.mockClear();
  expectText("Something went wrong");
  await tap("Export data");
  expect(JSON.parse(services.shared[0].text).projects).toHaveLength(1);
});

test("every screen draws a damaged export that the importer accepts", async () => {
  const readings = await Promise.allSettled(
    fc.sample(damagedExport, { seed: 7, numRuns: 80 }).map((bytes) => readFile(bytes.toString())),
  );
  const accepted = readings.flatMap(({ value }) => value ?? []);
  expect(accepted.length).toBeGreaterThan(3);

  for (const file of accepted) {
    const [project, task] = [file.projects[0], file.tasks[0]];
    await openApp(servicesInMemory(file));
    const paths = {
      "": "Deadlines",
      projects: /^\d+ active$/,
      ideas: /in your notebook$/,
      stats: "Open tasks by priority",
      "time-log": "This week",
      "search?query=e": /^Tasks/,
      [`projects/${encodeURIComponent(project.id)}`]: "Notes",
      [`tasks/${encodeURIComponent(task.id)}`]: "Checklist",
    };
    for (const [path, text] of Object.entries(paths)) {
      await followLink(path);
      expectText(text);
    }
    screen.unmount();
  }
});
