import type { ReactNode } from "react";
import { useGo } from "@/hooks/useGo";
import { useDateFormat, useRecords } from "@/hooks/useStore";
import { entriesWithSubtasks } from "@/lib/data/queries";
import { dayOf } from "@/lib/dates/days";
import { formatDuration } from "@/lib/dates/durations";
import type { Task, TimeEntry } from "@/lib/records";
import { joinDetails } from "@/lib/text";
import { AppText } from "../basics/AppText";
import { Hint } from "../basics/Hint";
import { PagedCard } from "../basics/PagedCard";
import { Row } from "../basics/Row";
import { Section } from "../basics/Section";

function EntryRow({ entry, shownTaskId }: { entry: TimeEntry; shownTaskId: string }): ReactNode {
  const { id, taskId, startedAt, endedAt, minutes, note } = entry;
  const go = useGo();
  const format = useDateFormat();
  const subtask = useRecords((workspace) => taskId !== shownTaskId && workspace.tasks.get(taskId)?.title);
  const span = endedAt === null ? `Since ${format.time(startedAt)}` : format.timeSpan(startedAt, endedAt);
  return (
    <Row
      title={format.nearDay(dayOf(startedAt), "withWeekday")}
      details={joinDetails(span, subtask, note)}
      onPress={() => go.to("EntryEditor", { id })}
    >
      <AppText variant="strong" tone={endedAt === null ? "done" : "text"}>
        {endedAt === null ? "Running" : formatDuration(minutes)}
      </AppText>
    </Row>
  );
}

export function TaskEntries({ task }: { task: Task }): ReactNode {
  const go = useGo();
  const entries = useRecords((workspace) =>
    entriesWithSubtasks(workspace, task).sort((a, b) => b.startedAt - a.startedAt),
  );
  const add = (): void => go.to("EntryEditor", { projectId: task.projectId, taskId: task.id });
  return (
    <Section icon="time" title="Time" action={{ label: "Add", name: "Add time entry", onPress: add }}>
      {entries.length > 0 ? (
        <PagedCard items={entries} firstPage={10}>
          {(shown) => shown.map((entry) => <EntryRow key={entry.id} entry={entry} shownTaskId={task.id} />)}
        </PagedCard>
      ) : (
        <Hint>Start the timer, or add time by hand.</Hint>
      )}
    </Section>
  );
}
