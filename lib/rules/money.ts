import { z } from "zod/v3";
import { twoDigits } from "./days";
import { textUpTo } from "./fields";
import { hasForeignLoneMark, plainNumeral, type Separators, ungrouped } from "./numerals";
import { Refusal } from "./refusal";

export type Cents = number;
export type MoneyStyle = Separators & { symbol: string };

export const MAX_CENTS = 999_999_999;
export const DEFAULT_SYMBOL = "$";

export const cents = z
  .number()
  .int("An amount is a whole number of cents")
  .min(1, "The amount must be more than 0")
  .max(MAX_CENTS, "The amount cannot be more than 9,999,999.99");

export const currencySymbol = z
  .string()
  .trim()
  .min(1, "Enter a symbol, such as $ or €")
  // Such a symbol could not be told from the amount beside it.
  .refine(
    (symbol) => !/^[.,]|[\d+-]/.test(plainNumeral(symbol)),
    "Use letters or a currency sign, without digits",
  )
  .pipe(textUpTo(5));

export const currencyForm = z.object({ symbol: currencySymbol });

function withoutSymbol(typed: string, symbol: string): string {
  const text = typed.trim().toLowerCase();
  const sign = symbol.toLowerCase();
  if (text.startsWith(sign)) return text.slice(sign.length);
  return text.endsWith(sign) ? text.slice(0, -sign.length) : text;
}

export function parseCents(typed: string, style: MoneyStyle): Cents {
  const numeral = plainNumeral(withoutSymbol(typed, style.symbol));
  if (numeral === "") throw new Refusal("Enter an amount");
  if (numeral.startsWith("-")) throw new Refusal("The amount cannot be negative");
  if (/[^\d., ]/.test(numeral) || !/\d/.test(numeral)) {
    throw new Refusal(`Use digits only, such as 12${style.decimal}50`);
  }

  const [, whole = numeral, mark, fraction = ""] = /^(.*)([.,])(\d{0,2})$/.exec(numeral) ?? [];
  const marksClash = mark !== undefined && whole.includes(mark);
  const digits = marksClash || hasForeignLoneMark(numeral, style) ? null : ungrouped(whole);
  if (digits === null) {
    throw new Refusal(
      /[.,]\d{3,}$/.test(numeral)
        ? "Use at most two decimals"
        : `Check the separators: write it like 1234${style.decimal}50`,
    );
  }
  return Math.min(Number(digits + fraction.padEnd(2, "0")), Number.MAX_SAFE_INTEGER);
}

/** The bare amount, as a form shows it for editing. */
export function formatAmount(amount: Cents, { decimal, group }: Separators): string {
  const size = Math.abs(amount);
  const whole = String(Math.floor(size / 100)).replace(/\B(?=(\d{3})+$)/g, group);
  return `${whole}${decimal}${twoDigits(size % 100)}`;
}

export function formatMoney(amount: Cents, style: MoneyStyle): string {
  return `${amount < 0 ? "-" : ""}${style.symbol}${formatAmount(amount, style)}`;
}

export function formatSigned(amount: Cents, style: MoneyStyle): string {
  return `${amount > 0 ? "+" : ""}${formatMoney(amount, style)}`;
}

/** For an axis, whose round amounts lose nothing by it: `$1.5k`, `$20M`. */
export function formatRoundMoney(amount: Cents, { symbol, decimal }: MoneyStyle): string {
  const [unit, suffix] = amount >= 1e8 ? [1e8, "M"] : amount >= 1e5 ? [1e5, "k"] : [100, ""];
  return `${symbol}${String(amount / unit).replace(".", decimal)}${suffix}`;
}
