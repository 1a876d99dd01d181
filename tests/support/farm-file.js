const { readFileSync, rmSync } = require("node:fs");
const path = require("node:path");

/** Writes records of the backup format through the data layer, and gives the database file's bytes. */
async function databaseBytes({ createDatabase, defaultDatabaseDirectory, tables }, records) {
  const name = `${crypto.randomUUID()}.db`;
  const database = createDatabase(() => name);
  await database.write(async (sql) => {
    for (const table of ["eggCollections", "flockEvents", "financeEntries", "reminders"]) {
      await tables[table].put(sql, records[table] ?? []);
    }
  });
  await database.close();
  const file = path.join(defaultDatabaseDirectory, name);
  const bytes = readFileSync(file);
  rmSync(file);
  return bytes;
}

module.exports = { databaseBytes };
