import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useRef } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { ScrollView, View } from "react-native";
import { Button, type ButtonVariant, IconButton } from "./button";
import { FormScroll } from "./field-frame";
import { Problem } from "./problem";
import { Sheet } from "./sheet";
import { Heading } from "./text";
import type { SheetForm } from "./use-sheet-form";

type Props<Typed extends FieldValues, Draft> = {
  title: string;
  /** Under the title, where it stays in view. */
  summary?: ReactNode;
  actions?: ReactNode;
  form: SheetForm<Typed, Draft>;
  onDelete?(): void;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  children: ReactNode;
};

/** The fields scroll between a fixed title and fixed buttons, so Save stays above the keyboard. */
export function FormSheet<Typed extends FieldValues, Draft>(props: Props<Typed, Draft>): ReactNode {
  const { title, summary, actions, form, onDelete, submitLabel = "Save", submitVariant, children } = props;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealed = useRef({ submitCount: 0, top: 0 });
  const { submitCount } = useFormState({ control: form.control });

  // Every field with an error asks, and the topmost wins.
  function reveal(field: View): void {
    if (!content.current) return;
    field.measureLayout(content.current, (_left, top) => {
      if (revealed.current.submitCount === submitCount && revealed.current.top <= top) return;
      revealed.current = { submitCount, top };
      scroller.current?.scrollTo({ y: Math.max(0, top - 8), animated: false });
    });
  }

  return (
    <Sheet label={title} onDismiss={form.cancel}>
      <View className="flex-row items-center px-6 pb-2 pt-5">
        <View className="flex-1">
          {/* It does not scroll, so at the largest sizes it would leave no room above the keyboard. */}
          <Heading level={1} variant="title" maxFontSizeMultiplier={1.3}>
            {title}
          </Heading>
          {summary}
        </View>
        {actions}
        {onDelete && (
          <IconButton label="Delete" icon={Trash} tone="loss" onPress={onDelete} className="-mr-3" />
        )}
      </View>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" className="grow-0">
        <View ref={content} collapsable={false} className="gap-3 px-6 py-2">
          <FormScroll value={{ submitCount, reveal }}>{children}</FormScroll>
        </View>
      </ScrollView>
      <View className="gap-2 border-t border-line px-6 py-3">
        <Problem message={form.problem} />
        <View className="flex-row gap-3">
          <Button label="Cancel" variant="outline" onPress={form.cancel} className="flex-1 px-1" />
          <Button label={submitLabel} variant={submitVariant} onPress={form.submit} className="flex-1 px-1" />
        </View>
      </View>
    </Sheet>
  );
}
