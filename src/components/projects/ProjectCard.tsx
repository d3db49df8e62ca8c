import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useGo } from "@/hooks/useGo";
import { useDateFormat, useRecords } from "@/hooks/useStore";
import { LABELS } from "@/lib/labels";
import type { Project } from "@/lib/records";
import { isProjectOverdue } from "@/lib/rules/deadlines";
import { joinDetails } from "@/lib/text";
import { describeProgress, projectProgress } from "@/lib/views/progress";
import { SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Badge } from "../basics/Badge";
import { Card } from "../basics/Card";
import { Details } from "../basics/Details";
import { Dot } from "../basics/Dot";
import { layout } from "../basics/layout";
import { ProgressBar } from "../basics/ProgressBar";
import { Tappable } from "../basics/Tappable";

interface Props {
  project: Project;
  /** The release that ends a long press must not count as a tap. */
  hasMenuOpen: boolean;
  onMenu: (projectId: string) => void;
}

const READER_ACTIONS = [{ name: "longpress", label: "Archive or delete" }];

export const ProjectCard = memo(function ProjectCard({ project, hasMenuOpen, onMenu }: Props): ReactNode {
  const { id, name, color, status, dueDate } = project;
  const go = useGo();
  const format = useDateFormat();
  const progress = useRecords((workspace) => projectProgress(workspace, id));
  const openMenu = (): void => onMenu(id);

  return (
    <GestureDetector gesture={Gesture.LongPress().runOnJS(true).onStart(openMenu)} touchAction="pan-y">
      <Tappable
        onPress={() => go.to("Project", { id })}
        disabled={hasMenuOpen}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={openMenu}
        style={styles.spaced}
      >
        <Card padded>
          <View style={layout.wrap}>
            <Dot color={color} />
            <AppText variant="strong" numberOfLines={3} style={layout.lead}>
              {name}
            </AppText>
            {isProjectOverdue(project, format.today) && <Badge label="Overdue" tone="danger" />}
            <AppText variant="strong">{progress.percent}%</AppText>
          </View>
          {/* The key keeps a recycled row from gliding over from another project's figure. */}
          <ProgressBar key={id} label="Progress" percent={progress.percent} color={color} />
          <Details
            text={joinDetails(
              describeProgress(progress),
              dueDate !== null && `Due ${format.day(dueDate)}`,
              status !== "active" && LABELS[status],
            )}
          />
        </Card>
      </Tappable>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  spaced: { marginBottom: SPACE.md },
});
