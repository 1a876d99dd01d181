import { z } from "zod/v3";
import { type Day, localDay, nameDay, shiftDays, weekdayOf } from "./days";
import { day, textUpTo, time } from "./fields";
import type { Separators } from "./numerals";
import { localDate, localTime } from "./stamps";
import { type Reading, typedCount } from "./typed-fields";

/** iOS keeps this many pending alerts for an app, and each reminder needs one. */
export const MAX_REMINDERS = 64;
export const LAST_MONTH_DAY = 28;
export const TASK_TYPES = ["feeding", "medication", "cleaning", "collection", "other"] as const;
export const RECURRENCES = ["once", "daily", "weekly", "monthly"] as const;
/** In ISO order: weekday 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const WEEKDAY_NAMES = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

const MONTH_DAY_PROBLEM = "Choose a day from 1 to 28";

const reminderFields = z.object({
  title: z.string().trim().min(1, "Enter a title").pipe(textUpTo(60)),
  taskType: z.enum(TASK_TYPES),
  time,
  recurrence: z.enum(RECURRENCES),
  weekday: z.number().int().min(1).max(7).nullable(),
  monthDay: z.number().int().min(1, MONTH_DAY_PROBLEM).max(LAST_MONTH_DAY, MONTH_DAY_PROBLEM).nullable(),
  startDate: day,
});

export const reminderDraft = reminderFields
  .refine(({ recurrence, weekday }) => recurrence !== "weekly" || weekday !== null, {
    path: ["weekday"],
    message: "Choose a weekday",
  })
  .refine(({ recurrence, monthDay }) => recurrence !== "monthly" || monthDay !== null, {
    path: ["monthDay"],
    message: MONTH_DAY_PROBLEM,
  });

export type ReminderDraft = z.infer<typeof reminderDraft>;
export type Reminder = ReminderDraft & { id: string; enabled: boolean; notificationIds: string[] };
export type TypedReminder = Omit<ReminderDraft, "monthDay"> & { monthDay: string };
export type Schedule = Omit<ReminderDraft, "title" | "taskType">;

export function reminderForm(separators: Separators): Reading<TypedReminder, ReminderDraft> {
  const monthDay = typedCount(separators).nullable().pipe(reminderFields.shape.monthDay);
  return z
    .custom<TypedReminder>()
    .transform((typed) => ({
      ...typed,
      weekday: typed.recurrence === "weekly" ? typed.weekday : null,
      monthDay: typed.recurrence === "monthly" ? typed.monthDay : null,
    }))
    .pipe(reminderFields.extend({ monthDay }))
    .pipe(reminderDraft);
}

function firesOn(schedule: Schedule, candidate: Day): boolean {
  if (schedule.recurrence === "weekly") return weekdayOf(candidate) === schedule.weekday;
  if (schedule.recurrence === "monthly") return Number(candidate.slice(8)) === schedule.monthDay;
  return true;
}

/** The first firing after a moment, or null for a "once" reminder that is done. */
export function nextFiring(schedule: Schedule, after: Date): Date | null {
  const firingOn = (firingDay: Day) => localDate({ day: firingDay, time: schedule.time });
  if (schedule.recurrence === "once") {
    const only = firingOn(schedule.startDate);
    return only > after ? only : null;
  }
  let candidate = schedule.startDate > localDay(after) ? schedule.startDate : localDay(after);
  while (!firesOn(schedule, candidate) || firingOn(candidate) <= after) candidate = shiftDays(candidate, 1);
  return firingOn(candidate);
}

export function pastReminderProblem(
  chosen: Schedule,
  stored: Schedule | undefined,
  now: Date,
): string | null {
  const untouched =
    stored?.recurrence === "once" && stored.startDate === chosen.startDate && stored.time === chosen.time;
  return !untouched && nextFiring(chosen, now) === null ? "That date and time have already passed" : null;
}

export function upcoming(reminders: Reminder[], now: Date): { reminder: Reminder; firing: Date }[] {
  return reminders
    .flatMap((reminder) => {
      const firing = reminder.enabled ? nextFiring(reminder, now) : null;
      return firing ? [{ reminder, firing }] : [];
    })
    .sort((a, b) => a.firing.getTime() - b.firing.getTime());
}

export const weekdayName = (weekday: number): string => WEEKDAY_NAMES[weekday - 1] ?? "";

export function describeRecurrence({ recurrence, weekday, monthDay }: Schedule): string {
  if (recurrence === "weekly" && weekday !== null) return `Every ${weekdayName(weekday)}`;
  if (recurrence === "monthly") return `Monthly on day ${monthDay}`;
  return recurrence === "daily" ? "Every day" : "Once";
}

export function describeFiring(firing: Date, now: Date): string {
  return `${nameDay(localDay(firing), localDay(now))}, ${localTime(firing)}`;
}
