import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { usePalette } from "@/hooks/appearance";
import { axisTop, ChartFrame, type ChartProps, PLOT, type Series } from "./chart-frame";

const WIDEST_BAR = 120;
const MOST_BARS_WITH_GAPS = 100;

const round = (position: number): number => Math.round(position * 100) / 100;

const heightOf = (value: number, top: number): number => round(PLOT - (value / top) * PLOT);

/** A series is one path, so a year costs little more than a week. */
export function BarChart(chart: ChartProps): ReactNode {
  const palette = usePalette();
  const { length, series } = chart;
  const top = axisTop(chart);
  const slot = PLOT / length;
  const width = round(
    Math.min(WIDEST_BAR, (slot * (length > MOST_BARS_WITH_GAPS ? 1 : 0.75)) / series.length),
  );

  function bars({ values }: Series, place: number): string {
    const inset = (slot - width * series.length) / 2 + width * place;
    return values
      .map((value, index) =>
        value ? `M${round(index * slot + inset)} ${PLOT}V${heightOf(value, top)}h${width}V${PLOT}Z` : "",
      )
      .join("");
  }

  return (
    <ChartFrame {...chart} top={top}>
      {series.map((each, place) => (
        <Path key={each.name} d={bars(each, place)} fill={palette[each.accent]} />
      ))}
    </ChartFrame>
  );
}

export function LineChart(chart: ChartProps): ReactNode {
  const palette = usePalette();
  const { length, series } = chart;
  const top = axisTop(chart);
  const slot = PLOT / length;

  function line({ values }: Series): string {
    const segments = values.map((value, index) => {
      if (value === null) return "";
      const [x, y] = [round((index + 0.5) * slot), heightOf(value, top)];
      if (typeof values[index - 1] === "number") return `L${x} ${y}`;
      // A value between gaps has no neighbour to join, so it gets a dash.
      return typeof values[index + 1] === "number"
        ? `M${x} ${y}`
        : `M${round(x - slot / 4)} ${y}h${round(slot / 2)}`;
    });
    return segments.join("");
  }

  return (
    <ChartFrame {...chart} top={top}>
      {series.map((each) => (
        <Path
          key={each.name}
          d={line(each)}
          fill="none"
          stroke={palette[each.accent]}
          strokeWidth={length > MOST_BARS_WITH_GAPS ? 1 : 2}
          strokeLinejoin="round"
          strokeLinecap="round"
          vectorEffect="non-scaling-stroke"
        />
      ))}
    </ChartFrame>
  );
}
