import type { Reminder } from "@/lib/rules/reminders";

export type Permission = "granted" | "denied";

export type ReminderScheduler = {
  /** Gives the notification ids. `room` is how many pending alerts this reminder may take. */
  schedule(reminder: Reminder, now: Date, room: number): Promise<string[]>;
  cancel(ids: string[]): Promise<void>;
  /** The ids of everything scheduled, whether or not a stored reminder knows of it. */
  pending(): Promise<string[]>;
  requestPermission(): Promise<Permission>;
  getPermission(): Promise<Permission>;
};
