import type { ReactNode } from "react";
import { useAppState } from "@/hooks/useStore";
import { DEADLINE_DAYS, upcomingDeadlines } from "@/lib/views/dashboard";
import { Hint } from "../basics/Hint";
import { PagedCard } from "../basics/PagedCard";
import { Section } from "../basics/Section";
import { ProjectRow } from "../projects/ProjectRow";

export function Deadlines(): ReactNode {
  const projects = useAppState(({ visible, format }) => upcomingDeadlines(visible, format.today));
  return (
    <Section icon="flag" title="Deadlines">
      {projects.length > 0 ? (
        <PagedCard items={projects} firstPage={10}>
          {(shown) => shown.map((project) => <ProjectRow key={project.id} project={project} />)}
        </PagedCard>
      ) : (
        <Hint>{`No project is due in the next ${DEADLINE_DAYS} days.`}</Hint>
      )}
    </Section>
  );
}
