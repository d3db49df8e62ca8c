import type { ComponentType, ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";
import type { Option } from "@/lib/labels";
import { Chip } from "../basics/Chip";
import { layout } from "../basics/layout";
import { type ChoiceProps, Segments } from "../basics/Segments";
import type { BoundField } from "./bound-field";
import { Field } from "./Field";

interface Props<Value> {
  options: readonly Option<Value>[];
  /** Segments, unless another control is given. */
  as?: ComponentType<ChoiceProps<Value>>;
}

export function ChipChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="group" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function ChoiceField<Input extends FieldValues, Output, Value>({
  control,
  name,
  label,
  options,
  as: Choice = Segments,
}: Props<Value> & BoundField<Input, Output, NoInfer<Value>>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Field label={label}>
      <Choice label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
