import { useState } from "react";
import type { Option } from "@/lib/labels";
import { orNone, projectOptions } from "@/lib/views/options";
import { useWorkspace } from "./useStore";

interface ProjectFilter {
  options: Option<string | null>[];
  /** Null for all projects, which is also what a deleted one falls back to. */
  value: string | null;
  onChange: (projectId: string | null) => void;
}

export function useProjectFilter(initial: string | null = null): ProjectFilter {
  const workspace = useWorkspace();
  const [chosenId, onChange] = useState(initial);
  return {
    options: orNone("All projects", projectOptions(workspace)),
    value: workspace.projects.get(chosenId)?.id ?? null,
    onChange,
  };
}
