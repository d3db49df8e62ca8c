import type { ReactNode } from "react";
import { useDateFormat, useNow, useWorkspace } from "@/hooks/useStore";
import { formatDuration } from "@/lib/dates/durations";
import { entryTitle, findOverlap, minutesOf } from "@/lib/rules/time-entries";
import { quote } from "@/lib/text";
import { AppText } from "../basics/AppText";
import { Card } from "../basics/Card";
import { Fact } from "../basics/Fact";

interface Props {
  id?: string;
  startedAt: number;
  endedAt: number | null;
}

export function EntrySummary(span: Props): ReactNode {
  const workspace = useWorkspace();
  const format = useDateFormat();
  const now = useNow();
  if (span.endedAt !== null && span.endedAt <= span.startedAt) return null;
  const other = findOverlap(workspace, span, now);
  return (
    <Card padded aria-live="polite">
      <Fact
        label="Length"
        value={span.endedAt === null ? "Still running" : formatDuration(minutesOf(span))}
      />
      {other && (
        <AppText variant="small" tone="medium">
          This overlaps {quote(entryTitle(workspace, other))},{" "}
          {format.timeSpan(other.startedAt, other.endedAt ?? now)}. You can still save it.
        </AppText>
      )}
    </Card>
  );
}
