import { type ReactNode, use, useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Dialog as PaperDialog, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CoverContext } from "@/context/LookContext";
import { useKeyboardOverlap } from "@/hooks/useKeyboardOverlap";
import { usePalette } from "@/hooks/useLook";
import { RADIUS, SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { TextButton, type TextButtonProps } from "../basics/TextButton";

interface Props {
  title: string;
  message?: string;
  /** Without it, the dialog can't be dismissed. */
  onDismiss?: () => void;
  dismissLabel?: string;
  actions?: readonly TextButtonProps[];
  /** It holds a text field: the keyboard stays, and a stray tap outside doesn't lose what was typed. */
  hasInput?: boolean;
  /** Runs from edge to edge and does its own scrolling. */
  list?: ReactNode;
  children?: ReactNode;
}

const [NARROWEST, WIDEST] = [324, 420];
const MARGINS = 64;

export function Dialog({
  title,
  message,
  onDismiss,
  dismissLabel = "Cancel",
  actions = [],
  hasInput,
  list,
  children,
}: Props): ReactNode {
  const cover = use(CoverContext);
  const { width: screenWidth, height: screenHeight } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardOverlap();
  // On iOS, Paper's surface has an inner layer that doesn't shrink, so the body needs a limit of its own.
  const maxHeight = screenHeight - top - bottom - keyboard - MARGINS;
  const width = Math.min(Math.max(screenWidth - 2 * SPACE.xxl, NARROWEST), WIDEST, screenWidth - SPACE.sm);
  const placed = { width, marginBottom: keyboard + SPACE.lg, borderColor: usePalette().border };

  useEffect(() => {
    if (!hasInput) Keyboard.dismiss();
    return cover?.();
  }, [cover, hasInput]);

  return (
    <Portal>
      <PaperDialog
        visible
        dismissable={Boolean(onDismiss) && !hasInput}
        dismissableBackButton={Boolean(onDismiss)}
        onDismiss={onDismiss}
        style={[styles.dialog, placed]}
      >
        <View role="dialog" aria-modal aria-label={title} style={[styles.body, { maxHeight }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={list ? styles.aboveList : undefined}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message ? (
              <AppText variant="small" tone="secondary">
                {message}
              </AppText>
            ) : null}
            {children}
          </ScrollView>
          {list}
          <View style={styles.actions}>
            {onDismiss && (
              <TextButton
                label={dismissLabel}
                tone={actions.length > 0 ? "secondary" : "accent"}
                onPress={onDismiss}
              />
            )}
            {actions.map((action) => (
              <TextButton key={action.label} {...action} />
            ))}
          </View>
        </View>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    flexShrink: 1,
    marginHorizontal: 0,
    marginTop: SPACE.lg,
    borderRadius: RADIUS.header,
    borderWidth: 1,
  },
  body: { flexShrink: 1, marginTop: SPACE.xl },
  aboveList: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.sm },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.md,
    paddingTop: SPACE.xs,
  },
});
