import { type ReactNode, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { Hint } from "@/components/basics/Hint";
import { TextButton } from "@/components/basics/TextButton";
import { EditorPage } from "@/components/forms/EditorPage";
import { TextField } from "@/components/forms/TextField";
import { NotFound } from "@/components/shell/NotFound";
import { EntryPlaceFields } from "@/components/time/EntryPlaceFields";
import { EntrySummary } from "@/components/time/EntrySummary";
import { InstantFields } from "@/components/time/InstantFields";
import { useEditor } from "@/hooks/useEditor";
import { useActions, useAppState } from "@/hooks/useStore";
import { clockOf, dayOf, moveInstant } from "@/lib/dates/days";
import type { Day } from "@/lib/records";
import type { ScreenProps } from "@/lib/routes";
import { blankEntry, type EntryDraft } from "@/lib/rules/time-entries";
import { entryForm } from "@/lib/schema/forms";
import { lastUsedProject } from "@/lib/views/dashboard";

export default function EntryEditorScreen({ route: { params = {} } }: ScreenProps<"EntryEditor">): ReactNode {
  const { id } = params;
  const { createEntry, updateEntry, deleteRecord } = useActions();
  const current = useAppState(({ all, visible, stopRequest }) => ({
    entry: all.timeEntries.get(id),
    visible,
    stopRequest,
  }));
  const [{ entry, visible, now, stopRequest }] = useState(() => ({ ...current, now: Date.now() }));
  const {
    form: { control, setValue },
    saveWith,
    close,
  } = useEditor<EntryDraft>(
    () => {
      if (entry) return stopRequest ? { ...entry, endedAt: now } : entry;
      const project = visible.projects.get(params.projectId) ?? lastUsedProject(visible);
      return blankEntry(project?.id ?? "", params.taskId ?? null, now);
    },
    () => entryForm(Date.now, entry),
  );
  const [startedAt, endedAt] = useWatch({ control, name: ["startedAt", "endedAt"] });
  // Whatever wanted the timer stopped is waiting for this screen to close.
  useEffect(() => stopRequest?.finish, [stopRequest]);
  if (id && !entry) return <NotFound what="time entry" />;

  const save = (): void =>
    saveWith((draft, changes) =>
      id ? updateEntry(id, stopRequest ? { ...changes, endedAt } : changes) : createEntry(draft),
    );

  /** An entry within one day stays within one day. */
  function takeEndAlong(from: Day, to: Day): void {
    if (endedAt !== null && dayOf(endedAt) === from)
      setValue("endedAt", moveInstant(endedAt, to, clockOf(endedAt)));
  }

  return (
    <EditorPage title={stopRequest ? "Stop the timer" : id ? "Edit time" : "Log time"} onSave={save}>
      {stopRequest && entry && (
        <Hint>
          {entry.startedAt > now
            ? "The clock has gone back since this timer started. Enter the real times."
            : "Enter when you really stopped."}
        </Hint>
      )}
      <EntryPlaceFields control={control} />
      <InstantFields
        control={control}
        name="startedAt"
        label="Start"
        onDayChange={id ? undefined : takeEndAlong}
      />
      <InstantFields control={control} name="endedAt" label="End" />
      <EntrySummary id={id} startedAt={startedAt} endedAt={endedAt} />
      <TextField control={control} name="note" label="Note" placeholder="What did you work on?" multiline />
      {id && (
        <TextButton
          label="Delete entry"
          tone="danger"
          onPress={() => {
            close();
            deleteRecord("timeEntries", id);
          }}
        />
      )}
    </EditorPage>
  );
}
