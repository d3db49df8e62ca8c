import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { lengthOf, splitLines } from "@/lib/text";
import type { BoundField } from "./bound-field";
import { Field } from "./Field";
import { TextBox, type TextBoxProps } from "./TextBox";
import { WrappingBox } from "./WrappingBox";

interface Props extends Omit<TextBoxProps, "value" | "onChangeText"> {
  /** Shows a count. Text past the limit is kept, and gets an error on saving. */
  limit?: number;
  aside?: string;
  /** For a name: one line of text, shown whole however long it is. */
  wraps?: boolean;
}

const MULTILINE_HEIGHT = 88;

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  limit,
  aside,
  wraps,
  ...rest
}: Props & BoundField<Input, Output, string>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const Box = wraps ? WrappingBox : TextBox;
  return (
    <Field label={label} error={error?.message} aside={limit ? `${lengthOf(value.trim())}/${limit}` : aside}>
      <Box
        ref={ref}
        label={label}
        value={value}
        onChangeText={(text) => onChange(wraps ? splitLines(text).join(" ") : text)}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        minHeight={rest.multiline ? MULTILINE_HEIGHT : undefined}
        {...rest}
      />
    </Field>
  );
}
