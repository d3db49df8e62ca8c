import { memo, type ReactNode } from "react";
import { useGo } from "@/hooks/useGo";
import { useDateFormat, useRecords } from "@/hooks/useStore";
import { formatDistance } from "@/lib/dates/date-format";
import { LABELS } from "@/lib/labels";
import type { Project } from "@/lib/records";
import { isProjectOverdue } from "@/lib/rules/deadlines";
import { joinDetails } from "@/lib/text";
import { projectProgress } from "@/lib/views/progress";
import { AppText } from "../basics/AppText";
import { Badge } from "../basics/Badge";
import { Dot } from "../basics/Dot";
import { Row } from "../basics/Row";

export const ProjectRow = memo(function ProjectRow({ project }: { project: Project }): ReactNode {
  const { id, name, color, status, dueDate } = project;
  const go = useGo();
  const format = useDateFormat();
  const percent = useRecords((workspace) => projectProgress(workspace, id).percent);
  const due = dueDate !== null && joinDetails(format.day(dueDate), formatDistance(dueDate, format.today));
  return (
    <Row
      title={name}
      details={joinDetails(due, status !== "active" && LABELS[status])}
      leading={<Dot color={color} />}
      onPress={() => go.to("Project", { id })}
    >
      {isProjectOverdue(project, format.today) && <Badge label="Overdue" tone="danger" />}
      <AppText variant="strong">{percent}%</AppText>
    </Row>
  );
});
