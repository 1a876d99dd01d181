import type { ChartProps } from "@/components/ui/chart-frame";
import { formatDay } from "@/lib/rules/days";
import type { Trend } from "@/lib/rules/trends";

const MOST_DAYS_WITHOUT_YEAR = 100;

/** The title and days of a chart over a trend. */
export function trendAxis(
  title: string,
  { step, starts }: Trend,
): Pick<ChartProps, "title" | "length" | "labelAt"> {
  const pattern = starts.length * step > MOST_DAYS_WITHOUT_YEAR ? "d MMM yyyy" : "d MMM";
  return {
    title: step === 1 ? title : `${title}, averaged over ${step} days`,
    length: starts.length,
    labelAt: (index) => formatDay(starts[index] ?? "", pattern),
  };
}
