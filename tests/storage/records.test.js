import { readFileSync } from "node:fs";
import * as data from "../support/data-layer";
import { birds, eggs, money, trade } from "../support/drafts";
import { reminder } from "../support/records";
import { everyRow, scratchDatabase } from "../support/scratch-database";

const now = new Date("2026-06-01T12:00:00-03:00");
const may = (day, time = "08:00") => `2026-05-${String(day).padStart(2, "0")}T${time}:00-03:00`;

let database;
const call = (write, ...args) => database.write((sql) => write(sql, ...args));
const save = (write, draft, ...args) => call(write, draft, now, ...args);
const read = (query, ...args) => database.read((sql) => query(sql, ...args));

beforeEach(() => void (database = scratchDatabase()));

describe("with a stock of 10 on 1 May and a sale of 8 on 10 May", () => {
  let stock;
  beforeEach(async () => {
    stock = await save(data.saveEvent, trade("purchase", may(1), 10, 100));
    await save(data.saveEvent, birds("sale", may(10), 8));
  });

  test.each([
    ["editing the stock to 7", () => save(data.saveEvent, trade("purchase", may(1), 7, 100), stock.id)],
    ["moving it to 11 May", () => save(data.saveEvent, trade("purchase", may(11), 10, 100), stock.id)],
    ["making it males", () => save(data.saveEvent, birds("purchase", may(1), 0, { males: 10 }), stock.id)],
    ["deleting it", () => call(data.deleteEvent, stock.id)],
    ["deleting both from its side", () => call(data.deleteEvent, stock.id, "delete")],
    ["deleting both from its entry's side", () => call(data.deleteEntry, stock.financeEntryId, "both")],
    ["a death of 5 on 5 May", () => save(data.saveEvent, birds("death", may(5), 5))],
  ])("%s is refused, and nothing changes", async (_name, write) => {
    const before = everyRow(database.file);
    await expect(write()).rejects.toThrow(
      /^This would leave fewer than 0 birds\n.* females? on 10 May 2026$/,
    );
    expect(everyRow(database.file)).toEqual(before);
  });

  test("a later purchase does not excuse that death", async () => {
    await save(data.saveEvent, birds("purchase", may(20), 20));
    await expect(save(data.saveEvent, birds("death", may(5), 5))).rejects.toThrow(
      "short of 3 females on 10 May 2026",
    );
  });
});

test("within a minute, arrivals count before departures, in whatever order they were entered", async () => {
  const early = await save(data.saveEvent, birds("birth", may(1), 1));
  await save(data.saveEvent, birds("death", may(2), 1));
  await save(data.saveEvent, birds("initial", may(2), 40));
  await call(data.deleteEvent, early.id);
  expect(await read(data.readActiveBirds, now)).toMatchObject({ females: 39 });
});

test("order goes by the instant and a day's females by the date, never below 0", async () => {
  await save(data.saveEvent, birds("initial", "2026-05-02T07:00:00+12:00", 10));
  await save(data.saveEvent, birds("death", "2026-05-01T20:00:00-07:00", 4));
  const { days } = await read(data.readLaying, { from: "2026-05-01", to: "2026-05-02" });
  expect(days.map(({ females }) => females)).toEqual([0, 6]);
  expect(await read(data.readActiveBirds, new Date("2026-05-01T19:00:00Z"))).toMatchObject({ females: 10 });
});

test("the write guards what the form guards", async () => {
  await expect(save(data.saveCollection, eggs(may(1), 3.5))).rejects.toThrow("whole number");
  await expect(save(data.saveCollection, eggs("2026-06-01T12:01:00-03:00", 1))).rejects.toThrow("future");
  await expect(save(data.saveEvent, birds("birth", "2026-06-02T00:00:00-03:00", 1))).rejects.toThrow(
    "future",
  );
  await expect(save(data.saveEntry, money("2026-06-02", 1))).rejects.toThrow("future");
  await expect(save(data.saveEntry, money("2026-06-01", 1, { category: "eggs" }))).rejects.toThrow(
    "other kind",
  );
  await expect(save(data.saveCollection, eggs(may(1), 1), "gone")).rejects.toThrow("has been deleted");
});

test("a stored date is not checked against a clock that has gone back", async () => {
  const { id } = await save(data.saveCollection, eggs(may(20), 5));
  const edited = await call(data.saveCollection, eggs(may(20), 6), new Date(may(1)), id);
  expect(edited).toMatchObject({ collectedAt: may(20), good: 6 });
});

test("a linked entry's kind, amount and date belong to the event, and its wording to the breeder", async () => {
  const purchase = await save(data.saveEvent, trade("purchase", may(1), 3, 115));
  const entry = { ...(await read(data.readEntry, purchase.financeEntryId)), repeat: "none", occurrences: 1 };
  await expect(save(data.saveEntry, { ...entry, amountCents: 1 }, entry.id)).rejects.toThrow(
    "linked flock event",
  );
  await save(data.saveEntry, { ...entry, description: "From the fair" }, entry.id);
  await save(data.saveEvent, trade("purchase", may(2), 7, 115), purchase.id);
  expect(await read(data.readEntry, entry.id)).toMatchObject({
    amountCents: 805,
    date: "2026-05-02",
    description: "From the fair",
  });
});

test("the best day's tie goes to the most recent", async () => {
  for (const day of [3, 9, 6]) await save(data.saveCollection, eggs(may(day), 45));
  expect(await read(data.readBestDay)).toEqual({ day: "2026-05-09", eggs: 45 });
});

test.each([
  `'; DROP TABLE eggCollections; --`,
  ` "quoted" \\ \n\ttabbed `,
  "ডিম 鶉 بيض 👩‍🌾",
  "007",
  "null",
  '{"a":1}',
  "\\u0000",
])("the note %j comes back as typed", async (note) => {
  await save(data.saveCollection, eggs(may(1), 1, { note }));
  expect((await read(data.readEggPage)).collections[0].note).toBe(note);
});

test("a reset leaves a first-launch database, and none of the old records in the file", async () => {
  const fresh = scratchDatabase();
  await fresh.read(data.readSettings);
  const secret = "speckled-secret";
  await database.write(async (sql) => {
    for (let count = 1; count <= 300; count++)
      await data.saveCollection(sql, eggs(may(1), count, { note: secret }), now);
    await data.saveEvent(sql, { ...trade("purchase", may(1), 3, 115), note: secret }, now);
    await data.saveReminder(sql, reminder({ title: secret }), now);
    await data.saveCurrencySymbol(sql, "€");
    await data.notePermissionAsked(sql);
  });
  expect(readFileSync(database.file).includes(secret)).toBe(true);
  await call(data.eraseEverything);
  expect(everyRow(database.file)).toEqual(everyRow(fresh.file));
  expect([secret, "2026-05-01"].filter((trace) => readFileSync(database.file).includes(trace))).toEqual([]);
});
