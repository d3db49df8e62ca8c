import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useWorkspace } from "@/hooks/useStore";
import { tasksOfProject } from "@/lib/data/queries";
import type { EntryDraft } from "@/lib/rules/time-entries";
import { orNone, projectOptions, taskOptions } from "@/lib/views/options";
import { OptionField } from "../forms/PickerFields";

export function EntryPlaceFields({ control }: { control: Control<EntryDraft> }): ReactNode {
  const workspace = useWorkspace();
  const {
    field: { value: projectId, onChange: setProjectId },
    fieldState,
  } = useController({ control, name: "projectId" });
  const { value: taskId, onChange: setTaskId } = useController({ control, name: "taskId" }).field;

  function chooseProject(id: string): void {
    if (id !== projectId) setTaskId(null);
    setProjectId(id);
  }

  return (
    <>
      <OptionField
        label="Project"
        error={fieldState.error?.message}
        options={projectOptions(workspace)}
        value={projectId}
        onChange={chooseProject}
      />
      <OptionField
        label="Task"
        options={orNone("No task", taskOptions(tasksOfProject(workspace, projectId)))}
        value={taskId}
        onChange={setTaskId}
      />
    </>
  );
}
