import { compareDates, getDayOfMonth } from '../dates/days';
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

/**
 * The amount by which outflows exceeded what the reserve held at the time.
 *
 * A running total floored at zero equals the plain total plus the largest deficit that the plain
 * total reaches, and a deficit can peak only on the day of an outflow.
 */
export function calculateShortfall(
  ledger: Ledger,
  kind: ReserveKind,
  movements: readonly ReserveMovement[],
): number {
  const { amountKey } = RESERVE_KEYS[kind];
  const sortedMovements = [...movements].sort(
    (first, second) =>
      compareDates(first.date, second.date) || second.amountMinor - first.amountMinor,
  );
  let monthIndex = 0;
  /** The movements so far, plus what the payments of earlier months reserved. */
  let totalMinor = 0;
  let shortfallMinor = 0;
  for (const { date, amountMinor } of sortedMovements) {
    const month = getMonth(date);
    let summary = ledger.months[monthIndex];
    for (; summary && summary.month < month; summary = ledger.months[++monthIndex]) {
      totalMinor += summary[amountKey];
    }
    totalMinor += amountMinor;
    if (amountMinor >= 0) continue;
    const dailyAmounts = summary?.month === month ? summary.reservedByDay[amountKey] : [];
    const reservedMinor = dailyAmounts
      .slice(0, getDayOfMonth(date))
      .reduce((sum, amount) => sum + amount, 0);
    shortfallMinor = Math.max(shortfallMinor, -(totalMinor + reservedMinor));
  }
  return shortfallMinor;
}
