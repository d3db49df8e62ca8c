import { type ReactNode, type Ref, useState } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";
import { usePaints, usePalette } from "@/hooks/useLook";
import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from "@/theme/tokens";

export interface TextBoxProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  /** A multiline box starts at this height, and grows with its text. */
  minHeight?: number;
  /** For text that is read more often than it is edited. */
  asCard?: boolean;
  onSubmitEditing?: () => void;
  ref?: Ref<TextInput>;
}

const MAX_HEIGHT = 280;

export function useBoxStyle(isInvalid?: boolean): StyleProp<ViewStyle> {
  const { well, accent, danger } = usePalette();
  return [styles.box, { backgroundColor: well, borderColor: isInvalid ? danger : accent }];
}

export function TextBox({
  label,
  isInvalid,
  asCard,
  minHeight = TOUCH_TARGET,
  style,
  ...rest
}: TextBoxProps): ReactNode {
  const palette = usePalette();
  const [textHeight, setTextHeight] = useState(0);
  // Measuring forces a layout, which an empty box can do without.
  const grows = rest.multiline && rest.value !== "";
  const sized = {
    minHeight: Math.min(Math.max(minHeight, grows ? textHeight : 0), MAX_HEIGHT),
    color: palette.text,
  };
  const cardLook = [styles.card, usePaints().card];
  return (
    <View style={[useBoxStyle(isInvalid), asCard && cardLook]}>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={palette.secondary}
        cursorColor={palette.accent}
        keyboardAppearance={palette.isDark ? "dark" : "light"}
        maxFontSizeMultiplier={2}
        onContentSizeChange={
          grows ? (event) => setTextHeight(event.nativeEvent.contentSize.height) : undefined
        }
        style={[styles.input, rest.multiline && styles.multiline, sized, style]}
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.control },
  input: { ...TYPE.body, maxHeight: MAX_HEIGHT, padding: SPACE.md, borderRadius: RADIUS.control - 1 },
  card: { borderRadius: RADIUS.card, padding: SPACE.xs },
  multiline: { verticalAlign: "top" },
});
