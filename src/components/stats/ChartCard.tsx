import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useGutter } from "@/hooks/useLook";
import { SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Card } from "../basics/Card";

/** Worked out, not measured, so that a chart is drawn in the first frame. */
export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * (useGutter() + SPACE.lg + 1);
}

export function ChartCard({
  title,
  readout,
  children,
}: {
  title: string;
  readout: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card padded>
      <View>
        <AppText role="heading" aria-level={2} variant="strong">
          {title}
        </AppText>
        <AppText aria-live="polite" variant="small" tone="secondary">
          {readout}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
