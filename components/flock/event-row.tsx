import type { LucideIcon } from "lucide-react-native";
import Bird from "lucide-react-native/icons/bird";
import Egg from "lucide-react-native/icons/egg";
import Gift from "lucide-react-native/icons/gift";
import HeartCrack from "lucide-react-native/icons/heart-crack";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";
import Tag from "lucide-react-native/icons/tag";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { IconTile } from "@/components/ui/icon";
import { memoRow } from "@/components/ui/memo-row";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import type { Accent } from "@/constants/palette";
import { type Day, nameDay } from "@/lib/rules/days";
import {
  describeBirds,
  describeChange,
  EVENT_NAMES,
  type EventType,
  type FlockEvent,
  isArrival,
} from "@/lib/rules/flock";
import { formatMoney, type MoneyStyle } from "@/lib/rules/money";
import { dayOf, timeOf } from "@/lib/rules/stamps";

const DISCS: Record<EventType, { icon: LucideIcon; accent: Accent }> = {
  initial: { icon: Bird, accent: "primary" },
  purchase: { icon: ShoppingCart, accent: "primary" },
  birth: { icon: Egg, accent: "eggs" },
  sale: { icon: Tag, accent: "rate" },
  donation: { icon: Gift, accent: "rate" },
  death: { icon: HeartCrack, accent: "loss" },
};

type Props = {
  event: FlockEvent;
  isLast: boolean;
  today: Day;
  money: MoneyStyle;
  onEdit(event: FlockEvent): void;
};

function Row({ event, isLast, today, money, onEdit }: Props): ReactNode {
  const { type, occurredAt, unitPriceCents, note } = event;
  const price = unitPriceCents === null ? "" : ` · ${formatMoney(unitPriceCents, money)} each`;
  return (
    <Pressable
      role="button"
      testID="flock.row"
      onPress={() => onEdit(event)}
      className="flex-row gap-3 active:opacity-60"
    >
      <View className="items-center">
        <IconTile {...DISCS[type]} size={40} round />
        {!isLast && <View className="my-1 w-px flex-1 bg-soft/30" />}
      </View>
      <View className="flex-1 items-start gap-0.5 pb-5">
        <View className="w-full flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong">{EVENT_NAMES[type]}</Text>
          <Pill text={describeChange(type, event)} accent={isArrival(type) ? "primary" : "loss"} />
        </View>
        <Text variant="small" className="max-w-full">
          {describeBirds(event) + price}
        </Text>
        <Text variant="note" tone="soft">
          {`${nameDay(dayOf(occurredAt), today)}, ${timeOf(occurredAt)}`}
        </Text>
        {note ? (
          <Text variant="small" tone="soft" numberOfLines={2} className="max-w-full">
            {note}
          </Text>
        ) : null}
        {event.financeEntryId !== null && <Pill small text="Linked to finance" accent="soft" />}
      </View>
    </Pressable>
  );
}

export const EventRow = memoRow(Row);
