import { sumMoneyTerms } from '../breakdown/evaluate';
import { countSources, createMoneyTerm, omitZeroTerms } from '../breakdown/terms';
import type { Figure, Term } from '../breakdown/types';
import {
  countMonthsBetween,
  getMonth,
  getMonthEnd,
  getMonthStart,
  listMonths,
} from '../dates/months';
import type { IsoDate } from '../dates/types';
import { type DateRange, getRecentRange, sumEntryTotals } from '../ledger/rangeTotals';
import type { Ledger } from '../ledger/types';

export const BURN_WINDOW_DAYS = 30;
export const INCOME_WINDOW_DAYS = 90;

const TOTAL_KEYS = {
  payments: { amountKey: 'incomeMinor', countKey: 'paymentCount' },
  expenses: { amountKey: 'spendingMinor', countKey: 'expenseCount' },
} as const;

function splitByMonth({ startDate, endDate }: DateRange): DateRange[] {
  const [startMonth, endMonth] = [getMonth(startDate), getMonth(endDate)];
  return listMonths(endMonth, countMonthsBetween(startMonth, endMonth) + 1).map(month => ({
    startDate: month === startMonth ? startDate : getMonthStart(month),
    endDate: month === endMonth ? endDate : getMonthEnd(month),
  }));
}

/** One term for each calendar month of `range` that has entries, or a single zero term. */
export function listMonthTerms(
  ledger: Ledger,
  kind: keyof typeof TOTAL_KEYS,
  range: DateRange,
): Term[] {
  const { amountKey, countKey } = TOTAL_KEYS[kind];
  const createTerm = ({ startDate, endDate }: DateRange): Term => {
    const totals = sumEntryTotals(ledger, startDate, endDate);
    return createMoneyTerm(kind, 'add', totals[amountKey], {
      ...countSources(kind, totals[countKey]),
      period: { kind: 'dates', startDate, endDate },
    });
  };
  const terms = omitZeroTerms(splitByMonth(range).map(createTerm));
  return terms.length > 0 ? terms : [createTerm(range)];
}

/** The expenses of the last 30 days. */
export function calculateMonthlyBurn(ledger: Ledger, today: IsoDate): Figure {
  const range = getRecentRange(ledger, today, BURN_WINDOW_DAYS);
  return sumMoneyTerms('monthlyBurn', listMonthTerms(ledger, 'expenses', range));
}

/** The payments of the last 90 days. */
export function calculateRecentIncome(ledger: Ledger, today: IsoDate): Figure {
  const range = getRecentRange(ledger, today, INCOME_WINDOW_DAYS);
  return sumMoneyTerms('recentIncome', listMonthTerms(ledger, 'payments', range));
}
