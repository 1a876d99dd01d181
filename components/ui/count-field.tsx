import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";
import { useTextScale } from "@/hooks/appearance";
import { useSeparators } from "@/hooks/settings";
import { typedCount } from "@/lib/rules/typed-fields";
import { IconButton } from "./button";
import { type Bound, FieldFrame } from "./field-frame";
import { Text } from "./text";
import { Input } from "./text-field";

type Props<Typed extends FieldValues, Draft> = Bound<Typed, Draft, string> & {
  label: string;
  min?: number;
  max: number;
  autoFocus?: boolean;
  onSubmit?(): void;
};

/** Zero is left empty, so that digits can be typed without clearing it. */
export const countText = (count: number | undefined): string => (count ? String(count) : "");

export function CountField<Typed extends FieldValues, Draft>(props: Props<Typed, Draft>): ReactNode {
  const { control, name, label, min = 0, max, autoFocus, onSubmit } = props;
  const { field, fieldState } = useController({ control, name });
  const separators = useSeparators();
  const inputWidth = Math.min(160, 76 * useTextScale());

  function step(by: number): void {
    const count = typedCount(separators).safeParse(field.value).data;
    if (count !== undefined) field.onChange(countText(Math.min(max, Math.max(min, count + by))));
  }

  return (
    <FieldFrame error={fieldState.error?.message}>
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <Text variant="strong">{label}</Text>
        <View className="flex-row items-center gap-1.5">
          <IconButton
            label={`Decrease ${label.toLowerCase()}`}
            icon={Minus}
            onPress={() => step(-1)}
            className="bg-fill"
          />
          <Input
            label={label}
            invalid={fieldState.invalid}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={onSubmit && (() => onSubmit())}
            inputMode="numeric"
            placeholder="0"
            autoFocus={autoFocus}
            selectTextOnFocus
            className="px-1 text-center font-heavy text-[1.25rem]"
            style={{ width: inputWidth }}
          />
          <IconButton
            label={`Increase ${label.toLowerCase()}`}
            icon={Plus}
            onPress={() => step(1)}
            className="bg-fill"
          />
        </View>
      </View>
    </FieldFrame>
  );
}
