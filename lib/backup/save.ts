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
function readBatch(sql: Reader, list: ListName, after: number): Promise<Row[]> {
  return sql.all(
    `SELECT rowid, ${TABLES[list].fields} FROM ${list} WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_SIZE}`,
    after,
  );
}

function joinChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const size = sumOf(chunks, ({ length }) => length);
  if (size > MAX_BACKUP_BYTES)
    throw new Refusal("The backup would be over 100 MB, which is more than can be restored");
  const bytes = new Uint8Array(size);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * The whole file, one record to a line. It is encoded in batches, since all at once would freeze the screen.
 * As one job in the queue, it sees no write begin or end.
 */
export async function composeBackup(sql: Reader, progress: Progress): Promise<Uint8Array<ArrayBuffer>> {
  const { currencySymbol } = await readSettings(sql);
  const holdings = await readHoldings(sql);
  const finished = countTowards(
    sumOf(LISTS, (list) => holdings[list]),
    progress,
  );
  const chunks: Uint8Array[] = [];
  const append = (text: string) => chunks.push(new TextEncoder().encode(text));

  append(`{\n"format": "${BACKUP_FORMAT}",\n"version": ${BACKUP_VERSION},\n`);
  append(`"settings": ${JSON.stringify({ currencySymbol })}`);
  for (const list of LISTS) {
    append(`,\n"${list}": [`);
    let rows = await readBatch(sql, list, 0);
    for (let last = rows.at(-1), comma = ""; last; last = rows.at(-1), comma = ",") {
      append(`${comma}\n${rows.map(lineOf).join(",\n")}`);
      finished(rows.length);
      rows = await readBatch(sql, list, last.rowid);
    }
    append("\n]");
  }
  append("\n}\n");
  return joinChunks(chunks);
}
