import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { FONTS } from "./tokens";

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [FONTS.regular]: require("../../assets/fonts/Inter-Regular.ttf"),
    [FONTS.semibold]: require("../../assets/fonts/Inter-SemiBold.ttf"),
    [FONTS.heavy]: require("../../assets/fonts/Inter-ExtraBold.ttf"),
    [FONTS.mono]: require("../../assets/fonts/SpaceMono-Bold.ttf"),
  });
}
