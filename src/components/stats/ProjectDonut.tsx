import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { VictoryPie } from "victory-native";
import { usePalette } from "@/hooks/useLook";
import { formatDuration } from "@/lib/dates/durations";
import type { Stats } from "@/lib/views/stats";
import { SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Dot } from "../basics/Dot";
import { layout } from "../basics/layout";
import { ChartCard } from "./ChartCard";
import { MARKS } from "./marks";
import { Plot } from "./Plot";

const SIZE = 120;
const HOLE = 42;
/** A longer legend goes under the donut, where it has the whole width. */
const MOST_BESIDE = 4;

export function ProjectDonut({ stats: { shares, totalMinutes } }: { stats: Stats }): ReactNode {
  const { secondary } = usePalette();
  const [touched, setTouched] = useState(-1);
  const slices = shares.map(({ project, minutes }) => ({
    name: project?.name ?? "Other",
    color: project?.color ?? secondary,
    minutes,
  }));
  const figures = slices.map(
    ({ name, minutes }) =>
      `${name}: ${formatDuration(minutes)}, ${Math.round((minutes * 100) / totalMinutes)}%`,
  );

  function touch(x: number, y: number): void {
    const turn = Math.atan2(SIZE / 2 - x, y - SIZE / 2) / (2 * Math.PI) + 0.5;
    let passed = 0;
    setTouched(slices.findIndex(({ minutes }) => (passed += minutes) >= turn * totalMinutes));
  }

  if (slices.length === 0)
    return <ChartCard title="Time per project" readout="No time is logged in this range." />;
  return (
    <ChartCard title="Time per project" readout={figures[touched] ?? "Tap a chart for its exact figures."}>
      <View style={styles.chart}>
        <View>
          <Plot
            width={SIZE}
            height={SIZE}
            description={`Time per project. ${figures.join("; ")}`}
            onTouch={touch}
          >
            <VictoryPie
              dataComponent={MARKS.slice}
              standalone={false}
              width={SIZE}
              height={SIZE}
              padding={0}
              innerRadius={({ index }) => (index === touched ? HOLE - SPACE.xs : HOLE)}
              padAngle={slices.length > 1 ? 2 : 0}
              labels={() => null}
              data={slices.map(({ minutes }, x) => ({ x, y: minutes }))}
              colorScale={slices.map(({ color }) => color)}
            />
          </Plot>
          <View style={[StyleSheet.absoluteFill, styles.hole]}>
            <AppText variant="strong" maxFontSizeMultiplier={1} centered>
              {formatDuration(totalMinutes)}
            </AppText>
          </View>
        </View>
        <View style={[layout.stack, slices.length > MOST_BESIDE ? styles.below : layout.lead]}>
          {slices.map(({ name, color, minutes }, index) => (
            <View key={index} accessible style={layout.row}>
              <Dot color={color} />
              <View style={[layout.fill, layout.wrap]}>
                <AppText
                  variant={index === touched ? "label" : "small"}
                  numberOfLines={2}
                  style={layout.lead}
                >
                  {name}
                </AppText>
                <AppText variant="label">{formatDuration(minutes)}</AppText>
              </View>
            </View>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { ...layout.wrap, justifyContent: "center", columnGap: SPACE.lg, rowGap: SPACE.md },
  below: { width: "100%" },
  hole: { ...layout.centered, ...layout.untouchable, padding: SIZE / 2 - HOLE + SPACE.xs },
});
