import { useEffect } from "react";
import { AppState } from "react-native";
import { useAppStore } from "@/context/StoreContext";
import { nextRefresh } from "@/lib/rules/deadlines";

/** Tells the store when time passes, and when the app leaves or returns to the front. */
export function useLifecycle(): void {
  const { state, actions } = useAppStore();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const schedule = (): void => {
      const { visible, now } = state.getState();
      clearTimeout(timer);
      // Counted from the earlier of the two, so a clock that was set back doesn't put the refresh off.
      timer = setTimeout(actions.refreshClock, nextRefresh(visible, Math.min(now, Date.now())) - Date.now());
    };
    schedule();
    const unsubscribe = state.subscribe(schedule);
    const subscription = AppState.addEventListener("change", (status) =>
      actions.setInFront(status === "active"),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
      subscription.remove();
    };
  }, [state, actions]);
}
