import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { VictoryBar } from "victory-native";
import { usePalette } from "@/hooks/useLook";
import { sumOf } from "@/lib/collections";
import { LABELS } from "@/lib/labels";
import { PRIORITIES } from "@/lib/records";
import { joinDetails, plural } from "@/lib/text";
import type { OpenTasks } from "@/lib/views/stats";
import { PRIORITY_TONES, SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Details } from "../basics/Details";
import { layout } from "../basics/layout";
import { Tappable } from "../basics/Tappable";
import { TextButton } from "../basics/TextButton";
import { ChartCard, useChartWidth } from "./ChartCard";
import { MARKS } from "./marks";

const URGENT_FIRST = [...PRIORITIES].reverse();
const BAR_HEIGHT = 14;
const FIRST_SHOWN = 8;

function StackedBar({
  row: { project, total, byPriority },
  most,
}: {
  row: OpenTasks;
  most: number;
}): ReactNode {
  const palette = usePalette();
  const width = useChartWidth();
  const [isSpelledOut, setIsSpelledOut] = useState(false);
  const present = URGENT_FIRST.filter((priority) => byPriority[priority] > 0);
  const figures =
    joinDetails(...present.map((priority) => `${LABELS[priority]} ${byPriority[priority]}`)) ||
    "Nothing open";
  const data = present.map((priority, index) => {
    const y0 = sumOf(present.slice(0, index), (earlier) => byPriority[earlier]);
    return { x: 0, y0, y: y0 + byPriority[priority], fill: palette[PRIORITY_TONES[priority]] };
  });

  return (
    <Tappable
      aria-label={`${project.name}: ${total} open. ${figures}`}
      aria-expanded={isSpelledOut}
      onPress={() => setIsSpelledOut(!isSpelledOut)}
      style={styles.bar}
    >
      <View style={layout.row}>
        <AppText variant="small" numberOfLines={1} style={layout.fill}>
          {project.name}
        </AppText>
        <AppText variant="label">{total}</AppText>
      </View>
      <View aria-hidden style={[styles.track, { backgroundColor: palette.well }]}>
        <Svg width={width} height={BAR_HEIGHT}>
          {total > 0 && (
            <VictoryBar
              dataComponent={MARKS.bar}
              standalone={false}
              horizontal
              width={width}
              height={BAR_HEIGHT}
              padding={0}
              barWidth={BAR_HEIGHT + SPACE.xs}
              domain={{ x: [-1, 1], y: [0, most] }}
              data={data}
              style={{ data: { fill: ({ datum }) => datum.fill, stroke: palette.card, strokeWidth: 1 } }}
            />
          )}
        </Svg>
      </View>
      {isSpelledOut && <Details text={figures} />}
    </Tappable>
  );
}

/** `rows` has the project with the most open tasks first. */
export function OpenTasksChart({ rows }: { rows: readonly OpenTasks[] }): ReactNode {
  const palette = usePalette();
  const [limit, setLimit] = useState(FIRST_SHOWN);
  return (
    <ChartCard
      title="Open tasks by priority"
      readout={`${plural(
        sumOf(rows, ({ total }) => total),
        "task",
      )} open today`}
    >
      {rows.slice(0, limit).map((row) => (
        <StackedBar key={row.project.id} row={row} most={rows[0]?.total ?? 1} />
      ))}
      {rows.length > limit && (
        <TextButton label={`Show all ${rows.length} projects`} onPress={() => setLimit(Infinity)} />
      )}
      <View aria-hidden style={styles.legend}>
        {URGENT_FIRST.map((priority) => (
          <Details key={priority} text={LABELS[priority]} color={palette[PRIORITY_TONES[priority]]} />
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.xs },
  track: { ...layout.untouchable, borderRadius: SPACE.xs, overflow: "hidden" },
  legend: { ...layout.wrap, columnGap: SPACE.md },
});
