import type { ReactNode } from "react";
import { BarChart } from "@/components/ui/charts";
import type { Trend } from "@/lib/rules/trends";
import { trendAxis } from "./trend-axis";

export function EggChart({ trend }: { trend: Trend }): ReactNode {
  return (
    <BarChart
      {...trendAxis("Eggs a day", trend)}
      series={[{ name: "Eggs", accent: "eggs", values: trend.eggs }]}
    />
  );
}
