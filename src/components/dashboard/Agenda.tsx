import type { ReactNode } from "react";
import { useGo } from "@/hooks/useGo";
import { useNow, useWorkspace } from "@/hooks/useStore";
import { formatDuration } from "@/lib/dates/durations";
import type { Task } from "@/lib/records";
import { agenda, DASHBOARD_ROWS, minutesToday, URGENT_DAYS } from "@/lib/views/dashboard";
import { Card } from "../basics/Card";
import { FigureTiles } from "../basics/FigureTiles";
import { Hint } from "../basics/Hint";
import { Section } from "../basics/Section";
import { TaskRow } from "../tasks/TaskRow";

function TaskCard({ tasks }: { tasks: readonly Task[] }): ReactNode {
  return (
    <Card>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} within="agenda" />
      ))}
    </Card>
  );
}

export function Agenda(): ReactNode {
  const go = useGo();
  const workspace = useWorkspace();
  const now = useNow();
  const { urgent, overdueCount, upNext } = agenda(workspace, now);
  const seeAll = (): void => go.to("Urgent");

  return (
    <>
      <FigureTiles
        figures={[
          {
            label: "Logged today",
            value: formatDuration(minutesToday(workspace, now)),
            onPress: () => go.to("TimeLog"),
          },
          { label: `Due in ${URGENT_DAYS} days`, value: urgent.length - overdueCount, onPress: seeAll },
          { label: "Overdue", value: overdueCount, onPress: seeAll },
        ]}
      />
      <Section
        icon="flame"
        title="Urgent"
        action={urgent.length > DASHBOARD_ROWS && { label: "See all", onPress: seeAll }}
      >
        {urgent.length > 0 ? (
          <TaskCard tasks={urgent.slice(0, DASHBOARD_ROWS)} />
        ) : (
          <Hint>{`Nothing is due in the next ${URGENT_DAYS} days.`}</Hint>
        )}
      </Section>
      {upNext.length > 0 && (
        <Section icon="arrow-forward-circle" title="Up next">
          <TaskCard tasks={upNext} />
        </Section>
      )}
    </>
  );
}
