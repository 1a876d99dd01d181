import { randomUUID } from "expo-crypto";
import type { Stored } from "@/lib/rules/fields";
import { Refusal } from "@/lib/rules/refusal";
import { stampOf } from "@/lib/rules/stamps";
import type { Reader, Writer } from "./connection";

type Layout<Row> = {
  name: string;
  columns: (keyof Row & string)[];
  /** The date-time from which the table's `day` and `minute` index keys are cut. */
  stamp?: keyof Row & string;
  /** What a read gives besides the columns. */
  alsoRead?: string;
};

export type Table<Row> = {
  name: string;
  /** The column list of a SELECT that gives whole records. */
  fields: string;
  /** Refuses an id that is gone, as after a form was left open on it. */
  get(sql: Reader, id: string): Promise<Row>;
  /** Inserts or updates by id, in one statement however many there are. */
  put(sql: Writer, rows: readonly Row[]): Promise<void>;
  remove(sql: Writer, id: string): Promise<void>;
  /** A reader whose queries see these rows in place of the table's, with nothing stored. They bind `?` only. */
  pretend(sql: Reader, rows: readonly Row[]): Reader;
};

/** The stored columns, and a SELECT that makes them from one bound JSON array of rows. */
function fromJson<Row>({ columns, stamp }: Layout<Row>): { targets: string[]; select: string } {
  const values = new Map<string, string>(columns.map((column, index) => [column, `value ->> ${index}`]));
  if (stamp) {
    values.set("day", `substr(${values.get(stamp)}, 1, 10)`);
    values.set("minute", `unixepoch(${values.get(stamp)}) / 60`);
  }
  return { targets: [...values.keys()], select: `SELECT ${[...values.values()].join()} FROM json_each(?)` };
}

export function defineTable<Row>(layout: Layout<Row>): Table<Row> {
  const { name, columns, alsoRead } = layout;
  const fields = [...columns, ...(alsoRead ? [alsoRead] : [])].join();
  const { targets, select } = fromJson(layout);
  const updates = targets
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`);
  // SQLite needs the WHERE to tell this ON from a join's.
  const upsert = `INSERT INTO ${name} (${targets.join()}) ${select} WHERE true
                  ON CONFLICT (id) DO UPDATE SET ${updates.join()}`;
  const shadow = `WITH ${name} (${targets.join()}) AS MATERIALIZED (${select})`;
  const toJson = (rows: readonly Row[]) =>
    JSON.stringify(rows.map((row) => columns.map((column) => row[column])));
  return {
    name,
    fields,
    async get(sql, id) {
      const [row] = await sql.all<Row>(`SELECT ${fields} FROM ${name} WHERE id = ?`, id);
      if (row === undefined) throw new Refusal("This record has been deleted");
      return row;
    },
    put: (sql, rows) => sql.run(upsert, toJson(rows)),
    remove: (sql, id) => sql.run(`DELETE FROM ${name} WHERE id = ?`, id),
    pretend: (sql, rows) => ({
      all: (source, ...params) => sql.all(`${shadow} ${source}`, toJson(rows), ...params),
      one: (source, ...params) => sql.one(`${shadow} ${source}`, toJson(rows), ...params),
    }),
  };
}

export const newId = (): string => randomUUID();

/** The id and dates of a record that is saved now, for the first time or over `stored`. */
export function identity(now: Date, stored?: Stored): Stored {
  const updatedAt = stampOf(now);
  return { id: stored?.id ?? newId(), createdAt: stored?.createdAt ?? updatedAt, updatedAt };
}
