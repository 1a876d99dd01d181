import type { Writer } from "@/lib/db/connection";
import { eraseEverything, saveCurrencySymbol } from "@/lib/db/settings";
import type { Table } from "@/lib/db/table";
import { eggCollections, financeEntries, flockEvents, reminders } from "@/lib/db/tables";
import type { Backup } from "@/lib/rules/backup";
import { recordCount } from "./holdings";
import { batchesOf, countTowards, type Progress } from "./progress";

/** Swaps every record for those of a backup that `checkBackup` has passed. */
export async function restoreBackup(sql: Writer, backup: Backup, progress: Progress): Promise<void> {
  const finished = countTowards(recordCount(backup), progress);
  async function fill<Row>(table: Table<Row>, rows: readonly Row[]): Promise<void> {
    for (const batch of batchesOf(rows)) {
      await table.put(sql, batch);
      finished(batch.length);
    }
  }

  await eraseEverything(sql);
  await saveCurrencySymbol(sql, backup.settings.currencySymbol);
  await fill(eggCollections, backup.eggCollections);
  await fill(flockEvents, backup.flockEvents);
  await fill(financeEntries, backup.financeEntries);
  await fill(reminders, backup.reminders);
}
