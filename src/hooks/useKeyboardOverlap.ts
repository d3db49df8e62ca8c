import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

/** How much of the screen the keyboard covers. On Android that is none, since the whole screen makes room. */
export function useKeyboardOverlap(): number {
  const [overlap, setOverlap] = useState(() =>
    Platform.OS === "ios" ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardWillShow", (event) => setOverlap(event.endCoordinates.height)),
      Keyboard.addListener("keyboardWillHide", () => setOverlap(0)),
      Keyboard.addListener("keyboardDidHide", () => setOverlap(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return overlap;
}
