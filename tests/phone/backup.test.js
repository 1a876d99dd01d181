import { existsSync, readdirSync } from "node:fs";
import { openApp } from "@driver";
import { Paths } from "expo-file-system";
import { Platform } from "react-native";
import backup from "../fixtures/backup-v1.json";
import { alerts } from "../native/notifications";
import { hooks } from "../native/sqlite";
import { reminder } from "../support/records";

const FILE = { name: "farm.json", text: JSON.stringify(backup) };
const cachedFiles = () =>
  readdirSync(Paths.cache.path, { recursive: true }).filter((name) => name.endsWith(".json"));

test("one shared copy is kept at most, and none after a reset", async () => {
  const app = await openApp();
  await app.open("Settings");
  await app.saveFile();
  await app.resumeAt("2026-12-20T08:00:00-03:00");
  await app.saveFile();
  expect(cachedFiles()).toEqual([expect.stringContaining("2026-12-20")]);
  await app.reset();
  expect(cachedFiles()).toEqual([]);
});

test("the copy that iOS makes of a picked file is deleted, and the breeder's own file on Android is not", async () => {
  const app = await openApp();
  await app.open("Settings");
  const picked = await app.pickFile(FILE);
  await app.sees("Restore this backup?");
  expect(existsSync(picked)).toBe(Platform.OS === "android");
});

test("a restore shows progress, survives a failed write, and swaps the alerts for the file's", async () => {
  const app = await openApp({ records: { reminders: [reminder({ title: "Old" })] } });
  const titles = () => [...alerts.pending.values()].map(({ content }) => content.title);
  await app.open("Settings");
  await app.pickFile(FILE);
  await app.sees("Restore this backup?");
  hooks.beforeStatement = (source) => {
    if (source === "COMMIT") throw new Error("disk I/O error");
  };
  await app.press("Replace all data");
  expect(await app.screenText()).toContain("Restoring…");
  await app.seesError("Could not save, try again");
  expect(titles()).toEqual(["Old"]);

  hooks.beforeStatement = null;
  await app.finish("Replace all data");
  await app.eventually(() => expect(titles()).toEqual(["Feed", "Clean cages", "Vet"]));
});
