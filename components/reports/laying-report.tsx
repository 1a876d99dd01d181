import type { ReactNode } from "react";
import { AverageCard, RateCard } from "@/components/eggs/laying-cards";
import { Card, Section } from "@/components/ui/card";
import { LineChart } from "@/components/ui/charts";
import { FigureGrid } from "@/components/ui/figure-card";
import { FigureRow } from "@/components/ui/rows";
import { EGG_GRADES } from "@/lib/rules/eggs";
import { capitalised, counted, percent } from "@/lib/rules/figures";
import type { LayingSummary } from "@/lib/rules/laying";
import type { Trend } from "@/lib/rules/trends";
import { EggChart } from "./egg-chart";
import { trendAxis } from "./trend-axis";

export function LayingReport({ summary, trend }: { summary: LayingSummary; trend: Trend }): ReactNode {
  return (
    <Section title="Laying">
      <FigureGrid>
        <RateCard caption="Laying rate" summary={summary} testID="reports.rate" />
        <AverageCard caption="Daily average" summary={summary} testID="reports.average" />
      </FigureGrid>
      <Card>
        <EggChart trend={trend} />
      </Card>
      <Card>
        <LineChart
          {...trendAxis("Laying rate", trend)}
          series={[{ name: "Rate", accent: "rate", values: trend.rates }]}
          formatValue={(rate) => `${rate}%`}
        />
      </Card>
      <Card>
        <FigureRow label="All eggs" figure={summary.eggs} />
        {EGG_GRADES.map((grade) => (
          <FigureRow
            key={grade}
            label={capitalised(grade)}
            detail={counted(summary[grade], "egg")}
            figure={percent(summary[grade], summary.eggs)}
          />
        ))}
      </Card>
    </Section>
  );
}
