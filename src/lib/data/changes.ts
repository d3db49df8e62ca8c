import { groupBy } from "../collections";
import { LATEST_TIME } from "../dates/days";
import type { Records, RecordType, Settings } from "../records";
import type { Table } from "./table";
import type { Workspace } from "./workspace";

interface RecordChange {
  type: RecordType;
  id: string;
  /** Absent for a delete. */
  record?: Records[RecordType];
}

/** What every rule returns and one transaction applies. */
export type Change = RecordChange | { type: "settings"; record: Settings };

/** What a rule needs from the outside world to make records. */
export interface Stamp {
  now: number;
  newId: () => string;
}

export function put<Type extends RecordType>(type: Type, record: Records[Type]): Change {
  return { type, id: record.id, record };
}

export function remove(type: RecordType, id: string): Change {
  return { type, id };
}

/** A user's edit. It always counts as newer than what it replaces, even on a clock that was set back. */
export function edited<Row extends { updatedAt: number }>(
  row: Row,
  patch: Partial<NoInfer<Row>>,
  now: number,
): Row {
  return { ...row, ...patch, updatedAt: Math.min(Math.max(now, row.updatedAt + 1), LATEST_TIME) };
}

export function applyChanges(workspace: Workspace, changes: readonly Change[]): Workspace {
  let next = workspace;
  const recordChanges: RecordChange[] = [];
  for (const change of changes) {
    if (change.type === "settings") next = { ...next, settings: change.record };
    else recordChanges.push(change);
  }
  groupBy(recordChanges, (change) => change.type).forEach((group, type) => {
    const table = next[type] as Table<Records[RecordType]>;
    next = { ...next, [type]: table.edit(new Map(group.map(({ id, record }) => [id, record]))) };
  });
  return next;
}
