import type { Reader } from "@/lib/db/connection";
import { readSettings } from "@/lib/db/settings";
import { eggCollections, financeEntries, flockEvents, reminders } from "@/lib/db/tables";
import { BACKUP_FORMAT, BACKUP_VERSION, type ListName, LISTS, MAX_BACKUP_BYTES } from "@/lib/rules/backup";
import { localDay } from "@/lib/rules/days";
import { sumOf } from "@/lib/rules/figures";
import { Refusal } from "@/lib/rules/refusal";
import { readHoldings } from "./holdings";
import { BATCH_SIZE, countTowards, type Progress } from "./progress";

export const backupFileName = (now: Date): string => `${BACKUP_FORMAT}-${localDay(now)}.json`;

const TABLES = { eggCollections, flockEvents, financeEntries, reminders };

type Row = { rowid: number; enabled?: number };

// SQLite keeps a boolean as 0 or 1.
const lineOf = ({ rowid, ...record }: Row): string =>
  JSON.stringify("enabled" in record ? { ...record, enabled: Boolean(record.enabled) } : record);

/** In the order of entry, which a restore keeps: it decides the order of records within one minute. */
async function listText(sql: Reader, list: ListName, finished: (count: number) => void): Promise<string> {
  const source = `SELECT rowid, ${TABLES[list].fields} FROM ${list} WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_SIZE}`;
  const batches: string[] = [];
  let rows = await sql.all<Row>(source, 0);
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    batches.push(rows.map(lineOf).join(",\n"));
    finished(rows.length);
    rows = await sql.all<Row>(source, last.rowid);
  }
  return `"${list}": [\n${batches.join(",\n")}\n]`;
}

/** The whole file, one record to a line. As one job in the queue, it sees no write begin or end. */
export async function composeBackup(sql: Reader, progress: Progress): Promise<Uint8Array<ArrayBuffer>> {
  const { currencySymbol } = await readSettings(sql);
  const holdings = await readHoldings(sql);
  const finished = countTowards(
    sumOf(LISTS, (list) => holdings[list]),
    progress,
  );
  const parts = [
    `"format": "${BACKUP_FORMAT}"`,
    `"version": ${BACKUP_VERSION}`,
    `"settings": ${JSON.stringify({ currencySymbol })}`,
  ];
  for (const list of LISTS) parts.push(await listText(sql, list, finished));

  const bytes = new TextEncoder().encode(`{\n${parts.join(",\n")}\n}\n`);
  if (bytes.length > MAX_BACKUP_BYTES)
    throw new Refusal("The backup would be over 100 MB, which is more than can be restored");
  return bytes;
}
