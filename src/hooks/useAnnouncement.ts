import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** iOS has no live regions, so VoiceOver is told directly. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
