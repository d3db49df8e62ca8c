import type { ReactNode } from "react";
import { useGo } from "@/hooks/useGo";
import { useRecords } from "@/hooks/useStore";
import { Button } from "../basics/Button";

/** Time belongs to a project, so without one this leads there first. */
export function LogTimeButton({ projectId }: { projectId?: string }): ReactNode {
  const go = useGo();
  const hasProjects = useRecords((workspace) => workspace.projects.all().length > 0);
  if (!hasProjects) return <Button label="Create a project" onPress={() => go.to("ProjectEditor")} />;
  return <Button label="Log time" onPress={() => go.to("EntryEditor", { projectId })} />;
}
