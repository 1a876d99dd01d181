import type { FinanceEntry } from "./finance";
import { birdTotal, type FlockEvent } from "./flock";
import { dayOf } from "./stamps";

type Trade = Pick<FlockEvent, "type" | "occurredAt" | "females" | "males" | "unitPriceCents">;
type OwnedByEvent = Pick<FinanceEntry, "kind" | "amountCents" | "date">;
type Wording = Pick<FinanceEntry, "category" | "description">;

const DEFAULT_WORDING = {
  income: { category: "birds", description: null },
  expense: { category: "other", description: "Bird purchase" },
} as const;

export function ownedByEvent(event: Trade): OwnedByEvent {
  return {
    kind: event.type === "sale" ? "income" : "expense",
    amountCents: birdTotal(event) * (event.unitPriceCents ?? 0),
    date: dayOf(event.occurredAt),
  };
}

export function matchesOwned(entry: OwnedByEvent, owned: OwnedByEvent): boolean {
  return entry.kind === owned.kind && entry.amountCents === owned.amountCents && entry.date === owned.date;
}

/** The entry that an event calls for. What the breeder wrote on the `current` one survives. */
export function entryForEvent(event: Trade, current: FinanceEntry | undefined): OwnedByEvent & Wording {
  const owned = ownedByEvent(event);
  const wording = DEFAULT_WORDING[owned.kind];
  if (current === undefined) return { ...owned, ...wording };
  if (current.kind === owned.kind) {
    return { ...owned, category: current.category, description: current.description };
  }
  const reworded = current.description !== DEFAULT_WORDING[current.kind].description;
  return { ...owned, ...wording, ...(reworded && { description: current.description }) };
}
