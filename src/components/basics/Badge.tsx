import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, SPACE, type Tone } from "@/theme/tokens";
import { AppText } from "./AppText";

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <AppText variant="badge" tone={tone} numberOfLines={1} style={styles.badge}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: { borderWidth: 1, borderRadius: RADIUS.pill, paddingHorizontal: SPACE.sm, paddingVertical: 2 },
});
