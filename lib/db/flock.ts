import { futureStampProblem } from "@/lib/rules/fields";
import { type EventDraft, eventDraft, type EventType, type FlockEvent, isArrival } from "@/lib/rules/flock";
import { entryForEvent } from "@/lib/rules/links";
import { accept, refuseIf } from "@/lib/rules/refusal";
import { refuseShortage } from "./bird-counts";
import type { Reader, Writer } from "./connection";
import { LAST_POSITION, type Page, PAGE_SIZE, type Position, toPage } from "./paging";
import { identity } from "./table";
import { financeEntries, flockEvents } from "./tables";

/** What becomes of the other side when a link ends. */
export type LinkedFate = "keep" | "delete";

export async function saveEvent(
  sql: Writer,
  draft: EventDraft,
  now: Date,
  id?: string,
  unlinkedEntry: LinkedFate = "keep",
): Promise<FlockEvent> {
  const { recordInFinance, ...checked } = accept(eventDraft, draft);
  const stored = id === undefined ? undefined : await flockEvents.get(sql, id);
  refuseIf(futureStampProblem(checked.occurredAt, stored?.occurredAt, now), "occurredAt");

  const event: FlockEvent = { ...checked, ...identity(now, stored), financeEntryId: null };
  await flockEvents.put(sql, [event]);
  if (stored || !isArrival(event.type)) await refuseShortage(sql);

  const linked = stored?.financeEntryId ? await financeEntries.get(sql, stored.financeEntryId) : undefined;
  if (recordInFinance) {
    const entry = {
      ...entryForEvent(event, linked),
      ...identity(now, linked),
      seriesId: linked?.seriesId ?? null,
      flockEventId: event.id,
    };
    await financeEntries.put(sql, [entry]);
    return { ...event, financeEntryId: entry.id };
  }
  if (linked && unlinkedEntry === "delete") await financeEntries.remove(sql, linked.id);
  else if (linked)
    await financeEntries.put(sql, [{ ...linked, ...identity(now, linked), flockEventId: null }]);
  return event;
}

export async function deleteEvent(sql: Writer, id: string, linkedEntry: LinkedFate = "keep"): Promise<void> {
  if (linkedEntry === "delete") await sql.run("DELETE FROM financeEntries WHERE flockEventId = ?", id);
  await flockEvents.remove(sql, id);
  await refuseShortage(sql);
}

export const readEvent = flockEvents.get;

export async function readEventPage(
  sql: Reader,
  type: EventType | null,
  before: Position = LAST_POSITION,
): Promise<Page<FlockEvent>> {
  const rows = await sql.all<FlockEvent & Position>(
    `SELECT ${flockEvents.fields}, day, minute, rowid FROM flockEvents
     WHERE (minute, rowid) < (?, ?) ${type ? "AND type = ?" : ""}
     ORDER BY minute DESC, rowid DESC LIMIT ${PAGE_SIZE}`,
    before.minute,
    before.rowid,
    ...(type ? [type] : []),
  );
  return toPage(rows);
}
