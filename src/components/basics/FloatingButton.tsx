import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useGutter } from "@/hooks/useLook";
import { useShownToasts } from "@/hooks/useShownToasts";
import { RADIUS, SPACE } from "@/theme/tokens";
import { GradientFill } from "./GradientFill";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

const ROOM_PER_TOAST = 68;

export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const place = { right: useGutter(), bottom: SPACE.lg + useShownToasts().length * ROOM_PER_TOAST };
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, place]}>
      <GradientFill name="floating" radius={RADIUS.card} diagonal />
      <Icon name="add" size={28} tone="onFill" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", width: 56, height: 56, alignItems: "center", borderRadius: RADIUS.card },
});
