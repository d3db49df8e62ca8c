import { type ReactNode, useState } from "react";
import { useActions } from "@/hooks/useStore";
import { Dialog } from "../dialogs/Dialog";
import { Field } from "../forms/Field";
import { TextBox } from "../forms/TextBox";

const WORD = "DELETE";
const LABEL = `Type ${WORD} to confirm`;

export function EraseDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { eraseAll } = useActions();
  const [typed, setTyped] = useState("");
  return (
    <Dialog
      title="Erase all data?"
      message="Every project, task, idea, time entry and snapshot on this device will be removed. This can’t be undone."
      hasInput
      onDismiss={onClose}
      actions={[
        {
          label: "Erase",
          tone: "danger",
          disabled: typed.trim() !== WORD,
          onPress: () => {
            onClose();
            void eraseAll();
          },
        },
      ]}
    >
      <Field label={LABEL}>
        <TextBox
          label={LABEL}
          value={typed}
          onChangeText={setTyped}
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Field>
    </Dialog>
  );
}
