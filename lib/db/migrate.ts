import type { Connection, Reader } from "./connection";
import { SchemaError } from "./faults";
import { MIGRATIONS } from "./migrations";

async function storedVersion(sql: Reader): Promise<number> {
  const { tables } = await sql.one<{ tables: number }>("SELECT COUNT(*) AS tables FROM sqlite_schema");
  if (tables === 0) return 0;
  return (await sql.one<{ schemaVersion: number }>("SELECT schemaVersion FROM settings")).schemaVersion;
}

/** Brings the file to the newest version in one transaction, or leaves it untouched. */
export async function migrate(connection: Connection, migrations = MIGRATIONS): Promise<void> {
  const version = await storedVersion(connection.reader);
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new SchemaError("newer", `The file has version ${version}; this app knows ${migrations.length}`);
  }
  try {
    await connection.transact(async (sql) => {
      for (const migration of migrations.slice(version)) await sql.script(migration);
      await sql.run("UPDATE settings SET schemaVersion = ?", migrations.length);
    });
  } catch (error) {
    throw new SchemaError("migration", String(error));
  }
}
