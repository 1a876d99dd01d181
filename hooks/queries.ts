import {
  type ActiveBirds,
  type EventTypeTotal,
  readActiveBirds,
  readEventTypeTotals,
} from "@/lib/db/bird-counts";
import { type BestDay, type EggPage, readBestDay, readEggPage } from "@/lib/db/eggs";
import { readMonthEntries, readMonthTotals, readSubtotals } from "@/lib/db/finance";
import { readEventPage } from "@/lib/db/flock";
import { type Laying, readLaying } from "@/lib/db/laying";
import type { Page } from "@/lib/db/paging";
import { readReminders } from "@/lib/db/reminders";
import type { DayRange, Month } from "@/lib/rules/days";
import type { FinanceEntry, Subtotal, Totals } from "@/lib/rules/finance";
import type { EventType, FlockEvent } from "@/lib/rules/flock";
import type { Reminder } from "@/lib/rules/reminders";
import { useToday } from "./clock";
import { type Pages, useFarmPages, useFarmQuery } from "./use-farm-query";

export type Ledger = { month: Month; totals: Totals; entries: FinanceEntry[] };
export type Report = Laying & { range: DayRange; eventTotals: EventTypeTotal[]; subtotals: Subtotal[] };

export const useEggPages = (): Pages<EggPage> => useFarmPages(["eggPages"], readEggPage);

export const useBestDay = (): BestDay | null | undefined => useFarmQuery(["bestDay"], readBestDay);

export const useReminders = (): Reminder[] | undefined => useFarmQuery(["reminders"], readReminders);

export function useLaying(range: DayRange): Laying | undefined {
  return useFarmQuery(["laying", range], (sql) => readLaying(sql, range));
}

export function useActiveBirds(): ActiveBirds | undefined {
  return useFarmQuery(["birds"], (sql) => readActiveBirds(sql, new Date()));
}

export function useEventPages(type: EventType | null): Pages<Page<FlockEvent>> {
  return useFarmPages(["events", type], (sql, before) => readEventPage(sql, type, before));
}

export function useMonthTotals(month: Month): Totals | undefined {
  const today = useToday();
  return useFarmQuery(["finance", "totals", month, today], (sql) => readMonthTotals(sql, month, today));
}

export function useLedger(month: Month): Ledger | undefined {
  const today = useToday();
  return useFarmQuery(["finance", "ledger", month, today], async (sql) => ({
    month,
    totals: await readMonthTotals(sql, month, today),
    entries: await readMonthEntries(sql, month),
  }));
}

export function useReport(range: DayRange): Report | undefined {
  const today = useToday();
  return useFarmQuery(["report", range, today], async (sql) => ({
    range,
    ...(await readLaying(sql, range)),
    eventTotals: await readEventTypeTotals(sql, range),
    subtotals: await readSubtotals(sql, range, today),
  }));
}
