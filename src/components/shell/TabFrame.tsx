import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { screensEnabled } from "react-native-screens";
import { ScreenStore, useIsOnTop } from "@/context/ScreenStore";
import { layout } from "../basics/layout";

/** Tabs are transparent over one gradient, so those out of use are hidden, unless native screens detach them. */
export function TabFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={useIsOnTop() || screensEnabled() ? layout.fill : styles.hidden}>
      <ScreenStore>{children}</ScreenStore>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
});
