import type { Day, DayRange } from "@/lib/rules/days";
import type { Birds } from "@/lib/rules/flock";
import { type FarmDay, fillQuietDays } from "@/lib/rules/laying";
import { SIGN } from "./bird-counts";
import type { Reader } from "./connection";

export type Laying = { days: FarmDay[]; firstCollection: Day | null };

// The row with an empty day is the opening count. It sorts first, and the running sum starts from it.
const EVENTFUL_DAYS = `
  SELECT day, SUM(good) AS good, SUM(cracked) AS cracked, SUM(broken) AS broken,
    MAX(0, SUM(SUM(females)) OVER soFar) AS females, MAX(0, SUM(SUM(males)) OVER soFar) AS males
  FROM (
    SELECT day, SUM(good) AS good, SUM(cracked) AS cracked, SUM(broken) AS broken, 0 AS females, 0 AS males
    FROM eggCollections WHERE day BETWEEN ?1 AND ?2 GROUP BY day
    UNION ALL
    SELECT day, 0, 0, 0, ${SIGN} * females, ${SIGN} * males FROM flockEvents WHERE day BETWEEN ?1 AND ?2
    UNION ALL
    SELECT '', 0, 0, 0, TOTAL(${SIGN} * females), TOTAL(${SIGN} * males) FROM flockEvents WHERE day < ?1
  )
  GROUP BY day WINDOW soFar AS (ORDER BY day) ORDER BY day`;

/** The days in the range that have eggs or flock events, and the birds before the range. */
export async function readEventfulDays(
  sql: Reader,
  { from, to }: DayRange,
): Promise<{ opening: Birds; days: FarmDay[] }> {
  const [opening = { females: 0, males: 0 }, ...days] = await sql.all<FarmDay>(EVENTFUL_DAYS, from, to);
  return { opening, days };
}

export async function readLaying(sql: Reader, range: DayRange): Promise<Laying> {
  const { opening, days } = await readEventfulDays(sql, range);
  const { first } = await sql.one<{ first: Day | null }>("SELECT MIN(day) AS first FROM eggCollections");
  return { days: fillQuietDays(range, opening, days), firstCollection: first };
}
