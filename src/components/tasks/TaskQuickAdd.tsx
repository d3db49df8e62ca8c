import { memo, type ReactNode, useState } from "react";
import { useGo } from "@/hooks/useGo";
import { useActions, useNow } from "@/hooks/useStore";
import { listLines } from "@/lib/capture/pasted-lines";
import { readTaskLine, type TaskLine } from "@/lib/capture/task-line";
import { LIMITS } from "@/lib/schema/fields";
import { taskLinesForm } from "@/lib/schema/forms";
import { plural } from "@/lib/text";
import { AppText } from "../basics/AppText";
import { QuickAdd } from "../forms/QuickAdd";
import { ReadingChips } from "./ReadingChips";

interface Props {
  projectId: string;
  parentTaskId?: string;
  autoFocus?: boolean;
  /** For where a new task lands out of sight. */
  confirms?: boolean;
}

interface PreviewProps {
  text: string;
  keptAsText: readonly string[];
  onKeepAsText: (source: string) => void;
}

function Preview({ text, keptAsText, onKeepAsText }: PreviewProps): ReactNode {
  const now = useNow();
  const lines = listLines(text);
  const readings = lines
    .slice(0, LIMITS.pastedLines)
    .flatMap((line) => readTaskLine(line, now, keptAsText).readings);
  return (
    <>
      {lines.length > 1 && (
        <AppText variant="caption" tone="secondary">
          {plural(lines.length, "task")}, one for each line
        </AppText>
      )}
      {readings.length > 0 && <ReadingChips readings={readings} onKeepAsText={onKeepAsText} />}
    </>
  );
}

export const TaskQuickAdd = memo(function TaskQuickAdd({
  projectId,
  parentTaskId,
  autoFocus,
  confirms,
}: Props): ReactNode {
  const go = useGo();
  const { createTasks, showToast } = useActions();
  const [keptAsText, setKeptAsText] = useState<readonly string[]>([]);
  const read = (line: string): TaskLine["draft"] => ({
    ...readTaskLine(line, Date.now(), keptAsText).draft,
    parentTaskId: parentTaskId ?? null,
  });

  function add(text: string): void {
    const [id, ...others] = createTasks(projectId, listLines(text).map(read));
    setKeptAsText([]);
    if (!confirms || !id) return;
    if (others.length > 0) showToast(`${others.length + 1} tasks added`);
    else showToast("Task added", { link: { type: "task", id } });
  }

  return (
    <QuickAdd
      label={parentTaskId ? "New subtask" : "Add a task"}
      buttonLabel={parentTaskId ? "Add subtask" : "Add task"}
      hint="Try: Press kit fri !high #launch ~2h"
      autoFocus={autoFocus}
      schema={() => taskLinesForm(read)}
      onAdd={add}
      onAddBlank={parentTaskId ? undefined : () => go.to("TaskEditor", { projectId })}
      preview={(text) => (
        <Preview
          text={text}
          keptAsText={keptAsText}
          onKeepAsText={(source) => setKeptAsText([...keptAsText, source])}
        />
      )}
    />
  );
});
