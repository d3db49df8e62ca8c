import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { layout } from "./layout";

export function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={layout.spread}>
      <AppText variant="small" tone="secondary">
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}
