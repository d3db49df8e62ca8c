import type { ReactElement, ReactNode } from "react";
import { Card, type CardEdges } from "@/components/basics/Card";
import { EmptyState } from "@/components/basics/EmptyState";
import { Header } from "@/components/basics/Header";
import { BackButton } from "@/components/basics/HeaderButton";
import { ListPage } from "@/components/basics/ListPage";
import { TaskRow } from "@/components/tasks/TaskRow";
import { useNow, useWorkspace } from "@/hooks/useStore";
import { agenda, URGENT_DAYS } from "@/lib/views/dashboard";
import { taskItem, type TaskItem } from "@/lib/views/task-groups";

function renderTask({ task }: TaskItem, edges: CardEdges): ReactElement {
  return (
    <Card {...edges}>
      <TaskRow task={task} within="agenda" />
    </Card>
  );
}

export default function UrgentScreen(): ReactNode {
  const { urgent, overdueCount } = agenda(useWorkspace(), useNow());
  const subtitle = `${overdueCount} overdue · ${urgent.length - overdueCount} due in ${URGENT_DAYS} days`;
  return (
    <ListPage items={urgent.map(taskItem)} renderItem={renderTask}>
      <Header title="Urgent tasks" subtitle={subtitle} leading={<BackButton />} />
      {urgent.length === 0 && (
        <EmptyState
          icon="cafe"
          title="All clear"
          message={`Nothing is overdue, or due in the next ${URGENT_DAYS} days.`}
        />
      )}
    </ListPage>
  );
}
