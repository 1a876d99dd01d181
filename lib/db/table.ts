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
};

function upsertSource<Row>({ name, columns, stamp }: Layout<Row>): string {
  const values = new Map<string, string>(columns.map((column, index) => [column, `value ->> ${index}`]));
  if (stamp) {
    values.set("day", `substr(${values.get(stamp)}, 1, 10)`);
    values.set("minute", `unixepoch(${values.get(stamp)}) / 60`);
  }
  const targets = [...values.keys()];
  const updates = targets
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO ${name} (${targets.join()}) SELECT ${[...values.values()].join()} FROM json_each(?)
          WHERE true ON CONFLICT (id) DO UPDATE SET ${updates.join()}`;
}

export function defineTable<Row>(layout: Layout<Row>): Table<Row> {
  const { name, columns, alsoRead } = layout;
  const fields = [...columns, ...(alsoRead ? [alsoRead] : [])].join();
  const upsert = upsertSource(layout);
  return {
    name,
    fields,
    async get(sql, id) {
      const [row] = await sql.all<Row>(`SELECT ${fields} FROM ${name} WHERE id = ?`, id);
      if (row === undefined) throw new Refusal("This record has been deleted");
      return row;
    },
    put: (sql, rows) =>
      sql.run(upsert, JSON.stringify(rows.map((row) => columns.map((column) => row[column])))),
    remove: (sql, id) => sql.run(`DELETE FROM ${name} WHERE id = ?`, id),
  };
}

export const newId = (): string => randomUUID();

/** The id and dates of a record that is saved now, for the first time or over `stored`. */
export function identity(now: Date, stored?: Stored): Stored {
  const updatedAt = stampOf(now);
  return { id: stored?.id ?? newId(), createdAt: stored?.createdAt ?? updatedAt, updatedAt };
}
