import { useMemo, useState } from "react";
import type { DayRange } from "@/lib/dates/ranges";

const CUSTOM = "Custom";

export interface RangeChoice {
  names: string[];
  name: string;
  range: DayRange;
  isCustom: boolean;
  choose: (name: string) => void;
  setCustom: (range: DayRange) => void;
}

/** A chosen preset is remembered by name, so it moves on at midnight. The first one is the default. */
export function useRangeChoice(
  presets: Record<string, DayRange>,
  initial: DayRange | null = null,
): RangeChoice {
  const [custom, setCustom] = useState(() => initial ?? (Object.values(presets)[0] as DayRange));
  const [name, setName] = useState(
    () =>
      Object.entries(presets).find(([, { from, to }]) => from === custom.from && to === custom.to)?.[0] ??
      CUSTOM,
  );
  const { from, to } = presets[name] ?? custom;
  const range = useMemo(() => ({ from, to }), [from, to]);
  return {
    names: [...Object.keys(presets), CUSTOM],
    name,
    range,
    isCustom: name === CUSTOM,
    choose: setName,
    setCustom,
  };
}
