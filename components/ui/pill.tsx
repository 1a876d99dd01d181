import type { ReactNode } from "react";
import { View } from "react-native";
import type { Accent } from "@/constants/palette";
import { classes, TINT } from "./classes";
import { Text } from "./text";

type Props = { text: string; accent: Accent; testID?: string; small?: boolean };

export function Pill({ text, accent, testID, small = false }: Props): ReactNode {
  return (
    <View className={classes("max-w-full rounded-full", small ? "px-2 py-0.5" : "px-3 py-1", TINT[accent])}>
      <Text variant="label" tone={accent} testID={testID} className={small ? "text-xs" : undefined}>
        {text}
      </Text>
    </View>
  );
}
