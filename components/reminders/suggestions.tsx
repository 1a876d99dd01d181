import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { FieldFrame } from "@/components/ui/field-frame";
import { Text } from "@/components/ui/text";
import { useTextScale } from "@/hooks/appearance";
import type { TypedReminder } from "@/lib/rules/reminders";

const SUGGESTIONS: Record<string, Partial<TypedReminder>> = {
  "Feed 07:00 daily": { title: "Feed", taskType: "feeding", time: "07:00", recurrence: "daily" },
  "Clean cages Saturday 09:00 weekly": {
    title: "Clean cages",
    taskType: "cleaning",
    time: "09:00",
    recurrence: "weekly",
    weekday: 6,
  },
  "Medication 08:00 daily": {
    title: "Medication",
    taskType: "medication",
    time: "08:00",
    recurrence: "daily",
  },
  "Collect eggs 17:00 daily": {
    title: "Collect eggs",
    taskType: "collection",
    time: "17:00",
    recurrence: "daily",
  },
};

export function Suggestions({ onPick }: { onPick(values: Partial<TypedReminder>): void }): ReactNode {
  const narrowest = 128 * useTextScale();
  return (
    <FieldFrame label="Quick suggestions">
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(SUGGESTIONS).map(([label, values]) => (
          <Pressable
            key={label}
            role="button"
            style={{ flexBasis: narrowest }}
            onPress={() => onPick(values)}
            className="min-h-12 max-w-full grow justify-center rounded-2xl border border-primary px-3 py-1 active:opacity-60"
          >
            <Text variant="label" tone="primary">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
