import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

/** Ties a field to the value of a form that has the right type for it. */
export interface BoundField<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
  label: string;
}
