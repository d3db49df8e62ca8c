import { recordMakers } from "../../dev/sample/records";

export const { project, task, item, idea, entry, file } = recordMakers(Date.UTC(2027, 0, 7, 15));

export const titles = (records) => records.map((record) => record.title ?? record.name ?? record.text);

/** One project with a record of every kind, all linked. */
export function everyKind() {
  const start = Date.UTC(2027, 0, 6, 9);
  return {
    projects: [project("Game", { description: "Café 🎮\nSecond line", dueDate: Date.UTC(2027, 0, 17) })],
    tasks: [
      task("game", "Trailer", { tags: ["launch"], priority: "high" }),
      task("game", "Shots", { parentTaskId: "trailer" }),
    ],
    checklistItems: [item("trailer", "Music")],
    ideas: [idea("Daily", { projectId: "game" })],
    timeEntries: [entry("game", start, start + 90 * 60_000, { id: "morning", taskId: "trailer" })],
  };
}
