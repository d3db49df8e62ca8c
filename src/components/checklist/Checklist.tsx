import { memo, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";
import { useActions, useRecords } from "@/hooks/useStore";
import { listLines } from "@/lib/capture/pasted-lines";
import { checklistOf } from "@/lib/data/queries";
import { checklistLinesForm } from "@/lib/schema/forms";
import { PagedCard } from "../basics/PagedCard";
import { QuickAdd } from "../forms/QuickAdd";
import { AddableSection } from "../tasks/AddableSection";
import { ChecklistItems } from "./ChecklistItems";

interface Props {
  taskId: string;
  /** The page, which scrolls when an item is dragged to its edge. */
  page: AnimatedRef<ScrollView>;
}

export const Checklist = memo(function Checklist({ taskId, page }: Props): ReactNode {
  const { addChecklistItems } = useActions();
  const items = useRecords((workspace) => checklistOf(workspace, taskId));
  const field = (
    <QuickAdd
      label="New checklist item"
      buttonLabel="Add checklist item"
      autoFocus
      schema={() => checklistLinesForm()}
      onAdd={(text) => addChecklistItems(taskId, listLines(text))}
    />
  );
  return (
    <AddableSection
      icon="list"
      title="Checklist"
      noun="checklist item"
      hint="List the small things to tick off."
      field={field}
    >
      {items.length > 0 && (
        <PagedCard items={items} firstPage={30}>
          {(shown) => <ChecklistItems taskId={taskId} items={shown} page={page} />}
        </PagedCard>
      )}
    </AddableSection>
  );
});
