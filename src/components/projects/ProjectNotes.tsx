import type { ReactNode } from "react";
import { useGo } from "@/hooks/useGo";
import { useDateFormat } from "@/hooks/useStore";
import { dayOf } from "@/lib/dates/days";
import { LABELS } from "@/lib/labels";
import type { Project } from "@/lib/records";
import { AppText } from "../basics/AppText";
import { Button } from "../basics/Button";
import { Card } from "../basics/Card";
import { Fact } from "../basics/Fact";

export function ProjectNotes({ project }: { project: Project }): ReactNode {
  const go = useGo();
  const format = useDateFormat();
  const { id, description, category, startDate, dueDate, completedAt } = project;
  const dates = {
    "Start date": startDate,
    "Due date": dueDate,
    Completed: completedAt === null ? null : dayOf(completedAt),
  };
  return (
    <>
      <Card padded>
        <AppText selectable tone={description ? "text" : "secondary"}>
          {description || "No notes yet. Write down what this project is for."}
        </AppText>
        <Button
          look="outlined"
          icon="pencil"
          label="Edit notes"
          onPress={() => go.to("ProjectEditor", { id })}
        />
      </Card>
      <Card padded>
        <Fact label="Category" value={LABELS[category]} />
        {Object.entries(dates).map(
          ([label, day]) =>
            day !== null && <Fact key={label} label={label} value={format.styled(day, "full")} />,
        )}
      </Card>
    </>
  );
}
