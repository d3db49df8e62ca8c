import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { layout } from "../basics/layout";

interface Props {
  label: string;
  error?: string;
  /** A quiet remark at the end of the label's line, such as a count. */
  aside?: string;
  children: ReactNode;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" aria-live="polite" variant="small" tone="danger">
      {message}
    </AppText>
  ) : null;
}

export function Field({ label, error, aside, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <View style={layout.spread}>
        <AppText variant="label">{label}</AppText>
        {aside !== undefined && (
          <AppText variant="caption" tone="secondary">
            {aside}
          </AppText>
        )}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}

/** Two fields side by side. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <View style={styles.pair}>
      <View style={layout.fill}>{first}</View>
      <View style={layout.fill}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm - 2 },

  pair: { flexDirection: "row", gap: SPACE.md },
});
