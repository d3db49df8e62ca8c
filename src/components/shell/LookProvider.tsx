import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ComponentProps, type PropsWithChildren, type ReactNode, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { PaletteContext } from "@/context/LookContext";
import { useRecords } from "@/hooks/useStore";
import { useSystemReducedMotion } from "@/hooks/useSystemReducedMotion";
import { paperTheme } from "@/theme/library-themes";
import { PALETTES } from "@/theme/tokens";

/** Paper gives its icons the role of an image and no name. The buttons around them have the names. */
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons
      aria-hidden
      name={name as keyof typeof MaterialCommunityIcons.glyphMap}
      size={size}
      color={color}
    />
  ),
};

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
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </PaletteContext>
  );
}
