import type { ReactNode } from "react";
import { Card, Section } from "@/components/ui/card";
import { LineChart } from "@/components/ui/charts";
import { FigureRow } from "@/components/ui/rows";
import { Text } from "@/components/ui/text";
import type { EventTypeTotal } from "@/lib/db/bird-counts";
import { describeBirds, describeChange, EVENT_NAMES, EVENT_TYPES, isArrival } from "@/lib/rules/flock";
import type { Trend } from "@/lib/rules/trends";
import { trendAxis } from "./trend-axis";

export function FlockReport({
  trend,
  eventTotals,
}: {
  trend: Trend;
  eventTotals: EventTypeTotal[];
}): ReactNode {
  const inOrder = EVENT_TYPES.flatMap((type) => eventTotals.filter((total) => total.type === type));
  return (
    <Section title="Flock">
      <Card>
        <LineChart
          {...trendAxis("Birds", trend)}
          series={[
            { name: "All birds", accent: "primary", values: trend.birds },
            { name: "Females", accent: "rate", values: trend.females },
          ]}
        />
      </Card>
      <Card>
        {inOrder.map(({ type, ...birds }) => (
          <FigureRow
            key={type}
            label={EVENT_NAMES[type]}
            detail={describeBirds(birds)}
            figure={describeChange(type, birds)}
            tone={isArrival(type) ? "primary" : "loss"}
          />
        ))}
        {inOrder.length === 0 && (
          <Text variant="small" tone="soft">
            No flock events in this period.
          </Text>
        )}
      </Card>
    </Section>
  );
}
