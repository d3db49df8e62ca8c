import { StyleSheet } from "react-native";
import { SPACE } from "@/theme/tokens";

const wrap = { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.sm } as const;

/** The few arrangements that nearly every component needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centered: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  /** A row whose items drop to the next line when long or large text needs the room. */
  wrap,
  spread: { ...wrap, justifyContent: "space-between" },
  /** The item of a `wrap` row that takes the spare width. */
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: "45%", minWidth: 0 },
  stack: { gap: SPACE.sm },
  section: { gap: SPACE.md },
  untouchable: { pointerEvents: "none" },
});
