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

  function closeAnd(next?: () => void): void {
    onClose();
    next?.();
  }

  function saveAnd(next?: () => void): void {
    void submit(({ text }) => {
      if (text !== item.text) updateChecklistItem(item.id, { text });
      closeAnd(next);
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
        {commands.map(({ label, run, removesItem }) => (
          <TextButton
            key={label}
            label={label}
            tone={removesItem ? "danger" : "accent"}
            onPress={() => (removesItem ? closeAnd(run) : saveAnd(run))}
          />
        ))}
      </View>
    </Dialog>
  );
}
