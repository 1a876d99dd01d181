import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Accent } from "@/constants/palette";
import { useTextScale } from "@/hooks/appearance";
import { Card } from "./card";
import { classes, SOLID } from "./classes";
import { IconTile } from "./icon";
import { Text } from "./text";

type Props = {
  caption: string;
  icon: LucideIcon;
  accent: Accent;
  figure: string | number;
  testID: string;
  footnote: string;
  children?: ReactNode;
  onPress?(): void;
};

const NARROWEST = 136;

/** Two to a row in a `FigureGrid`, or one where the text is large. */
export function FigureCard({
  caption,
  icon,
  accent,
  figure,
  testID,
  footnote,
  children,
  onPress,
}: Props): ReactNode {
  return (
    <View className="max-w-full grow" style={{ flexBasis: NARROWEST * useTextScale() }}>
      <Card onPress={onPress} className="grow gap-1 overflow-hidden p-3 pl-4">
        <View className={classes("absolute bottom-0 left-0 top-0 w-1", SOLID[accent])} />
        <View className="flex-row items-center justify-between gap-1">
          <Text variant="caption" tone="soft" className="shrink">
            {caption}
          </Text>
          <IconTile icon={icon} accent={accent} />
        </View>
        <Text variant="figure" testID={testID}>
          {figure}
        </Text>
        <Text variant="note" tone="soft">
          {footnote}
        </Text>
        {children}
      </Card>
    </View>
  );
}

export function FigureGrid({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
