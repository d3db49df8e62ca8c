import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GRADIENTS } from "@/theme/tokens";

interface Props {
  name: keyof typeof GRADIENTS;
  radius: number;
  diagonal?: boolean;
}

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Paints the whole of its parent. */
export function GradientFill({ name, radius, diagonal }: Props): ReactNode {
  return (
    <LinearGradient
      colors={GRADIENTS[name]}
      {...(diagonal && DIAGONAL)}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
