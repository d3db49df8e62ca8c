import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { ChipChoice, ChoiceField } from "@/components/forms/ChoiceField";
import { EditorPage } from "@/components/forms/EditorPage";
import { FieldPair } from "@/components/forms/Field";
import { DayField } from "@/components/forms/PickerFields";
import { TextField } from "@/components/forms/TextField";
import { COLOR_OPTIONS, Swatches } from "@/components/projects/Swatches";
import { NotFound } from "@/components/shell/NotFound";
import { useEditor } from "@/hooks/useEditor";
import { useActions, useDateFormat, useWorkspace } from "@/hooks/useStore";
import { optionsFor } from "@/lib/labels";
import { CATEGORIES, PROJECT_STATUSES } from "@/lib/records";
import type { ScreenProps } from "@/lib/routes";
import { projectFromIdea } from "@/lib/rules/ideas";
import { blankProject, type ProjectDraft } from "@/lib/rules/projects";
import { LIMITS } from "@/lib/schema/fields";
import { projectForm } from "@/lib/schema/forms";

export default function ProjectEditorScreen({ route }: ScreenProps<"ProjectEditor">): ReactNode {
  const { id, fromIdeaId } = route.params ?? {};
  const workspace = useWorkspace();
  const { today } = useDateFormat();
  const { createProject, updateProject } = useActions();
  const [project, idea] = [workspace.projects.get(id), workspace.ideas.get(fromIdeaId)];
  const {
    form: { control },
    saveWith,
  } = useEditor<ProjectDraft>(
    () => project ?? { ...blankProject(workspace, today), ...(idea && projectFromIdea(idea)) },
    () => projectForm(),
  );
  if (id && !project) return <NotFound what="project" />;

  const save = (): void =>
    saveWith((draft, changes) => (id ? updateProject(id, changes) : createProject(draft, idea?.id)));
  const dateField = (name: "startDate" | "dueDate", label: string): ReactNode => (
    <Controller
      control={control}
      name={name}
      rules={{ deps: "dueDate" }}
      render={({ field: { value, onChange }, fieldState }) => (
        <DayField
          label={label}
          error={fieldState.error?.message}
          value={value}
          onChange={onChange}
          onClear={() => onChange(null)}
        />
      )}
    />
  );

  return (
    <EditorPage title={id ? "Edit project" : "New project"} onSave={save}>
      <TextField
        control={control}
        name="name"
        label="Name"
        wraps
        limit={LIMITS.projectName}
        autoFocus={!id}
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="What are you making?"
        limit={LIMITS.projectDescription}
        multiline
      />
      <ChoiceField control={control} name="color" label="Colour" options={COLOR_OPTIONS} as={Swatches} />
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        options={optionsFor(CATEGORIES)}
        as={ChipChoice}
      />
      <ChoiceField control={control} name="status" label="Status" options={optionsFor(PROJECT_STATUSES)} />
      <FieldPair>
        {dateField("startDate", "Start date")}
        {dateField("dueDate", "Due date")}
      </FieldPair>
    </EditorPage>
  );
}
