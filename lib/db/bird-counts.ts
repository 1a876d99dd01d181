import type { DayRange } from "@/lib/rules/days";
import {
  ARRIVALS,
  type Birds,
  describeShortage,
  type EventType,
  type FlockEvent,
  type Shortage,
  shortSex,
} from "@/lib/rules/flock";
import { Refusal } from "@/lib/rules/refusal";
import { minuteOf } from "@/lib/rules/stamps";
import type { Reader } from "./connection";
import { flockEvents } from "./tables";

export type ActiveBirds = Birds & { hasEvents: boolean };
export type EventTypeTotal = Birds & { type: EventType };

/** SQL for an event's sign. */
export const SIGN = `iif(${ARRIVALS.map((type) => `type = '${type}'`).join(" OR ")}, 1, -1)`;

export async function readActiveBirds(sql: Reader, now: Date): Promise<ActiveBirds> {
  const { events, ...birds } = await sql.one<Birds & { events: number }>(
    `SELECT TOTAL(${SIGN} * females) AS females, TOTAL(${SIGN} * males) AS males,
       EXISTS (SELECT 1 FROM flockEvents) AS events
     FROM flockEvents WHERE minute <= ?`,
    minuteOf(now),
  );
  return { ...birds, hasEvents: events > 0 };
}

export function readEventTypeTotals(sql: Reader, { from, to }: DayRange): Promise<EventTypeTotal[]> {
  return sql.all(
    `SELECT type, SUM(females) AS females, SUM(males) AS males FROM flockEvents INDEXED BY flockByDay
     WHERE day BETWEEN ? AND ? GROUP BY type`,
    from,
    to,
  );
}

/** Counts are taken at the end of each minute, which lets its arrivals come before its departures. */
async function findShortage(sql: Reader): Promise<Shortage | undefined> {
  const [short] = await sql.all<Birds & { minute: number }>(
    `SELECT * FROM (
       SELECT minute, SUM(${SIGN} * females) OVER soFar AS females, SUM(${SIGN} * males) OVER soFar AS males
       FROM flockEvents WINDOW soFar AS (ORDER BY minute)
     ) WHERE females < 0 OR males < 0 LIMIT 1`,
  );
  if (!short) return undefined;
  const departure = await sql.one<Pick<Shortage, "day" | "eventId">>(
    `SELECT day, id AS eventId FROM flockEvents
     WHERE minute = ? AND ${SIGN} * ${shortSex(short)} < 0 ORDER BY day LIMIT 1`,
    short.minute,
  );
  return { ...departure, females: short.females, males: short.males };
}

/** Called after a change and inside its transaction, so that a refusal undoes the change. */
export async function refuseShortage(sql: Reader): Promise<void> {
  const shortage = await findShortage(sql);
  if (shortage) throw new Refusal(describeShortage(shortage), shortSex(shortage));
}

/** The same rule, for a history that is not stored. */
export function findShortageAmong(sql: Reader, events: readonly FlockEvent[]): Promise<Shortage | undefined> {
  return findShortage(flockEvents.pretend(sql, events));
}
