import type { ReactNode } from "react";
import type { Tone } from "@/components/ui/text";
import { Tiles } from "@/components/ui/tiles";
import { useMoneyStyle } from "@/hooks/settings";
import { balanceOf, type Totals } from "@/lib/rules/finance";
import { type Cents, formatMoney, formatSigned } from "@/lib/rules/money";

export function toneOfSigned(amount: Cents): Tone {
  if (amount === 0) return "ink";
  return amount > 0 ? "primary" : "loss";
}

type Props = { totals: Totals; screen: "dashboard" | "finance" | "reports" };

export function MoneyTiles({ totals, screen }: Props): ReactNode {
  const money = useMoneyStyle();
  const balance = balanceOf(totals);
  const result =
    screen === "reports"
      ? { caption: "Net profit", testID: "reports.profit" }
      : { caption: "Balance", testID: `${screen}.balance` };
  return (
    <Tiles
      tiles={[
        { caption: "Income", figure: formatMoney(totals.incomeCents, money), testID: `${screen}.income` },
        { caption: "Expense", figure: formatMoney(totals.expenseCents, money), testID: `${screen}.expense` },
        { ...result, figure: formatSigned(balance, money), tone: toneOfSigned(balance) },
      ]}
    />
  );
}
