import type { ReactNode } from "react";
import { VictoryBar } from "victory-native";
import { usePalette } from "@/hooks/useLook";
import { formatDuration } from "@/lib/dates/durations";
import { minutesCeiling } from "@/lib/views/chart-scale";
import type { Stats } from "@/lib/views/stats";
import { MARKS } from "./marks";
import { SeriesChart } from "./SeriesChart";

const WIDEST_BAR = 26;

export function TimeChart({ stats: { time, totalMinutes } }: { stats: Stats }): ReactNode {
  const { chartBar, card } = usePalette();
  return (
    <SeriesChart
      title={`Time per ${time.unit}`}
      series={time}
      summary={`${formatDuration(totalMinutes)} in all`}
      ceilingOf={minutesCeiling}
      formatValue={formatDuration}
    >
      {(frame) => {
        const barWidth = Math.min(WIDEST_BAR, (0.7 * frame.width) / frame.data.length);
        const data = frame.data.filter(({ y }) => y > 0);
        return (
          data.length > 0 && (
            <VictoryBar
              dataComponent={MARKS.bar}
              {...frame}
              data={data}
              barWidth={barWidth}
              cornerRadius={barWidth / 5}
              style={{
                data: {
                  fill: ({ datum }) => (datum.partial ? card : chartBar),
                  stroke: chartBar,
                  strokeWidth: ({ datum }) => Number(datum.partial),
                },
              }}
            />
          )
        );
      }}
    </SeriesChart>
  );
}
