import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { Toggle } from "@/components/ui/toggle";
import { useMoneyStyle } from "@/hooks/settings";
import { type EventDraft, isTrade, type TypedEvent } from "@/lib/rules/flock";
import { formatMoney, MAX_CENTS } from "@/lib/rules/money";
import { sumOfTyped, typedAmount } from "@/lib/rules/typed-fields";

const TOGGLE_LABEL = "Also record in finance";

/** The price of a purchase or sale, and its link to finance. */
export function TradeFields({ control }: { control: Control<TypedEvent, unknown, EventDraft> }): ReactNode {
  const money = useMoneyStyle();
  const [type, females, males, unitPrice] = useWatch({
    control,
    name: ["type", "females", "males", "unitPrice"],
  });
  const { field: link } = useController({ control, name: "recordInFinance" });
  if (!isTrade(type)) return null;

  const total =
    (sumOfTyped([females, males], money) ?? 0) * (typedAmount(money).safeParse(unitPrice).data ?? 0);
  const amount = total > 0 && total <= MAX_CENTS ? formatMoney(total, money) : "birds × unit price";
  return (
    <>
      <TextField
        control={control}
        name="unitPrice"
        label="Unit price"
        inputMode="decimal"
        placeholder={`${money.symbol} for each bird`}
      />
      <Toggle label={TOGGLE_LABEL} on={link.value} onChange={link.onChange}>
        <View className="flex-1">
          <Text variant="label">{TOGGLE_LABEL}</Text>
          <Text variant="small" tone="soft">
            {`${link.value ? "Linked" : "As an"} ${type === "sale" ? "income" : "expense"} of ${amount}`}
          </Text>
        </View>
      </Toggle>
    </>
  );
}
