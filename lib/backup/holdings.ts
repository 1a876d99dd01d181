import type { Reader } from "@/lib/db/connection";
import { type Backup, type ListName, LISTS } from "@/lib/rules/backup";
import type { Day } from "@/lib/rules/days";
import { sumOf } from "@/lib/rules/figures";
import { dayOf } from "@/lib/rules/stamps";

/** What a file or the phone holds, for the breeder to compare. */
export type Holdings = Record<ListName, number> & { lastCollection: Day | null };

export function readHoldings(sql: Reader): Promise<Holdings> {
  const counts = LISTS.map((list) => `(SELECT COUNT(*) FROM ${list}) AS ${list}`);
  return sql.one(`SELECT ${counts.join()}, (SELECT MAX(day) FROM eggCollections) AS lastCollection`);
}

export function holdingsOf({ eggCollections, flockEvents, financeEntries, reminders }: Backup): Holdings {
  const latest = eggCollections.reduce(
    (last, { collectedAt }) => (collectedAt > last ? collectedAt : last),
    "",
  );
  return {
    eggCollections: eggCollections.length,
    flockEvents: flockEvents.length,
    financeEntries: financeEntries.length,
    reminders: reminders.length,
    lastCollection: latest ? dayOf(latest) : null,
  };
}

export const recordCount = (lists: Record<ListName, { length: number }>): number =>
  sumOf(LISTS, (list) => lists[list].length);
