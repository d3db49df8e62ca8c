import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useGo } from "@/hooks/useGo";
import { useAppState, useDateFormat } from "@/hooks/useStore";
import { entriesOfProject, totalMinutes } from "@/lib/data/queries";
import { formatDuration } from "@/lib/dates/durations";
import { LABELS } from "@/lib/labels";
import type { Project } from "@/lib/records";
import { isProjectOverdue } from "@/lib/rules/deadlines";
import { forecastLine } from "@/lib/views/forecast";
import { projectProgress } from "@/lib/views/progress";
import { SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Badge } from "../basics/Badge";
import { Header } from "../basics/Header";
import { BackButton } from "../basics/HeaderButton";
import { HeaderProgress } from "../basics/HeaderProgress";

import { Tappable } from "../basics/Tappable";
import { HeaderMenu } from "../dialogs/ActionMenu";
import { useProjectMenu } from "./useProjectMenu";

export function ProjectHeader({ project }: { project: Project }): ReactNode {
  const go = useGo();
  const format = useDateFormat();
  const menuFor = useProjectMenu(go.back);
  const { percent, minutes, forecast } = useAppState(({ visible }) => ({
    percent: projectProgress(visible, project.id).percent,
    minutes: totalMinutes(entriesOfProject(visible, project.id)),
    forecast: forecastLine(visible, project, format),
  }));

  return (
    <Header
      title={project.name}
      leading={<BackButton />}
      actions={<HeaderMenu title="Project" items={menuFor(project)} />}
    >
      <HeaderProgress label="Project progress" percent={percent}>
        <Badge label={LABELS[project.status]} tone="onFill" />
        {isProjectOverdue(project, format.today) && <Badge label="Overdue" tone="onFill" />}
        {project.dueDate !== null && (
          <AppText variant="small" tone="onFill">
            Due {format.day(project.dueDate)}
          </AppText>
        )}
        <Tappable
          accessibilityHint="Opens the time log"
          onPress={() => go.to("TimeLog", { projectId: project.id })}
          style={styles.total}
        >
          <AppText variant="small" tone="onFill" style={styles.link}>
            {formatDuration(minutes)} logged
          </AppText>
        </Tappable>
      </HeaderProgress>
      {forecast !== null && (
        <AppText variant="small" tone="onFill">
          {forecast}
        </AppText>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  // A full-size target that makes its line only a little taller.
  total: { marginVertical: -SPACE.sm, paddingVertical: SPACE.sm },
  link: { textDecorationLine: "underline" },
});
