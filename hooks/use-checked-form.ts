import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useEffect, useEffectEvent, useRef } from "react";
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  useFormState,
} from "react-hook-form";
import { Refusal } from "@/lib/rules/refusal";
import type { Reading } from "@/lib/rules/typed-fields";
import { useAttempt } from "./use-attempt";

export type CheckedFormOptions<Typed extends FieldValues, Draft> = {
  defaults: DefaultValues<Typed>;
  /** Made at each check, so that it sees the clock of that moment. */
  schema(now: Date): Reading<Typed, Draft>;
  save(draft: Draft): unknown;
};

export type CheckedForm<Typed extends FieldValues, Draft> = {
  control: Control<Typed, unknown, Draft>;
  /** Sets fields as if the breeder had. */
  fill(values: Partial<Typed>): void;
  submit(): Promise<void>;
  isDirty: boolean;
  /** What went wrong, where it belongs to no one field. */
  problem: string | null;
};

export function useCheckedForm<Typed extends FieldValues, Draft>({
  defaults,
  schema,
  save,
}: CheckedFormOptions<Typed, Draft>): CheckedForm<Typed, Draft> {
  const { control, getValues, handleSubmit, reset, setError, setValue, subscribe, trigger } = useForm<
    Typed,
    unknown,
    Draft
  >({
    defaultValues: defaults,
    resolver: (...check) => standardSchemaResolver<Typed, unknown, Draft>(schema(new Date()))(...check),
    reValidateMode: "onSubmit",
    shouldFocusError: false,
  });
  const { run, problem, clearProblem } = useAttempt();
  const submitted = useRef(false);

  // Until something is typed, new defaults replace the old: a form left open overnight gets the new day.
  const { isDirty } = useFormState({ control });
  const defaultsKey = JSON.stringify(defaults);
  const followDefaults = useEffectEvent(() => {
    if (!isDirty && defaultsKey !== JSON.stringify(getValues()))
      reset(defaults, { keepErrors: true, keepSubmitCount: true });
  });
  useEffect(() => followDefaults(), [defaultsKey]);

  // All fields are checked again, because typing in one can settle the error beside another.
  const recheck = useEffectEvent(() => {
    if (!submitted.current) return;
    clearProblem();
    void trigger();
  });
  useEffect(() => subscribe({ formState: { values: true }, callback: () => recheck() }), [subscribe]);

  async function saveOrMarkField(draft: Draft): Promise<void> {
    try {
      await save(draft);
    } catch (error) {
      if (!(error instanceof Refusal) || error.field === undefined || !(error.field in getValues()))
        throw error;
      setError(error.field as Path<Typed>, { message: error.message });
    }
  }

  return {
    control,
    isDirty,
    problem,
    fill(values) {
      for (const [name, value] of Object.entries(values))
        setValue(name as Path<Typed>, value, { shouldDirty: true });
    },
    submit() {
      submitted.current = true;
      return run(handleSubmit(saveOrMarkField));
    },
  };
}
