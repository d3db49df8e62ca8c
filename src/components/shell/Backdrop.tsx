import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useCallback, useState } from "react";
import { KeyboardAvoidingView, Platform, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CoverContext } from "@/context/LookContext";
import { usePalette } from "@/hooks/useLook";
import { layout } from "../basics/layout";

interface Props {
  /** An iOS modal is a sheet that already starts below the status bar. */
  isModal?: boolean;
  children: ReactNode;
}

/** The ground of a screen. Each has its own host for dialogs, since the root's draws behind an iOS modal. */
export function Backdrop({ isModal, children }: Props): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const clear = {
    paddingTop: isModal && Platform.OS === "ios" ? 0 : top,
    paddingLeft: left,
    paddingRight: right,
  };
  const [dialogCount, setDialogCount] = useState(0);
  const cover = useCallback(() => {
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, []);

  return (
    // Edge to edge, Android no longer resizes the window for the keyboard. On iOS, each page insets itself.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === "android"} style={layout.fill}>
      <LinearGradient colors={usePalette().page} style={StyleSheet.absoluteFill} />
      <CoverContext value={cover}>
        <Portal.Host>
          <View aria-hidden={dialogCount > 0} style={[layout.fill, clear]}>
            {children}
          </View>
        </Portal.Host>
      </CoverContext>
    </KeyboardAvoidingView>
  );
}
