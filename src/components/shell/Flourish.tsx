import { type ReactNode, useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsMotionReduced } from "@/hooks/useLook";
import { useActions } from "@/hooks/useStore";
import { PROJECT_COLORS } from "@/lib/records";
import { RADIUS, SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Dot } from "../basics/Dot";
import { GradientFill } from "../basics/GradientFill";
import { Icon } from "../basics/Icon";
import { layout } from "../basics/layout";

const MESSAGE = "Every task is done";
const DURATION_MS = 1400;
const SPARKS = [...Object.values(PROJECT_COLORS), ...Object.values(PROJECT_COLORS)];

/** Plays once when a project reaches 100%. With reduced motion it only fades. */
export function Flourish(): ReactNode {
  const { endCelebration } = useActions();
  const sparks = useIsMotionReduced() ? [] : SPARKS;
  const [time] = useState(() => new Animated.Value(0));
  useAnnouncement(MESSAGE);

  useEffect(() => {
    const animation = Animated.timing(time, { toValue: 1, duration: DURATION_MS, useNativeDriver: true });
    animation.start(() => endCelebration());
    return () => animation.stop();
  }, [time, endCelebration]);

  const opacity = time.interpolate({ inputRange: [0, 0.03, 0.9, 1], outputRange: [0, 1, 1, 0] });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, layout.centered, layout.untouchable, { opacity }]}>
      {sparks.map((color, index) => {
        const translateY = time.interpolate({ inputRange: [0, 1], outputRange: [40, index % 2 ? 130 : 170] });
        const transform = [{ rotate: `${(index * 360) / sparks.length}deg` }, { translateY }];
        return (
          <Animated.View key={index} style={[styles.spark, { transform }]}>
            <Dot color={color} />
          </Animated.View>
        );
      })}
      <View aria-live="polite" style={styles.banner}>
        <GradientFill name="header" radius={RADIUS.header} diagonal />
        <Icon name="sparkles" tone="onFill" />
        <AppText variant="heading" tone="onFill" style={layout.shrink}>
          {MESSAGE}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  spark: { position: "absolute" },
  banner: { ...layout.row, padding: SPACE.lg, maxWidth: "90%" },
});
