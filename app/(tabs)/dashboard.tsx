import type { ReactNode } from "react";
import { Button } from "@/components/basics/Button";
import { EmptyState } from "@/components/basics/EmptyState";
import { HeaderButton, SearchButton } from "@/components/basics/HeaderButton";
import { Page } from "@/components/basics/Page";
import { Agenda } from "@/components/dashboard/Agenda";
import { Capture } from "@/components/dashboard/Capture";
import { DashboardHeader } from "@/components/dashboard/DashboardHeader";
import { Deadlines } from "@/components/dashboard/Deadlines";
import { TimerBanner } from "@/components/time/TimerBanner";
import { useGo } from "@/hooks/useGo";
import { useRecords } from "@/hooks/useStore";
import { useToggle } from "@/hooks/useToggle";
import { allProjects, tasksOfProject } from "@/lib/data/queries";
import { isOngoing } from "@/lib/rules/projects";

export default function DashboardScreen(): ReactNode {
  const go = useGo();
  const capture = useToggle();
  const projects = useRecords(allProjects);
  const hasTasks = useRecords((workspace) =>
    projects.some(({ id }) => tasksOfProject(workspace, id).length > 0),
  );
  const newProject = (): void => go.to("ProjectEditor");

  let addButton = <HeaderButton icon="add" label="New task" onPress={capture.open} />;
  if (capture.isOpen)
    addButton = <HeaderButton icon="close" label="Close the task field" onPress={capture.close} />;
  if (!projects.some(isOngoing))
    addButton = <HeaderButton icon="add" label="New project" onPress={newProject} />;

  return (
    <Page>
      <DashboardHeader
        hasProjects={projects.length > 0}
        actions={
          <>
            <SearchButton />
            {addButton}
          </>
        }
      />
      {projects.length > 0 ? (
        <>
          {capture.isOpen && <Capture />}
          {!capture.isOpen && !hasTasks && projects.some(isOngoing) && (
            <Button icon="add" label="Add your first task" onPress={capture.open} />
          )}
          <TimerBanner />
          <Agenda />
          <Deadlines />
        </>
      ) : (
        <EmptyState
          icon="rocket"
          title="Welcome to Duskwork"
          message="Start with something you are making, and what is due next will show up here."
        >
          <Button label="Create your first project" onPress={newProject} />
        </EmptyState>
      )}
    </Page>
  );
}
