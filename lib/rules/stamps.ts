import { type Day, isDay, localDay, noonOf, twoDigits } from "./days";

/** A date-time with the offset at which it was logged, `2026-03-31T21:30:00-03:00`. */
export type Stamp = string;
/** A clock time, `21:30`. */
export type Time = string;
/** What a calendar and a clock on the wall show. */
export type WallClock = { day: Day; time: Time };

const MINUTE_MS = 60_000;
const STAMP_SHAPE = /^.{10}T\d\d:\d\d:[0-5]\d(\.\d{3})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

export const dayOf = (stamp: Stamp): Day => stamp.slice(0, 10);

export const timeOf = (stamp: Stamp): Time => stamp.slice(11, 16);

export const isTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export function isStamp(text: string): boolean {
  return STAMP_SHAPE.test(text) && isDay(dayOf(text)) && isTime(timeOf(text));
}

/** Minutes since 1970. Order and "in the future" go by this, never by the text. */
export function minuteOf(moment: Stamp | Date): number {
  return Math.floor(new Date(moment).getTime() / MINUTE_MS);
}

export const localTime = (date: Date): Time =>
  `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;

export function localDate({ day, time }: WallClock): Date {
  const date = noonOf(day);
  date.setHours(Number(time.slice(0, 2)), Number(time.slice(3)));
  return date;
}

function stampReading({ day, time }: WallClock, instant: Date): Stamp {
  const offset = minuteOf(`${day}T${time}:00Z`) - minuteOf(instant);
  const size = Math.abs(offset);
  return `${day}T${time}:00${offset < 0 ? "-" : "+"}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

export const stampOf = (now: Date): Stamp => stampReading({ day: localDay(now), time: localTime(now) }, now);

/** Keeps the typed day and time, even where summer time skipped that hour. */
export const stampAt = (wallClock: WallClock): Stamp => stampReading(wallClock, localDate(wallClock));
