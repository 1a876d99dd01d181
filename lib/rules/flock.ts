import { z } from "zod/v3";
import { type Day, formatDay } from "./days";
import { count, note, stamp, type Stored } from "./fields";
import { counted, oneDecimal } from "./figures";
import { cents, MAX_CENTS, type MoneyStyle } from "./money";
import {
  type Reading,
  typedCount,
  typedNote,
  typedOptionalAmount,
  type TypedStamp,
  typedStamp,
} from "./typed-fields";

export const MAX_BIRDS = 100_000;
export const ARRIVALS = ["initial", "purchase", "birth"] as const;
export const EVENT_TYPES = [...ARRIVALS, "sale", "donation", "death"] as const;

export type EventType = (typeof EVENT_TYPES)[number];
export type Sex = "females" | "males";
export type Birds = Record<Sex, number>;
/** The first moment at which a sex would fall below zero. */
export type Shortage = Birds & { day: Day; eventId: string };

export const EVENT_NAMES: Record<EventType, string> = {
  initial: "Initial stock",
  purchase: "Purchase",
  birth: "Birth",
  sale: "Sale",
  donation: "Donation",
  death: "Death",
};

export const birdTotal = ({ females, males }: Birds): number => females + males;

export const isArrival = (type: EventType): boolean => ARRIVALS.some((arrival) => arrival === type);

export const isTrade = (type: EventType | null): type is "purchase" | "sale" =>
  type === "purchase" || type === "sale";

const eventType = z.enum(EVENT_TYPES, { invalid_type_error: "Choose what happened" });

export const eventDraft = z
  .object({
    type: eventType,
    occurredAt: stamp,
    females: count,
    males: count,
    unitPriceCents: cents.nullable(),
    note,
    recordInFinance: z.boolean(),
  })
  .superRefine((event, context) => {
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: "custom", path: [field], message });
    const birds = birdTotal(event);
    if (birds < 1) refuse("females", "Enter at least 1 bird");
    if (birds > MAX_BIRDS) refuse("females", "One event holds at most 100,000 birds");
    if (!isTrade(event.type) && (event.unitPriceCents !== null || event.recordInFinance)) {
      refuse("type", "Only a purchase or a sale has a price");
    }
    if (!event.recordInFinance) return;
    if (event.unitPriceCents === null) refuse("unitPrice", "Enter a unit price to record this in finance");
    else if (birds * event.unitPriceCents > MAX_CENTS) {
      refuse("unitPrice", "The total cannot be more than 9,999,999.99");
    }
  });

export type EventDraft = z.infer<typeof eventDraft>;
export type FlockEvent = Omit<EventDraft, "recordInFinance"> & Stored & { financeEntryId: string | null };
export type TypedEvent = Record<Sex | "unitPrice" | "note", string> & {
  type: EventType | null;
  occurredAt: TypedStamp;
  recordInFinance: boolean;
};

export function eventForm(style: MoneyStyle, now: Date): Reading<TypedEvent, EventDraft> {
  const fields = z.object({
    type: eventType,
    females: typedCount(style),
    males: typedCount(style),
    unitPrice: typedOptionalAmount(style),
    recordInFinance: z.boolean(),
    occurredAt: typedStamp(now),
    note: typedNote,
  });
  return z
    .custom<TypedEvent>()
    .transform((typed) => (isTrade(typed.type) ? typed : { ...typed, unitPrice: "", recordInFinance: false }))
    .pipe(fields)
    .transform(({ unitPrice, ...event }) => ({ ...event, unitPriceCents: unitPrice }))
    .pipe(eventDraft);
}

export const shortSex = (shortage: Birds): Sex => (shortage.females < 0 ? "females" : "males");

export function describeShortage(shortage: Shortage): string {
  const sexes = (["females", "males"] as const).filter((sex) => shortage[sex] < 0);
  const missing = sexes.map((sex) => counted(-shortage[sex], sex.slice(0, -1))).join(" and ");
  return `This would leave fewer than 0 birds\nThe flock would be short of ${missing} on ${formatDay(shortage.day)}`;
}

export function describeBirds({ females, males }: Birds): string {
  return `${counted(females, "female")} · ${counted(males, "male")}`;
}

export function describeRatio({ females, males }: Birds): string {
  if (females === 0) return "No females";
  if (males === 0) return "No males";
  const perMale = oneDecimal(females, males).replace(/\.0$/, "");
  return `1 male : ${perMale} ${perMale === "1" ? "female" : "females"}`;
}

export const describeChange = (type: EventType, birds: Birds): string =>
  `${isArrival(type) ? "+" : "-"}${birdTotal(birds)}`;
