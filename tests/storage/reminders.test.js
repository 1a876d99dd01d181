import { createLocalScheduler } from "@/lib/alerts/local-scheduler";
import { rescheduleAll } from "@/lib/alerts/reschedule";
import { nextFiring, reminderForm } from "@/lib/rules/reminders";
import * as data from "../support/data-layer";
import { reminder } from "../support/records";
import { scratchDatabase } from "../support/scratch-database";

const now = new Date("2026-12-15T18:00:00-03:00");

beforeEach(() => setTimeZone("America/Sao_Paulo"));

async function scheduled(drafts) {
  const [database, scheduler] = [scratchDatabase(), createLocalScheduler("granted")];
  await database.write(async (sql) => {
    for (const draft of drafts) await data.saveReminder(sql, draft, now);
  });
  const again = () => rescheduleAll(database, scheduler, { clock: () => now, askPermission: false });
  await Promise.all([again(), again()]);
  return { database, alerts: [...scheduler.scheduled.values()] };
}

test.each([
  [{ recurrence: "weekly", weekday: 1, startDate: "2026-12-22" }, "2026-12-28T07:00:00-03:00"],
  [{ recurrence: "monthly", monthDay: 5, startDate: "2027-01-06" }, "2027-02-05T07:00:00-03:00"],
  [{ recurrence: "daily", time: "18:01", startDate: "2026-12-16" }, "2026-12-16T18:01:00-03:00"],
])("%j first fires on %s, by dated alerts", async (schedule, first) => {
  const { alerts } = await scheduled([reminder(schedule)]);
  expect(alerts[0].firing).toEqual(new Date(first));
  expect(alerts.map(({ repeats }) => repeats)).toEqual(Array(14).fill(false));
});

test("dated runs are shortened to fit 64 pending alerts, and their ids are stored", async () => {
  const drafts = [...Array(10).fill(reminder()), ...Array(9).fill(reminder({ startDate: "2027-03-01" }))];
  const { database, alerts } = await scheduled(drafts);
  expect(alerts).toHaveLength(64);
  const stored = await database.read(data.readReminders);
  expect(stored.flatMap(({ notificationIds }) => notificationIds)).toEqual(alerts.map(({ id }) => id));
});

test("a 65th reminder is refused", async () => {
  await expect(scheduled(Array(65).fill(reminder()))).rejects.toThrow("room for 64 reminders");
});

test("a one-off that has fired can be renamed, but not set to another past time", async () => {
  const once = reminder({ recurrence: "once", startDate: "2026-12-16" });
  const { database } = await scheduled([once]);
  const [{ id }] = await database.read(data.readReminders);
  const saveLater = (changes) =>
    database.write((sql) => data.saveReminder(sql, { ...once, ...changes }, new Date("2027-01-01"), id));
  await expect(saveLater({ title: "Fed" })).resolves.toBeUndefined();
  await expect(saveLater({ time: "08:00" })).rejects.toThrow("already passed");
});

test("a daily reminder keeps its clock time across summer time", () => {
  setTimeZone("Europe/Berlin");
  expect(nextFiring(reminder(), new Date("2026-03-28T07:00:00+01:00"))).toEqual(
    new Date("2026-03-29T07:00:00+02:00"),
  );
});

test.each([
  [{ title: " " }, "Enter a title"],
  [{ title: "x".repeat(61) }, "Use at most 60 characters"],
  [{ recurrence: "monthly", monthDay: "29" }, "Choose a day from 1 to 28"],
  [{ recurrence: "monthly", monthDay: "" }, "Choose a day from 1 to 28"],
])("the form refuses %j", (typed, message) => {
  const { error } = reminderForm({ decimal: ".", group: "," }).safeParse({
    ...reminder(),
    monthDay: "1",
    ...typed,
  });
  expect(error.issues[0].message).toBe(message);
});
