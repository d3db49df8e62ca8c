import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";
import { type Clock, clockOf, dayOf, moveInstant } from "@/lib/dates/days";
import type { Day } from "@/lib/records";
import type { EntryDraft } from "@/lib/rules/time-entries";
import { layout } from "../basics/layout";
import { FieldError, FieldPair } from "../forms/Field";
import { ClockField, DayField } from "../forms/PickerFields";

interface Props {
  control: Control<EntryDraft>;
  name: "startedAt" | "endedAt";
  label: string;
  onDayChange?: (from: Day, to: Day) => void;
}

export function InstantFields({ control, name, label, onDayChange }: Props): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: ["startedAt", "endedAt"] } });
  if (value === null) return null;
  const day = dayOf(value);
  const move = (toDay: Day, clock: Clock): void => onChange(moveInstant(value, toDay, clock));
  return (
    <View style={layout.stack}>
      <FieldPair>
        <DayField
          label={`${label} date`}
          value={day}
          onChange={(picked) => {
            onDayChange?.(day, picked);
            move(picked, clockOf(value));
          }}
        />
        <ClockField label={`${label} time`} value={value} onChange={(clock) => move(day, clock)} />
      </FieldPair>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
