import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useActions, useAppState } from "@/hooks/useStore";

/** Following a new time zone takes a restart, so this sits in the tabs, where no editor can be open. */
export function TimeZoneWatch(): null {
  const { followTimeZone } = useActions();
  const isFocused = useIsFocused();
  const isInFront = useAppState((state) => state.isInFront);
  useEffect(() => {
    if (isFocused && isInFront) void followTimeZone();
  }, [isFocused, isInFront, followTimeZone]);
  return null;
}
