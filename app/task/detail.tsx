import type { ReactNode } from "react";
import type { ScrollView } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import { Page } from "@/components/basics/Page";
import { Segments } from "@/components/basics/Segments";
import { Checklist } from "@/components/checklist/Checklist";
import { NotFound } from "@/components/shell/NotFound";
import { Subtasks } from "@/components/tasks/Subtasks";
import { TaskHeader } from "@/components/tasks/TaskHeader";
import { TaskNotes } from "@/components/tasks/TaskNotes";
import { TaskEntries } from "@/components/time/TaskEntries";
import { TimerCard } from "@/components/time/TimerCard";
import { useActions, useRecords } from "@/hooks/useStore";
import { optionsFor } from "@/lib/labels";
import { TASK_STATUSES } from "@/lib/records";
import type { ScreenProps } from "@/lib/routes";
import { isTopLevel } from "@/lib/rules/tasks";

export default function TaskScreen({ route }: ScreenProps<"Task">): ReactNode {
  const task = useRecords((workspace) => workspace.tasks.get(route.params.id));
  const { setTaskStatus } = useActions();
  const page = useAnimatedRef<ScrollView>();
  if (!task) return <NotFound what="task" />;

  return (
    // A link can point this screen at another task, which must not inherit half-typed text.
    <Page key={task.id} ref={page}>
      <TaskHeader task={task} />
      <Segments
        label="Status"
        options={optionsFor(TASK_STATUSES)}
        value={task.status}
        onChange={(status) => setTaskStatus(task.id, status)}
      />
      <TimerCard task={task} />
      {isTopLevel(task) && <Subtasks parent={task} />}
      <Checklist taskId={task.id} page={page} />
      <TaskNotes task={task} />
      <TaskEntries task={task} />
    </Page>
  );
}
