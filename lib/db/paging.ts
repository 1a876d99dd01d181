import type { Day } from "@/lib/rules/days";

/** A place in a list. Pages go by place and not by offset, so a deep page costs what the first does. */
export type Position = { day: Day; minute: number; rowid: number };
export type Page<Row> = { records: Row[]; next: Position | null };

export const PAGE_SIZE = 30;
export const LAST_POSITION: Position = { day: "9999-99-99", minute: Number.MAX_SAFE_INTEGER, rowid: 0 };

export function toPage<Row extends Position>(rows: Row[]): Page<Omit<Row, keyof Position>> {
  const last = rows[PAGE_SIZE - 1];
  return {
    records: rows.map(({ day, minute, rowid, ...record }) => record),
    next: last ? { day: last.day, minute: last.minute, rowid: last.rowid } : null,
  };
}
