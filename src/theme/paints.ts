import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";
import { type Palette, PALETTES, type Tone, TONES } from "./tokens";

export type Paints = Record<Tone, TextStyle> & { card: ViewStyle };

function paintsOf(palette: Palette): Paints {
  const tones = Object.fromEntries(
    TONES.map((tone) => [tone, { color: palette[tone], borderColor: palette[tone] }]),
  );
  return StyleSheet.create({
    ...tones,
    card: { backgroundColor: palette.card, borderColor: palette.border },
  }) as Paints;
}

/** The colours of every row, as styles made once instead of on each render. */
export const PAINTS = { light: paintsOf(PALETTES.light), dark: paintsOf(PALETTES.dark) };
