import type { ReactNode } from "react";
import { View } from "react-native";
import { usePalette } from "@/hooks/useLook";
import { useActions, useRecords } from "@/hooks/useStore";
import { entriesWithSubtasks, runningEntry, totalMinutes } from "@/lib/data/queries";
import { formatDuration, formatStopwatch } from "@/lib/dates/durations";
import type { Task } from "@/lib/records";
import { joinDetails } from "@/lib/text";
import { AppText } from "../basics/AppText";
import { Button } from "../basics/Button";
import { Card } from "../basics/Card";
import { Details } from "../basics/Details";
import { layout } from "../basics/layout";
import { ProgressBar } from "../basics/ProgressBar";
import { Stopwatch } from "./Stopwatch";

function AgainstEstimate({ logged, estimate }: { logged: number; estimate: number }): ReactNode {
  const { chartBar, high } = usePalette();
  const isOver = logged > estimate;
  return (
    <>
      <ProgressBar
        label="Estimate used"
        percent={Math.min(100, Math.round((logged * 100) / estimate))}
        color={isOver ? high : chartBar}
      />
      <Details
        text={joinDetails(
          `${formatDuration(logged)} of ${formatDuration(estimate)} estimated`,
          isOver && `${formatDuration(logged - estimate)} over`,
        )}
      />
    </>
  );
}

export function TimerCard({ task }: { task: Task }): ReactNode {
  const { startTimer, stopTimer } = useActions();
  const running = useRecords(runningEntry);
  const logged = useRecords((workspace) => totalMinutes(entriesWithSubtasks(workspace, task)));
  return (
    <Card padded style={layout.stack}>
      {running?.taskId === task.id ? (
        <View style={layout.spread}>
          <Stopwatch startedAt={running.startedAt} variant="largeDigits" />
          <Button icon="stop" label="Stop timer" onPress={stopTimer} />
        </View>
      ) : (
        <View style={layout.spread}>
          <AppText aria-hidden variant="largeDigits" tone="secondary" maxFontSizeMultiplier={1.4}>
            {formatStopwatch(0)}
          </AppText>
          <Button icon="play" label="Start timer" onPress={() => startTimer(task.id)} />
        </View>
      )}
      {task.estimateMinutes ? (
        <AgainstEstimate logged={logged} estimate={task.estimateMinutes} />
      ) : (
        <Details text={`${formatDuration(logged)} logged`} />
      )}
    </Card>
  );
}
