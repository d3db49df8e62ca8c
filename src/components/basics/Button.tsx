import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { usePalette } from "@/hooks/useLook";
import { RADIUS, SPACE } from "@/theme/tokens";
import { AppText } from "./AppText";
import { GradientFill } from "./GradientFill";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Tappable } from "./Tappable";

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** "square" shows only the icon. */
  look?: "filled" | "outlined" | "square";
}

export function Button({ label, onPress, icon, look = "filled" }: Props): ReactNode {
  const { accent } = usePalette();
  const tone = look === "outlined" ? "accent" : "onFill";
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[layout.row, styles[look], { borderColor: accent }]}
    >
      {look !== "outlined" && <GradientFill name="violet" radius={RADIUS.control} />}
      {icon && <Icon name={icon} tone={tone} size={look === "square" ? 22 : 18} />}
      {look !== "square" && (
        <AppText variant="label" tone={tone} centered style={layout.shrink}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

const padded = {
  paddingHorizontal: SPACE.lg,
  paddingVertical: SPACE.sm,
  borderRadius: RADIUS.control,
  maxWidth: "100%",
} as const;

const styles = StyleSheet.create({
  filled: padded,
  outlined: { ...padded, borderWidth: 1 },
  square: { width: 46, height: 46, borderRadius: RADIUS.control },
});
