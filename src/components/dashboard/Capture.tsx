import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useWorkspace } from "@/hooks/useStore";
import { lastUsedProject } from "@/lib/views/dashboard";
import { projectOptions } from "@/lib/views/options";
import { AppText } from "../basics/AppText";
import { layout } from "../basics/layout";
import { ProjectChip } from "../projects/ProjectChip";
import { TaskQuickAdd } from "../tasks/TaskQuickAdd";

export function Capture(): ReactNode {
  const workspace = useWorkspace();
  const [chosenId, setChosenId] = useState<string>();
  const project = workspace.projects.get(chosenId) ?? lastUsedProject(workspace);
  if (!project) return null;
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <AppText variant="label">Project</AppText>
        <ProjectChip options={projectOptions(workspace)} value={project.id} onChange={setChosenId} />
      </View>
      <TaskQuickAdd projectId={project.id} autoFocus confirms />
    </View>
  );
}
