import type { ReactNode } from "react";
import { usePalette } from "@/hooks/useLook";
import { useActions } from "@/hooks/useStore";
import type { ChecklistItem } from "@/lib/records";
import { Row } from "../basics/Row";
import { Tick } from "../basics/Tick";

export interface ItemCommand {
  label: string;
  run: () => void;
  removesItem?: boolean;
}

interface Props {
  item: ChecklistItem;
  commands: readonly ItemCommand[];
  onEdit: () => void;
}

export function ChecklistRow({ item, commands, onEdit }: Props): ReactNode {
  const { updateChecklistItem } = useActions();
  return (
    <Row
      title={item.text}
      showsWholeTitle
      tone={item.done ? "secondary" : "text"}
      control={
        <Tick
          label={item.text}
          checked={item.done}
          onChange={(done) => updateChecklistItem(item.id, { done })}
        />
      }
      accessibilityHint="Edits this item"
      accessibilityActions={commands.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        commands.find(({ label }) => label === nativeEvent.actionName)?.run()
      }
      onPress={onEdit}
      style={{ backgroundColor: usePalette().card }}
    />
  );
}
