import { joiResolver } from "@hookform/resolvers/joi";
import type { ObjectSchema } from "joi";
import { useRef } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from "react-hook-form";

export interface JoiForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Runs `task` with the checked values, unless there are errors or it is already running. Says whether it ran. */
  submit: (task: (values: Output) => unknown) => Promise<boolean>;
}

/** `schema` is a function so that joi isn't loaded until something has to be checked. */
export function useJoiForm<Input extends FieldValues, Output = Input>(
  initial: Input,
  schema: () => ObjectSchema,
): JoiForm<Input, Output> {
  const resolver: Resolver<Input, unknown, Output> = (...given) =>
    (joiResolver(schema()) as Resolver<Input, unknown, Output>)(...given);
  const form = useForm({ defaultValues: initial as DefaultValues<Input>, resolver });
  const isBusy = useRef(false);

  async function submit(task: (values: Output) => unknown): Promise<boolean> {
    if (isBusy.current) return false;
    isBusy.current = true;
    let isValid = true;
    await form
      .handleSubmit(task, () => (isValid = false))()
      .finally(() => (isBusy.current = false));
    return isValid;
  }

  return { form, submit };
}
