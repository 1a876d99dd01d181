import type { ReactNode } from "react";
import { MoneyTiles, toneOfSigned } from "@/components/finance/money-tiles";
import { Card, Section } from "@/components/ui/card";
import { BarChart } from "@/components/ui/charts";
import { FigureRow } from "@/components/ui/rows";
import { Text } from "@/components/ui/text";
import { useMoneyStyle } from "@/hooks/settings";
import { type DayRange, formatMonth } from "@/lib/rules/days";
import { capitalised, sumOf } from "@/lib/rules/figures";
import {
  balanceOf,
  CATEGORIES,
  ENTRY_KINDS,
  type EntryKind,
  type Subtotal,
  totalsOf,
} from "@/lib/rules/finance";
import { formatMoney, formatRoundMoney, formatSigned } from "@/lib/rules/money";
import { totalsByMonth } from "@/lib/rules/trends";

function CategoryCard({ kind, subtotals }: { kind: EntryKind; subtotals: Subtotal[] }): ReactNode {
  const money = useMoneyStyle();
  const ofKind = subtotals.filter((part) => part.kind === kind);
  return (
    <Card>
      <Text variant="caption" tone="soft">{`${kind} by category`}</Text>
      {CATEGORIES[kind].map((category) => {
        const amount = sumOf(ofKind, (part) => (part.category === category ? part.amountCents : 0));
        return <FigureRow key={category} label={capitalised(category)} figure={formatMoney(amount, money)} />;
      })}
    </Card>
  );
}

export function FinanceReport({ range, subtotals }: { range: DayRange; subtotals: Subtotal[] }): ReactNode {
  const money = useMoneyStyle();
  const months = totalsByMonth(range, subtotals);
  return (
    <Section title="Finance">
      <MoneyTiles screen="reports" totals={totalsOf(subtotals)} />
      <Card>
        <BarChart
          title="By month, within the period"
          length={months.length}
          labelAt={(index) => formatMonth(months[index]?.month ?? "", "MMM yyyy")}
          series={[
            { name: "Income", accent: "primary", values: months.map((month) => month.incomeCents) },
            { name: "Expense", accent: "loss", values: months.map((month) => month.expenseCents) },
          ]}
          formatValue={(amount) => formatMoney(amount, money)}
          formatTick={(amount) => formatRoundMoney(amount, money)}
          leastTop={200}
        />
        {months
          .filter((month) => month.incomeCents + month.expenseCents > 0)
          .reverse()
          .map((month) => (
            <FigureRow
              key={month.month}
              label={formatMonth(month.month)}
              detail={`${formatMoney(month.incomeCents, money)} in · ${formatMoney(month.expenseCents, money)} out`}
              figure={formatSigned(balanceOf(month), money)}
              tone={toneOfSigned(balanceOf(month))}
            />
          ))}
      </Card>
      {ENTRY_KINDS.map((kind) => (
        <CategoryCard key={kind} kind={kind} subtotals={subtotals} />
      ))}
    </Section>
  );
}
