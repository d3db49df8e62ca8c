import * as fc from "fast-check";
import { tasksOfProject } from "@/lib/data/queries";
import { lastDays } from "@/lib/dates/ranges";
import { tidyRecord } from "@/lib/file/tidy-record";
import { timeLogCsv } from "@/lib/file/time-csv";
import { RECORD_TYPES } from "@/lib/records";
import { agenda, minutesToday } from "@/lib/views/dashboard";
import { forecastLine } from "@/lib/views/forecast";
import { search } from "@/lib/views/search";
import { stats } from "@/lib/views/stats";
import { groupTasks } from "@/lib/views/task-groups";
import { describeTask, locateTask } from "@/lib/views/task-text";
import { timeLog } from "@/lib/views/time-log";
import { startApp } from "../support/app";
import { damagedExport } from "../support/damaged-exports";
import { brokenRules } from "../support/invariants";
import { everyKind } from "../support/records";

function textOnScreens({ visible, format, now }) {
  const range = lastDays(90, format.today);
  const { totalMinutes, averageMinutes, onTimePercent } = stats(visible, range);
  return [
    [...agenda(visible, now).urgent, ...search(visible, "e").tasks].map((task) =>
      locateTask(visible, task, format),
    ),
    visible.tasks.all().map((task) => describeTask(visible, task, format)),
    visible.projects.all().map((project) => forecastLine(visible, project, format)),
    [minutesToday(visible, now), totalMinutes, averageMinutes, onTimePercent],
    timeLogCsv(visible, timeLog(visible, range, null)),
  ].join();
}

test("a damaged export is refused clearly and changes nothing, or leaves a sound state", async () => {
  const outcomes = { refused: 0, accepted: 0 };
  await fc.assert(
    fc.asyncProperty(damagedExport, fc.constantFrom("merge", "replace"), async (bytes, mode) => {
      const app = await startApp(everyKind());
      const before = app.shown;
      await app.import(bytes, mode);
      outcomes[app.prompt ? "refused" : "accepted"]++;
      if (app.prompt) {
        expect(app.prompt.message).toMatch(/^(This |The file’s |In ).{10,250} Your data is unchanged\.$/s);
        return expect(app.services.repository.workspace()).toBe(before);
      }

      const { shown } = app;
      expect(brokenRules(shown)).toEqual([]);
      expect(textOnScreens(app.state)).not.toMatch(/NaN|undefined|Infinity|Invalid/);
      const listed = shown.projects.all().flatMap(({ id }) => groupTasks(tasksOfProject(shown, id), true));
      expect(listed.filter(({ kind }) => kind === "task")).toHaveLength(shown.tasks.all().length);
      // The quick test for a stored record must never pass one that joi would change or refuse.
      for (const type of RECORD_TYPES)
        expect(shown[type].all().map((record) => tidyRecord(type, record, String))).toEqual(
          shown[type].all(),
        );
    }),
    { seed: 7, numRuns: 1200 },
  );
  expect(Math.min(outcomes.refused, outcomes.accepted)).toBeGreaterThan(100);
});
