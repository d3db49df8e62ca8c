import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useToggle } from "@/hooks/useToggle";
import { SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Icon, type IconName } from "../basics/Icon";
import { layout } from "../basics/layout";
import { Tappable } from "../basics/Tappable";
import type { TextButtonProps } from "../basics/TextButton";
import { Field } from "./Field";
import { useBoxStyle } from "./TextBox";

export interface PickerFieldProps {
  label: string;
  error?: string;
  /** Given for a value that may be left out. */
  onClear?: () => void;
}

interface Props extends PickerFieldProps {
  text: string | null;
  icon: IconName;
  picker: (dialog: { title: string; onClose: () => void; actions: TextButtonProps[] }) => ReactNode;
}

/** Looks like a text box, and opens a picker. */
export function PickerBox({ label, error, onClear, text, icon, picker }: Props): ReactNode {
  const { isOpen, open, close } = useToggle();
  const actions =
    onClear && text !== null
      ? [
          {
            label: "Clear",
            onPress: () => {
              close();
              onClear();
            },
          },
        ]
      : [];
  return (
    <Field label={label} error={error}>
      <Tappable
        aria-label={`${label}: ${text ?? "None"}`}
        onPress={open}
        style={[useBoxStyle(Boolean(error)), styles.box]}
      >
        <AppText
          tone={text === null ? "secondary" : "text"}
          numberOfLines={3}
          style={[layout.fill, layout.shrink]}
        >
          {text ?? "None"}
        </AppText>
        <Icon name={icon} size={18} />
      </Tappable>
      {isOpen && picker({ title: label, onClose: close, actions })}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", padding: SPACE.md },
});
