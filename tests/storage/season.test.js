import { eggTotal } from "@/lib/rules/eggs";
import { balanceOf, totalsOf } from "@/lib/rules/finance";
import { layingRate, summariseLaying } from "@/lib/rules/laying";
import figures from "../fixtures/season.figures.json";
import season from "../fixtures/season.json";
import * as data from "../support/data-layer";
import { scratchDatabase } from "../support/scratch-database";

const now = new Date(figures.now);
const today = figures.now.slice(0, 10);
const withBalance = (totals) => ({ ...totals, balanceCents: balanceOf(totals) });
const byText = (key) => (a, b) => a[key].localeCompare(b[key]);

// As a breeder would have: a linked entry comes from its event, and a series from its first entry.
async function enterSeason(sql) {
  for (const collection of season.eggCollections) await data.saveCollection(sql, collection, now);
  for (const event of [...season.flockEvents].sort(byText("occurredAt"))) {
    await data.saveEvent(sql, { ...event, recordInFinance: event.financeEntryId !== null }, now);
  }
  const entries = season.financeEntries.filter((entry) => entry.flockEventId === null).sort(byText("date"));
  for (const entry of entries) {
    const series = entries.filter((other) => other.seriesId !== null && other.seriesId === entry.seriesId);
    if (series.indexOf(entry) > 0) continue;
    const weekly =
      series.length > 0 && Date.parse(series[1].date) - Date.parse(entry.date) === 7 * 86_400_000;
    const repeat = series.length === 0 ? "none" : weekly ? "weekly" : "monthly";
    await data.saveEntry(sql, { ...entry, repeat, occurrences: series.length }, now);
  }
}

async function readFigures(sql) {
  const birds = await data.readActiveBirds(sql, now);
  const read = {
    now: figures.now,
    activeFemales: birds.females,
    activeMales: birds.males,
    days: {},
    periods: {},
    months: {},
  };
  read.bestDay = await data.readBestDay(sql);
  for (const day of (await data.readLaying(sql, data.rangeOfPeriod("30 days", today))).days) {
    const eggs = eggTotal(day);
    read.days[day.day] = {
      eggs,
      females: day.females,
      layingRate: layingRate(eggs, day.females).text.replace("%", ""),
    };
  }
  for (const period of data.PERIODS) {
    const range = data.rangeOfPeriod(period, today);
    const { days, firstCollection } = await data.readLaying(sql, range);
    const { eggs, rate, averagePerDay } = summariseLaying(days, firstCollection);
    const totals = withBalance(totalsOf(await data.readSubtotals(sql, range, today)));
    read.periods[period] = {
      from: range.from,
      eggs,
      layingRate: rate.text.replace("%", ""),
      averagePerDay,
      ...totals,
    };
  }
  for (const month of Object.keys(figures.months))
    read.months[month] = withBalance(await data.readMonthTotals(sql, month, today));
  return read;
}

test("the sample farm, entered through the data layer, gives every one of its figures", async () => {
  const database = scratchDatabase();
  await database.write(enterSeason);
  await database.close();
  expect(await database.read(readFigures)).toEqual(figures);
});

test("paging gives each collection and event once, newest first, with whole days' totals", async () => {
  const database = scratchDatabase();
  await database.write(enterSeason);
  async function allPages(readPage) {
    const pages = [await database.read((sql) => readPage(sql))];
    while (pages.at(-1).next) pages.push(await database.read((sql) => readPage(sql, pages.at(-1).next)));
    return pages;
  }
  const stamps = (records, key) => records.map((record) => record[key]);
  const newestFirst = (records, key) => stamps(records, key).sort().reverse();

  const eggPages = await allPages(data.readEggPage);
  expect(
    stamps(
      eggPages.flatMap((page) => page.collections),
      "collectedAt",
    ),
  ).toEqual(newestFirst(season.eggCollections, "collectedAt"));
  for (const day of eggPages.flatMap((page) => page.days)) {
    const logged = season.eggCollections.filter(({ collectedAt }) => collectedAt.startsWith(day.day));
    expect(eggTotal(day)).toBe(logged.reduce((sum, each) => sum + eggTotal(each), 0));
  }

  for (const type of [null, "death"]) {
    const pages = await allPages((sql, before) => data.readEventPage(sql, type, before));
    const expected = season.flockEvents.filter((event) => type === null || event.type === type);
    expect(
      stamps(
        pages.flatMap((page) => page.records),
        "occurredAt",
      ),
    ).toEqual(newestFirst(expected, "occurredAt"));
  }
});
