import { currencySymbol, DEFAULT_SYMBOL } from "@/lib/rules/money";
import { accept } from "@/lib/rules/refusal";
import type { Reader, Writer } from "./connection";
import { eggCollections, financeEntries, flockEvents, reminders } from "./tables";

export type Settings = { currencySymbol: string; permissionAsked: boolean };

export async function readSettings(sql: Reader): Promise<Settings> {
  const row = await sql.one<{ currencySymbol: string; permissionAsked: number }>(
    "SELECT currencySymbol, permissionAsked FROM settings",
  );
  return { ...row, permissionAsked: Boolean(row.permissionAsked) };
}

export function saveCurrencySymbol(sql: Writer, symbol: string): Promise<void> {
  return sql.run("UPDATE settings SET currencySymbol = ?", accept(currencySymbol, symbol));
}

export function notePermissionAsked(sql: Writer): Promise<void> {
  return sql.run("UPDATE settings SET permissionAsked = 1");
}

export async function eraseEverything(sql: Writer): Promise<void> {
  // Entries go before events, which then have no links to undo.
  for (const { name } of [financeEntries, flockEvents, eggCollections, reminders]) {
    await sql.run(`DELETE FROM ${name}`);
  }
  await sql.run("UPDATE settings SET currencySymbol = ?, permissionAsked = 0", DEFAULT_SYMBOL);
}
