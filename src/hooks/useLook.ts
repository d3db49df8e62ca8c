import { use } from "react";
import { useWindowDimensions } from "react-native";
import { useTheme } from "react-native-paper";
import { PaletteContext } from "@/context/LookContext";
import { PAINTS, type Paints } from "@/theme/paints";
import { COLUMN_WIDTH, type Palette, SPACE } from "@/theme/tokens";

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function usePaints(): Paints {
  return PAINTS[usePalette().isDark ? "dark" : "light"];
}

export function useIsMotionReduced(): boolean {
  return useTheme().animation.scale === 0;
}

/** The space on each side of the centred column. */
export function useGutter(): number {
  return Math.max(SPACE.lg, (useWindowDimensions().width - COLUMN_WIDTH) / 2);
}
