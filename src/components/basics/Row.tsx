import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, type Tone } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Details } from "./Details";
import { layout } from "./layout";
import { Tappable, type TappableProps } from "./Tappable";

export interface RowProps extends TappableProps {
  title: string;
  tone?: Tone;
  /** For a title that has no screen of its own to be read on. */
  showsWholeTitle?: boolean;
  details?: string;
  /** A project's colour, shown before the details. */
  detailsColor?: string;
  leading?: ReactNode;
  /** A control of its own, such as a tick, that stands before the tappable part. */
  control?: ReactNode;
}

/** Its children sit at the end of the row. */
export function Row({
  title,
  tone,
  showsWholeTitle,
  details,
  detailsColor,
  leading,
  control,
  children,
  style,
  ...rest
}: RowProps): ReactNode {
  const row = (
    <Tappable style={[styles.row, control ? styles.afterControl : style]} {...rest}>
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="strong" tone={tone} numberOfLines={showsWholeTitle ? undefined : 3}>
            {title}
          </AppText>
          {details ? <Details text={details} color={detailsColor} /> : null}
        </View>
        {children}
      </View>
    </Tappable>
  );
  return control ? (
    <View style={[styles.withControl, style]}>
      {control}
      {row}
    </View>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  withControl: { flexDirection: "row", alignItems: "center", paddingLeft: SPACE.xs + 2 },
  afterControl: { flex: 1, paddingLeft: 2 },
  content: { ...layout.wrap, flex: 1, rowGap: SPACE.xs },
  texts: { ...layout.lead, gap: 2 },
});
