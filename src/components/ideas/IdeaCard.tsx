import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useGo } from "@/hooks/useGo";
import { useDateFormat, useRecords } from "@/hooks/useStore";
import { dayOf } from "@/lib/dates/days";
import { LABELS } from "@/lib/labels";
import type { Idea, IdeaStatus } from "@/lib/records";
import { RECORD_ROUTES } from "@/lib/routes";
import { joinDetails, shorten } from "@/lib/text";
import { SPACE, type Tone } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Badge } from "../basics/Badge";
import { Card } from "../basics/Card";
import { Details } from "../basics/Details";
import { layout } from "../basics/layout";
import { Tappable } from "../basics/Tappable";
import { TextButton } from "../basics/TextButton";

const STATUS_TONES: Record<IdeaStatus, Tone> = {
  new: "accent",
  exploring: "medium",
  shelved: "secondary",
  converted: "done",
};
/** More than two lines can hold. Laying out the rest of a long body would only cost time. */
const BODY_PREVIEW = 240;

export const IdeaCard = memo(function IdeaCard({ idea }: { idea: Idea }): ReactNode {
  const { id, title, body, status, convertedToType, convertedToId } = idea;
  const go = useGo();
  const format = useDateFormat();
  const project = useRecords((workspace) => workspace.projects.get(idea.projectId));
  return (
    <Card style={styles.card}>
      <Tappable onPress={() => go.to("IdeaEditor", { id })} style={styles.content}>
        <View style={layout.wrap}>
          <AppText variant="strong" numberOfLines={3} style={layout.lead}>
            {shorten(title, BODY_PREVIEW)}
          </AppText>
          <Badge label={LABELS[status]} tone={STATUS_TONES[status]} />
        </View>
        {body !== "" && (
          <AppText variant="small" numberOfLines={2}>
            {shorten(body, BODY_PREVIEW)}
          </AppText>
        )}
        <Details
          text={joinDetails(project && shorten(project.name), format.nearDay(dayOf(idea.createdAt)))}
          color={project?.color}
        />
      </Tappable>
      {convertedToType && convertedToId && (
        <View style={styles.link}>
          <TextButton
            label={`Open ${convertedToType}`}
            onPress={() => go.to(RECORD_ROUTES[convertedToType], { id: convertedToId })}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  link: { alignSelf: "flex-start", marginLeft: SPACE.sm, marginTop: -SPACE.md },
});
