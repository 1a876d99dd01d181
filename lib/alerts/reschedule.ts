import type { Database } from "@/lib/db/database";
import { createQueue } from "@/lib/db/queue";
import { readReminders, saveNotificationIds } from "@/lib/db/reminders";
import { notePermissionAsked, readSettings } from "@/lib/db/settings";
import { MAX_REMINDERS, type Reminder, upcoming } from "@/lib/rules/reminders";
import { needsDatedRun } from "./plan";
import type { Permission, ReminderScheduler } from "./reminder-scheduler";

export type AlertState = "on" | "off";
type Options = { clock: () => Date; askPermission: boolean };

const enqueue = createQueue();

/** Shares the pending alerts that single-alert reminders leave over among those that need a run. */
function roomForEachRun(live: Reminder[], now: Date): number {
  const runs = live.filter((reminder) => needsDatedRun(reminder, now)).length;
  return Math.max(1, Math.floor((MAX_REMINDERS - (live.length - runs)) / Math.max(1, runs)));
}

async function permissionFor(
  database: Database,
  scheduler: ReminderScheduler,
  ask: boolean,
): Promise<Permission> {
  const { permissionAsked } = await database.read(readSettings);
  if (permissionAsked) return ask ? scheduler.requestPermission() : scheduler.getPermission();
  const answer = await scheduler.requestPermission();
  await database.write(notePermissionAsked);
  return answer;
}

/** Makes the phone's pending alerts those of the stored reminders, whatever they were before. */
export function rescheduleAll(
  database: Database,
  scheduler: ReminderScheduler,
  { clock, askPermission }: Options,
): Promise<AlertState> {
  return enqueue(async () => {
    const reminders = await database.read(readReminders);
    const stale = [...(await scheduler.pending()), ...reminders.flatMap((each) => each.notificationIds)];
    await scheduler.cancel([...new Set(stale)]);

    const wanted = upcoming(reminders, clock()).length > 0;
    const allowed = wanted && (await permissionFor(database, scheduler, askPermission)) === "granted";
    // The clock is read again, because the prompt may have stood open past a firing.
    const now = clock();
    const live = allowed ? upcoming(reminders, now).map(({ reminder }) => reminder) : [];
    const room = roomForEachRun(live, now);

    let failed = false;
    const changed = new Map<string, string[]>();
    for (const reminder of reminders) {
      let ids: string[] = [];
      try {
        if (live.includes(reminder)) ids = await scheduler.schedule(reminder, now, room);
      } catch {
        failed = true;
      }
      if (ids.join() !== reminder.notificationIds.join()) changed.set(reminder.id, ids);
    }
    if (changed.size > 0) {
      await database.write(async (sql) => {
        for (const [id, ids] of changed) await saveNotificationIds(sql, id, ids);
      });
    }
    return failed || (wanted && !allowed) ? "off" : "on";
  });
}
