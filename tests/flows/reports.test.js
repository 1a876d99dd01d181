import { openApp } from "@driver";
import figures from "../fixtures/season.figures.json";
import season from "../fixtures/season.json";
import { collection, reminder } from "../support/records";
import { seesSeasonFigures } from "../support/season";

test("the sample farm shows its figures on every screen", async () => {
  await seesSeasonFigures(await openApp({ records: season, now: figures.now }));
});

test("a custom range that is backwards or in the future gets a message", async () => {
  const app = await openApp({ records: season, now: figures.now });
  await app.open("Reports");
  await app.choose("Custom");
  await app.fill({ From: "2026-12-10", To: "2026-12-09" });
  await app.seesError("The end cannot be before the start");
  await app.fill({ To: "2026-12-16" });
  await app.seesError("The date cannot be in the future");
  await app.fill({ To: "2026-12-10" });
  await app.seesFigures({ "reports.rate": "86.5%", "reports.average": "358.0" });
});

test("the charts have a summary for no data, one day and ten years", async () => {
  const app = await openApp({ records: { eggCollections: [collection("2026-12-01T07:00:00-03:00", 700)] } });
  const hearsChart = (pattern) =>
    app.eventually(async () => expect((await app.chartSummaries()).join("\n")).toMatch(pattern));
  await app.open("Reports");
  await app.choose("7 days");
  await hearsChart("Rate: no data.");
  await app.choose("Custom");
  await app.fill({ From: "2026-12-01", To: "2026-12-01" });
  await hearsChart("Eggs a day, 1 Dec. Eggs. 1 Dec: 700.");
  await app.fill({ From: "2016-12-16", To: "2026-12-15" });
  await hearsChart(/Eggs a day, averaged over 35 days, 16 Dec 2016 to .* Highest, \d+ \w+ 2026: 20\./);
});

test("each Dashboard card opens its tab or report", async () => {
  const app = await openApp({ records: season, now: figures.now });
  const destinations = {
    "eggs-today": { "eggs.total.2026-12-15": "333" },
    birds: { "flock.birds": "427" },
    balance: { "finance.balance": "+$163.64" },
    "rate-7d": { "reports.dates": "9 Dec 2026 – 15 Dec 2026" },
    "average-30d": { "reports.dates": "16 Nov 2026 – 15 Dec 2026" },
  };
  for (const [card, shown] of Object.entries(destinations)) {
    await app.tab("dashboard");
    await app.tap(`dashboard.${card}`);
    await app.seesFigures(shown);
  }
  await app.press("Back");
  await app.sees("Laying, flock and profit over time");
});

test("the Dashboard shows the next three reminders, with the list's times", async () => {
  const reminders = [
    reminder({ title: "Feed" }),
    reminder({ title: "Lights", time: "19:00" }),
    reminder({ title: "Cages", recurrence: "weekly", weekday: 6, time: "09:00" }),
    reminder({ title: "Grit", recurrence: "monthly", monthDay: 28 }),
    reminder({ title: "Paused", time: "18:30", enabled: false }),
    reminder({ title: "Vet", recurrence: "once", time: "20:00" }),
  ];
  const app = await openApp({ records: { reminders } });
  await app.sees(/Lights Today, 19:00 Feed Tomorrow, 07:00 Cages Sat 19 Dec, 09:00 Log eggs/);
  await app.open("Reminders");
  await app.seesRows(
    "reminders.row",
    /Feed .*Tomorrow, 07:00/,
    /Grit .*Mon 28 Dec/,
    /Cages/,
    /Paused .*Off/,
    /Lights/,
    /Vet Once Done/,
  );
});

test("a reminder needs a title, and a one-off cannot be in the past", async () => {
  const app = await openApp();
  await app.open("Reminders");
  await app.press("Add reminder");
  await app.choose("Once");
  await app.press("Save");
  await app.seesError("Enter a title");
  await app.fill({ Title: "Vet", Time: "17:59" });
  await app.press("Save");
  await app.seesError("That date and time have already passed");
  await app.fill({ Date: "2026-12-16" });
  await app.finish();
  await app.seesRows("reminders.row", /Vet Once Next: Tomorrow, 17:59/);
});
