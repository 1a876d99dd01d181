import { type Day, type DayRange, daysIn } from "./days";
import { type EggCounts, eggTotal } from "./eggs";
import { counted, NO_FIGURE, oneDecimal, percent, sumOf } from "./figures";
import type { Birds } from "./flock";

/** A day's eggs, and the birds at its end. */
export type FarmDay = { day: Day } & EggCounts & Birds;

export type LayingRate = { text: string; exceedsFemales: boolean };

export type LayingSummary = EggCounts & {
  eggs: number;
  femaleDays: number;
  rate: LayingRate;
  averagePerDay: string;
  daysAveraged: number;
  daysLogged: number;
  daysLoggedWithoutFemales: number;
  days: number;
};

export function layingRate(eggs: number, femaleDays: number): LayingRate {
  return { text: percent(eggs, femaleDays), exceedsFemales: femaleDays > 0 && eggs > femaleDays };
}

/** Every day of the range, given the birds before it and the days on which something happened. */
export function fillQuietDays(range: DayRange, opening: Birds, eventful: FarmDay[]): FarmDay[] {
  const known = new Map(eventful.map((farmDay) => [farmDay.day, farmDay]));
  let birds = opening;
  return daysIn(range).map((day) => {
    const farmDay = known.get(day) ?? { ...birds, day, good: 0, cracked: 0, broken: 0 };
    birds = farmDay;
    return farmDay;
  });
}

/** `days` runs without gaps, and no further than today. */
export function summariseLaying(days: FarmDay[], firstCollection: Day | null): LayingSummary {
  const counts = {
    good: sumOf(days, (day) => day.good),
    cracked: sumOf(days, (day) => day.cracked),
    broken: sumOf(days, (day) => day.broken),
  };
  const eggs = eggTotal(counts);
  const logged = days.filter((day) => eggTotal(day) > 0);
  const femaleDays = sumOf(days, (day) => day.females);
  const daysAveraged = days.filter(({ day }) => firstCollection !== null && day >= firstCollection).length;
  return {
    ...counts,
    eggs,
    femaleDays,
    rate: layingRate(eggs, femaleDays),
    averagePerDay: daysAveraged > 0 ? oneDecimal(eggs, daysAveraged) : NO_FIGURE,
    daysAveraged,
    daysLogged: logged.length,
    daysLoggedWithoutFemales: logged.filter(({ females }) => females === 0).length,
    days: days.length,
  };
}

export function explainRate({
  femaleDays,
  daysLogged,
  daysLoggedWithoutFemales,
  days,
}: LayingSummary): string {
  if (femaleDays === 0) return days === 1 ? "No females on this day" : "No females on these days";
  if (days === 1) return `From ${counted(femaleDays, "female")}`;
  const logged = `${daysLogged} of ${days} days logged`;
  return daysLoggedWithoutFemales > 0 ? `${logged}, ${daysLoggedWithoutFemales} with no females` : logged;
}

export function explainAverage({ daysAveraged, days }: LayingSummary): string {
  if (daysAveraged === 0) return "No eggs logged yet";
  const span = `Eggs a day over ${counted(daysAveraged, "day")}`;
  return daysAveraged < days ? `${span}, since the first log` : span;
}
