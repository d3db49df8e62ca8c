import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useActions, useAppState } from "./useStore";

/** Following a new time zone takes a restart, so it waits for the tabs, where no editor can be open. */
export function useTimeZoneWatch(): void {
  const { followTimeZone } = useActions();
  const isFocused = useIsFocused();
  const isInFront = useAppState((state) => state.isInFront);
  useEffect(() => {
    if (isFocused && isInFront) void followTimeZone();
  }, [isFocused, isInFront, followTimeZone]);
}
