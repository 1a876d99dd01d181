import { localDay } from "@/lib/rules/days";
import { describeRecurrence, nextFiring, type Reminder } from "@/lib/rules/reminders";

export type PlannedAlert = { id: string; title: string; body: string; firing: Date; repeats: boolean };

const LONGEST_RUN = 14;

/** A repeating trigger has no start date, so it serves only once it would not fire too early. */
export function needsDatedRun(reminder: Reminder, now: Date): boolean {
  if (reminder.recurrence === "once") return false;
  const unhindered = nextFiring({ ...reminder, startDate: localDay(now) }, now);
  return unhindered?.getTime() !== nextFiring(reminder, now)?.getTime();
}

/** Ids depend on the reminder alone, so that scheduling it again replaces its alerts. */
export function planAlerts(reminder: Reminder, now: Date, room: number): PlannedAlert[] {
  const dated = needsDatedRun(reminder, now);
  const length = dated ? Math.min(LONGEST_RUN, room) : 1;
  const alerts: PlannedAlert[] = [];
  let firing = nextFiring(reminder, now);
  while (firing && alerts.length < length) {
    const endsRun = dated && alerts.length === length - 1;
    alerts.push({
      id: `${reminder.id}.${alerts.length}`,
      title: reminder.title,
      body: endsRun
        ? "Open the app to keep this reminder going"
        : `${describeRecurrence(reminder)} at ${reminder.time}`,
      firing,
      repeats: !dated && reminder.recurrence !== "once",
    });
    firing = nextFiring(reminder, firing);
  }
  return alerts;
}
