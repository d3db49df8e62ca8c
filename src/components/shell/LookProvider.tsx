import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { PaletteContext } from "@/context/LookContext";
import { useRecords } from "@/hooks/useStore";
import { useSystemReducedMotion } from "@/hooks/useSystemReducedMotion";
import { paperTheme } from "@/theme/library-themes";
import { PALETTES } from "@/theme/tokens";

export function LookProvider({ children }: PropsWithChildren): ReactNode {
  const chosen = useRecords((workspace) => workspace.settings.theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const palette = PALETTES[chosen === "system" ? system : chosen];
  // Paper follows reduced motion by itself only when it is given no theme.
  const scale = useSystemReducedMotion() ? 0 : 1;
  const theme = useMemo(() => ({ ...paperTheme(palette), animation: { scale } }), [palette, scale]);

  useEffect(() => void setBackgroundColorAsync(palette.page[0]), [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? "light" : "dark"} />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </PaletteContext>
  );
}
