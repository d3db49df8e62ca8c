import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Dot } from "./Dot";
import { layout } from "./layout";

/** The quiet line under a title, led by its project's colour if it has one. */
export function Details({ text, color }: { text: string; color?: string }): ReactNode {
  const line = (
    <AppText variant="caption" tone="secondary" numberOfLines={2} style={layout.shrink}>
      {text}
    </AppText>
  );
  return color ? (
    <View style={styles.withDot}>
      <Dot color={color} />
      {line}
    </View>
  ) : (
    line
  );
}

const styles = StyleSheet.create({
  withDot: { ...layout.row, ...layout.shrink, gap: SPACE.xs },
});
