import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TOUCH_TARGET } from "@/theme/tokens";

export interface TappableProps extends Omit<PressableProps, "style" | "children"> {
  /** For one of a set of choices. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of whatever can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Tappable({ selected, style, ...rest }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected }}
      aria-pressed={selected}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.6 },
});
