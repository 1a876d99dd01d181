import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { formatMonth, type Month } from "@/lib/rules/days";

type Props = { month: Month; isCurrent: boolean; onStep(months: number): void; onReturn(): void };

export function MonthSelector({ month, isCurrent, onStep, onReturn }: Props): ReactNode {
  const name = (
    <Text variant="strong" testID="finance.month" aria-live="polite" className="text-center">
      {formatMonth(month)}
    </Text>
  );
  return (
    <View className="flex-row items-center gap-2">
      <IconButton label="Previous month" icon={ChevronLeft} onPress={() => onStep(-1)} className="bg-fill" />
      {isCurrent ? (
        <View className="flex-1">{name}</View>
      ) : (
        <Pressable
          role="button"
          onPress={() => onReturn()}
          className="min-h-12 flex-1 justify-center active:opacity-60"
        >
          {name}
          <Text variant="note" tone="primary" className="text-center">
            Back to this month
          </Text>
        </Pressable>
      )}
      <IconButton label="Next month" icon={ChevronRight} onPress={() => onStep(1)} className="bg-fill" />
    </View>
  );
}
