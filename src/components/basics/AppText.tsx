import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { usePaints } from "@/hooks/useLook";
import { type Tone, TYPE } from "@/theme/tokens";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centered?: boolean;
}

export function AppText({
  variant = "body",
  tone = "text",
  centered,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const paint = usePaints()[tone];
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[variants[variant], centered ? styles.centered : styles.plain, paint, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(TYPE);

const styles = StyleSheet.create({
  // Right-to-left titles line up with their ticks and details.
  plain: { textAlign: "left", maxWidth: "100%" },
  centered: { textAlign: "center", maxWidth: "100%" },
});
