import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { IconTile } from "@/components/ui/icon";
import { memoRow } from "@/components/ui/memo-row";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { type Day, formatDay } from "@/lib/rules/days";
import { capitalised } from "@/lib/rules/figures";
import { type FinanceEntry, isScheduled, signedCents } from "@/lib/rules/finance";
import { formatSigned, type MoneyStyle } from "@/lib/rules/money";

type Props = { entry: FinanceEntry; today: Day; money: MoneyStyle; onEdit(entry: FinanceEntry): void };

function Row({ entry, today, money, onEdit }: Props): ReactNode {
  const isIncome = entry.kind === "income";
  const scheduled = isScheduled(entry, today);
  const accent = scheduled ? "soft" : isIncome ? "primary" : "loss";
  const marks = [
    ...(scheduled ? ["Scheduled"] : []),
    ...(entry.seriesId === null ? [] : ["Repeats"]),
    ...(entry.flockEventId === null ? [] : ["Linked to flock"]),
  ];
  return (
    <Pressable
      role="button"
      testID="finance.row"
      onPress={() => onEdit(entry)}
      className="min-h-16 flex-row items-center gap-3 border-b border-line py-3 active:opacity-60"
    >
      <View className="min-w-8 items-center">
        <Text variant="amount">{Number(entry.date.slice(8))}</Text>
        <Text variant="caption" tone="soft">
          {formatDay(entry.date, "MMM")}
        </Text>
      </View>
      <IconTile icon={isIncome ? ArrowUpRight : ArrowDownLeft} accent={accent} round />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" className="max-w-full">
            {capitalised(entry.category)}
          </Text>
          <Text variant="amount" tone={accent} className="max-w-full">
            {formatSigned(signedCents(entry), money)}
          </Text>
        </View>
        {entry.description ? (
          <Text variant="small" tone="soft" numberOfLines={2}>
            {entry.description}
          </Text>
        ) : null}
        {marks.length > 0 && (
          <View className="flex-row flex-wrap gap-1">
            {marks.map((mark) => (
              <Pill key={mark} small text={mark} accent="soft" />
            ))}
          </View>
        )}
      </View>
    </Pressable>
  );
}

export const EntryRow = memoRow(Row);
