import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { useRoutes } from "@/hooks/routes";
import { type CheckedForm, type CheckedFormOptions, useCheckedForm } from "@/hooks/use-checked-form";
import { useConfirm } from "./confirm";
import { announceDone } from "./feedback";

/** Closes the sheet after a write, and says what was done. */
export type Finish = (message: string) => void;

export type SheetForm<Typed extends FieldValues, Draft> = CheckedForm<Typed, Draft> & {
  finish: Finish;
  cancel(): void;
};

type Options<Typed extends FieldValues, Draft> = Omit<CheckedFormOptions<Typed, Draft>, "save"> & {
  save(draft: Draft, finish: Finish): unknown;
};

/** A checked form that is a screen of its own, and asks before typed values are lost. */
export function useSheetForm<Typed extends FieldValues, Draft>({
  save,
  ...options
}: Options<Typed, Draft>): SheetForm<Typed, Draft> {
  const routes = useRoutes();
  const confirm = useConfirm();
  const finished = useRef(false);
  const saving = useRef(false);

  function finish(message: string): void {
    finished.current = true;
    if (routes.isFocused()) routes.goBack();
    announceDone(message);
  }

  const form = useCheckedForm({
    ...options,
    async save(draft) {
      // The sheet can still be tapped while it fades out.
      if (finished.current) return;
      saving.current = true;
      await Promise.resolve(save(draft, finish)).finally(() => (saving.current = false));
    },
  });

  usePreventRemove(form.isDirty, ({ data: { action } }) => {
    if (finished.current) return routes.dispatch(action);
    if (saving.current) return;
    confirm({
      title: "Discard what you typed?",
      hint: "It has not been saved.",
      cancelLabel: "Keep editing",
      answers: [{ label: "Discard", run: () => routes.dispatch(action) }],
    });
  });

  return { ...form, finish, cancel: () => routes.isFocused() && routes.goBack() };
}
