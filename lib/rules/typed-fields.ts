import { z } from "zod/v3";
import { day, futureStampProblem, note, time } from "./fields";
import { cents, type MoneyStyle, parseCents } from "./money";
import { parseCount, type Separators } from "./numerals";
import { accept, Refusal, refuseIf } from "./refusal";
import { dayOf, type Stamp, stampAt, timeOf, type WallClock } from "./stamps";

/** Turns what a form holds into what a record holds. */
export type Reading<Typed, Value> = z.ZodType<Value, z.ZodTypeDef, Typed>;

/** A field read by a function, whose refusal becomes the field's error. */
export function readBy<Typed, Value>(read: (typed: Typed) => Value): Reading<Typed, Value> {
  return z.custom<Typed>().transform((typed, context) => {
    try {
      return read(typed);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      context.addIssue({ code: "custom", message: error.message, path: [], fatal: true });
      return z.NEVER;
    }
  });
}

const isBlank = (typed: string): boolean => typed.trim() === "";

export const typedNote = readBy((typed: string) => accept(note, isBlank(typed) ? null : typed));

export function typedCount(separators: Separators): Reading<string, number> {
  return readBy((typed) => parseCount(typed, separators));
}

export function typedAmount(style: MoneyStyle): Reading<string, number> {
  return readBy((typed) => accept(cents, parseCents(typed, style)));
}

export function typedOptionalAmount(style: MoneyStyle): Reading<string, number | null> {
  return readBy((typed) => (isBlank(typed) ? null : accept(cents, parseCents(typed, style))));
}

/** A date and a time field, with the date-time that they first showed. */
export type TypedStamp = WallClock & { shown: Stamp };

export const showStamp = (shown: Stamp): TypedStamp => ({ day: dayOf(shown), time: timeOf(shown), shown });

/** Untouched, the date-time stays exactly as shown, with the offset at which it was logged. */
export function typedStamp(now: Date): Reading<TypedStamp, Stamp> {
  return readBy(({ shown, ...typed }) => {
    if (typed.day === dayOf(shown) && typed.time === timeOf(shown)) return shown;
    const chosen = stampAt({ day: accept(day, typed.day), time: accept(time, typed.time) });
    refuseIf(futureStampProblem(chosen, shown, now));
    return chosen;
  });
}

/** For a live total: null while any of the counts cannot be read. */
export function sumOfTyped(counts: readonly string[], separators: Separators): number | null {
  return (
    z
      .array(typedCount(separators))
      .safeParse(counts)
      .data?.reduce((sum, count) => sum + count, 0) ?? null
  );
}
