import { z } from "zod/v3";
import { type Day, formatDay, type Month, shiftDays, shiftMonths } from "./days";
import { day, futureDayProblem, note, type Stored } from "./fields";
import { capitalised, sumOf } from "./figures";
import { type Cents, cents, formatMoney, type MoneyStyle } from "./money";
import { accept, refuseIf } from "./refusal";
import { readBy, type Reading, typedAmount, typedCount, typedNote } from "./typed-fields";

export const ENTRY_KINDS = ["income", "expense"] as const;
export const CATEGORIES = {
  income: ["eggs", "birds", "fertilizer", "other"],
  expense: ["feed", "medication", "accessories", "maintenance", "other"],
} as const;
export const REPEATS = ["none", "weekly", "monthly"] as const;
export const MIN_OCCURRENCES = 2;
export const MAX_OCCURRENCES = 24;

export type EntryKind = (typeof ENTRY_KINDS)[number];
export type Category = (typeof CATEGORIES)[EntryKind][number];
export type Repeat = (typeof REPEATS)[number];
export type Totals = { incomeCents: Cents; expenseCents: Cents };
export type Subtotal = { month: Month; kind: EntryKind; category: Category; amountCents: Cents };

const entryFields = z.object({
  kind: z.enum(ENTRY_KINDS),
  category: z.enum([...CATEGORIES.income, ...CATEGORIES.expense]),
  amountCents: cents,
  date: day,
  description: note,
  repeat: z.enum(REPEATS),
  occurrences: z.number().int("Enter a whole number"),
});

export const entryDraft = entryFields
  .refine(({ kind, category }) => CATEGORIES[kind].some((allowed) => allowed === category), {
    path: ["category"],
    message: "This category belongs to the other kind",
  })
  .refine(
    ({ repeat, occurrences }) =>
      repeat === "none" || (occurrences >= MIN_OCCURRENCES && occurrences <= MAX_OCCURRENCES),
    { path: ["occurrences"], message: "Repeat it 2 to 24 times" },
  );

export type EntryDraft = z.infer<typeof entryDraft>;
export type FinanceEntry = Omit<EntryDraft, "repeat" | "occurrences"> &
  Stored & { seriesId: string | null; flockEventId: string | null };
export type TypedEntry = Pick<EntryDraft, "kind" | "category" | "repeat"> &
  Record<"amount" | "date" | "description" | "occurrences", string>;

export function totalsOf(subtotals: Subtotal[]): Totals {
  const sum = (kind: EntryKind) => sumOf(subtotals, (part) => (part.kind === kind ? part.amountCents : 0));
  return { incomeCents: sum("income"), expenseCents: sum("expense") };
}

export const balanceOf = ({ incomeCents, expenseCents }: Totals): Cents => incomeCents - expenseCents;

export const signedCents = ({ kind, amountCents }: Pick<FinanceEntry, "kind" | "amountCents">): Cents =>
  kind === "income" ? amountCents : -amountCents;

export const isScheduled = (entry: FinanceEntry, today: Day): boolean => entry.date > today;

/** A scheduled repeat may move within the future. Nothing else may be put there. */
export function mayStayInFuture(stored: FinanceEntry | undefined, today: Day): boolean {
  return stored !== undefined && stored.seriesId !== null && isScheduled(stored, today);
}

export function entryDateProblem(chosen: Day, stored: FinanceEntry | undefined, today: Day): string | null {
  return chosen === stored?.date || mayStayInFuture(stored, today) ? null : futureDayProblem(chosen, today);
}

/** Each date is counted from the first, so that a short month does not pull the later ones back. */
export function occurrenceDates(draft: Pick<EntryDraft, "date" | "repeat" | "occurrences">): Day[] {
  if (draft.repeat === "none") return [draft.date];
  return Array.from({ length: draft.occurrences }, (_, index) =>
    draft.repeat === "weekly" ? shiftDays(draft.date, 7 * index) : shiftMonths(draft.date, index),
  );
}

export function entryForm(
  stored: FinanceEntry | undefined,
  style: MoneyStyle,
  today: Day,
): Reading<TypedEntry, EntryDraft> {
  const fields = entryFields.pick({ kind: true, category: true, repeat: true }).extend({
    amount: typedAmount(style),
    date: readBy((typed: string) => {
      refuseIf(entryDateProblem(accept(day, typed), stored, today));
      return typed;
    }),
    description: typedNote,
    occurrences: typedCount(style),
  });
  return z
    .custom<TypedEntry>()
    .transform((typed) => (typed.repeat === "none" ? { ...typed, occurrences: "1" } : typed))
    .pipe(fields)
    .transform(({ amount, ...entry }) => ({ ...entry, amountCents: amount }))
    .pipe(entryDraft);
}

export function describeEntry({ kind, amountCents, date }: FinanceEntry, style: MoneyStyle): string {
  return `${capitalised(kind)} of ${formatMoney(amountCents, style)} on ${formatDay(date)}`;
}
