import type { ReactNode } from "react";
import { View } from "react-native";
import { useJoiForm } from "@/hooks/useJoiForm";
import { useActions } from "@/hooks/useStore";
import type { ChecklistItem } from "@/lib/records";
import { LIMITS } from "@/lib/schema/fields";
import { checklistItemForm } from "@/lib/schema/forms";
import { layout } from "../basics/layout";
import { TextButton } from "../basics/TextButton";
import { Dialog } from "../dialogs/Dialog";
import { TextField } from "../forms/TextField";
import type { ItemCommand } from "./ChecklistRow";

interface Props {
  item: ChecklistItem;
  commands: readonly ItemCommand[];
  onClose: () => void;
}

export function ChecklistItemDialog({ item, commands, onClose }: Props): ReactNode {
  const { updateChecklistItem } = useActions();
  const { form, submit } = useJoiForm({ text: item.text }, checklistItemForm);

  function saveAnd(next?: () => void): void {
    void submit(({ text }) => {
      if (text !== item.text) updateChecklistItem(item.id, { text });
      onClose();
      next?.();
    });
  }

  return (
    <Dialog title="Edit item" hasInput onDismiss={onClose} actions={[{ label: "Save", onPress: saveAnd }]}>
      <TextField
        control={form.control}
        name="text"
        wraps
        label="Text"
        limit={LIMITS.checklistText}
        autoFocus
        onSubmitEditing={() => saveAnd()}
      />
      <View style={layout.wrap}>
        {commands.map(({ label, run }) => (
          <TextButton
            key={label}
            label={label}
            tone={label === "Delete" ? "danger" : "accent"}
            onPress={() => saveAnd(run)}
          />
        ))}
      </View>
    </Dialog>
  );
}
