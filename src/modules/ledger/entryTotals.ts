import { getDayOfMonth } from '../dates/days';
import type { IsoMonth } from '../dates/types';
import type { FieldsOf } from '../records/types';
import type { EntryTotals, MonthSummary, ReservedByDay } from './types';

const ZERO_FOR_EACH_DAY = Array<number>(31).fill(0);
export const NOTHING_RESERVED: ReservedByDay = {
  taxReservedMinor: ZERO_FOR_EACH_DAY,
  emergencyReservedMinor: ZERO_FOR_EACH_DAY,
};

export function createEmptyTotals(): EntryTotals {
  return {
    incomeMinor: 0,
    paymentCount: 0,
    spendingMinor: 0,
    expenseCount: 0,
    billSpendingMinor: 0,
    excludedIncomeMinor: 0,
    excludedSpendingMinor: 0,
    taxReservedMinor: 0,
    taxedPaymentCount: 0,
    emergencyReservedMinor: 0,
    emergencyPaymentCount: 0,
  };
}

export function createEmptyMonth(month: IsoMonth): MonthSummary {
  return {
    ...createEmptyTotals(),
    month,
    reservedByDay: NOTHING_RESERVED,
    incomeByStream: {},
    spendingByCategory: {},
  };
}

/** Adds `entry` to `totals` in place, or removes it when `sign` is -1. */
export function addEntryToTotals(
  totals: EntryTotals,
  entry: FieldsOf<'entries'>,
  sign: 1 | -1 = 1,
): void {
  const amountMinor = sign * entry.amountMinor;
  if (entry.type === 'expense') {
    totals.spendingMinor += amountMinor;
    totals.expenseCount += sign;
    if (entry.billId !== null) totals.billSpendingMinor += amountMinor;
    if (!entry.affectsBalance) totals.excludedSpendingMinor += amountMinor;
    return;
  }
  totals.incomeMinor += amountMinor;
  totals.paymentCount += sign;
  if (!entry.affectsBalance) totals.excludedIncomeMinor += amountMinor;
  totals.taxReservedMinor += sign * entry.taxReservedMinor;
  if (entry.taxReservedMinor > 0) totals.taxedPaymentCount += sign;
  totals.emergencyReservedMinor += sign * entry.emergencyReservedMinor;
  if (entry.emergencyReservedMinor > 0) totals.emergencyPaymentCount += sign;
}

/** Returns `base` with the reserves of `sources` added, or removed when `sign` is -1. */
export function addReservedByDay(
  base: ReservedByDay,
  sources: readonly Pick<FieldsOf<'entries'>, 'date' | keyof ReservedByDay>[],
  sign: 1 | -1 = 1,
): ReservedByDay {
  function addAmounts(key: keyof ReservedByDay): number[] {
    const amounts = base[key].slice();
    for (const source of sources) {
      const dayIndex = getDayOfMonth(source.date) - 1;
      amounts[dayIndex] = (amounts[dayIndex] ?? 0) + sign * source[key];
    }
    return amounts;
  }
  return {
    taxReservedMinor: addAmounts('taxReservedMinor'),
    emergencyReservedMinor: addAmounts('emergencyReservedMinor'),
  };
}

export function sumTotals(summaries: readonly EntryTotals[]): EntryTotals {
  const totals = createEmptyTotals();
  for (const summary of summaries) {
    totals.incomeMinor += summary.incomeMinor;
    totals.paymentCount += summary.paymentCount;
    totals.spendingMinor += summary.spendingMinor;
    totals.expenseCount += summary.expenseCount;
    totals.billSpendingMinor += summary.billSpendingMinor;
    totals.excludedIncomeMinor += summary.excludedIncomeMinor;
    totals.excludedSpendingMinor += summary.excludedSpendingMinor;
    totals.taxReservedMinor += summary.taxReservedMinor;
    totals.taxedPaymentCount += summary.taxedPaymentCount;
    totals.emergencyReservedMinor += summary.emergencyReservedMinor;
    totals.emergencyPaymentCount += summary.emergencyPaymentCount;
  }
  return totals;
}
