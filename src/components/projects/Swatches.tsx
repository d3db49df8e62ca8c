import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Option } from "@/lib/labels";
import { PROJECT_COLORS } from "@/lib/records";
import { RADIUS } from "@/theme/tokens";
import { Icon } from "../basics/Icon";
import { layout } from "../basics/layout";
import type { ChoiceProps } from "../basics/Segments";
import { Tappable } from "../basics/Tappable";

export const COLOR_OPTIONS: Option<string>[] = Object.entries(PROJECT_COLORS).map(([label, value]) => ({
  label,
  value,
}));

export function Swatches({ label, options, value, onChange }: ChoiceProps<string>): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.swatches}>
      {options.map(({ value: color, label: name }) => {
        const selected = color === value.toUpperCase();
        return (
          <Tappable key={color} aria-label={name} selected={selected} onPress={() => onChange(color)}>
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {selected && <Icon name="checkmark" tone="onFill" size={22} />}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap" },
  swatch: { ...layout.centered, width: 39, height: 39, borderRadius: RADIUS.pill },
});
