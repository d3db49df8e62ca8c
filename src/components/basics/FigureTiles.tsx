import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SPACE } from "@/theme/tokens";
import { AppText } from "./AppText";
import { GradientFill } from "./GradientFill";
import { Tappable } from "./Tappable";

interface Figure {
  label: string;
  value: string | number;
  onPress?: () => void;
}

const FILLS = ["violet", "pink", "amber"] as const;
const LARGEST_SCALE_IN_A_ROW = 1.4;

export function FigureTiles({ figures }: { figures: readonly [Figure, Figure, Figure] }): ReactNode {
  const fitsInRow = useWindowDimensions().fontScale <= LARGEST_SCALE_IN_A_ROW;
  return (
    <View style={[styles.tiles, fitsInRow && styles.row]}>
      {FILLS.map((fill, position) => {
        const { label, value, onPress } = figures[position] as Figure;
        const Tile = onPress ? Tappable : View;
        return (
          <Tile
            key={label}
            accessible
            role={onPress ? "button" : "group"}
            aria-label={`${label}: ${value}`}
            {...(onPress && { onPress })}
            style={[styles.tile, fitsInRow && styles.third]}
          >
            <GradientFill name={fill} radius={RADIUS.card} />
            <AppText variant="title" tone="onFill" centered>
              {value}
            </AppText>
            <AppText variant="badge" tone="onFill" centered>
              {label}
            </AppText>
          </Tile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACE.sm },
  row: { flexDirection: "row" },
  tile: { justifyContent: "flex-start", gap: 2, paddingVertical: SPACE.md, paddingHorizontal: SPACE.xs },
  third: { flex: 1 },
});
