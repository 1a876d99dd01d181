import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { classes } from "./classes";
import { Heading } from "./text";

type CardProps = { children: ReactNode; onPress?(): void; className?: string };

export function Card({ children, onPress, className }: CardProps): ReactNode {
  const look = classes("gap-3 rounded-xl border border-line bg-card p-4", className);
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={classes(look, "active:opacity-70")}>
      {children}
    </Pressable>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-3">
      <Heading variant="caption" tone="soft">
        {title}
      </Heading>
      {children}
    </View>
  );
}
