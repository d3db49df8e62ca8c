import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/basics/Button";
import { layout } from "@/components/basics/layout";
import { TextButton } from "@/components/basics/TextButton";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { EditorPage } from "@/components/forms/EditorPage";
import { OptionField } from "@/components/forms/PickerFields";
import { TextField } from "@/components/forms/TextField";
import { ProjectPicker } from "@/components/projects/ProjectPicker";
import { NotFound } from "@/components/shell/NotFound";
import { useEditor } from "@/hooks/useEditor";
import { useGo } from "@/hooks/useGo";
import { useActions, useRecords, useWorkspace } from "@/hooks/useStore";
import { useToggle } from "@/hooks/useToggle";
import { optionsFor } from "@/lib/labels";
import { type ConversionTarget, type Idea, IDEA_STATUSES } from "@/lib/records";
import { RECORD_ROUTES, type ScreenProps } from "@/lib/routes";
import { fitsTarget, type IdeaDraft } from "@/lib/rules/ideas";
import { ideaForm } from "@/lib/schema/forms";
import { orNone, projectOptions } from "@/lib/views/options";

function IdeaEditor({ idea }: { idea: Idea }): ReactNode {
  const { id, convertedToType, convertedToId } = idea;
  const go = useGo();
  const choosing = useToggle();
  const projects = orNone("No project", projectOptions(useWorkspace()));
  const { updateIdea, convertToProject, convertToTask, deleteRecord } = useActions();
  const {
    form: { control, getValues },
    saveWith,
    close,
  } = useEditor<IdeaDraft>(
    () => idea,
    () => ideaForm(),
  );
  const statuses = IDEA_STATUSES.filter((status) => status !== "converted" || idea.status === "converted");
  const saveThen = (navigate?: () => void): void =>
    saveWith((_, changes) => updateIdea(id, changes), navigate);

  function convert(target: ConversionTarget, atOnce: () => void, throughEditor: () => void): void {
    saveThen(() => {
      if (!fitsTarget(getValues(), target)) return throughEditor();
      go.back();
      atOnce();
    });
  }
  const toProject = (): void =>
    convert(
      "project",
      () => convertToProject(id),
      () => go.insteadTo("ProjectEditor", { fromIdeaId: id }),
    );
  const toTask = (projectId: string): void =>
    convert(
      "task",
      () => convertToTask(id, projectId),
      () => go.insteadTo("TaskEditor", { fromIdeaId: id, projectId }),
    );

  return (
    <EditorPage title="Edit idea" onSave={saveThen}>
      <TextField control={control} name="title" label="Title" wraps />
      <TextField control={control} name="body" label="Body" placeholder="What is the thought?" multiline />
      <Controller
        control={control}
        name="projectId"
        render={({ field: { value, onChange } }) => (
          <OptionField label="Linked project" options={projects} value={value} onChange={onChange} />
        )}
      />
      <ChoiceField control={control} name="status" label="Status" options={optionsFor(statuses)} />
      <View style={layout.stack}>
        {convertedToType && convertedToId ? (
          <Button
            icon="open"
            label={`Open ${convertedToType}`}
            onPress={() =>
              saveThen(() => go.insteadTo(RECORD_ROUTES[convertedToType], { id: convertedToId }))
            }
          />
        ) : (
          <>
            <Button icon="checkmark-circle" label="Convert to task" onPress={choosing.open} />
            <Button look="outlined" icon="folder" label="Convert to project" onPress={toProject} />
          </>
        )}
        <TextButton
          label="Delete idea"
          tone="danger"
          onPress={() => {
            close();
            deleteRecord("ideas", id);
          }}
        />
      </View>
      {choosing.isOpen && (
        <ProjectPicker title="A task in which project?" onPick={toTask} onClose={choosing.close} />
      )}
    </EditorPage>
  );
}

export default function IdeaEditorScreen({ route }: ScreenProps<"IdeaEditor">): ReactNode {
  const idea = useRecords((workspace) => workspace.ideas.get(route.params.id));
  return idea ? <IdeaEditor idea={idea} /> : <NotFound what="idea" />;
}
