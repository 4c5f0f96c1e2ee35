import type { IsoDate, IsoMonth } from '../dates/types';
import type { Settings } from '../records/settings';
import type {
  Adjustment,
  Bill,
  Category,
  Entry,
  ExpectedPayment,
  Release,
  Stream,
} from '../records/types';

/** Sums over a set of live entries. */
export interface EntryTotals {
  incomeMinor: number;
  paymentCount: number;
  spendingMinor: number;
  expenseCount: number;
  /** The part of `spendingMinor` that is linked to a bill. */
  billSpendingMinor: number;
  /** The parts of `incomeMinor` and `spendingMinor` whose `affectsBalance` is false. */
  excludedIncomeMinor: number;
  excludedSpendingMinor: number;
  taxReservedMinor: number;
  taxedPaymentCount: number;
  emergencyReservedMinor: number;
  emergencyPaymentCount: number;
}

/** A day's total for one stream or category. */
export type DayGroup = readonly [key: string, amountMinor: number, entryCount: number];

export interface DaySummary extends EntryTotals {
  date: IsoDate;
  /** Most recently created first. */
  entryIds: readonly string[];
  streamGroups: readonly DayGroup[];
}

export interface GroupTotal {
  amountMinor: number;
  entryCount: number;
  latestDate: IsoDate;
}

/** The key of entries without a stream or category in a `MonthSummary`. It is not a valid id. */
export const UNASSIGNED_KEY = '_';

/** What the payments of each day of a month reserved, at index `dayOfMonth - 1`. */
export type ReservedByDay = Record<
  'taxReservedMinor' | 'emergencyReservedMinor',
  readonly number[]
>;

export interface MonthSummary extends EntryTotals {
  month: IsoMonth;
  /** A reserve's running total needs these for every month with a release, without reading its days. */
  reservedByDay: ReservedByDay;
  incomeByStream: Readonly<Record<string, GroupTotal>>;
  spendingByCategory: Readonly<Record<string, GroupTotal>>;
}

/**
 * A read-only view of one account's live records. The store publishes a new object after every
 * change, so its identity is a valid memoization key. Record lists are ordered by `createdAt`,
 * then `id`. Entries are read on demand; totals come from the index.
 */
export interface Ledger {
  settings: Settings;
  streams: readonly Stream[];
  categories: readonly Category[];
  bills: readonly Bill[];
  expectedPayments: readonly ExpectedPayment[];
  releases: readonly Release[];
  adjustments: readonly Adjustment[];
  /** The months that have entries, ascending. */
  months: readonly MonthSummary[];
  /** The days of `month` that have entries, ascending. */
  getDays(month: IsoMonth): readonly DaySummary[];
  getEntry(id: string): Entry | undefined;
  /** Whether `getEntry` would find `id`. It is faster, because it validates no other field. */
  hasEntry(id: string): boolean;
  /** The ids of the live expenses linked to `billId`, by the month of the occurrence they pay. */
  getBillPayments(billId: string): ReadonlyMap<IsoMonth, readonly string[]>;
}
