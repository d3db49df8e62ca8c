import { type ReactNode, useDeferredValue, useMemo } from "react";
import { useWorkspace } from "@/hooks/useStore";
import { formatDuration } from "@/lib/dates/durations";
import type { DayRange } from "@/lib/dates/ranges";
import { stats } from "@/lib/views/stats";
import { FigureTiles } from "../basics/FigureTiles";
import { CompletionChart } from "./CompletionChart";
import { OpenTasksChart } from "./OpenTasksChart";
import { ProjectDonut } from "./ProjectDonut";
import { TimeChart } from "./TimeChart";

export function Charts({ range }: { range: DayRange }): ReactNode {
  const workspace = useWorkspace();
  const figures = useMemo(() => stats(workspace, range), [workspace, range]);
  // The last two charts start below the fold, so they can follow the first frame.
  const hasPainted = useDeferredValue(true, false);
  return (
    <>
      <FigureTiles
        figures={[
          { label: "Tasks done", value: figures.tasksDone },
          { label: "On time", value: figures.onTimePercent === null ? "–" : `${figures.onTimePercent}%` },
          { label: "Average per day", value: formatDuration(figures.averageMinutes) },
        ]}
      />
      <TimeChart stats={figures} />
      <ProjectDonut stats={figures} />
      {hasPainted && <CompletionChart stats={figures} />}
      {hasPainted && <OpenTasksChart rows={figures.openTasks} />}
    </>
  );
}
