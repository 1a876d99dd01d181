import { type Day, type DayRange, shiftDays, shiftMonths } from "./days";
import { day, futureDayProblem } from "./fields";
import { z } from "zod/v3";
import { accept, refuseIf } from "./refusal";
import { readBy, type Reading } from "./typed-fields";

export const PERIODS = ["7 days", "30 days", "3 months", "12 months"] as const;

export type Period = (typeof PERIODS)[number];

const DAY_BEFORE_START: Record<Period, (today: Day) => Day> = {
  "7 days": (today) => shiftDays(today, -7),
  "30 days": (today) => shiftDays(today, -30),
  "3 months": (today) => shiftMonths(today, -3),
  "12 months": (today) => shiftMonths(today, -12),
};

export function rangeOfPeriod(period: Period, today: Day): DayRange {
  return { from: shiftDays(DAY_BEFORE_START[period](today), 1), to: today };
}

export function rangeForm(today: Day): Reading<DayRange, DayRange> {
  const pastDay = readBy((typed: string) => {
    refuseIf(futureDayProblem(accept(day, typed), today));
    return typed;
  });
  return z
    .object({ from: pastDay, to: pastDay })
    .refine(({ from, to }) => from <= to, { path: ["to"], message: "The end cannot be before the start" });
}
