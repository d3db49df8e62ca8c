import { type ReactNode, useEffect, useRef, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { useIsMotionReduced, usePalette } from "@/hooks/useLook";
import { ON_FILL, RADIUS } from "@/theme/tokens";

interface Props {
  label: string;
  percent: number;
  /** Without one, the bar is drawn for a gradient header. */
  color?: string;
}

const GLIDE_MS = 300;

export function ProgressBar({ label, percent, color }: Props): ReactNode {
  const { well } = usePalette();
  const duration = useIsMotionReduced() ? 0 : GLIDE_MS;
  const [position] = useState(() => new Animated.Value(percent));
  const target = useRef(percent);

  useEffect(() => {
    if (target.current === percent) return;
    target.current = percent;
    Animated.timing(position, { toValue: percent, duration, useNativeDriver: false }).start();
  }, [percent, position, duration]);

  const width = position.interpolate({ inputRange: [0, 100], outputRange: ["0%", "100%"] });
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: color ? well : ON_FILL.shade }]}
    >
      <Animated.View style={[styles.bar, { width, backgroundColor: color ?? ON_FILL.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill },
});
