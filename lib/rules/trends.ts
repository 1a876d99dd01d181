import { type Day, type DayRange, type Month, monthOf, stepMonth } from "./days";
import { eggTotal } from "./eggs";
import { oneDecimal, sumOf } from "./figures";
import { type Subtotal, type Totals, totalsOf } from "./finance";
import { birdTotal } from "./flock";
import type { FarmDay } from "./laying";

/** One value a step, from each step's first day. Eggs and birds are averages over the step. */
export type Trend = {
  step: number;
  starts: Day[];
  eggs: number[];
  rates: (number | null)[];
  females: number[];
  birds: number[];
};

const MOST_DAILY_POINTS = 366;
const MOST_WEEKLY_POINTS = 120;

/** Up to a year is shown day by day. Beyond that, days are taken together in whole weeks. */
export function trendOf(days: FarmDay[]): Trend {
  const step = days.length <= MOST_DAILY_POINTS ? 1 : 7 * Math.ceil(days.length / 7 / MOST_WEEKLY_POINTS);
  const groups = Array.from({ length: Math.ceil(days.length / step) }, (_, index) =>
    days.slice(index * step, (index + 1) * step),
  );
  const averages = (valueOf: (day: FarmDay) => number) =>
    groups.map((group) => Number(oneDecimal(sumOf(group, valueOf), group.length)));
  return {
    step,
    starts: days.filter((_, index) => index % step === 0).map(({ day }) => day),
    eggs: averages(eggTotal),
    females: averages((day) => day.females),
    birds: averages(birdTotal),
    rates: groups.map((group) => {
      const femaleDays = sumOf(group, (day) => day.females);
      return femaleDays > 0 ? Number(oneDecimal(100 * sumOf(group, eggTotal), femaleDays)) : null;
    }),
  };
}

export function totalsByMonth({ from, to }: DayRange, subtotals: Subtotal[]): (Totals & { month: Month })[] {
  const months: Month[] = [];
  for (let month = monthOf(from); month <= monthOf(to); month = stepMonth(month, 1)) months.push(month);
  return months.map((month) => ({ month, ...totalsOf(subtotals.filter((part) => part.month === month)) }));
}
