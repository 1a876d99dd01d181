import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Accent } from "@/constants/palette";
import { usePalette, useTextScale } from "@/hooks/appearance";
import { classes, SOLID } from "./classes";
import { Text } from "./text";

/** A null value is a gap. */
export type Series = { name: string; accent: Accent; values: (number | null)[] };

export type ChartProps = {
  title: string;
  length: number;
  labelAt(index: number): string;
  series: Series[];
  formatValue?(value: number): string;
  formatTick?(value: number): string;
  /** The axis reaches at least this high, even with no data. */
  leastTop?: number;
};

/** Marks are drawn in a square of this size, which is stretched over the plot. */
export const PLOT = 1000;
const MOST_READ_ALOUD = 14;

/** A round top for the axis, whose half is a whole number too. */
export function axisTop({ series, leastTop = 2 }: ChartProps): number {
  const highest = series
    .flatMap(({ values }) => values)
    .reduce<number>((top, value) => Math.max(top, value ?? 0), leastTop);
  if (highest <= 10) return Math.ceil(highest / 2) * 2;
  const magnitude = 10 ** Math.floor(Math.log10(highest) - 1);
  const leading = [10, 12, 16, 20, 30, 40, 50, 60, 80].find((step) => step * magnitude >= highest) ?? 100;
  return leading * magnitude;
}

function summarise({ name, values }: Series, { labelAt, formatValue = String }: ChartProps): string {
  const points = values.flatMap((value, index) => (value === null ? [] : [{ value, index }]));
  const say = ({ value, index }: (typeof points)[number]) => `${labelAt(index)}: ${formatValue(value)}`;
  if (points.length === 0) return `${name}: no data.`;
  if (points.length <= MOST_READ_ALOUD) return `${name}. ${points.map(say).join(", ")}.`;
  const highest = points.reduce((best, point) => (point.value >= best.value ? point : best));
  const lowest = points.reduce((worst, point) => (point.value <= worst.value ? point : worst));
  return `${name}. Highest, ${say(highest)}. Lowest, ${say(lowest)}.`;
}

function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="note" tone="soft" className="shrink">
      {children}
    </Text>
  );
}

/** The title, axes, legend and spoken summary. Labels are real text, so they follow the phone's text size. */
export function ChartFrame({
  top,
  children,
  ...chart
}: ChartProps & { top: number; children: ReactNode }): ReactNode {
  const { title, length, labelAt, series, formatValue = String, formatTick = formatValue } = chart;
  const palette = usePalette();
  const halfLine = 8 * useTextScale();
  const ends = length > 1 ? [labelAt(0), labelAt(length - 1)] : [labelAt(0)];
  const summary = [`${title}, ${ends.join(" to ")}.`, ...series.map((each) => summarise(each, chart))].join(
    " ",
  );

  return (
    <View role="img" accessible aria-label={summary} className="gap-2">
      <Text variant="label">{title}</Text>
      <View className="flex-row gap-2">
        <View className="h-36 max-w-[50%] items-end justify-between">
          {[top, top / 2, 0].map((tick) => (
            <AxisLabel key={tick}>{formatTick(tick)}</AxisLabel>
          ))}
        </View>
        <View className="flex-1">
          <View className="h-36" style={{ paddingVertical: halfLine }}>
            <Svg width="100%" height="100%" viewBox={`0 -10 ${PLOT} ${PLOT + 20}`} preserveAspectRatio="none">
              <Path
                d={`M0 0H${PLOT}M0 ${PLOT / 2}H${PLOT}M0 ${PLOT}H${PLOT}`}
                stroke={palette.soft}
                strokeOpacity={0.25}
                vectorEffect="non-scaling-stroke"
              />
              {children}
            </Svg>
          </View>
          <View
            className={classes(
              "flex-row flex-wrap gap-x-2",
              length > 1 ? "justify-between" : "justify-center",
            )}
          >
            {ends.map((label, index) => (
              <AxisLabel key={index}>{label}</AxisLabel>
            ))}
          </View>
        </View>
      </View>
      {series.length > 1 && (
        <View className="flex-row flex-wrap justify-center gap-x-4">
          {series.map(({ name, accent }) => (
            <View key={name} className="flex-row items-center gap-1.5">
              <View className={classes("h-3 w-3 rounded-full", SOLID[accent])} />
              <AxisLabel>{name}</AxisLabel>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
