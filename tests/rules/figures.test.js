import { collectionDraft } from "@/lib/rules/eggs";
import { note } from "@/lib/rules/fields";
import { describeRatio, eventDraft } from "@/lib/rules/flock";
import { explainAverage, explainRate, fillQuietDays, layingRate, summariseLaying } from "@/lib/rules/laying";
import { collection, event } from "../support/records";

const AT = "2026-05-01T08:00:00-03:00";
const problemOf = (schema, value) => schema.safeParse(value).error?.issues[0].message ?? null;

test.each([
  [23, 80, "28.8%", false],
  [40, 40, "100.0%", false],
  [4001, 4000, "100.0%", true],
  [5, 0, "—", false],
])("%i eggs from %i females is %s", (eggs, females, text, exceedsFemales) => {
  expect(layingRate(eggs, females)).toEqual({ text, exceedsFemales });
});

test.each([
  [40, 10, "1 male : 4 females"],
  [10, 3, "1 male : 3.3 females"],
  [5, 5, "1 male : 1 female"],
  [10, 0, "No males"],
  [0, 10, "No females"],
])("%i females and %i males read '%s'", (females, males, text) => {
  expect(describeRatio({ females, males })).toBe(text);
});

describe("a week with three days logged", () => {
  const logged = ["2026-05-03", "2026-05-04", "2026-05-06"].map((day) => ({
    day,
    good: 9,
    cracked: 1,
    broken: 0,
    females: 10,
    males: 0,
  }));
  const week = fillQuietDays({ from: "2026-05-01", to: "2026-05-07" }, { females: 10, males: 0 }, logged);

  test("has a rate over all seven, and says why it is low", () => {
    const summary = summariseLaying(week, "2026-05-03");
    expect([summary.rate.text, explainRate(summary)]).toEqual(["42.9%", "3 of 7 days logged"]);
  });

  test("is averaged from the later of its start and the first collection ever", () => {
    expect(summariseLaying(week, "2026-05-03").averagePerDay).toBe("6.0");
    expect(explainAverage(summariseLaying(week, "2026-05-03"))).toBe(
      "Eggs a day over 5 days, since the first log",
    );
    expect(summariseLaying(week, "2025-01-01").averagePerDay).toBe("4.3");
    expect(summariseLaying(week.slice(0, 2), "2026-05-03").averagePerDay).toBe("—");
  });
});

test("the cap of 5,000 is on a collection's total", () => {
  expect(problemOf(collectionDraft, collection(AT, 4999, { broken: 1 }))).toBeNull();
  expect(problemOf(collectionDraft, collection(AT, 4999, { broken: 2 }))).toMatch("at most 5,000");
});

test("an event has 1 to 100,000 birds, and a linked total obeys the amount limit", () => {
  const sale = (females, more) => event("sale", AT, females, 0, { recordInFinance: false, ...more });
  expect(problemOf(eventDraft, sale(100_000))).toBeNull();
  expect(problemOf(eventDraft, sale(100_001))).toMatch("at most 100,000");
  expect(problemOf(eventDraft, sale(0))).toMatch("at least 1 bird");
  expect(problemOf(eventDraft, sale(2, { recordInFinance: true, unitPriceCents: 500_000_000 }))).toMatch(
    "9,999,999.99",
  );
});

test("a note holds 500 characters, an emoji counting as one", () => {
  expect(problemOf(note, "🥚".repeat(500))).toBeNull();
  expect(problemOf(note, "a".repeat(501))).toBe("Use at most 500 characters");
  for (const unstorable of ["a\0b", "a\ud83e", "\udd5ab"])
    expect(problemOf(note, unstorable)).toMatch("cannot be saved");
});
