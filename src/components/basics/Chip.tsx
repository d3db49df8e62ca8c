import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip as PaperChip } from "react-native-paper";
import { usePalette } from "@/hooks/useLook";
import { RADIUS, SPACE } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
}

/** Paper's chip is too low for a thumb, so it is the face of a taller target. */
export function Chip({ label, selected, onPress, icon }: Props): ReactNode {
  const palette = usePalette();
  const colors = selected && { backgroundColor: palette.selected, borderColor: palette.accent };
  return (
    <Tappable aria-label={label} selected={selected} onPress={() => onPress()} style={styles.target}>
      <PaperChip
        aria-hidden
        accessibilityRole="none"
        mode="outlined"
        compact
        icon={icon && (() => <Icon name={icon} size={16} tone="text" />)}
        style={[styles.chip, colors]}
        textStyle={[styles.text, { color: palette.text }]}
      >
        {label}
      </PaperChip>
    </Tappable>
  );
}

/** One line of chips that scrolls out to the edges of the page. */
export function ChipStrip({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 260 },
  chip: { borderRadius: RADIUS.pill, backgroundColor: "transparent", pointerEvents: "none" },
  text: { marginVertical: 0, paddingVertical: SPACE.sm, paddingHorizontal: 2 },
  strip: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.xs, flexGrow: 0 },
  stripContent: { paddingHorizontal: SPACE.lg, gap: SPACE.xs },
});
