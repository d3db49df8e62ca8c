import type { ReactNode } from "react";
import { useElapsed } from "@/hooks/useElapsed";
import { formatStopwatch } from "@/lib/dates/durations";
import { AppText } from "../basics/AppText";

interface Props {
  startedAt: number;
  variant: "digits" | "largeDigits";
}

/** The only part of the app that redraws each second. */
export function Stopwatch({ startedAt, variant }: Props): ReactNode {
  return (
    <AppText role="timer" variant={variant} maxFontSizeMultiplier={1.4}>
      {formatStopwatch(useElapsed(startedAt))}
    </AppText>
  );
}
