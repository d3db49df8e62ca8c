import type { ReactNode } from "react";
import { G } from "react-native-svg";
import { VictoryLine, VictoryScatter } from "victory-native";
import { usePalette } from "@/hooks/useLook";
import { plural } from "@/lib/text";
import { countCeiling } from "@/lib/views/chart-scale";
import type { Stats } from "@/lib/views/stats";
import { MARKS } from "./marks";
import { SeriesChart } from "./SeriesChart";

const MOST_LARGE_DOTS = 20;

export function CompletionChart({ stats: { completions, tasksDone } }: { stats: Stats }): ReactNode {
  const { chartLine, card } = usePalette();
  return (
    <SeriesChart
      title={`Tasks completed per ${completions.unit}`}
      series={completions}
      summary={`${plural(tasksDone, "task")} in all`}
      ceilingOf={countCeiling}
      formatValue={(count) => plural(count, "task")}
      formatTick={String}
    >
      {(frame) => {
        const size = frame.data.length > MOST_LARGE_DOTS ? 2 : 4;
        return (
          <>
            {frame.data.length > 1 && (
              <VictoryLine
                dataComponent={MARKS.curve}
                {...frame}
                groupComponent={<G />}
                style={{ data: { stroke: chartLine, strokeWidth: size / 2 + 0.5 } }}
              />
            )}
            <VictoryScatter
              dataComponent={MARKS.point}
              {...frame}
              size={size}
              style={{
                data: {
                  fill: ({ datum }) => (datum.partial ? card : chartLine),
                  stroke: chartLine,
                  strokeWidth: size / 2,
                },
              }}
            />
          </>
        );
      }}
    </SeriesChart>
  );
}
