export type Gradient = readonly [string, string, ...string[]];

export const ON_FILL = {
  text: "#FFFFFF",
  /** Darkens a gradient, which can only add contrast under white. */
  shade: "rgba(0, 0, 0, 0.2)",
  /** Text on a white button. */
  ink: "#1A1A2E",
} as const;

export const GRADIENTS = {
  header: ["#8655F6", "#E2187C", "#C55405"],
  violet: ["#8655F6", "#A044F6"],
  pink: ["#E2187C", "#C55405"],
  amber: ["#C55405", "#997003"],
  floating: ["#8655F6", "#E2187C"],
} as const satisfies Record<string, Gradient>;

const DARK = {
  isDark: true,
  page: ["#1A1A2E", "#16213E", "#0F172A"] as Gradient,
  card: "#222750",
  border: "rgba(139, 92, 246, 0.3)",
  tabBar: "#1A1A2E",
  well: "rgba(255, 255, 255, 0.07)",
  selected: "rgba(139, 92, 246, 0.3)",
  backdrop: "rgba(5, 6, 18, 0.7)",
  toast: "#F1F0FE",
  toastText: "#1A1A2E",
  toastAction: "#6D35E8",
  chartBar: "#8B5CF6",
  chartLine: "#EE5AA3",
  text: "#FFFFFF",
  secondary: "#9CA3AF",
  accent: "#A07AF8",
  danger: "#F26262",
  high: "#F97316",
  medium: "#FBBF24",
  done: "#10B981",
  onFill: ON_FILL.text as string,
};

export type Palette = typeof DARK;

const LIGHT: Palette = {
  isDark: false,
  page: ["#FAF8FF", "#F1F0FE", "#EEF2FF"],
  card: "#FFFFFF",
  border: "rgba(139, 92, 246, 0.25)",
  tabBar: "#FFFFFF",
  well: "rgba(26, 26, 46, 0.06)",
  selected: "#E4D9FD",
  backdrop: "rgba(26, 26, 46, 0.5)",
  toast: "#222750",
  toastText: "#FFFFFF",
  toastAction: "#C4A9FB",
  chartBar: "#8B5CF6",
  chartLine: "#E2187C",
  text: "#1A1A2E",
  secondary: "#4B5563",
  accent: "#7D48F5",
  danger: "#DB1313",
  high: "#B84E05",
  medium: "#8E6703",
  done: "#0B7E58",
  onFill: ON_FILL.text,
};

export const PALETTES = { light: LIGHT, dark: DARK };

/** The colours that text and icons may take. */
export const TONES = ["text", "secondary", "accent", "danger", "high", "medium", "done", "onFill"] as const;
export type Tone = (typeof TONES)[number];

export const PRIORITY_TONES = {
  none: "secondary",
  low: "accent",
  medium: "medium",
  high: "high",
  urgent: "danger",
} as const;

export const RADIUS = { control: 12, card: 16, header: 20, pill: 999 } as const;
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 640;
export const TAB_BAR_HEIGHT = 64;

export const FONTS = {
  regular: "Inter-Regular",
  semibold: "Inter-SemiBold",
  heavy: "Inter-ExtraBold",
  mono: "SpaceMono-Bold",
} as const;

export const TYPE = {
  display: { fontFamily: FONTS.heavy, fontSize: 28 },
  title: { fontFamily: FONTS.heavy, fontSize: 20 },
  heading: { fontFamily: FONTS.heavy, fontSize: 18 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 16 },
  label: { fontFamily: FONTS.semibold, fontSize: 14 },
  small: { fontFamily: FONTS.regular, fontSize: 14 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12 },
  caption: { fontFamily: FONTS.regular, fontSize: 12 },
  digits: { fontFamily: FONTS.mono, fontSize: 20 },
  largeDigits: { fontFamily: FONTS.mono, fontSize: 36 },
} as const;
