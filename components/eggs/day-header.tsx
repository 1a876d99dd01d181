import Calendar from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon";
import { memoRow } from "@/components/ui/memo-row";
import { Pill } from "@/components/ui/pill";
import { Heading, Text } from "@/components/ui/text";
import { type Day, nameDay } from "@/lib/rules/days";
import { eggTotal } from "@/lib/rules/eggs";
import { counted } from "@/lib/rules/figures";
import { type FarmDay, layingRate } from "@/lib/rules/laying";
import { MiscountWarning } from "./miscount-warning";

type Props = { farmDay: FarmDay; today: Day; onOpenFlock(): void };

function Header({ farmDay, today, onOpenFlock }: Props): ReactNode {
  const { day, females } = farmDay;
  const eggs = eggTotal(farmDay);
  const rate = layingRate(eggs, females);
  return (
    <View className="pt-4">
      <View className="gap-1 rounded-xl border border-line bg-card px-3 py-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="max-w-full flex-row items-center gap-2">
            <IconTile icon={Calendar} accent="primary" />
            <View className="shrink">
              <Heading variant="label">{nameDay(day, today)}</Heading>
              <Text variant="note" tone="soft">
                {females > 0 ? counted(females, "female") : "No females on this day"}
              </Text>
            </View>
          </View>
          <View className="max-w-full grow flex-row flex-wrap items-center justify-end gap-x-2">
            <Text
              variant="figure"
              tone="eggs"
              testID={`eggs.total.${day}`}
              accessibilityLabel={counted(eggs, "egg")}
            >
              {eggs}
            </Text>
            <Pill text={rate.text} accent="rate" testID={`eggs.rate.${day}`} />
          </View>
        </View>
        <MiscountWarning rate={rate} />
        {females === 0 && (
          <Button variant="link" label="Check the flock" onPress={onOpenFlock} className="self-start" />
        )}
      </View>
    </View>
  );
}

export const DayHeader = memoRow(Header);
