// The real scheduler and expo-notifications' own JavaScript run here. Only the native modules are replaced.
import { openApp } from "@driver";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { alerts } from "../native/notifications";
import { reminder } from "../support/records";

const NOW = "2026-12-15T18:00:00-03:00";
const CHANNEL = { channelId: "reminders" };
const dated = (stamp) => ({ type: "date", timestamp: Date.parse(stamp), ...CHANNEL });
const triggers = () => [...alerts.pending.values()].map(({ trigger }) => trigger);
const hasTriggers = (app, ...expected) => app.eventually(() => expect(triggers()).toEqual(expected));

async function addReminder(app, chip = "Feed 07:00 daily") {
  await app.open("Reminders");
  await app.press("Add reminder");
  await app.press(chip);
  await app.finish();
}

test("acceptance 10: the Feed chip, saved and allowed, is listed for 07:00 and handed over as a daily alert", async () => {
  const app = await openApp();
  await app.sees("None coming up");
  expect(alerts.calls).toEqual([]);
  await addReminder(app);
  await app.seesRows("reminders.row", /Feed Every day Next: Tomorrow, 07:00/);
  await hasTriggers(app, { type: "daily", hour: 7, minute: 0, ...CHANNEL });
  expect([...alerts.pending.values()][0].content).toMatchObject({ title: "Feed" });
  expect(alerts.calls[0]).toBe(Platform.OS === "android" ? "channel reminders" : "ask");
  await app.doesNotSee("Alerts are off");
});

test("acceptance 11: denied, the reminder is saved under the banner, which clears on return once allowed", async () => {
  alerts.answer = "denied";
  const app = await openApp();
  await addReminder(app);
  await app.seesRows("reminders.row", /Feed/);
  await app.sees("Alerts are off");
  await app.press("Open system settings");
  expect(openSettings).toHaveBeenCalled();

  alerts.status = "granted";
  await app.resumeAt(NOW);
  await app.doesNotSee("Alerts are off");
  expect(alerts.pending.size).toBe(1);
  expect(alerts.calls.filter((call) => call === "ask")).toHaveLength(1);
});

test("acceptance 12: a reset cancels the scheduled alerts", async () => {
  const app = await openApp({ records: { reminders: [reminder()] } });
  await hasTriggers(app, expect.anything());
  await app.reset();
  await hasTriggers(app);
});

test("if scheduling throws, the reminder stays saved under the banner", async () => {
  alerts.broken = true;
  const app = await openApp();
  await addReminder(app);
  await app.sees("Alerts are off");
  await app.seesRows("reminders.row", /Feed/);
});

test("editing replaces the alert, switching off and deleting cancel it, and a restart never doubles it", async () => {
  const app = await openApp();
  const saturday = (hour) => ({ type: "weekly", weekday: 7, hour, minute: 0, ...CHANNEL });
  await addReminder(app, "Clean cages Saturday 09:00 weekly");
  await hasTriggers(app, saturday(9));
  await app.openRow("reminders");
  await app.fill({ Time: "10:00" });
  await app.finish();
  await hasTriggers(app, saturday(10));

  alerts.pending = new Map([["orphan", { identifier: "orphan", content: {}, trigger: null }]]);
  await app.restart();
  await hasTriggers(app, saturday(10));

  await app.open("Reminders");
  await app.toggle("Clean cages");
  await hasTriggers(app);
  await app.seesRows("reminders.row", /Off/);
  await app.toggle("Clean cages");
  await hasTriggers(app, saturday(10));
  await app.openRow("reminders");
  await app.press("Delete");
  await app.finish("Delete");
  await hasTriggers(app);
});

test("every recurrence and weekday gets its trigger, and a one-off that has fired gets none", async () => {
  const reminders = [
    ...[1, 2, 3, 4, 5, 6, 7].map((weekday) =>
      reminder({ recurrence: "weekly", weekday, time: `0${weekday}:15` }),
    ),
    reminder({ recurrence: "monthly", monthDay: 28, time: "10:00" }),
    reminder({ recurrence: "once", startDate: "2026-12-24", time: "11:30" }),
    reminder({ recurrence: "once", startDate: "2026-12-15", time: "17:59" }),
  ];
  const app = await openApp({ records: { reminders } });
  await hasTriggers(
    app,
    // ISO Monday to Sunday, in the library's count from Sunday.
    ...[2, 3, 4, 5, 6, 7, 1].map((weekday, index) => ({
      type: "weekly",
      weekday,
      hour: index + 1,
      minute: 15,
      ...CHANNEL,
    })),
    { type: "monthly", day: 28, hour: 10, minute: 0, ...CHANNEL },
    dated("2026-12-24T11:30:00-03:00"),
  );
  await app.doesNotSee("Alerts are off");
});

test("before its start date a reminder is 14 dated alerts, which become the repeating one in time", async () => {
  const app = await openApp({ records: { reminders: [reminder({ startDate: "2027-01-10" })] } });
  await hasTriggers(
    app,
    ...Array.from({ length: 14 }, (_, index) => dated(`2027-01-${10 + index}T07:00:00-03:00`)),
  );
  const bodies = [...alerts.pending.values()].map(({ content }) => content.body);
  expect(bodies.slice(-2)).toEqual(["Every day at 07:00", "Open the app to keep this reminder going"]);

  await app.resumeAt("2027-01-09T07:00:00-03:00");
  await hasTriggers(app, { type: "daily", hour: 7, minute: 0, ...CHANNEL });
});
