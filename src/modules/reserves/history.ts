import { compareDates } from '../dates/days';
import { getMonthEnd } from '../dates/months';
import type { IsoDate, IsoMonth } from '../dates/types';
import type { Ledger } from '../ledger/types';
import type { Adjustment, Release, ReserveKind } from '../records/types';
import { RESERVE_KEYS } from './reserveKeys';

/** `amountMinor` is negative for an outflow. A month's item is dated on its last day. */
export type ReserveHistoryItem = { id: string; date: IsoDate; amountMinor: number } & (
  | { type: 'payments'; month: IsoMonth; paymentCount: number }
  | { type: 'release'; release: Release }
  | { type: 'adjustment'; adjustment: Adjustment }
);

/** Releases, adjustments and what each month's payments reserved, latest first. */
export function listReserveHistory(ledger: Ledger, kind: ReserveKind): ReserveHistoryItem[] {
  const { amountKey, countKey } = RESERVE_KEYS[kind];
  const releases = ledger.releases
    .filter(release => release.kind === kind)
    .map((release): ReserveHistoryItem => {
      const { id, date, amountMinor } = release;
      return { type: 'release', id, date, amountMinor: -amountMinor, release };
    });
  const adjustments = ledger.adjustments
    .filter(({ target }) => target === kind)
    .map((adjustment): ReserveHistoryItem => {
      const { id, date, amountMinor } = adjustment;
      return { type: 'adjustment', id, date, amountMinor, adjustment };
    });
  const months = ledger.months
    .filter(summary => summary[countKey] > 0)
    .map((summary): ReserveHistoryItem => ({
      type: 'payments',
      id: summary.month,
      date: getMonthEnd(summary.month),
      amountMinor: summary[amountKey],
      month: summary.month,
      paymentCount: summary[countKey],
    }));
  return [...months, ...adjustments, ...releases]
    .sort((first, second) => compareDates(first.date, second.date))
    .reverse();
}
