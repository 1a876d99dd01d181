import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";
import { useTextScale } from "@/hooks/appearance";
import { useToday } from "@/hooks/clock";
import type { TypedStamp } from "@/lib/rules/typed-fields";
import { type Bound, FieldFrame } from "./field-frame";
import { Picker } from "./picker";
import type { PickerProps } from "./picker-props";
import { Text } from "./text";

const NARROWEST = { date: 138, time: 122 };

/** Labelled pickers side by side, or one above the other where the text is large. */
export function PickerRow({ pickers }: { pickers: PickerProps[] }): ReactNode {
  const textScale = useTextScale();
  return (
    <View className="flex-row flex-wrap gap-3">
      {pickers.map((picker) => (
        <View
          key={picker.label}
          className="max-w-full grow gap-1.5"
          style={{ flexBasis: NARROWEST[picker.mode] * textScale }}
        >
          <Text variant="label">{picker.label}</Text>
          <Picker {...picker} />
        </View>
      ))}
    </View>
  );
}

type PickerFieldProps<Typed extends FieldValues, Draft> = Bound<Typed, Draft, string> &
  Pick<PickerProps, "label" | "mode" | "lastDay">;

export function PickerField<Typed extends FieldValues, Draft>({
  control,
  name,
  ...picker
}: PickerFieldProps<Typed, Draft>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={picker.label} error={fieldState.error?.message}>
      <Picker {...picker} value={field.value} onChange={field.onChange} invalid={fieldState.invalid} />
    </FieldFrame>
  );
}

/** A past date and time, in two fields because Android has no picker for both. */
export function DateTimeField<Typed extends FieldValues, Draft>({
  control,
  name,
}: Bound<Typed, Draft, TypedStamp>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { day, time }: TypedStamp = field.value;
  const { invalid, error } = fieldState;
  const lastDay = useToday();
  return (
    <FieldFrame error={error?.message}>
      <PickerRow
        pickers={[
          {
            label: "Date",
            mode: "date",
            value: day,
            invalid,
            lastDay,
            onChange: (next) => field.onChange({ ...field.value, day: next }),
          },
          {
            label: "Time",
            mode: "time",
            value: time,
            invalid,
            onChange: (next) => field.onChange({ ...field.value, time: next }),
          },
        ]}
      />
    </FieldFrame>
  );
}
