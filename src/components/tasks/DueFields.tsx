import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";
import { useDateFormat } from "@/hooks/useStore";
import { addDays, type Clock, clockOf, dayOf, instantAt } from "@/lib/dates/days";
import type { Day } from "@/lib/records";
import type { TaskDraft, TaskInput } from "@/lib/rules/tasks";
import { Chip } from "../basics/Chip";
import { layout } from "../basics/layout";
import { FieldPair } from "../forms/Field";
import { ClockField, DayField } from "../forms/PickerFields";

export function DueFields({ control }: { control: Control<TaskInput, unknown, TaskDraft> }): ReactNode {
  const { today } = useDateFormat();
  const {
    field: { value: dueAt, onChange: setDueAt },
    fieldState,
  } = useController({ control, name: "dueAt" });
  const { value: hasDueTime, onChange: setHasDueTime } = useController({ control, name: "hasDueTime" }).field;
  const instant = hasDueTime ? dueAt : null;
  const day = instant === null ? dueAt : dayOf(instant);

  function setDue(
    nextDay: Day | null,
    clock: Clock | null = instant === null ? null : clockOf(instant),
  ): void {
    setHasDueTime(nextDay !== null && clock !== null);
    setDueAt(nextDay !== null && clock ? instantAt(nextDay, clock) : nextDay);
  }

  return (
    <View style={layout.stack}>
      <FieldPair>
        <DayField
          label="Due date"
          error={fieldState.error?.message}
          value={day}
          onChange={setDue}
          onClear={() => setDue(null)}
        />
        <ClockField
          label="Due time"
          value={instant}
          onChange={(clock) => setDue(day ?? today, clock)}
          onClear={() => setDue(day, null)}
        />
      </FieldPair>
      <View style={layout.wrap}>
        {["Today", "Tomorrow"].map((label, offset) => {
          const shortcut = addDays(today, offset);
          return (
            <Chip key={label} label={label} selected={day === shortcut} onPress={() => setDue(shortcut)} />
          );
        })}
        <Chip label="No date" selected={day === null} onPress={() => setDue(null)} />
      </View>
    </View>
  );
}
