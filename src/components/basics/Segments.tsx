import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/useLook";
import type { Option } from "@/lib/labels";
import { RADIUS, SPACE } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Tappable } from "./Tappable";

export interface ChoiceProps<Value> {
  /** Names the whole set for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const palette = usePalette();
  const chosen = { backgroundColor: palette.selected, borderColor: palette.accent };
  return (
    <View role="group" aria-label={label} style={[styles.track, { backgroundColor: palette.well }]}>
      {options.map((option) => (
        <Tappable
          key={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && chosen]}
        >
          <AppText variant="label" centered>
            {option.label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: 3, borderRadius: RADIUS.card },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
