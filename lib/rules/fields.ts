import { z } from "zod/v3";
import { type Day, FIRST_DAY, isDay } from "./days";
import { isStamp, isTime, minuteOf, type Stamp } from "./stamps";

export type Stored = { id: string; createdAt: Stamp; updatedAt: Stamp };

const MAX_NOTE_LENGTH = 500;
const TOO_EARLY = "The date cannot be before 1900";

export const day = z
  .string()
  .refine(isDay, "That is not a real date")
  .refine((text) => !isDay(text) || text >= FIRST_DAY, TOO_EARLY);

export const time = z.string().refine(isTime, "That is not a time of day");

export const stamp = z
  .string()
  .refine(isStamp, "That is not a real date and time")
  .refine((text) => text >= FIRST_DAY, TOO_EARLY);

export const count = z.number().int("Enter a whole number").min(0, "A count cannot be negative");

export function textUpTo(limit: number): z.ZodType<string> {
  return (
    z
      .string()
      // An emoji is two UTF-16 units, and counts as one character.
      .refine(
        (text) => text.length <= limit || (text.length <= 2 * limit && Array.from(text).length <= limit),
        `Use at most ${limit} characters`,
      )
      // SQLite would cut the text at a NUL, and change half a surrogate pair.
      .refine((text) => !/[\0\ud800-\udfff]/u.test(text), "This text has a character that cannot be saved")
  );
}

export const note = textUpTo(MAX_NOTE_LENGTH).nullable();

/** `kept` is the date-time that the record already had: the clock has no say over that one. */
export function futureStampProblem(chosen: Stamp, kept: Stamp | undefined, now: Date): string | null {
  return chosen !== kept && minuteOf(chosen) > minuteOf(now)
    ? "The date and time cannot be in the future"
    : null;
}

export function futureDayProblem(chosen: Day, today: Day): string | null {
  return chosen > today ? "The date cannot be in the future" : null;
}
