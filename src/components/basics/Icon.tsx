import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { usePalette } from "@/hooks/useLook";
import type { Tone } from "@/theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds it carries the name. */
export function Icon({ name, size = 20, tone = "accent" }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
