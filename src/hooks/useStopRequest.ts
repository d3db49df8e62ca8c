import { useEffect } from "react";
import { useAppStore } from "@/context/StoreContext";
import { useGo } from "./useGo";

/** Opens the entry editor when a timer can't be stopped without its real times. */
export function useStopRequest(): void {
  const { state } = useAppStore();
  const go = useGo();
  useEffect(
    () =>
      state.subscribe(({ stopRequest }, before) => {
        if (stopRequest && stopRequest !== before.stopRequest)
          go.to("EntryEditor", { id: stopRequest.entryId });
      }),
    [state, go],
  );
}
