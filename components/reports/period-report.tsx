import type { ReactNode } from "react";
import { Text } from "@/components/ui/text";
import { useReport } from "@/hooks/queries";
import { type DayRange, formatRange } from "@/lib/rules/days";
import { summariseLaying } from "@/lib/rules/laying";
import { trendOf } from "@/lib/rules/trends";
import { FinanceReport } from "./finance-report";
import { FlockReport } from "./flock-report";
import { LayingReport } from "./laying-report";

export function PeriodReport({ range }: { range: DayRange }): ReactNode {
  const report = useReport(range);
  if (!report) return null;
  const trend = trendOf(report.days);
  return (
    <>
      <Text variant="strong" testID="reports.dates" className="-my-2">
        {formatRange(report.range)}
      </Text>
      <LayingReport summary={summariseLaying(report.days, report.firstCollection)} trend={trend} />
      <FlockReport trend={trend} eventTotals={report.eventTotals} />
      <FinanceReport range={report.range} subtotals={report.subtotals} />
    </>
  );
}
