import type { ReactNode } from "react";
import { useActions } from "@/hooks/useStore";
import { useTextInPlace } from "@/hooks/useTextInPlace";
import type { Task } from "@/lib/records";
import { Section } from "../basics/Section";
import { TextBox } from "../forms/TextBox";

export function TaskNotes({ task }: { task: Task }): ReactNode {
  const { updateTask } = useActions();
  const text = useTextInPlace(task.notes, (notes) => updateTask(task.id, { notes }));
  return (
    <Section icon="document-text" title="Notes">
      <TextBox label="Notes" placeholder="Write a note" multiline asCard {...text} />
    </Section>
  );
}
