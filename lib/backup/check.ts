import { findShortageAmong } from "@/lib/db/bird-counts";
import type { Database } from "@/lib/db/database";
import { type Backup, type ListName, nameRecord, RECORD_READERS } from "@/lib/rules/backup";
import { describeShortage } from "@/lib/rules/flock";
import { matchesOwned, ownedByEvent } from "@/lib/rules/links";
import { Refusal } from "@/lib/rules/refusal";
import { recordCount } from "./holdings";
import { damaged, parseBackup, type PickedFile } from "./parse";
import { batchesOf, countTowards, type Progress } from "./progress";

async function checkList<Row extends { id: string }>(
  list: ListName,
  records: unknown[],
  read: (record: object) => Row,
  finished: (count: number) => void,
): Promise<Row[]> {
  const rows: Row[] = [];
  const places = new Map<string, number>();
  for (const batch of batchesOf(records)) {
    for (const record of batch) {
      try {
        if (typeof record !== "object" || record === null) throw new Refusal("This is not a record");
        const row = read(record);
        const earlier = places.get(row.id);
        if (earlier !== undefined) throw new Refusal(`It repeats the id of number ${earlier + 1}`);
        places.set(row.id, rows.length);
        rows.push(row);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        throw damaged(
          [nameRecord(list, rows.length, record), error.field].filter(Boolean).join(", "),
          error.message,
        );
      }
    }
    finished(batch.length);
    await new Promise((resolve) => setTimeout(resolve));
  }
  return rows;
}

function checkLinks({ flockEvents, financeEntries }: Backup): void {
  const eventsById = new Map(flockEvents.map((event) => [event.id, event]));
  const linkedEvents = new Map<string, string>();
  financeEntries.forEach((entry, index) => {
    if (entry.flockEventId === null) return;
    const refuse = (cause: string) => damaged(nameRecord("financeEntries", index, entry), cause);
    const event = eventsById.get(entry.flockEventId);
    if (event?.financeEntryId !== entry.id)
      throw refuse("Its linked flock event is missing, or is not linked back to it");
    if (!matchesOwned(entry, ownedByEvent(event)))
      throw refuse("Its kind, amount or date differs from its linked flock event's");
    linkedEvents.set(entry.id, event.id);
  });
  flockEvents.forEach((event, index) => {
    if (event.financeEntryId === null || linkedEvents.get(event.financeEntryId) === event.id) return;
    throw damaged(
      nameRecord("flockEvents", index, event),
      "Its linked finance entry is missing, or is not linked back to it",
    );
  });
}

async function checkFlock(database: Database, { flockEvents }: Backup): Promise<void> {
  const shortage = await database.read((sql) => findShortageAmong(sql, flockEvents));
  if (!shortage) return;
  const index = flockEvents.findIndex(({ id }) => id === shortage.eventId);
  throw damaged(nameRecord("flockEvents", index, flockEvents[index]), describeShortage(shortage));
}

/** Checks all of a file and changes nothing. A refusal names the cause and the record. */
export async function checkBackup(database: Database, file: PickedFile, progress: Progress): Promise<Backup> {
  const outline = await parseBackup(file);
  const finished = countTowards(recordCount(outline), progress);
  const check = <List extends ListName>(list: List) =>
    checkList(list, outline[list], RECORD_READERS[list], finished);

  const backup = {
    settings: outline.settings,
    eggCollections: await check("eggCollections"),
    flockEvents: await check("flockEvents"),
    financeEntries: await check("financeEntries"),
    reminders: await check("reminders"),
  };
  checkLinks(backup);
  await checkFlock(database, backup);
  return backup;
}
