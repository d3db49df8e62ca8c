import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useGutter, usePalette } from "@/hooks/useLook";
import { useActions, useAppState } from "@/hooks/useStore";
import { SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Card } from "../basics/Card";
import { layout } from "../basics/layout";
import { TextButton } from "../basics/TextButton";

export function NotSavedNotice(): ReactNode {
  const { retrySave, exportData } = useActions();
  const placed = { marginHorizontal: useGutter(), borderColor: usePalette().danger };
  if (!useAppState((state) => state.isSaveFailing)) return null;
  return (
    <Card style={[styles.notice, placed]}>
      <View style={layout.lead}>
        <AppText variant="label" tone="danger">
          Not saved
        </AppText>
        <AppText variant="caption" tone="secondary">
          Keep the app open, and free some space or export.
        </AppText>
      </View>
      <TextButton label="Export" onPress={exportData} />
      <TextButton label="Retry" onPress={retrySave} />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...layout.wrap,
    marginTop: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
});
