import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useGo } from "@/hooks/useGo";
import { useDateFormat, useRecords } from "@/hooks/useStore";
import { formatDuration } from "@/lib/dates/durations";
import { entryTitle } from "@/lib/rules/time-entries";
import { joinDetails, shorten } from "@/lib/text";
import type { DayPart } from "@/lib/views/day-parts";
import type { LoggedDay } from "@/lib/views/time-log";
import { SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { layout } from "../basics/layout";
import { Row } from "../basics/Row";

export function LogDayHeading({ day: { day, minutes } }: { day: LoggedDay }): ReactNode {
  return (
    <View accessible role="heading" aria-level={2} style={styles.heading}>
      <AppText variant="heading" style={layout.lead}>
        {useDateFormat().nearDay(day, "withWeekday")}
      </AppText>
      <AppText variant="strong" tone="accent">
        {formatDuration(minutes)}
      </AppText>
    </View>
  );
}

export function LogRow({ part: { entry, from, to, minutes } }: { part: DayPart }): ReactNode {
  const go = useGo();
  const format = useDateFormat();
  const { title, project } = useRecords((workspace) => ({
    title: entryTitle(workspace, entry),
    project: workspace.projects.get(entry.projectId),
  }));
  const details = joinDetails(
    shorten(project?.name ?? ""),
    format.timeSpan(from, to),
    entry.note !== title && entry.note,
  );
  return (
    <Row
      title={title}
      details={details}
      detailsColor={project?.color}
      onPress={() => go.to("EntryEditor", { id: entry.id })}
    >
      <AppText variant="strong">{formatDuration(minutes)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { ...layout.wrap, paddingTop: SPACE.lg, paddingBottom: SPACE.sm, paddingRight: SPACE.lg },
});
