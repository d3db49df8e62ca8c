import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useJoiForm } from "@/hooks/useJoiForm";
import { useDateFormat } from "@/hooks/useStore";
import { type ClockInput, fromClockInput, HALVES, toClockInput } from "@/lib/dates/clock-input";
import type { Clock } from "@/lib/dates/days";
import { clockForm } from "@/lib/schema/forms";
import { TYPE } from "@/theme/tokens";
import type { TextButtonProps } from "../basics/TextButton";
import { ChoiceField } from "../forms/ChoiceField";
import { FieldPair } from "../forms/Field";
import { TextField } from "../forms/TextField";
import { Dialog } from "./Dialog";

interface Props {
  title: string;
  value: Clock;
  onPick: (clock: Clock) => void;
  onClose: () => void;
  actions?: readonly TextButtonProps[];
}

/** Two labelled fields, because the dial of paper-dates gives a screen reader nothing to name. */
export function ClockPicker({ title, value, onPick, onClose, actions = [] }: Props): ReactNode {
  const { uses24HourClock } = useDateFormat();
  const { form, submit } = useJoiForm<ClockInput>(toClockInput(value, uses24HourClock), clockForm);
  const confirm = (): Promise<boolean> =>
    submit((input) => {
      onClose();
      onPick(fromClockInput(input));
    });
  const digits = {
    control: form.control,
    inputMode: "numeric",
    selectTextOnFocus: true,
    onSubmitEditing: confirm,
    style: styles.digits,
  } as const;

  return (
    <Dialog
      title={title}
      hasInput
      onDismiss={onClose}
      actions={[...actions, { label: "OK", onPress: confirm }]}
    >
      <FieldPair>
        <TextField {...digits} name="hour" label="Hour" autoFocus />
        <TextField {...digits} name="minute" label="Minute" />
      </FieldPair>
      {!uses24HourClock && (
        <ChoiceField control={form.control} name="half" label="Half of the day" options={HALVES} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  digits: { ...TYPE.largeDigits, textAlign: "center" },
});
