import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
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

export function Header({ title, subtitle, leading, actions, children }: Props): ReactNode {
  return (
    <View style={[styles.header, !leading && styles.tabHeader]}>
      <GradientFill name="header" radius={RADIUS.header} diagonal />
      <View style={leading ? layout.row : layout.wrap}>
        {leading}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={leading ? "title" : "display"}
            tone="onFill"
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="small" tone="onFill" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={layout.row}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACE.lg, gap: SPACE.sm },
  tabHeader: { paddingLeft: SPACE.xl, paddingRight: SPACE.lg },
  titles: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
