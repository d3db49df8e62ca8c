import { DefaultTheme, type Theme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { FONTS, type Palette } from "./tokens";

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    // Each weight is a family of its own, and Android drops a family that lacks the weight asked for.
    fonts: configureFonts({ config: { fontFamily: FONTS.semibold, fontWeight: "400", letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.accent,
      onPrimary: palette.tabBar,
      primaryContainer: palette.selected,
      surface: palette.card,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondary,
      outline: palette.border,
      error: palette.danger,
      backdrop: palette.backdrop,
      inverseSurface: palette.toast,
      inverseOnSurface: palette.toastText,
      inversePrimary: palette.toastAction,
      elevation: { ...base.colors.elevation, level3: palette.card },
    },
  };
}

export function navigationTheme(palette: Palette): Theme {
  return {
    fonts: DefaultTheme.fonts,
    dark: palette.isDark,
    colors: {
      primary: palette.accent,
      background: palette.page[0],
      card: palette.tabBar,
      text: palette.text,
      border: palette.border,
      notification: palette.danger,
    },
  };
}
