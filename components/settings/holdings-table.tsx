import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useTextScale } from "@/hooks/appearance";
import type { Holdings } from "@/lib/backup/holdings";
import { formatDay } from "@/lib/rules/days";
import { NO_FIGURE } from "@/lib/rules/figures";

const LINES: Record<string, (holdings: Holdings) => string | number> = {
  Collections: ({ eggCollections }) => eggCollections,
  "Flock events": ({ flockEvents }) => flockEvents,
  Entries: ({ financeEntries }) => financeEntries,
  Reminders: ({ reminders }) => reminders,
  "Last eggs": ({ lastCollection }) => (lastCollection ? formatDay(lastCollection) : NO_FIGURE),
};

type LineProps = { label?: string; inFile: string | number; onPhone: string | number };

function Line({ label, inFile, onPhone }: LineProps): ReactNode {
  const labelWidth = 88 * useTextScale();
  const cell = label ? ({ variant: "label" } as const) : ({ variant: "caption", tone: "soft" } as const);
  return (
    <View
      accessible
      testID={label && "backup.row"}
      className="flex-row flex-wrap items-center border-b border-line py-1.5"
    >
      <Text variant="small" tone="soft" style={{ width: labelWidth }}>
        {label}
      </Text>
      <View className="grow flex-row gap-1" style={{ flexBasis: 180 }}>
        <Text {...cell} className="flex-1 text-right">
          {inFile}
        </Text>
        <Text {...cell} className="flex-1 text-right">
          {onPhone}
        </Text>
      </View>
    </View>
  );
}

export function HoldingsTable({ inFile, onPhone }: { inFile: Holdings; onPhone: Holdings }): ReactNode {
  return (
    <View>
      <Line inFile="The file" onPhone="This phone" />
      {Object.entries(LINES).map(([label, valueOf]) => (
        <Line key={label} label={label} inFile={valueOf(inFile)} onPhone={valueOf(onPhone)} />
      ))}
    </View>
  );
}
