import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SPACE } from "@/theme/tokens";
import { AppText } from "./AppText";
import { GradientFill } from "./GradientFill";
import { layout } from "./layout";

interface Props {
  title: string;
  subtitle?: string;
  /** The way back. A header without one is a tab's, and has the large title. */
  leading?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

/** A longer title would be a tall, thin column between the buttons, so it goes under them. */
const LONGEST_TITLE_BETWEEN = 36;

export function Header({ title, subtitle, leading, actions, children }: Props): ReactNode {
  const fitsBetween = title.length * Math.min(useWindowDimensions().fontScale, 2) <= LONGEST_TITLE_BETWEEN;
  const titles = (
    <View>
      <AppText
        role="heading"
        variant={leading ? "title" : "display"}
        tone="onFill"
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="small" tone="onFill" numberOfLines={3}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
  return (
    <View style={styles.header}>
      <GradientFill name="header" radius={RADIUS.header} diagonal />
      <View style={leading ? layout.row : styles.tabLine}>
        {leading}
        <View style={styles.middle}>{fitsBetween && titles}</View>
        <View style={layout.row}>{actions}</View>
      </View>
      {!fitsBetween && titles}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACE.lg, gap: SPACE.sm },
  tabLine: { ...layout.wrap, columnGap: 0, rowGap: SPACE.sm },
  middle: { ...layout.shrink, flexGrow: 1 },
});
