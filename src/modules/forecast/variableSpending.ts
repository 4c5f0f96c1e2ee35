import { evaluateFigure } from '../breakdown/evaluate';
import { countSources, createDaysTerm, createMoneyTerm, omitZeroTerms } from '../breakdown/terms';
import type { Figure } from '../breakdown/types';
import { countDaysBetween } from '../dates/days';
import type { IsoDate } from '../dates/types';
import { BURN_WINDOW_DAYS } from '../figures/recentTotals';
import { findFirstEntryDate, getRecentRange, sumEntryTotals } from '../ledger/rangeTotals';
import type { Ledger } from '../ledger/types';
import { getRoundingIncrement } from '../money/currencies';
import { divideRounded } from '../money/rounding';

/** Recent spending that is not linked to a bill, extrapolated at its daily average. */
export interface VariableSpending {
  dailyAverage: Figure;
  /** The total over `dayCount` days. It is rounded once, so no rounding error accumulates. */
  calculateAmount(dayCount: number): number;
  /** The same total with its terms. */
  buildFigure(dayCount: number): Figure;
}

/** Averages over the last 30 days, or over the days since the first expense if they are fewer. */
export function calculateVariableSpending(ledger: Ledger, today: IsoDate): VariableSpending {
  const firstDate = findFirstEntryDate(ledger, 'expenseCount') ?? today;
  const spendingDayCount = Math.max(1, countDaysBetween(firstDate, today) + 1);
  const windowDayCount = Math.min(BURN_WINDOW_DAYS, spendingDayCount);
  const range = getRecentRange(ledger, today, windowDayCount);
  const totals = sumEntryTotals(ledger, range.startDate, range.endDate);
  const windowTotal = BigInt(totals.spendingMinor - totals.billSpendingMinor);
  const roundingIncrement = getRoundingIncrement(ledger.settings.currency);
  const format = { unit: 'money', rounding: 'nearest', roundingIncrement } as const;
  const terms = [
    createMoneyTerm('expenses', 'add', totals.spendingMinor, {
      ...countSources('expenses', totals.expenseCount),
      period: { kind: 'dates', ...range },
    }),
    ...omitZeroTerms([createMoneyTerm('billExpenses', 'subtract', totals.billSpendingMinor)]),
    createDaysTerm('windowDays', 'divide', windowDayCount),
  ];

  return {
    dailyAverage: evaluateFigure({ id: 'dailyVariableSpending', terms, ...format }),
    calculateAmount: dayCount =>
      divideRounded(
        windowTotal * BigInt(dayCount),
        BigInt(windowDayCount),
        format.rounding,
        roundingIncrement,
      ),
    buildFigure: dayCount =>
      evaluateFigure({
        id: 'variableSpending',
        terms: [...terms, createDaysTerm('projectionDays', 'multiply', dayCount)],
        ...format,
      }),
  };
}
