import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/basics/AppText";
import { Button } from "@/components/basics/Button";
import { Card, type CardEdges } from "@/components/basics/Card";
import { Details } from "@/components/basics/Details";
import { EmptyState } from "@/components/basics/EmptyState";
import { Header } from "@/components/basics/Header";
import { BackButton, HeaderButton } from "@/components/basics/HeaderButton";
import { layout } from "@/components/basics/layout";
import { ListPage } from "@/components/basics/ListPage";
import { RangeFields } from "@/components/forms/RangeFields";
import { ProjectChip } from "@/components/projects/ProjectChip";
import { LogDayHeading, LogRow } from "@/components/time/LogRow";
import { LogTimeButton } from "@/components/time/LogTimeButton";
import { useGo } from "@/hooks/useGo";
import { useProjectFilter } from "@/hooks/useProjectFilter";
import { useRangeChoice } from "@/hooks/useRangeChoice";
import { useActions, useDateFormat, useWorkspace } from "@/hooks/useStore";
import { runningEntry } from "@/lib/data/queries";
import { formatDuration } from "@/lib/dates/durations";
import { parseRange } from "@/lib/dates/ranges";
import type { ScreenProps } from "@/lib/routes";
import { type LogItem, logItems, timeLog, timeLogPresets, wholeProjectRange } from "@/lib/views/time-log";

function renderItem(item: LogItem, edges: CardEdges): ReactElement {
  return item.kind === "day" ? (
    <LogDayHeading day={item.day} />
  ) : (
    <Card {...edges}>
      <LogRow part={item.part} />
    </Card>
  );
}

export default function TimeLogScreen({ route: { params = {} } }: ScreenProps<"TimeLog">): ReactNode {
  const go = useGo();
  const { shareTimeLog } = useActions();
  const workspace = useWorkspace();
  const format = useDateFormat();
  const project = useProjectFilter(params.projectId);
  const [asked] = useState(
    () =>
      parseRange(params.from, params.to) ??
      (project.value === null ? null : wholeProjectRange(workspace, project.value, Date.now())),
  );
  const choice = useRangeChoice(timeLogPresets(format.today, workspace.settings.weekStart), asked);
  const log = useMemo(
    () => timeLog(workspace, choice.range, project.value),
    [workspace, choice.range, project.value],
  );
  const projectId = project.value ?? undefined;
  const addButton = workspace.projects.all().length > 0 && (
    <HeaderButton icon="add" label="Add time entry" onPress={() => go.to("EntryEditor", { projectId })} />
  );
  const total = formatDuration(log.minutes);

  return (
    <ListPage items={logItems(log)} renderItem={renderItem}>
      <Header title="Time log" leading={<BackButton />} actions={addButton}>
        <View style={layout.spread}>
          <AppText variant="small" tone="onFill">
            {format.range(choice.range)}
          </AppText>
          <View accessible role="group" aria-label={`Total: ${total}`}>
            <AppText variant="title" tone="onFill">
              {total}
            </AppText>
          </View>
        </View>
      </Header>
      <RangeFields choice={choice} />
      <View style={layout.spread}>
        <ProjectChip {...project} />
        {log.days.length > 0 && (
          <Button icon="share" label="Share CSV" onPress={() => shareTimeLog(choice.range, project.value)} />
        )}
      </View>
      {runningEntry(workspace) && <Details text="The running timer is counted once it stops." />}
      {log.days.length === 0 && (
        <EmptyState
          icon="time"
          title="No time in this range"
          message="Start the timer on a task, or add time by hand."
        >
          <LogTimeButton projectId={projectId} />
        </EmptyState>
      )}
    </ListPage>
  );
}
