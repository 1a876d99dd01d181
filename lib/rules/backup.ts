import { z } from "zod/v3";
import { collectionDraft, type EggCollection } from "./eggs";
import { stamp } from "./fields";
import { entryDraft, type FinanceEntry } from "./finance";
import { eventDraft, type FlockEvent } from "./flock";
import { accept } from "./refusal";
import { reminderDraft, type ReminderDraft } from "./reminders";

export const BACKUP_FORMAT = "quail-farm-backup";
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 100_000_000;

type RecordOf = {
  eggCollections: EggCollection;
  flockEvents: FlockEvent;
  financeEntries: FinanceEntry;
  reminders: ReminderDraft & { id: string; enabled: boolean };
};

export type ListName = keyof RecordOf;
export type Backup = { settings: { currencySymbol: string } } & { [List in ListName]: RecordOf[List][] };

export const LISTS: readonly ListName[] = ["eggCollections", "flockEvents", "financeEntries", "reminders"];

const id = z.string().regex(/^[!-~]{1,100}$/, "An id is 1 to 100 ASCII characters, without spaces");
const stored = z.object({ id, createdAt: stamp, updatedAt: stamp });
const storedEvent = stored.extend({ financeEntryId: id.nullable() });
const storedEntry = stored.extend({ seriesId: id.nullable(), flockEventId: id.nullable() });
const storedReminder = z.object({ id, enabled: z.boolean() });

// Several times faster than spreading, which counts over a hundred thousand records.
const { assign } = Object;

/** Each record passes the schema that guards its form's write. None of those reads the clock. */
export const RECORD_READERS: { [List in ListName]: (record: object) => RecordOf[List] } = {
  eggCollections: (record) => assign(accept(stored, record), accept(collectionDraft, record)),
  flockEvents(record) {
    const identity = accept(storedEvent, record);
    const recordInFinance = identity.financeEntryId !== null;
    return assign(identity, accept(eventDraft, assign(record, { recordInFinance })));
  },
  financeEntries: (record) =>
    assign(
      accept(storedEntry, record),
      accept(entryDraft, assign(record, { repeat: "none", occurrences: 1 })),
    ),
  reminders: (record) => assign(accept(storedReminder, record), accept(reminderDraft, record)),
};

const RECORD_NAMES: Record<ListName, string> = {
  eggCollections: "Egg collection",
  flockEvents: "Flock event",
  financeEntries: "Finance entry",
  reminders: "Reminder",
};

/** By its place in the list, and by the id that a text editor can find. */
export function nameRecord(list: ListName, index: number, record: unknown): string {
  const known = z.object({ id }).safeParse(record).data;
  return `${RECORD_NAMES[list]} ${index + 1}${known ? ` (id ${known.id})` : ""}`;
}
