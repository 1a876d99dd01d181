import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { getISODay } from "date-fns/getISODay";

/** A calendar day, `2026-03-31`. Days sort as text. */
export type Day = string;
/** A calendar month, `2026-03`. */
export type Month = string;
/** Both ends are included. */
export type DayRange = { from: Day; to: Day };

export const FIRST_DAY: Day = "1900-01-01";

export const twoDigits = (value: number): string => String(value).padStart(2, "0");

export function isDay(text: string): boolean {
  if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  // Every month has 28 days, and a restore checks dates by the ten thousand.
  const dayOfMonth = Number(text.slice(8));
  return dayOfMonth <= 28 || new Date(`${text}T00:00:00Z`).getUTCDate() === dayOfMonth;
}

export function localDay(date: Date): Day {
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** Summer time skips midnight in some zones, but never noon. */
export function noonOf(day: Day): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
}

export const shiftDays = (day: Day, count: number): Day => localDay(addDays(noonOf(day), count));

/** Keeps the day of the month, clamped in short months. */
export const shiftMonths = (day: Day, count: number): Day => localDay(addMonths(noonOf(day), count));

export const weekdayOf = (day: Day): number => getISODay(noonOf(day));

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const stepMonth = (month: Month, count: number): Month => monthOf(shiftMonths(`${month}-01`, count));

export function rangeOfMonth(month: Month): DayRange {
  return { from: `${month}-01`, to: shiftDays(`${stepMonth(month, 1)}-01`, -1) };
}

export function daysIn({ from, to }: DayRange): Day[] {
  const length = differenceInCalendarDays(noonOf(to), noonOf(from)) + 1;
  return Array.from({ length }, (_, index) => shiftDays(from, index));
}

export const formatDay = (day: Day, pattern = "d MMM yyyy"): string => format(noonOf(day), pattern);

export const formatMonth = (month: Month, pattern = "MMMM yyyy"): string => formatDay(`${month}-01`, pattern);

export const formatRange = ({ from, to }: DayRange): string => `${formatDay(from)} – ${formatDay(to)}`;

export function nameDay(day: Day, today: Day): string {
  if (day === today) return "Today";
  if (day === shiftDays(today, -1)) return "Yesterday";
  if (day === shiftDays(today, 1)) return "Tomorrow";
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "EEE d MMM" : "EEE d MMM yyyy");
}
