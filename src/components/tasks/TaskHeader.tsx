import type { ReactNode } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/useGo";
import { useActions, useAppState, useRecords } from "@/hooks/useStore";
import { useToggle } from "@/hooks/useToggle";
import { LABELS } from "@/lib/labels";
import type { Task } from "@/lib/records";
import { isTaskOverdue } from "@/lib/rules/deadlines";
import { joinDetails, shorten } from "@/lib/text";
import { describeProgress, taskProgress } from "@/lib/views/progress";
import { AppText } from "../basics/AppText";
import { Badge } from "../basics/Badge";
import { Header } from "../basics/Header";
import { BackButton } from "../basics/HeaderButton";
import { HeaderProgress } from "../basics/HeaderProgress";
import { layout } from "../basics/layout";
import { Tappable } from "../basics/Tappable";
import { HeaderMenu, type MenuItem } from "../dialogs/ActionMenu";
import { MoveTaskDialog } from "./MoveTaskDialog";

export function TaskHeader({ task }: { task: Task }): ReactNode {
  const go = useGo();
  const { duplicateTask, deleteRecord } = useActions();
  const moving = useToggle();
  const progress = useRecords((workspace) => taskProgress(workspace, task));
  const { place, due, isOverdue } = useAppState(({ visible, format, now }) => ({
    place: joinDetails(
      shorten(visible.projects.get(task.projectId)?.name ?? ""),
      visible.tasks.get(task.parentTaskId)?.title,
    ),
    due: format.due(task, "exact"),
    isOverdue: isTaskOverdue(task, now),
  }));
  const { id, parentTaskId, priority, tags } = task;
  const items: MenuItem[] = [
    { label: "Edit task", icon: "pencil", run: () => go.to("TaskEditor", { id }) },
    { label: "Duplicate", icon: "copy", run: () => duplicateTask(id) },
    { label: "Move to another project", icon: "arrow-redo", run: moving.open },
    parentTaskId
      ? { label: "Open parent task", icon: "git-branch", run: () => go.to("Task", { id: parentTaskId }) }
      : { label: "Open project", icon: "folder", run: () => go.to("Project", { id: task.projectId }) },
    {
      label: "Delete task",
      icon: "trash",
      tone: "danger",
      run: () => {
        go.back();
        deleteRecord("tasks", id);
      },
    },
  ];

  return (
    <Header
      title={task.title}
      subtitle={place}
      leading={<BackButton />}
      actions={<HeaderMenu title="Task" items={items} />}
    >
      {(priority !== "none" || due !== null || tags.length > 0) && (
        <View style={layout.wrap}>
          {priority !== "none" && <Badge label={LABELS[priority]} tone="onFill" />}
          {due !== null && <Badge label={due} tone="onFill" />}
          {isOverdue && <Badge label="Overdue" tone="onFill" />}
          {tags.map((tag) => (
            <Tappable
              key={tag}
              accessibilityHint="Searches for this tag"
              onPress={() => go.to("Search", { query: `#${tag}` })}
              style={layout.shrink}
            >
              <Badge label={`#${tag}`} tone="onFill" />
            </Tappable>
          ))}
        </View>
      )}
      <HeaderProgress label="Task progress" percent={progress.percent}>
        <AppText variant="small" tone="onFill">
          {progress.noun === "task" ? "Progress" : `${describeProgress(progress)} done`}
        </AppText>
      </HeaderProgress>
      {moving.isOpen && <MoveTaskDialog task={task} onClose={moving.close} />}
    </Header>
  );
}
