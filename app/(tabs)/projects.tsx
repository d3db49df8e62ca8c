import { type ReactNode, useState } from "react";
import { Button } from "@/components/basics/Button";
import { Chip, ChipStrip } from "@/components/basics/Chip";
import { EmptyState } from "@/components/basics/EmptyState";
import { FloatingButton } from "@/components/basics/FloatingButton";
import { Header } from "@/components/basics/Header";
import { SearchButton } from "@/components/basics/HeaderButton";
import { ListPage } from "@/components/basics/ListPage";
import { ActionMenu } from "@/components/dialogs/ActionMenu";
import { ProjectCard } from "@/components/projects/ProjectCard";
import { useProjectMenu } from "@/components/projects/useProjectMenu";
import { useGo } from "@/hooks/useGo";
import { useRecords } from "@/hooks/useStore";
import { allProjects } from "@/lib/data/queries";
import { LABELS } from "@/lib/labels";
import { PROJECT_STATUSES } from "@/lib/records";
import { shorten } from "@/lib/text";

const FILTERS = [...PROJECT_STATUSES, "all"] as const;

export default function ProjectsScreen(): ReactNode {
  const go = useGo();
  const menuFor = useProjectMenu();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("active");
  const [pressedId, setPressedId] = useState<string | null>(null);
  const projects = useRecords(allProjects);
  const shown = projects.filter(({ status }) => filter === "all" || status === filter);
  const pressed = projects.find(({ id }) => id === pressedId);
  const newProject = (): void => go.to("ProjectEditor");

  return (
    <>
      <ListPage
        items={shown}
        renderItem={(project) => (
          <ProjectCard project={project} hasMenuOpen={project === pressed} onMenu={setPressedId} />
        )}
      >
        <Header
          title="Projects"
          subtitle={`${shown.length} ${filter === "all" ? "in all" : filter}`}
          actions={<SearchButton />}
        />
        <ChipStrip>
          {FILTERS.map((name) => (
            <Chip
              key={name}
              label={LABELS[name]}
              selected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ChipStrip>
        {projects.length === 0 && (
          <EmptyState
            icon="folder-open"
            title="No projects yet"
            message="A project holds the tasks, ideas and hours of one thing you are making."
          >
            <Button label="Create a project" onPress={newProject} />
          </EmptyState>
        )}
        {projects.length > 0 && shown.length === 0 && (
          <EmptyState
            icon="folder-open"
            title={`No ${filter} projects`}
            message="Your projects are under the other filters."
          >
            <Button look="outlined" label="Show every project" onPress={() => setFilter("all")} />
          </EmptyState>
        )}
      </ListPage>
      <FloatingButton label="New project" onPress={newProject} />
      {pressed && (
        <ActionMenu
          title={shorten(pressed.name)}
          items={menuFor(pressed)}
          onDismiss={() => setPressedId(null)}
        />
      )}
    </>
  );
}
