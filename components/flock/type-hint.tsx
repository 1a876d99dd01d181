import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { Text } from "@/components/ui/text";
import type { EventDraft, EventType, TypedEvent } from "@/lib/rules/flock";

const HINTS: Partial<Record<EventType, string>> = {
  initial: "This adds to the count. To log earlier eggs, date it from their first day.",
  birth: "Females count in the laying rate from this date. Sex unknown? Guess now and edit later.",
};

/** What a new breeder would otherwise learn from a surprising laying rate. */
export function TypeHint({ control }: { control: Control<TypedEvent, unknown, EventDraft> }): ReactNode {
  const type = useWatch({ control, name: "type" });
  const hint = type && HINTS[type];
  if (!hint) return null;
  return (
    <Text variant="small" tone="soft">
      {hint}
    </Text>
  );
}
