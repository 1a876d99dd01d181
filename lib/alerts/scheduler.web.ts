import { createLocalScheduler } from "./local-scheduler";
import type { ReminderScheduler } from "./reminder-scheduler";

/** A page cannot raise an alert once it is closed. */
export const scheduler: ReminderScheduler = createLocalScheduler("denied");
