import * as fc from "fast-check";
import { currencySymbol, formatAmount, formatMoney, formatSigned, MAX_CENTS } from "@/lib/rules/money";
import { separatorsFrom } from "@/lib/rules/numerals";
import { typedAmount, typedCount } from "@/lib/rules/typed-fields";

const US = { symbol: "$", decimal: ".", group: "," };
const INDONESIA = { symbol: "Rp", decimal: ",", group: "." };
const FRANCE = { symbol: "€", decimal: ",", group: "\u202f" };
const SWITZERLAND = { symbol: "Fr.", decimal: ".", group: "’" };

const outcome = (reading, typed) => {
  const { data, error } = reading.safeParse(typed);
  return data ?? error.issues[0].message;
};

describe.each([US, INDONESIA, FRANCE])("on a phone that groups with '$group'", (style) => {
  test.each([
    ["12,50", 1250],
    ["12.50", 1250],
    ["12.5", 1250],
    ["12.", 1200],
    ["80.60", 8060],
    ["86,40", 8640],
    ["19.99", 1999],
    ["1.15", 115],
    [",5", 50],
    ["1,234.56", 123456],
    ["1.234,56", 123456],
    ["1 234,56", 123456],
    ["1\u00a0234", 123400],
    ["1,234,567", 123456700],
    ["9999999.99", MAX_CENTS],
    ["١٢٫٥٠", 1250],
    ["১২.৫০", 1250],
    ["１２", 1200],
  ])("%s is %i cents", (typed, cents) => {
    expect(outcome(typedAmount(style), typed)).toBe(cents);
  });

  test.each([
    ["", "Enter an amount"],
    ["0", "more than 0"],
    ["0,00", "more than 0"],
    ["-5", "negative"],
    ["1e3", "digits only"],
    [".", "digits only"],
    ["1.2.3", "separators"],
    ["12 50", "separators"],
    ["1,23.45", "separators"],
    ["1.234.56", "separators"],
    ["0 500", "separators"],
    ["0.125", "two decimals"],
    ["0,125", "two decimals"],
    ["1234.567", "two decimals"],
    ["1,234.567", "two decimals"],
    ["1.2345", "two decimals"],
    ["10000000", "9,999,999.99"],
    ["9".repeat(400), "9,999,999.99"],
  ])("'%s' is refused: %s", (typed, cause) => {
    expect(outcome(typedAmount(style), typed)).toContain(cause);
  });
});

test("a lone mark before three digits is grouping only where the phone groups with it", () => {
  expect(outcome(typedAmount(INDONESIA), "25.000")).toBe(2500000);
  expect(outcome(typedAmount(US), "25,000")).toBe(2500000);
  expect(outcome(typedAmount(US), "25.000")).toBe("Use at most two decimals");
  expect(outcome(typedAmount(FRANCE), "25,000")).toBe("Use at most two decimals");
});

test("outer spaces and the currency symbol are ignored", () => {
  expect(outcome(typedAmount(US), " $ 12.50 ")).toBe(1250);
  expect(outcome(typedAmount(FRANCE), "12,50 €")).toBe(1250);
  expect(outcome(typedAmount(SWITZERLAND), "fr.50")).toBe(5000);
});

test("every amount that the app shows reads back as the same cents", () => {
  const styles = fc.constantFrom(US, INDONESIA, FRANCE, SWITZERLAND);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_CENTS }), styles, (cents, style) => {
      expect(outcome(typedAmount(style), formatAmount(cents, style))).toBe(cents);
      expect(outcome(typedAmount(style), formatMoney(cents, style))).toBe(cents);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("a sign tells gain from loss", () => {
  expect([123456, -5, 0].map((cents) => formatSigned(cents, US))).toEqual(["+$1,234.56", "-$0.05", "$0.00"]);
});

test.each([
  ["", 0],
  [" 07 ", 7],
  ["1,200", 1200],
  ["1 200", 1200],
  ["٣٢", 32],
  ["3.5", "Enter a whole number"],
  ["3,5", "Enter a whole number"],
  ["1.200", "Enter a whole number"],
  ["3 5", "Enter a whole number"],
  ["-1", "A count cannot be negative"],
  ["1e3", "Use digits only"],
  ["ten", "Use digits only"],
])("the count '%s' gives %s", (typed, result) => {
  expect(outcome(typedCount(US), typed)).toBe(result);
});

test("a symbol that could be taken for part of an amount is refused", () => {
  const accepted = ["R$", "kr.", "৳", "", "1", ",", "-", "dollars"].filter(
    (symbol) => currencySymbol.safeParse(symbol).success,
  );
  expect(accepted).toEqual(["R$", "kr.", "৳"]);
});

test("separators that are missing or are digits fall back to a usable pair", () => {
  expect(separatorsFrom("٫", "١")).toEqual({ decimal: ".", group: "," });
  expect(separatorsFrom(",", null)).toEqual({ decimal: ",", group: "." });
});
