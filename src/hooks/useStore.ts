import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAppStore } from "@/context/StoreContext";
import type { Workspace } from "@/lib/data/workspace";
import type { DateFormat } from "@/lib/dates/date-format";
import type { Actions } from "@/store";
import type { AppState } from "@/store/state";

/** Redraws when the selected value, or any of its own fields, changes. */
export function useAppState<Value>(select: (state: AppState) => Value): Value {
  return useStore(useAppStore().state, useShallow(select));
}

/** For a part that shows a few records. */
export function useRecords<Value>(select: (workspace: Workspace) => Value): Value {
  return useAppState((state) => select(state.visible));
}

/** For a view that is worked out from many records. It redraws on every change. */
export function useWorkspace(): Workspace {
  return useAppState((state) => state.visible);
}

export function useActions(): Actions {
  return useAppStore().actions;
}

export function useDateFormat(): DateFormat {
  return useStore(useAppStore().state, (state) => state.format);
}

export function useNow(): number {
  return useAppState((state) => state.now);
}
