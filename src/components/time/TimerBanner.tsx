import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useGo } from "@/hooks/useGo";
import { useActions, useNow, useWorkspace } from "@/hooks/useStore";
import { runningEntry } from "@/lib/data/queries";
import { entryTitle } from "@/lib/rules/time-entries";
import { joinDetails } from "@/lib/text";
import { resumableTask } from "@/lib/views/dashboard";
import { SPACE } from "@/theme/tokens";
import { Button } from "../basics/Button";
import { Card } from "../basics/Card";
import { Icon } from "../basics/Icon";
import { Row } from "../basics/Row";
import { Stopwatch } from "./Stopwatch";

export function TimerBanner(): ReactNode {
  const go = useGo();
  const { startTimer, stopTimer } = useActions();
  const workspace = useWorkspace();
  const now = useNow();

  const entry = runningEntry(workspace);
  if (entry) {
    const open = (): void =>
      entry.taskId ? go.to("Task", { id: entry.taskId }) : go.to("EntryEditor", { id: entry.id });
    return (
      <Card style={styles.banner}>
        <Row
          title={entryTitle(workspace, entry)}
          details={workspace.projects.get(entry.projectId)?.name}
          leading={<Icon name="timer" tone="done" />}
          onPress={open}
          style={styles.row}
        >
          <Stopwatch startedAt={entry.startedAt} variant="digits" />
        </Row>
        <Button look="square" icon="stop" label="Stop timer" onPress={stopTimer} />
      </Card>
    );
  }

  const task = resumableTask(workspace, now);
  if (!task) return null;
  const details = joinDetails("Last timed", workspace.projects.get(task.projectId)?.name);
  return (
    <Card style={styles.banner}>
      <Row
        title={task.title}
        details={details}
        leading={<Icon name="timer" tone="secondary" />}
        onPress={() => go.to("Task", { id: task.id })}
        style={styles.row}
      />
      <Button look="square" icon="play" label="Resume timer" onPress={() => startTimer(task.id)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACE.md,
    paddingTop: SPACE.sm - 2,
    paddingBottom: SPACE.sm - 2,
  },
  row: { flex: 1, paddingRight: SPACE.md },
});
