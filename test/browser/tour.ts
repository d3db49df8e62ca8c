import { sampleWorkspace } from "../../dev/sample/workspace";
import { putFiles } from "../../scripts/preview-server";
import { everyKind, file } from "../support/records";
import { NOW } from "./fixtures";
import { DAMAGED_WITH_SNAPSHOT, fillDisk } from "./troubles";

const SCRIPTS = ["W", "Long name 🎮 ", "مشروع طويل جدا ", "とても長い名前"];
const filler = (index, length) =>
  Array.from(SCRIPTS[index % SCRIPTS.length].repeat(length))
    .slice(0, length)
    .join("")
    .trim();

/** The sample, with the longest names allowed, ten tags, emoji, Arabic and Japanese. */
export function longTextWorkspace() {
  const sample = sampleWorkspace(NOW);
  const tags = Array.from({ length: 10 }, (_, index) => `${index}${filler(index, 23)}`);
  sample.projects.forEach((project, index) =>
    Object.assign(project, { name: filler(index, 80), description: filler(index + 1, 2000) }),
  );
  sample.tasks.forEach((task, index) => Object.assign(task, { title: filler(index + 1, 120), tags }));
  sample.checklistItems.forEach((item, index) => (item.text = filler(index + 2, 200)));
  sample.ideas.forEach((idea, index) =>
    Object.assign(idea, { title: filler(index, 200), body: filler(index + 1, 900) }),
  );
  return sample;
}

/** For each path, the buttons to tap in turn. Every state on the way is inspected. */
const STOPS = {
  "/": ["New task"],
  "/urgent": [],
  "/projects": [],
  "/projects/puzzle-game": ["Ideas", "Notes", "More actions", "Delete project"],
  "/tasks/record-the-trailer": [
    "Done",
    "Cancel",
    "More actions",
    "Move to another project",
    "Cancel",
    "More actions",
    "Delete task",
  ],
  "/ideas": ["All projects"],
  "/stats": ["90 days", "Custom"],
  "/time-log": [],
  "/search?query=l": [],
  "/settings": [/^Erase all data/],
  "/snapshots": [],
  "/edit/project": ["Save", /^Due date/],
  "/edit/task?id=record-the-trailer": [/^Due time/, "OK", /^Parent task/, "Cancel", "Close"],
  "/edit/idea/daily-challenge-mode": [],
  "/edit/time": [],
  "/nowhere": [],
};

/** Calls `inspect` on every screen and dialog, empty and full. */
export async function tour(page, me, workspace, inspect) {
  for (const path of ["/", "/projects", "/ideas", "/stats", "/time-log", "/search", "/snapshots"]) {
    await me.open(path);
    await inspect(`empty ${path}`);
  }
  for (const [path, buttons] of Object.entries(STOPS)) {
    await me.open(path, workspace);
    await inspect(path);
    for (const button of buttons) {
      await me.tap(button);
      if (button !== "Cancel") await inspect(`${path} ${button}`);
    }
  }

  await me.open("/tasks/draft-issue-14");
  await me.tap(workspace.checklistItems.at(-1).text);
  await inspect("checklist item");
  await me.open("/settings");
  await fillDisk(page);
  await me.tap("Sunday");
  await me.see("Not saved");
  await inspect("failing saves");
  await me.chooseImport({ name: "export.json", text: JSON.stringify(file(everyKind())) });
  await me.see("Merge");
  await inspect("import preview");
  for (const [trouble, files] of Object.entries({
    newer: { "duskwork.json": '{"schemaVersion":2}' },
    damaged: DAMAGED_WITH_SNAPSHOT,
  })) {
    await putFiles(page, files);
    await me.open("/");
    await inspect(trouble);
  }
}
