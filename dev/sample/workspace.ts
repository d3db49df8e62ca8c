import { addDays, DAY_MS, dayOf, instantAt, MINUTE_MS } from "@/lib/dates/days";
import { type Day, type ExportFile, PROJECT_COLORS, type Task, type TimeEntry } from "@/lib/records";
import { recordMakers } from "./records";

const [GAME, BAKERY, LETTER, COURSE, LOGO] = [
  "puzzle-game",
  "bakery-site",
  "newsletter",
  "shader-course",
  "cafe-logo",
];
const TRAILER = "record-the-trailer";

const FINISHED = {
  [GAME]: [
    "Level select map",
    "Undo button",
    "Mirror tiles",
    "Sound effects",
    "Tutorial levels",
    "Hint system",
    "Pause menu",
    "App icon",
    "Playtest round one",
    "Fix the portal bug",
    "Level editor",
    "Core loop prototype",
  ],
  [BAKERY]: ["Menu page", "Photo gallery", "Home page", "Wireframes"],
  [LETTER]: ["Send issue 13", "Send issue 12"],
  [LOGO]: ["Deliver final files", "Three sketches"],
};

/** A few weeks in the life of someone with a game, two clients and a newsletter. */
export function sampleWorkspace(now: number): ExportFile {
  const { project, task, item, idea, entry, file } = recordMakers(now);
  const day = (offset: number): Day => addDays(dayOf(now), offset);
  const at = (offset: number, hours: number): number => instantAt(day(offset), { hours, minutes: 0 });
  const work = ({ id, projectId }: Task, startedAt: number, minutes: number, note = ""): TimeEntry =>
    entry(projectId, startedAt, startedAt + minutes * MINUTE_MS, { taskId: id, note });

  const finished = Object.entries(FINISHED).flatMap(([projectId, titles], lane) =>
    titles.map((title, position) => {
      const offset = -1 - lane * lane - position * (2 + lane);
      const done = task(projectId, title, {
        completedAt: at(offset, 21),
        dueAt: day(offset + (position % 5 === 1 ? -1 : 1)),
      });
      const entries = [
        work(done, at(offset, 9 + 3 * lane), 75 + 15 * ((position * 5 + lane) % 7)),
        work(done, at(offset - 1, 9 + 3 * lane), 45 + 20 * (position % 4)),
      ];
      return { done, entries };
    }),
  );
  const trailer = task(GAME, "Record the trailer", {
    status: "in_progress",
    priority: "high",
    tags: ["launch"],
    dueAt: day(3),
    estimateMinutes: 180,
    notes: "Open on the mirror puzzle. Under 60 seconds.",
  });

  return file({
    projects: [
      project("Puzzle Game", {
        category: "game",
        startDate: day(-60),
        dueDate: day(10),
        description: "A calm game of mirrors and light, in thirty levels. Out before the winter sale ends.",
      }),
      project("Bakery site", {
        color: PROJECT_COLORS.Cyan,
        category: "client",
        startDate: day(-30),
        dueDate: day(-2),
      }),
      project("Newsletter", { color: PROJECT_COLORS.Coral, category: "writing", startDate: day(-60) }),
      project("Shader course", {
        color: PROJECT_COLORS.Green,
        category: "course",
        startDate: day(-5),
        dueDate: day(113),
      }),
      project("Café logo", {
        id: LOGO,
        color: PROJECT_COLORS.Copper,
        category: "client",
        status: "completed",
        completedAt: at(-10, 21),
      }),
    ],
    tasks: [
      task(GAME, "Store page copy", { dueAt: day(5), tags: ["launch"] }),
      task(GAME, "Balance levels 20 to 30", { priority: "medium" }),
      task(GAME, "Controller support", { estimateMinutes: 180 }),
      task(GAME, "Colour-blind palette", { priority: "low", tags: ["art"] }),
      trailer,
      task(GAME, "Write the shot list", { parentTaskId: TRAILER, completedAt: at(-1, 22) }),
      task(GAME, "Capture gameplay", { parentTaskId: TRAILER }),
      task(BAKERY, "Send last month’s invoice", { dueAt: day(-1), priority: "high" }),
      task(BAKERY, "Order form", { status: "in_progress", estimateMinutes: 240 }),
      task(BAKERY, "Opening hours and map"),
      task(BAKERY, "Hand over the domain", { priority: "medium" }),
      task(LETTER, "Draft issue 14", { priority: "urgent", dueAt: at(1, 17), hasDueTime: true }),
      task(LETTER, "Reader survey", { priority: "low" }),
      task(LETTER, "Welcome email"),
      ...["Outline the modules", "Record lesson 1", "Example project", "Landing page"].map((title) =>
        task(COURSE, title),
      ),
      ...finished.map(({ done }) => done),
    ],
    checklistItems: [
      item(TRAILER, "Hide the debug overlay", { done: true }),
      item(TRAILER, "License the music"),
      ...["Pick three links", "Write the intro", "Proofread"].map((text) => item("draft-issue-14", text)),
    ],
    ideas: [
      idea("Pixel font pack", { status: "shelved", createdAt: now - 19 * DAY_MS }),
      idea("Play with a gamepad", {
        projectId: GAME,
        status: "converted",
        convertedToType: "task",
        convertedToId: "controller-support",
        createdAt: now - 10 * DAY_MS,
      }),
      idea("Devlog on level design", {
        body: "Walk through three levels that were cut.",
        projectId: LETTER,
        status: "exploring",
        createdAt: now - 2 * DAY_MS,
      }),
      idea("Daily challenge mode", {
        body: "One seeded puzzle a day, with a score to share.",
        projectId: GAME,
        createdAt: now,
      }),
    ],
    timeEntries: [
      ...finished.flatMap(({ entries }) => entries),
      work(trailer, at(-1, 19), 40, "Shot list"),
      work(trailer, now - 150 * MINUTE_MS, 90),
      entry(GAME, now - 24 * MINUTE_MS, null, { taskId: TRAILER }),
    ],
  });
}
