import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { type Birds, birdTotal, describeRatio } from "@/lib/rules/flock";

export function FlockSummary({ birds }: { birds: Birds }): ReactNode {
  const counts = [
    { caption: "Active", count: birdTotal(birds), testID: "flock.birds", tone: "primary" },
    { caption: "Females", count: birds.females, testID: "flock.females", tone: "ink" },
    { caption: "Males", count: birds.males, testID: "flock.males", tone: "ink" },
  ] as const;
  return (
    <Card className="gap-2 rounded-2xl">
      <View className="flex-row flex-wrap gap-2">
        {counts.map(({ caption, count, testID, tone }) => (
          <View key={caption} className="grow items-center">
            <Text variant="caption" tone="soft">
              {caption}
            </Text>
            <Text variant="figure" tone={tone} testID={testID}>
              {count}
            </Text>
          </View>
        ))}
      </View>
      <Text
        variant="label"
        tone="soft"
        testID="flock.ratio"
        className="border-t border-line pt-2 text-center"
      >
        {describeRatio(birds)}
      </Text>
    </Card>
  );
}
