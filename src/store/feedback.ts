import type { Core } from "./core";
import type { Prompt, Question, Toast } from "./state";

const TOAST_MS = 5000;

let lastToastId = 0;

export function dismissToast({ get, set }: Core, id: number): void {
  set({ toasts: get().toasts.filter((toast) => toast.id !== id) });
}

/** Does nothing to a toast that has already gone. */
export function expireToast(core: Core, id: number): void {
  const toast = core.get().toasts.find((shown) => shown.id === id);
  if (!toast) return;
  dismissToast(core, id);
  toast.onExpire?.();
}

export function showToast(core: Core, message: string, extras: Omit<Toast, "id" | "message"> = {}): void {
  const id = ++lastToastId;
  core.set({ toasts: [...core.get().toasts.filter((toast) => toast.onExpire), { id, message, ...extras }] });
  setTimeout(() => expireToast(core, id), TOAST_MS);
}

/** Resolves to null when dismissed, or when a double tap asks what is already being asked. */
export function ask<Choice extends string>(
  { get, set }: Core,
  question: Question<Choice>,
): Promise<Choice | null> {
  if (get().prompts.some(({ title }) => title === question.title)) return Promise.resolve(null);
  return new Promise((resolve) => {
    const prompt: Prompt = {
      ...question,
      answer(choice) {
        set({ prompts: get().prompts.filter((other) => other !== prompt) });
        resolve(choice as Choice | null);
      },
    };
    set({ prompts: [...get().prompts, prompt] });
  });
}

export function tell(core: Core, title: string, message: string): void {
  void ask(core, { title, message, choices: [], dismissLabel: "OK" });
}

export async function confirmDiscard(core: Core): Promise<boolean> {
  const choice = await ask(core, {
    title: "Discard your changes?",
    message: "What you entered here has not been saved.",
    choices: ["Discard"],
    dangerous: "Discard",
    dismissLabel: "Keep editing",
  });
  return choice !== null;
}
