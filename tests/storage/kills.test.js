import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import * as fc from "fast-check";
import { scratchDatabase } from "../support/scratch-database";

const KILLS = 50;

async function writeUntilKilled(file, round, delay) {
  const writer = spawn(process.execPath, [require.resolve("../support/endless-writer"), file, round], {
    stdio: ["ignore", "pipe", "inherit"],
    env: process.env,
  });
  let printed = "";
  writer.stdout.on("data", (chunk) => (printed += chunk));
  writer.stdout.once("data", () => setTimeout(() => writer.kill("SIGKILL"), delay));
  const [, signal] = await once(writer, "close");
  expect(signal).toBe("SIGKILL");
  return printed.split("\n").slice(0, -1);
}

test("50 kills in the middle of writing lose no confirmed save, and leave nothing half written", async () => {
  const database = scratchDatabase();
  const confirmed = [];
  let killedInTransaction = 0;

  for (const [round, delay] of fc.sample(fc.nat(40), { seed: 7, numRuns: KILLS }).entries()) {
    confirmed.push(...(await writeUntilKilled(database.file, round, delay)));
    if (existsSync(`${database.file}-journal`)) killedInTransaction++;

    await database.read(async (sql) => {
      expect(await sql.all("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
      const labels = await sql.all(
        "SELECT note FROM eggCollections UNION SELECT note FROM flockEvents UNION SELECT description FROM financeEntries",
      );
      const stored = new Set(labels.map(({ note }) => note));
      expect(confirmed.filter((label) => !stored.has(label))).toEqual([]);
      expect(
        await sql.all("SELECT id FROM flockEvents EXCEPT SELECT flockEventId FROM financeEntries"),
      ).toEqual([]);
      expect(
        await sql.all("SELECT id FROM financeEntries WHERE seriesId IS NULL AND flockEventId IS NULL"),
      ).toEqual([]);
      expect(
        await sql.all(
          "SELECT seriesId FROM financeEntries WHERE seriesId NOT NULL GROUP BY 1 HAVING COUNT(*) <> 24",
        ),
      ).toEqual([]);
    });
    await database.close();
  }
  expect(killedInTransaction).toBeGreaterThan(0);
});
