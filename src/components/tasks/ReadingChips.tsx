import type { ReactNode } from "react";
import { View } from "react-native";
import { useDateFormat } from "@/hooks/useStore";
import type { Reading } from "@/lib/capture/task-line";
import type { DateFormat } from "@/lib/dates/date-format";
import { formatDuration } from "@/lib/dates/durations";
import { LABELS } from "@/lib/labels";
import { PRIORITY_TONES, type Tone } from "@/theme/tokens";
import { Badge } from "../basics/Badge";
import { layout } from "../basics/layout";
import { Tappable } from "../basics/Tappable";

interface Props {
  readings: readonly Reading[];
  onKeepAsText: (source: string) => void;
}

function lookOf(reading: Reading, format: DateFormat): [label: string, tone: Tone] {
  switch (reading.kind) {
    case "due":
      return [format.due(reading, "exact") ?? reading.source, "accent"];
    case "priority":
      return [LABELS[reading.priority], PRIORITY_TONES[reading.priority]];
    case "estimate":
      return [formatDuration(reading.estimateMinutes), "secondary"];
    case "tag":
      return [`#${reading.tag}`, "secondary"];
  }
}

export function ReadingChips({ readings, onKeepAsText }: Props): ReactNode {
  const format = useDateFormat();
  const bySource = new Map(readings.map((reading) => [reading.source, reading]));
  return (
    <View style={layout.wrap}>
      {Array.from(bySource, ([source, reading]) => {
        const [label, tone] = lookOf(reading, format);
        return (
          <Tappable
            key={source}
            aria-label={`${label}, keep as title text`}
            onPress={() => onKeepAsText(source)}
            style={layout.shrink}
          >
            <Badge label={`${label} ×`} tone={tone} />
          </Tappable>
        );
      })}
    </View>
  );
}
