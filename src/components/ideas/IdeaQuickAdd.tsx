import type { ReactNode } from "react";
import { useActions } from "@/hooks/useStore";
import { ideaLineForm } from "@/lib/schema/forms";
import { QuickAdd } from "../forms/QuickAdd";

export function IdeaQuickAdd({
  projectId,
  onAdded,
}: {
  projectId: string | null;
  onAdded?: () => void;
}): ReactNode {
  const { addIdea } = useActions();
  return (
    <QuickAdd
      label="Jot down an idea"
      buttonLabel="Add idea"
      schema={() => ideaLineForm()}
      onAdd={(text) => {
        addIdea(text, projectId);
        onAdded?.();
      }}
    />
  );
}
