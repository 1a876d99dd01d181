import type { ReactNode } from "react";
import { FormSheet } from "@/components/ui/form-sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useSheetForm } from "@/components/ui/use-sheet-form";
import { useMoneyStyle } from "@/hooks/settings";
import { storeCurrencySymbol } from "@/hooks/writes";
import { currencyForm } from "@/lib/rules/money";

export function CurrencyForm(): ReactNode {
  const form = useSheetForm({
    defaults: { symbol: useMoneyStyle().symbol },
    schema: () => currencyForm,
    save: ({ symbol }, finish) => storeCurrencySymbol(symbol).then(() => finish("Currency symbol saved")),
  });
  return (
    <FormSheet title="Currency" form={form}>
      <TextField
        control={form.control}
        name="symbol"
        label="Symbol"
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
      />
      <Text variant="small" tone="soft">
        Only the symbol changes. Amounts are not converted.
      </Text>
    </FormSheet>
  );
}
