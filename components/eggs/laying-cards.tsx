import Activity from "lucide-react-native/icons/activity";
import ChartColumn from "lucide-react-native/icons/chart-column";
import type { ReactNode } from "react";
import { FigureCard } from "@/components/ui/figure-card";
import { explainAverage, explainRate, type LayingSummary } from "@/lib/rules/laying";
import { MiscountWarning } from "./miscount-warning";

type Props = { caption: string; summary: LayingSummary; testID: string; onPress?(): void };

export function RateCard({ summary, ...card }: Props): ReactNode {
  return (
    <FigureCard
      {...card}
      icon={Activity}
      accent="rate"
      figure={summary.rate.text}
      footnote={explainRate(summary)}
    >
      <MiscountWarning rate={summary.rate} />
    </FigureCard>
  );
}

export function AverageCard({ summary, ...card }: Props): ReactNode {
  return (
    <FigureCard
      {...card}
      icon={ChartColumn}
      accent="eggs"
      figure={summary.averagePerDay}
      footnote={explainAverage(summary)}
    />
  );
}
