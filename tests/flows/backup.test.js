import { openApp } from "@driver";
import figures from "../fixtures/season.figures.json";
import season from "../fixtures/season.json";
import { collection } from "../support/records";
import { seesSeasonFigures } from "../support/season";

const oneCollection = () => ({ eggCollections: [collection("2026-12-14T07:00:00-03:00", 12)] });

test("the sample farm, restored under another name and type, shows its figures", async () => {
  const app = await openApp({ records: oneCollection(), now: figures.now });
  await app.tab("eggs");
  await app.open("Settings");
  await app.pickFile({
    name: "DOC-0042.bin",
    mimeType: "application/octet-stream",
    text: `\ufeff${JSON.stringify(season)}`,
  });
  await app.seesRows(
    "backup.row",
    /Collections 1000 1$/,
    /events 138 0$/,
    /Entries 405 0$/,
    /Reminders 0 0$/,
    /15 Dec 2026 14 Dec 2026/,
  );
  await app.finish("Replace all data");
  await app.sees("Backup restored");
  await seesSeasonFigures(app);
});

test("a saved backup brings the farm back after a reset, on a phone with an earlier clock in another zone", async () => {
  const app = await openApp({ records: oneCollection() });
  await app.open("Settings");
  await app.press("Currency symbol");
  await app.fill({ Symbol: "€" });
  await app.finish();
  const file = await app.saveFile();
  expect(file.name).toBe("quail-farm-backup-2026-12-15.json");
  await app.reset();

  await app.restart({ zone: "Pacific/Auckland", now: "2026-12-01T08:00:00+13:00" });
  await app.open("Settings");
  await app.pickFile({ ...file, mimeType: "application/json" });
  await app.finish("Replace all data");
  await app.tab("dashboard");
  await app.seesFigures({ "dashboard.best-day-eggs": "12", "dashboard.balance": "€0.00" });
});

test("a refused file and a cancelled restore change nothing", async () => {
  const app = await openApp({ records: oneCollection() });
  const file = { name: "farm.json", mimeType: "application/json", text: JSON.stringify(season) };
  await app.open("Settings");
  await app.pickFile({ ...file, text: file.text.slice(0, 5000) });
  await app.seesError("This backup is cut short or damaged");
  await app.pickFile(file);
  await app.sees("Restore this backup?");
  await app.finish("Cancel");
  await app.restart();
  await app.seesFigures({ "dashboard.best-day-eggs": "12" });
});
