import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/useLook";
import { RADIUS, SPACE } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <Card padded style={styles.card}>
      <View style={[styles.halo, { backgroundColor: usePalette().selected }]}>
        <Icon name={icon} size={40} />
      </View>
      <AppText role="heading" aria-level={2} variant="title" centered>
        {title}
      </AppText>
      <AppText variant="small" tone="secondary" centered>
        {message}
      </AppText>
      {children && <View style={styles.buttons}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    paddingTop: SPACE.xxxl,
    paddingBottom: SPACE.xxxl,
    paddingHorizontal: SPACE.xxl,
  },
  halo: { padding: SPACE.xl, borderRadius: RADIUS.pill },
  buttons: { gap: SPACE.sm, marginTop: SPACE.sm, maxWidth: "100%" },
});
