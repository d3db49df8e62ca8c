import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { layout } from "./layout";
import { ProgressBar } from "./ProgressBar";

interface Props {
  label: string;
  percent: number;
  /** Stands before the percentage. */
  children: ReactNode;
}

export function HeaderProgress({ label, percent, children }: Props): ReactNode {
  return (
    <>
      <View style={layout.row}>
        <View style={[layout.wrap, layout.fill]}>{children}</View>
        <AppText variant="title" tone="onFill">
          {percent}%
        </AppText>
      </View>
      <ProgressBar label={label} percent={percent} />
    </>
  );
}
