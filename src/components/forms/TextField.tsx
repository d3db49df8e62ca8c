import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { lengthOf } from "@/lib/text";
import type { BoundField } from "./bound-field";
import { Field } from "./Field";
import { TextBox, type TextBoxProps } from "./TextBox";

interface Props extends Omit<TextBoxProps, "value" | "onChangeText"> {
  /** Shows a count. Text past the limit is kept, and gets an error on saving. */
  limit?: number;
  aside?: string;
}

const MULTILINE_HEIGHT = 88;

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  limit,
  aside,
  ...rest
}: Props & BoundField<Input, Output, string>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} error={error?.message} aside={limit ? `${lengthOf(value.trim())}/${limit}` : aside}>
      <TextBox
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        minHeight={rest.multiline ? MULTILINE_HEIGHT : undefined}
        {...rest}
      />
    </Field>
  );
}
