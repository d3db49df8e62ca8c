import type { ReactNode } from "react";
import type { Prompt } from "@/store/state";
import type { TextButtonProps } from "../basics/TextButton";
import { Dialog } from "../dialogs/Dialog";

export function PromptDialog({
  prompt: { choices, dangerous, answer, ...wording },
}: {
  prompt: Prompt;
}): ReactNode {
  const actions = choices.map((label): TextButtonProps => ({
    label,
    tone: label === dangerous ? "danger" : "accent",
    onPress: () => answer(label),
  }));
  return <Dialog {...wording} actions={actions} onDismiss={() => answer(null)} />;
}
