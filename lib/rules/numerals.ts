import { Refusal } from "./refusal";

/** The phone's marks in `1,234.56`. */
export type Separators = { decimal: string; group: string };

/** A browser may report no mark, or a digit of its own script in place of one. */
export function separatorsFrom(decimalMark: string | null, groupMark: string | null): Separators {
  const decimal = decimalMark === "," ? "," : ".";
  const usable = groupMark !== null && groupMark !== decimal && /^[.,\s'’]$/.test(groupMark);
  return { decimal, group: usable ? groupMark : decimal === "," ? "." : "," };
}

// Arabic, Persian, Devanagari, Bengali, Thai and full-width keypads.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59\uff10-\uff19]/g;
const OTHER_ZEROS = [0xff10, 0xe50, 0x9e6, 0x966, 0x6f0, 0x660];

function latinDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - (OTHER_ZEROS.find((zero) => zero <= code) ?? 0));
}

/** Brings any keypad's digits and marks down to 0-9, point, comma and space. */
export function plainNumeral(typed: string): string {
  return typed
    .replace(OTHER_DIGITS, latinDigit)
    .replace(/\u066b/g, ".")
    .replace(/[\s'’\u066c]/g, " ")
    .replace(/−/g, "-")
    .trim();
}

/** The digits of a whole number, or null if its grouping is not a non-zero lead and whole groups. */
export function ungrouped(numeral: string): string | null {
  if (/^\d*$/.test(numeral)) return numeral;
  return /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/.test(numeral) ? numeral.replace(/\D/g, "") : null;
}

/** `25.000` is twenty-five thousand only on a phone that groups with a point. */
export function hasForeignLoneMark(numeral: string, { group }: Separators): boolean {
  const mark = /^\d*([.,])\d{3}$/.exec(numeral)?.[1];
  return mark !== undefined && mark !== group;
}

export function parseCount(typed: string, separators: Separators): number {
  const numeral = plainNumeral(typed);
  if (/^-\s*\d/.test(numeral)) throw new Refusal("A count cannot be negative");
  if (/[^\d., ]/.test(numeral)) throw new Refusal("Use digits only");
  const digits = hasForeignLoneMark(numeral, separators) ? null : ungrouped(numeral);
  if (digits === null) throw new Refusal("Enter a whole number");
  return Math.min(Number(digits), Number.MAX_SAFE_INTEGER);
}
