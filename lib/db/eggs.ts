import type { Day } from "@/lib/rules/days";
import { type CollectionDraft, collectionDraft, type EggCollection } from "@/lib/rules/eggs";
import { futureStampProblem } from "@/lib/rules/fields";
import type { FarmDay } from "@/lib/rules/laying";
import { accept, refuseIf } from "@/lib/rules/refusal";
import { dayOf } from "@/lib/rules/stamps";
import type { Reader, Writer } from "./connection";
import { readEventfulDays } from "./laying";
import { LAST_POSITION, PAGE_SIZE, type Position, toPage } from "./paging";
import { identity } from "./table";
import { eggCollections } from "./tables";

/** `days` holds whole days' figures, even where a day's collections run on into another page. */
export type EggPage = { collections: EggCollection[]; days: FarmDay[]; next: Position | null };
export type BestDay = { day: Day; eggs: number };

export async function saveCollection(
  sql: Writer,
  draft: CollectionDraft,
  now: Date,
  id?: string,
): Promise<EggCollection> {
  const checked = accept(collectionDraft, draft);
  const stored = id === undefined ? undefined : await eggCollections.get(sql, id);
  refuseIf(futureStampProblem(checked.collectedAt, stored?.collectedAt, now), "collectedAt");
  const collection = { ...checked, ...identity(now, stored) };
  await eggCollections.put(sql, [collection]);
  return collection;
}

export const readCollection = eggCollections.get;

export const deleteCollection = eggCollections.remove;

export async function readEggPage(sql: Reader, before: Position = LAST_POSITION): Promise<EggPage> {
  const { records: collections, next } = toPage(
    await sql.all<EggCollection & Position>(
      `SELECT ${eggCollections.fields}, day, minute, rowid FROM eggCollections
       WHERE (day, minute, rowid) < (?, ?, ?) ORDER BY day DESC, minute DESC, rowid DESC LIMIT ${PAGE_SIZE}`,
      before.day,
      before.minute,
      before.rowid,
    ),
  );
  const [newest, oldest] = [collections.at(0), collections.at(-1)];
  if (!newest || !oldest) return { collections, days: [], next };
  const range = { from: dayOf(oldest.collectedAt), to: dayOf(newest.collectedAt) };
  return { collections, days: (await readEventfulDays(sql, range)).days, next };
}

export async function readBestDay(sql: Reader): Promise<BestDay | null> {
  const [best] = await sql.all<BestDay>(
    `SELECT day, SUM(good + cracked + broken) AS eggs FROM eggCollections
     GROUP BY day ORDER BY eggs DESC, day DESC LIMIT 1`,
  );
  return best ?? null;
}
