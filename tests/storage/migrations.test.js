import { copyFileSync, readFileSync } from "node:fs";
import path from "node:path";
import { connect } from "@/lib/db/connection";
import { faultOf } from "@/lib/db/faults";
import { migrate } from "@/lib/db/migrate";
import { MIGRATIONS } from "@/lib/db/migrations";
import fixtureRecords from "../fixtures/farm-v1.records.json";
import * as data from "../support/data-layer";
import { inspect, scratchDatabase } from "../support/scratch-database";

function copyOfVersion1() {
  const database = scratchDatabase();
  copyFileSync(path.join(__dirname, "../fixtures/farm-v1.db"), database.file);
  return database;
}

async function migrateFile(file, migrations) {
  const connection = await connect(path.basename(file));
  await migrate(connection, migrations).finally(connection.close);
}

test("a file written by version 1.0.0 opens whole", async () => {
  const records = await copyOfVersion1().read(async (sql) => {
    const read = { settings: await data.readSettings(sql), reminders: await data.readReminders(sql) };
    for (const { name, fields } of [
      data.tables.eggCollections,
      data.tables.flockEvents,
      data.tables.financeEntries,
    ]) {
      read[name] = await sql.all(`SELECT ${fields} FROM ${name} ORDER BY rowid`);
    }
    return read;
  });
  expect(records).toEqual(fixtureRecords);
});

test("a migrated file has the schema of a new one, so no released migration was edited", async () => {
  const [old, fresh] = [copyOfVersion1(), scratchDatabase()];
  const schema = (sql) => sql.all("SELECT name, sql FROM sqlite_schema ORDER BY name");
  expect(await old.read(schema)).toEqual(await fresh.read(schema));
});

test("later migrations run in order, and record their version", async () => {
  const { file } = copyOfVersion1();
  await migrateFile(file, [...MIGRATIONS, "CREATE TABLE cages (id)", "INSERT INTO cages VALUES (7)"]);
  const row = inspect(file, (sqlite) =>
    sqlite.prepare("SELECT schemaVersion, cages.id FROM settings, cages").get(),
  );
  expect(row).toEqual({ schemaVersion: MIGRATIONS.length + 2, id: 7 });
});

test("a migration that fails leaves the file untouched", async () => {
  const { file } = copyOfVersion1();
  const before = readFileSync(file);
  const failing = [...MIGRATIONS, "DELETE FROM eggCollections", "INSERT INTO settings (id) VALUES (2)"];
  expect(await migrateFile(file, failing).catch(faultOf)).toBe("migration");
  expect(readFileSync(file).equals(before)).toBe(true);
});
