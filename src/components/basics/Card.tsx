import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { usePaints } from "@/hooks/useLook";
import { RADIUS, SPACE } from "@/theme/tokens";

/** Where a row stands in its card. In a long list, each row draws its own slice of the card. */
export interface CardEdges {
  isFirst?: boolean;
  isLast?: boolean;
}

interface Props extends ViewProps, CardEdges {
  /** For free content. Rows bring their own padding. */
  padded?: boolean;
}

export function Card({ isFirst = true, isLast = true, padded, style, ...rest }: Props): ReactNode {
  const colors = usePaints().card;
  return (
    <View
      style={[
        styles.sides,
        isFirst && styles.top,
        isLast && styles.bottom,
        padded && styles.padded,
        colors,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  sides: { borderLeftWidth: 1, borderRightWidth: 1 },
  top: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    paddingTop: SPACE.xs,
  },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingBottom: SPACE.xs,
  },
  padded: { paddingTop: SPACE.lg, paddingBottom: SPACE.lg, paddingHorizontal: SPACE.lg, gap: SPACE.md },
});
