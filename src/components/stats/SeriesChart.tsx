import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Line, Rect } from "react-native-svg";
import { usePalette } from "@/hooks/useLook";
import { useDateFormat } from "@/hooks/useStore";
import type { Day } from "@/lib/records";
import { axisLabels, periodName } from "@/lib/views/chart-scale";
import type { Series } from "@/lib/views/stats";
import { SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { layout } from "../basics/layout";
import { ChartCard, useChartWidth } from "./ChartCard";
import { Plot, type PlotSize } from "./Plot";

/** The props that put a Victory component on the chart's scale. */
interface SeriesFrame extends PlotSize {
  standalone: false;
  padding: { top: number; bottom: number };
  domain: { x: [number, number]; y: [number, number] };
  data: { x: number; y: number; partial: boolean }[];
}

interface Props {
  title: string;
  series: Series;
  summary: string;
  ceilingOf: (highest: number) => number;
  formatValue: (value: number) => string;
  formatTick?: (value: number) => string;
  children: (frame: SeriesFrame) => ReactNode;
}

const HEIGHT = 128;
const MARGIN = 8;
const USUAL_AXIS_WIDTH = 36;
const NARROWEST_FULL_AXIS = 210;
const GRID = [1, 0.5, 0];

/** The axes, the readout and the touch handling of a chart over time. */
export function SeriesChart({
  title,
  series,
  summary,
  ceilingOf,
  formatValue,
  formatTick = formatValue,
  children,
}: Props): ReactNode {
  const { points } = series;
  const format = useDateFormat();
  const palette = usePalette();
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  const [touchedDay, setTouchedDay] = useState<Day>();
  const touched = points.findIndex(({ from }) => from === touchedDay);

  const ceiling = ceilingOf(Math.max(...points.map(({ value }) => value)));
  const ticks = GRID.map((share) => formatTick(ceiling * share));
  const [axisWidth, setAxisWidth] = useState(USUAL_AXIS_WIDTH);
  const width = useChartWidth() - axisWidth;
  const slot = width / points.length;
  const labels = axisLabels(series, format, width / fontScale >= NARROWEST_FULL_AXIS);
  const figures = points.map((point) => `${periodName(point, format)}: ${formatValue(point.value)}`);

  return (
    <ChartCard title={title} readout={figures[touched] ?? summary}>
      <View style={styles.chart}>
        <View
          aria-hidden
          onLayout={(event) => setAxisWidth(event.nativeEvent.layout.width)}
          style={styles.ticks}
        >
          {ticks.map((tick) => (
            <AppText key={tick} variant="caption" tone="secondary">
              {tick}
            </AppText>
          ))}
        </View>
        <View style={{ width }}>
          <Plot
            width={width}
            height={HEIGHT}
            description={`${title}. ${figures.join("; ")}`}
            onTouch={(x) => setTouchedDay(points[Math.floor(x / slot)]?.from)}
          >
            {touched >= 0 && (
              <Rect x={touched * slot} width={slot} height={HEIGHT} rx={SPACE.xs} fill={palette.selected} />
            )}
            {GRID.map((share) => {
              const y = MARGIN + share * (HEIGHT - 2 * MARGIN);
              return <Line key={share} x2={width} y1={y} y2={y} stroke={palette.well} />;
            })}
            {children({
              standalone: false,
              width,
              height: HEIGHT,
              padding: { top: MARGIN, bottom: MARGIN },
              domain: { x: [-0.5, points.length - 0.5], y: [0, ceiling] },
              data: points.map(({ value, partial }, x) => ({ x, y: value, partial })),
            })}
          </Plot>
          <View aria-hidden style={styles.labels}>
            {labels.map((label, index) => (
              <AppText
                key={index}
                variant="caption"
                tone="secondary"
                centered
                style={labels.length === points.length && layout.fill}
              >
                {label}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      {points.some(({ partial }) => partial) && (
        <AppText variant="caption" tone="secondary">
          A hollow mark is a partial {series.unit}.
        </AppText>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  ticks: {
    minWidth: USUAL_AXIS_WIDTH,
    height: HEIGHT,
    alignItems: "flex-end",
    justifyContent: "space-between",
    paddingRight: SPACE.sm,
  },
  labels: { flexDirection: "row", justifyContent: "space-between" },
});
