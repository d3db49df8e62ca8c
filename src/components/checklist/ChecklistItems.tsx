import { type ReactNode, useState } from "react";
import type { ScrollView } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";
import { useActions } from "@/hooks/useStore";
import type { ChecklistItem } from "@/lib/records";
import { ChecklistItemDialog } from "./ChecklistItemDialog";
import { ChecklistRow, type ItemCommand } from "./ChecklistRow";
import { GestureList } from "./GestureList";

interface Props {
  taskId: string;
  items: ChecklistItem[];
  page: AnimatedRef<ScrollView>;
}

export function ChecklistItems({ taskId, items, page }: Props): ReactNode {
  const { reorderChecklist, deleteRecord } = useActions();
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = items.find(({ id }) => id === editedId);

  /** What dragging and swiping do, for those who use neither. */
  function commandsFor(item: ChecklistItem): ItemCommand[] {
    const position = items.indexOf(item);
    const [above, below] = [items[position - 1], items[position + 1]];
    return [
      ...(above ? [{ label: "Move up", run: () => reorderChecklist(taskId, [item.id, above.id]) }] : []),
      ...(below ? [{ label: "Move down", run: () => reorderChecklist(taskId, [below.id, item.id]) }] : []),
      { label: "Delete", removesItem: true, run: () => deleteRecord("checklistItems", item.id) },
    ];
  }

  return (
    <>
      <GestureList
        items={items}
        page={page}
        onReorder={(ids) => reorderChecklist(taskId, ids)}
        onSwipeAway={(id) => deleteRecord("checklistItems", id)}
        renderRow={(item, isSwiping) => (
          <ChecklistRow
            item={item}
            commands={commandsFor(item)}
            onEdit={() => isSwiping || setEditedId(item.id)}
          />
        )}
      />
      {edited && (
        <ChecklistItemDialog item={edited} commands={commandsFor(edited)} onClose={() => setEditedId(null)} />
      )}
    </>
  );
}
