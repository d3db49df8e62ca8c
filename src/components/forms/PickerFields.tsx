import type { ReactNode } from "react";
import { useDateFormat } from "@/hooks/useStore";
import { type Clock, clockOf } from "@/lib/dates/days";
import type { Option } from "@/lib/labels";
import type { Day } from "@/lib/records";
import { ClockPicker } from "../dialogs/ClockPicker";
import { DayPicker } from "../dialogs/DayPicker";
import { OptionPicker } from "../dialogs/OptionPicker";
import { PickerBox, type PickerFieldProps } from "./PickerBox";

interface Props<Value, Picked> extends PickerFieldProps {
  value: Value;
  onChange: (picked: Picked) => void;
}

const END_OF_WORKDAY: Clock = { hours: 17, minutes: 0 };

export function DayField({ value, onChange, ...field }: Props<Day | null, Day>): ReactNode {
  const format = useDateFormat();
  const text = value === null ? null : format.styled(value, "full");
  return (
    <PickerBox
      {...field}
      text={text}
      icon="calendar-outline"
      picker={(dialog) => <DayPicker {...dialog} value={value} onPick={onChange} />}
    />
  );
}

/** `value` is an instant. */
export function ClockField({ value, onChange, ...field }: Props<number | null, Clock>): ReactNode {
  const format = useDateFormat();
  const [text, clock] = value === null ? [null, END_OF_WORKDAY] : [format.time(value), clockOf(value)];
  return (
    <PickerBox
      {...field}
      text={text}
      icon="time-outline"
      picker={(dialog) => <ClockPicker {...dialog} value={clock} onPick={onChange} />}
    />
  );
}

export function OptionField<Value extends string | null>({
  value,
  onChange,
  options,
  ...field
}: Props<Value, Value> & { options: readonly Option<Value>[] }): ReactNode {
  const text = (value && options.find((option) => option.value === value)?.label) || null;
  return (
    <PickerBox
      {...field}
      text={text}
      icon="chevron-down"
      picker={(dialog) => <OptionPicker {...dialog} options={options} value={value} onPick={onChange} />}
    />
  );
}
