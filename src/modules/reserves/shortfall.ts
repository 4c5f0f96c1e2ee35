import { compareDates } from '../dates/days';
import { getMonth } from '../dates/months';
import type { IsoDate } from '../dates/types';
import type { Ledger } from '../ledger/types';
import type { ReserveKind } from '../records/types';
import { RESERVE_KEYS } from './reserveKeys';

/** A release or adjustment; `amountMinor` is negative when money leaves the reserve. */
export interface ReserveMovement {
  date: IsoDate;
  amountMinor: number;
}

interface DeficitBound {
  date: IsoDate;
  /** The deficit at the end of `date` if that month's payments had reserved nothing. */
  maxDeficitMinor: number;
}

function listDeficitBounds(
  ledger: Ledger,
  kind: ReserveKind,
  movements: readonly ReserveMovement[],
): DeficitBound[] {
  const { amountKey } = RESERVE_KEYS[kind];
  let monthIndex = 0;
  let totalMinor = 0;
  return [...movements]
    .sort(
      (first, second) =>
        compareDates(first.date, second.date) || second.amountMinor - first.amountMinor,
    )
    .flatMap(({ date, amountMinor }) => {
      const month = getMonth(date);
      let summary = ledger.months[monthIndex];
      for (; summary && summary.month < month; summary = ledger.months[++monthIndex]) {
        totalMinor += summary[amountKey];
      }
      totalMinor += amountMinor;
      return amountMinor < 0 ? [{ date, maxDeficitMinor: -totalMinor }] : [];
    });
}

/**
 * The amount by which outflows exceeded what the reserve held at the time.
 *
 * A running total floored at zero equals the plain total plus the largest deficit that the plain
 * total reaches, and a deficit can peak only on the day of an outflow. Month totals bound each such
 * deficit, so a month's days are read only when its bound exceeds the largest deficit found so far.
 */
export function calculateShortfall(
  ledger: Ledger,
  kind: ReserveKind,
  movements: readonly ReserveMovement[],
): number {
  const { amountKey } = RESERVE_KEYS[kind];
  const bounds = listDeficitBounds(ledger, kind, movements).sort(
    (first, second) => second.maxDeficitMinor - first.maxDeficitMinor,
  );
  let shortfallMinor = 0;
  for (const { date, maxDeficitMinor } of bounds) {
    if (maxDeficitMinor <= shortfallMinor) break;
    const reservedMinor = ledger
      .getDays(getMonth(date))
      .reduce((sum, day) => (day.date <= date ? sum + day[amountKey] : sum), 0);
    shortfallMinor = Math.max(shortfallMinor, maxDeficitMinor - reservedMinor);
  }
  return shortfallMinor;
}
