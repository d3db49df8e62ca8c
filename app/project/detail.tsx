import { type ReactElement, type ReactNode, useState } from "react";
import { Card, type CardEdges } from "@/components/basics/Card";
import { EmptyState } from "@/components/basics/EmptyState";
import { ListPage } from "@/components/basics/ListPage";
import { SectionHeading } from "@/components/basics/Section";
import { Segments } from "@/components/basics/Segments";
import { IdeaCard } from "@/components/ideas/IdeaCard";
import { IdeaQuickAdd } from "@/components/ideas/IdeaQuickAdd";
import { ProjectHeader } from "@/components/projects/ProjectHeader";
import { ProjectNotes } from "@/components/projects/ProjectNotes";
import { NotFound } from "@/components/shell/NotFound";
import { TaskQuickAdd } from "@/components/tasks/TaskQuickAdd";
import { TaskRow } from "@/components/tasks/TaskRow";
import { useRecords } from "@/hooks/useStore";
import { ideasOfProject, tasksOfProject } from "@/lib/data/queries";
import { LABELS } from "@/lib/labels";
import type { Idea } from "@/lib/records";
import type { ScreenProps } from "@/lib/routes";
import { isTopLevel } from "@/lib/rules/tasks";
import { projectProgress } from "@/lib/views/progress";
import { filterIdeas } from "@/lib/views/search";
import { groupTasks, MAX_DONE_UNFOLDED, type TaskListRow } from "@/lib/views/task-groups";

const SEGMENTS = (["Tasks", "Ideas", "Notes"] as const).map((name) => ({ value: name, label: name }));
const GROUP_ICONS = {
  todo: "ellipse-outline",
  in_progress: "play-circle",
  done: "checkmark-circle",
} as const;
/** With more open tasks than this, a new one lands behind the keyboard. */
const ROWS_IN_SIGHT = 5;

export default function ProjectScreen({ route }: ScreenProps<"Project">): ReactNode {
  const { id } = route.params;
  const { project, tasks, ideas, progress } = useRecords((workspace) => ({
    project: workspace.projects.get(id),
    tasks: tasksOfProject(workspace, id),
    ideas: ideasOfProject(workspace, id),
    progress: projectProgress(workspace, id),
  }));
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]["value"]>("Tasks");
  const [showsDone, setShowsDone] = useState(progress.done <= MAX_DONE_UNFOLDED);
  if (!project) return <NotFound what="project" />;

  function renderItem(item: TaskListRow | Idea, edges: CardEdges): ReactElement {
    if (!("kind" in item)) return <IdeaCard idea={item} />;
    if (item.kind === "task")
      return (
        <Card {...edges}>
          <TaskRow task={item.task} within="project" leavesWhenDone={!showsDone && isTopLevel(item.task)} />
        </Card>
      );
    const label = showsDone ? "Hide" : "Show";
    const fold = item.id === "done" && {
      label,
      name: `${label} done tasks`,
      onPress: () => setShowsDone(!showsDone),
    };
    return (
      <SectionHeading
        icon={GROUP_ICONS[item.id]}
        title={`${LABELS[item.id]} · ${item.count}`}
        action={fold}
      />
    );
  }

  const lists = {
    Tasks: () => groupTasks(tasks, showsDone),
    Ideas: () => filterIdeas(ideas, {}),
    Notes: () => [],
  };
  return (
    <ListPage items={lists[segment]()} renderItem={renderItem}>
      <ProjectHeader project={project} />
      <Segments label="Project sections" options={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === "Tasks" && (
        <>
          <TaskQuickAdd projectId={id} confirms={progress.total - progress.done >= ROWS_IN_SIGHT} />
          {tasks.length === 0 && (
            <EmptyState
              icon="checkmark-done"
              title="No tasks yet"
              message="Type the first step above, or paste a whole list."
            />
          )}
        </>
      )}
      {segment === "Ideas" && (
        <>
          <IdeaQuickAdd projectId={id} />
          {ideas.length === 0 && (
            <EmptyState
              icon="bulb"
              title="No ideas here yet"
              message="What you jot down above is linked to this project."
            />
          )}
        </>
      )}
      {segment === "Notes" && <ProjectNotes project={project} />}
    </ListPage>
  );
}
