import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { EditorPage } from "@/components/forms/EditorPage";
import { OptionField } from "@/components/forms/PickerFields";
import { TextField } from "@/components/forms/TextField";
import { NotFound } from "@/components/shell/NotFound";
import { DueFields } from "@/components/tasks/DueFields";
import { useEditor } from "@/hooks/useEditor";
import { useActions, useAppState, useWorkspace } from "@/hooks/useStore";
import { tasksOfProject } from "@/lib/data/queries";
import { optionsFor } from "@/lib/labels";
import { PRIORITIES } from "@/lib/records";
import type { ScreenProps } from "@/lib/routes";
import { taskFromIdea } from "@/lib/rules/ideas";
import {
  blankTask,
  isTopLevel,
  nestingProblem,
  type TaskDraft,
  type TaskInput,
  toTaskInput,
} from "@/lib/rules/tasks";
import { LIMITS } from "@/lib/schema/fields";
import { taskForm } from "@/lib/schema/forms";
import { orNone, taskOptions } from "@/lib/views/options";

export default function TaskEditorScreen({ route: { params = {} } }: ScreenProps<"TaskEditor">): ReactNode {
  const { id } = params;
  const workspace = useWorkspace();
  const stored = useAppState((state) => state.all);
  const { createTasks, updateTask } = useActions();
  const [task, idea] = [workspace.tasks.get(id), workspace.ideas.get(params.fromIdeaId)];
  const projectId = task?.projectId ?? params.projectId ?? "";
  const {
    form: { control },
    saveWith,
  } = useEditor<TaskInput, TaskDraft>(
    () => toTaskInput(task ?? { ...blankTask(workspace), ...(idea && taskFromIdea(idea)) }),
    () => taskForm((parentId) => nestingProblem(stored, { id, projectId }, parentId)),
  );
  if (id ? !task : !workspace.projects.get(projectId)) return <NotFound what={id ? "task" : "project"} />;

  const save = (): void =>
    saveWith((draft, changes) => (id ? updateTask(id, changes) : createTasks(projectId, [draft], idea?.id)));
  const parents = tasksOfProject(workspace, projectId).filter(
    (other) => isTopLevel(other) && other.id !== id,
  );

  return (
    <EditorPage title={id ? "Edit task" : "New task"} onSave={save}>
      <TextField
        control={control}
        name="title"
        label="Title"
        wraps
        limit={LIMITS.taskTitle}
        autoFocus={!id}
      />
      <TextField control={control} name="notes" label="Notes" multiline />
      <ChoiceField control={control} name="priority" label="Priority" options={optionsFor(PRIORITIES)} />
      <DueFields control={control} />
      <TextField
        control={control}
        name="tags"
        label="Tags"
        aside={`Up to ${LIMITS.tags}, with commas between`}
        placeholder="launch, art"
        autoCapitalize="none"
      />
      <TextField
        control={control}
        name="estimateMinutes"
        label="Estimate"
        aside="In minutes"
        placeholder="90"
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="parentTaskId"
        render={({ field: { value, onChange }, fieldState }) => (
          <OptionField
            label="Parent task"
            error={fieldState.error?.message}
            options={orNone("No parent", taskOptions(parents))}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </EditorPage>
  );
}
