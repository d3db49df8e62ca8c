import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { usePaints } from "@/hooks/useLook";
import type { Tone } from "@/theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds it carries the name. The font is loaded at launch, so one glyph of text will do. */
export function Icon({ name, size = 20, tone = "accent" }: Props): ReactNode {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, usePaints()[tone], { fontSize: size }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" },
});
