import type { EggCollection } from "@/lib/rules/eggs";
import type { FinanceEntry } from "@/lib/rules/finance";
import type { FlockEvent } from "@/lib/rules/flock";
import type { ReminderDraft } from "@/lib/rules/reminders";
import { defineTable } from "./table";

export const eggCollections = defineTable<EggCollection>({
  name: "eggCollections",
  columns: ["id", "collectedAt", "good", "cracked", "broken", "note", "createdAt", "updatedAt"],
  stamp: "collectedAt",
});

export const flockEvents = defineTable<FlockEvent>({
  name: "flockEvents",
  columns: [
    "id",
    "type",
    "occurredAt",
    "females",
    "males",
    "unitPriceCents",
    "note",
    "createdAt",
    "updatedAt",
  ],
  stamp: "occurredAt",
  // A link is stored on the entry alone, so that its two ends cannot disagree.
  alsoRead: "(SELECT id FROM financeEntries WHERE flockEventId = flockEvents.id) AS financeEntryId",
});

export const financeEntries = defineTable<FinanceEntry>({
  name: "financeEntries",
  columns: [
    "id",
    "kind",
    "category",
    "amountCents",
    "date",
    "description",
    "seriesId",
    "flockEventId",
    "createdAt",
    "updatedAt",
  ],
});

export type ReminderRow = ReminderDraft & { id: string; enabled: boolean | 0 | 1 };

export const reminders = defineTable<ReminderRow>({
  name: "reminders",
  columns: ["id", "title", "taskType", "time", "recurrence", "weekday", "monthDay", "startDate", "enabled"],
});
