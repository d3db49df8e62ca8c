import * as ExpoHaptics from "expo-haptics";
import { Platform } from "react-native";
import type { Haptics } from "../device";

/** Android's own haptics need no VIBRATE permission. A phone that can't play one just stays still. */
function play(onAndroid: ExpoHaptics.AndroidHaptics, onIos: () => Promise<void>): void {
  (Platform.OS === "android" ? ExpoHaptics.performAndroidHapticsAsync(onAndroid) : onIos()).catch(
    () => undefined,
  );
}

export const phoneHaptics: Haptics = {
  tick: () =>
    play(ExpoHaptics.AndroidHaptics.Context_Click, () =>
      ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
    ),
  celebrate: () =>
    play(ExpoHaptics.AndroidHaptics.Confirm, () =>
      ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
    ),
};
