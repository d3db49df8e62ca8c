import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "react-native-paper";
import { usePalette } from "@/hooks/useLook";
import { RADIUS, type Tone, TOUCH_TARGET } from "@/theme/tokens";

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** For screen readers, where the label leans on what is beside it. */
  name?: string;
  tone?: Tone;
  disabled?: boolean;
}

export function TextButton({ label, onPress, name, tone = "accent", disabled }: TextButtonProps): ReactNode {
  return (
    <Button
      compact
      accessibilityLabel={name}
      textColor={usePalette()[tone]}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control },
  content: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
});
