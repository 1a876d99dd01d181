import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { classes } from "./classes";
import { Text } from "./text";

export type ChoiceProps<Value> = {
  label: string;
  options: readonly Value[];
  nameOf(option: Value): string;
  /** Pills that wrap, pills on one scrolling line, or a segmented track for two or three. */
  layout?: "pills" | "line" | "track";
};

type Props<Value> = ChoiceProps<Value> & { value: Value; onChange(value: Value): void };

export function Choices<Value>({
  label,
  options,
  nameOf,
  layout = "pills",
  value,
  onChange,
}: Props<Value>): ReactNode {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={classes(
        "flex-row",
        layout !== "line" && "flex-wrap",
        layout === "track" ? "rounded-xl bg-fill" : "gap-2",
      )}
    >
      {options.map((option) => (
        <Pressable
          key={nameOf(option)}
          role="radio"
          aria-label={nameOf(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={classes(
            "min-h-12 min-w-12 max-w-full items-center justify-center active:opacity-70",
            layout === "track" ? "grow rounded-xl px-2" : "rounded-full px-4",
            option === value ? "bg-primary" : "bg-fill",
          )}
        >
          <Text variant="label" tone={option === value ? "on-primary" : "ink"}>
            {nameOf(option)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
  if (layout !== "line") return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="px-4"
    >
      {group}
    </ScrollView>
  );
}
