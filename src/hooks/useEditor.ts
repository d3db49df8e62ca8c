import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ObjectSchema } from "joi";
import { useRef, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useGo } from "./useGo";
import { type JoiForm, useJoiForm } from "./useJoiForm";
import { useActions } from "./useStore";

/** `changes` holds only what the user touched. Returning false keeps the editor open. */
type Save<Output> = (values: Output, changes: Partial<Output>) => unknown;

interface Editor<Input extends FieldValues, Output> extends Pick<JoiForm<Input, Output>, "form"> {
  saveWith: (save: Save<Output>, navigate?: () => void) => void;
  /** Leaves without asking about unsaved changes. */
  close: (navigate?: () => void) => void;
}

/** A modal editor's form. Leaving it changed, by any button or gesture, asks first. */
export function useEditor<Input extends FieldValues, Output extends object = Input>(
  makeInitial: () => Input,
  schema: () => ObjectSchema,
): Editor<Input, Output> {
  const [initial] = useState(makeInitial);
  const { form, submit } = useJoiForm<Input, Output>(initial, schema);
  const navigation = useNavigation();
  const go = useGo();
  const { confirmDiscard } = useActions();
  const isClosed = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isClosed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function close(navigate = go.back): void {
    isClosed.current = true;
    navigate();
  }

  function saveWith(save: Save<Output>, navigate?: () => void): void {
    if (isClosed.current) return;
    void submit(async (values) => {
      const typed = form.getValues();
      const changes = Object.fromEntries(
        Object.entries(values).filter(([key]) => typed[key] !== initial[key]),
      );
      if ((await save(values, changes as Partial<Output>)) !== false) close(navigate);
    });
  }

  return { form, saveWith, close };
}
