import type { ObjectSchema } from "joi";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useJoiForm } from "@/hooks/useJoiForm";
import { SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Button } from "../basics/Button";
import { layout } from "../basics/layout";
import { FieldError } from "./Field";
import { WrappingBox } from "./WrappingBox";

export interface QuickAddProps {
  label: string;
  buttonLabel: string;
  schema: () => ObjectSchema;
  onAdd: (text: string) => void;
  /** What the button does while nothing is typed. */
  onAddBlank?: () => void;
  autoFocus?: boolean;
  /** Shown once the field has had the focus, while it is empty. */
  hint?: string;
  /** Shown under the field, for what is typed. */
  preview?: (text: string) => ReactNode;
}

/** A one-line field that adds on Enter and keeps the focus. */
export function QuickAdd({
  label,
  buttonLabel,
  schema,
  onAdd,
  onAddBlank,
  autoFocus,
  hint,
  preview,
}: QuickAddProps): ReactNode {
  const { form, submit } = useJoiForm({ text: "" }, schema);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: "text" });
  // The hint stays after a blur, or the rows under it would move between a finger's press and its release.
  const [hasHadFocus, setHasHadFocus] = useState(false);

  async function add(): Promise<void> {
    if (await submit(({ text }) => onAdd(text))) form.reset(undefined, { keepFieldsRef: true });
  }

  function addByButton(): void {
    if (onAddBlank && value.trim() === "") return onAddBlank();
    form.setFocus("text");
    void add();
  }

  return (
    <View style={styles.quickAdd}>
      <View style={styles.line}>
        <View style={layout.fill}>
          <WrappingBox
            ref={ref}
            label={label}
            placeholder={label}
            value={value}
            onChangeText={onChange}
            isInvalid={Boolean(error)}
            autoFocus={autoFocus}

            submitBehavior="submit"
            onSubmitEditing={add}

            onFocus={() => setHasHadFocus(true)}
          />
        </View>
        <Button look="square" icon="add" label={buttonLabel} onPress={addByButton} />
      </View>
      <FieldError message={error?.message} />
      {value === ""
        ? hasHadFocus &&
          hint && (
            <AppText variant="caption" tone="secondary">
              {hint}
            </AppText>
          )
        : preview?.(value)}
    </View>
  );
}

const styles = StyleSheet.create({
  quickAdd: { gap: SPACE.xs },
  line: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.sm },
});
