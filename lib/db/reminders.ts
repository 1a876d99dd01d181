import { accept, Refusal, refuseIf } from "@/lib/rules/refusal";
import {
  MAX_REMINDERS,
  pastReminderProblem,
  type Reminder,
  type ReminderDraft,
  reminderDraft,
} from "@/lib/rules/reminders";
import type { Reader, Writer } from "./connection";
import { newId } from "./table";
import { type ReminderRow, reminders } from "./tables";

export async function readReminders(sql: Reader): Promise<Reminder[]> {
  const rows = await sql.all<ReminderRow & { notificationIds: string }>(
    `SELECT ${reminders.fields}, notificationIds FROM reminders ORDER BY time, rowid`,
  );
  return rows.map((row) => ({
    ...row,
    enabled: Boolean(row.enabled),
    notificationIds: JSON.parse(row.notificationIds) as string[],
  }));
}

export async function saveReminder(sql: Writer, draft: ReminderDraft, now: Date, id?: string): Promise<void> {
  const checked = accept(reminderDraft, draft);
  const stored = id === undefined ? undefined : await reminders.get(sql, id);
  refuseIf(pastReminderProblem(checked, stored, now), "startDate");
  if (!stored && (await readReminders(sql)).length >= MAX_REMINDERS) {
    throw new Refusal(`There is room for ${MAX_REMINDERS} reminders. Delete one first.`);
  }
  await reminders.put(sql, [{ ...checked, id: id ?? newId(), enabled: stored?.enabled ?? true }]);
}

export function switchReminder(sql: Writer, id: string, enabled: boolean): Promise<void> {
  return sql.run("UPDATE reminders SET enabled = ? WHERE id = ?", Number(enabled), id);
}

export function saveNotificationIds(sql: Writer, id: string, notificationIds: string[]): Promise<void> {
  return sql.run(
    "UPDATE reminders SET notificationIds = ? WHERE id = ?",
    JSON.stringify(notificationIds),
    id,
  );
}

export const deleteReminder = reminders.remove;
