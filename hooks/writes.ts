import type { InfiniteData } from "@tanstack/react-query";
import { deleteSharedCopy } from "@/lib/backup/handover";
import type { Progress } from "@/lib/backup/progress";
import { restoreBackup } from "@/lib/backup/restore";
import type { Writer } from "@/lib/db/connection";
import { deleteCollection, saveCollection } from "@/lib/db/eggs";
import { farm } from "@/lib/db/farm";
import { deleteSetAsideFiles } from "@/lib/db/farm-file";
import { faultOf } from "@/lib/db/faults";
import { deleteEntry, type EntryDeletion, saveEntry } from "@/lib/db/finance";
import { deleteEvent, type LinkedFate, saveEvent } from "@/lib/db/flock";
import { deleteReminder, saveReminder, switchReminder } from "@/lib/db/reminders";
import { eraseEverything, saveCurrencySymbol } from "@/lib/db/settings";
import type { Backup } from "@/lib/rules/backup";
import type { CollectionDraft } from "@/lib/rules/eggs";
import type { EntryDraft } from "@/lib/rules/finance";
import type { EventDraft } from "@/lib/rules/flock";
import type { ReminderDraft } from "@/lib/rules/reminders";
import { refreshAlerts } from "./alerts";
import { type Change, markStale, queryClient } from "./query-client";
import { resetScreenState, useScreenState } from "./screen-state";

type Job = (sql: Writer, now: Date) => Promise<unknown>;

async function commit(job: Job): Promise<void> {
  try {
    await farm.write((sql) => job(sql, new Date()));
  } catch (error) {
    if (faultOf(error) === "corrupt") useScreenState.setState({ damage: error });
    throw error;
  }
}

async function write(change: Change, job: Job): Promise<void> {
  await commit(job);
  await markStale(change);
}

async function writeReminders(askPermission: boolean, job: Job): Promise<void> {
  await write("reminders", job);
  void refreshAlerts(askPermission);
}

async function replaceEverything(job: Job): Promise<void> {
  await commit(job);
  resetScreenState();
  void queryClient.resetQueries();
  void refreshAlerts();
}

export async function addCollection(draft: CollectionDraft): Promise<void> {
  await commit((sql, now) => saveCollection(sql, draft, now));
  // The list returns to its top, so the pages further down need not be read again.
  queryClient.setQueryData<InfiniteData<unknown>>(["eggPages"], (list) =>
    list && list.pages.length > 1
      ? { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) }
      : undefined,
  );
  await markStale("eggs");
  useScreenState.setState(({ collectionsAdded }) => ({ collectionsAdded: collectionsAdded + 1 }));
}

export function changeCollection(id: string, draft: CollectionDraft): Promise<void> {
  return write("eggs", (sql, now) => saveCollection(sql, draft, now, id));
}

export function removeCollection(id: string): Promise<void> {
  return write("eggs", (sql) => deleteCollection(sql, id));
}

export function storeEvent(draft: EventDraft, id?: string, unlinkedEntry?: LinkedFate): Promise<void> {
  return write("flock", (sql, now) => saveEvent(sql, draft, now, id, unlinkedEntry));
}

export function removeEvent(id: string, linkedEntry: LinkedFate): Promise<void> {
  return write("flock", (sql) => deleteEvent(sql, id, linkedEntry));
}

export function storeEntry(draft: EntryDraft, id?: string): Promise<void> {
  return write("finance", (sql, now) => saveEntry(sql, draft, now, id));
}

export function removeEntry(id: string, reach: EntryDeletion): Promise<void> {
  return write(reach === "both" ? "flock" : "finance", (sql) => deleteEntry(sql, id, reach));
}

export function storeReminder(draft: ReminderDraft, id?: string): Promise<void> {
  return writeReminders(true, (sql, now) => saveReminder(sql, draft, now, id));
}

export function enableReminder(id: string, enabled: boolean): Promise<void> {
  return writeReminders(enabled, (sql) => switchReminder(sql, id, enabled));
}

export function removeReminder(id: string): Promise<void> {
  return writeReminders(false, (sql) => deleteReminder(sql, id));
}

export function storeCurrencySymbol(symbol: string): Promise<void> {
  return write("settings", (sql) => saveCurrencySymbol(sql, symbol));
}

export function resetAllData(): Promise<void> {
  return replaceEverything(async (sql) => {
    await eraseEverything(sql);
    await deleteSetAsideFiles();
    deleteSharedCopy();
  });
}

export function replaceAllData(backup: Backup, progress: Progress): Promise<void> {
  return replaceEverything((sql) => restoreBackup(sql, backup, progress));
}
