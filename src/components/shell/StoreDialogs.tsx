import type { ReactNode } from "react";
import { useAppState } from "@/hooks/useStore";
import type { Prompt } from "@/store/state";
import type { TextButtonProps } from "../basics/TextButton";
import { Dialog } from "../dialogs/Dialog";
import { DataJobDialog } from "../settings/DataJobDialog";

function PromptDialog({ prompt: { choices, dangerous, answer, ...wording } }: { prompt: Prompt }): ReactNode {
  const actions = choices.map((label): TextButtonProps => ({
    label,
    tone: label === dangerous ? "danger" : "accent",
    onPress: () => answer(label),
  }));
  return <Dialog {...wording} actions={actions} onDismiss={() => answer(null)} />;
}

/** The dialogs that the store asks for. */
export function StoreDialogs(): ReactNode {
  const { prompt, dataJob } = useAppState((state) => ({ prompt: state.prompts[0], dataJob: state.dataJob }));
  return (
    <>
      {dataJob && <DataJobDialog job={dataJob} />}
      {prompt && <PromptDialog prompt={prompt} />}
    </>
  );
}
