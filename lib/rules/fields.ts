import { z } from "zod/v3";
import { type Day, FIRST_DAY, isDay } from "./days";
import { isStamp, isTime, minuteOf, type Stamp } from "./stamps";

export type Stored = { id: string; createdAt: Stamp; updatedAt: Stamp };

const MAX_NOTE_LENGTH = 500;

// One step for each field, because each step of a zod schema costs as much as its check.
function textWhere(problemOf: (text: string) => string | null): z.ZodType<string> {
  return z.string().superRefine((text, context) => {
    const message = problemOf(text);
    if (message !== null) context.addIssue({ code: "custom", message });
  });
}

const tooEarly = (text: string): string | null =>
  text < FIRST_DAY ? "The date cannot be before 1900" : null;

export const day = textWhere((text) => (isDay(text) ? tooEarly(text) : "That is not a real date"));

export const time = textWhere((text) => (isTime(text) ? null : "That is not a time of day"));

export const stamp = textWhere((text) =>
  isStamp(text) ? tooEarly(text) : "That is not a real date and time",
);

export const count = z.number().int("Enter a whole number").min(0, "A count cannot be negative");

export function textUpTo(limit: number): z.ZodType<string> {
  return textWhere((text) => {
    // An emoji is two UTF-16 units, and counts as one character.
    const tooLong = text.length > limit && (text.length > 2 * limit || Array.from(text).length > limit);
    if (tooLong) return `Use at most ${limit} characters`;
    // SQLite would cut the text at a NUL, and change half a surrogate pair.
    return /[\0\ud800-\udfff]/u.test(text) ? "This text has a character that cannot be saved" : null;
  });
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
