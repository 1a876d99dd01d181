import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EntryRow } from "@/components/finance/entry-row";
import { MoneyTiles } from "@/components/finance/money-tiles";
import { MonthSelector } from "@/components/finance/month-selector";
import { RecordList } from "@/components/ui/record-list";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/clock";
import { useLedger } from "@/hooks/queries";
import { useRoutes } from "@/hooks/routes";
import { useScreenState } from "@/hooks/screen-state";
import { useMoneyStyle } from "@/hooks/settings";
import { useEditors } from "@/hooks/use-editors";
import { type Month, monthOf, stepMonth } from "@/lib/rules/days";
import { isScheduled } from "@/lib/rules/finance";

export function FinanceScreen(): ReactNode {
  const routes = useRoutes();
  const { editEntry } = useEditors();
  const today = useToday();
  const money = useMoneyStyle();
  const current = monthOf(today);
  const month = useScreenState((state) => state.month) ?? current;
  const ledger = useLedger(month);

  const show = (chosen: Month) => useScreenState.setState({ month: chosen === current ? null : chosen });

  return (
    <Screen title="Finance">
      <RecordList
        items={ledger?.entries}
        header={
          ledger && (
            <View className="gap-3 pb-2 pt-4">
              <MonthSelector
                month={ledger.month}
                isCurrent={ledger.month === current}
                onStep={(months) => show(stepMonth(month, months))}
                onReturn={() => show(current)}
              />
              <MoneyTiles screen="finance" totals={ledger.totals} />
              {ledger.entries.some((entry) => isScheduled(entry, today)) && (
                <Text variant="note" tone="soft">
                  Entries still to come count from their date.
                </Text>
              )}
            </View>
          )
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryRow entry={item} today={today} money={money} onEdit={editEntry} />}
        empty={{
          icon: Wallet,
          title: "Nothing this month",
          hint: "Add income or an expense to see your balance.",
        }}
        addLabel="Add entry"
        onAdd={() => routes.navigate("EntryForm", {})}
      />
    </Screen>
  );
}
