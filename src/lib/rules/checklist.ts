import { type Change, edited, put, type Stamp } from "../data/changes";
import { checklistOf, nextSortOrder } from "../data/queries";
import type { Workspace } from "../data/workspace";

export function addChecklistItems(
  workspace: Workspace,
  taskId: string,
  texts: readonly string[],
  { now, newId }: Stamp,
): Change[] {
  const firstOrder = nextSortOrder(checklistOf(workspace, taskId));
  return texts.map((text, position) =>
    put("checklistItems", {
      id: newId(),
      taskId,
      text,
      done: false,
      sortOrder: firstOrder + position,
      updatedAt: now,
    }),
  );
}

/** An item that `orderedIds` leaves out, such as one whose delete can still be undone, keeps its place. */
export function reorderChecklist(
  workspace: Workspace,
  taskId: string,
  orderedIds: readonly string[],
  now: number,
): Change[] {
  const items = checklistOf(workspace, taskId);
  const queue = orderedIds.flatMap((id) => items.find((item) => item.id === id) ?? []);
  return items
    .map((item) => (orderedIds.includes(item.id) && queue.shift()) || item)
    .flatMap((item, sortOrder) =>
      item.sortOrder === sortOrder ? [] : put("checklistItems", edited(item, { sortOrder }, now)),
    );
}
