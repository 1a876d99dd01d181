import { createContext, type ReactNode, use, useEffect, useEffectEvent, useRef } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { View } from "react-native";
import { classes } from "./classes";
import { Problem } from "./problem";
import { Text } from "./text";

/** Binds a field to the form value of that name, which must be of the field's type. */
export type Bound<Typed extends FieldValues, Draft, Value> = {
  control: Control<Typed, unknown, Draft>;
  name: FieldPathByValue<Typed, Value>;
};

export const FormScroll = createContext<{ submitCount: number; reveal(field: View): void } | null>(null);

export function inputBox(invalid: boolean): string {
  return classes("min-h-12 rounded-xl border bg-fill px-3", invalid ? "border-loss" : "border-soft/40");
}

type Props = { label?: string; error?: string; children: ReactNode };

/** A label, a control and its error. A refused save scrolls the error into view. */
export function FieldFrame({ label, error, children }: Props): ReactNode {
  const frame = useRef<View>(null);
  const scroll = use(FormScroll);
  const revealError = useEffectEvent(() => {
    if (error && frame.current) scroll?.reveal(frame.current);
  });
  useEffect(() => revealError(), [scroll?.submitCount]);

  return (
    <View ref={frame} collapsable={false} className="gap-1.5">
      {label && <Text variant="label">{label}</Text>}
      {children}
      <Problem message={error} />
    </View>
  );
}
