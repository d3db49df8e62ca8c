import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useGo } from "@/hooks/useGo";
import { useKeyboardOverlap } from "@/hooks/useKeyboardOverlap";
import { useGutter, usePalette } from "@/hooks/useLook";
import { useShownToasts } from "@/hooks/useShownToasts";
import { useActions } from "@/hooks/useStore";
import { RECORD_ROUTES } from "@/lib/routes";
import type { Toast } from "@/store/state";
import { RADIUS, SPACE, TAB_BAR_HEIGHT, TOUCH_TARGET } from "@/theme/tokens";
import { AppText } from "../basics/AppText";

interface Props {
  hasTabBar: boolean;
  /** False in an editor, which a link would leave behind. */
  offersLinks: boolean;
}

export function Toasts({ hasTabBar, offersLinks }: Props): ReactNode {
  const toasts = useShownToasts();
  const { dismissToast } = useActions();
  const go = useGo();
  const { toastText } = usePalette();
  const bars = useSafeAreaInsets().bottom + (hasTabBar ? TAB_BAR_HEIGHT : 0);
  const place = { bottom: Math.max(bars, useKeyboardOverlap()) + SPACE.sm, paddingHorizontal: useGutter() };
  useAnnouncement(toasts.at(-1)?.message);

  function buttonOf({ action, link }: Toast): { label: string; onPress: () => void } | undefined {
    if (action) return { label: action.label, onPress: action.run };
    if (link && offersLinks)
      return { label: "Open", onPress: () => go.to(RECORD_ROUTES[link.type], { id: link.id }) };
  }

  return (
    <View style={[styles.stack, place]}>
      {toasts.map((toast) => {
        const button = buttonOf(toast);
        return (
          <Snackbar
            key={toast.id}
            visible
            role="alert"
            // The store keeps the time, so that a toast outlives the screen that it began on.
            duration={Infinity}
            onDismiss={() => dismissToast(toast.id)}
            action={button && { ...button, contentStyle: styles.button }}
            wrapperStyle={styles.slot}
            style={styles.toast}
          >
            <AppText variant="label" style={{ color: toastText }}>
              {toast.message}
            </AppText>
          </Snackbar>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: "absolute", left: 0, right: 0, gap: SPACE.sm, pointerEvents: "box-none" },
  slot: { position: "relative", paddingBottom: 0, paddingHorizontal: 0 },
  toast: { margin: 0, borderRadius: RADIUS.control },
  button: { minHeight: TOUCH_TARGET },
});
