import { openApp } from "@driver";

test("in São Paulo, a late collection stays on its day and the 1st stays in its month", async () => {
  const app = await openApp({ now: "2026-03-31T21:30:00-03:00" });
  await app.logEggs({ Good: 32 });
  await app.seesFigures({ "eggs.total.2026-03-31": "32" });
  await app.addEntry(["Income"], { Amount: 5, Date: "2026-03-01" });
  await app.seesFigures({ "finance.month": "March 2026", "finance.income": "$5.00" });
});

test("eggs logged in Singapore keep their day and time when the note is edited in Los Angeles", async () => {
  const app = await openApp({ zone: "Asia/Singapore", now: "2026-04-12T07:00:00+08:00" });
  await app.logEggs({ Good: 32 });
  await app.restart({ zone: "America/Los_Angeles", now: "2026-04-13T09:00:00-07:00" });
  await app.tab("eggs");
  await app.openRow("eggs");
  await app.seesValue("Date", "2026-04-12");
  await app.fill({ Note: "Jet lag" });
  await app.finish();
  await app.seesRows("eggs.row", /^07:00 32 good Jet lag/);
  await app.seesFigures({ "eggs.total.2026-04-12": "32" });
});

test("in Berlin, just after summer time starts, the chart has 14 distinct days", async () => {
  const app = await openApp({ zone: "Europe/Berlin", now: "2026-03-30T00:30:00+02:00" });
  await app.sees("Eggs a day");
  const [summary] = await app.chartSummaries();
  expect(summary.match(/\d+(?= Mar: )/g).map(Number)).toEqual(
    Array.from({ length: 14 }, (_, index) => 17 + index),
  );
});

test("on return the next morning, every screen and a new form have the new day", async () => {
  const app = await openApp({ now: "2026-11-30T23:50:00-03:00" });
  await app.logEggs({ Good: 32 });
  await app.tab("finance");
  await app.tab("dashboard");
  await app.seesFigures({ "dashboard.eggs-today": "32" });
  await app.resumeAt("2026-12-01T06:00:00-03:00");
  await app.seesFigures({ "dashboard.eggs-today": "0" });
  await app.tab("finance");
  await app.seesFigures({ "finance.month": "December 2026" });
  await app.tab("eggs");
  await app.sees("Yesterday");
  await app.press("Add collection");
  await app.seesValue("Date", "2026-12-01");
  await app.seesValue("Time", "06:00");
});

test("today moves at midnight while the app stays open", async () => {
  const app = await openApp({ now: "2026-11-30T23:59:59-03:00" });
  await app.logEggs({ Good: 32 });
  await app.sees("Today");
  await app.setClock("2026-12-01T00:00:00-03:00");
  await app.sees("Yesterday");
});

test.each([
  ["eggs", "Add collection", { Good: 5 }],
  ["flock", "Add flock event", { Females: 5 }],
  ["finance", "Add entry", { Amount: 5 }],
])(
  "a new %s form left open overnight takes the new day, until something is typed",
  async (tab, button, fields) => {
    const app = await openApp({ now: "2026-11-30T23:50:00-03:00" });
    await app.tab(tab);
    await app.press(button);
    await app.seesValue("Date", "2026-11-30");
    await app.resumeAt("2026-12-01T06:00:00-03:00");
    await app.seesValue("Date", "2026-12-01");
    await app.fill(fields);
    await app.resumeAt("2026-12-02T06:00:00-03:00");
    await app.finish();
    await (tab === "finance" ? app.seesRows("finance.row", /^1 /) : app.sees("Yesterday"));
  },
);
