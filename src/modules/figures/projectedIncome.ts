import { evaluateFigure } from '../breakdown/evaluate';
import { createDaysTerm, createNestedTerm } from '../breakdown/terms';
import type { Figure } from '../breakdown/types';
import type { IsoDate } from '../dates/types';
import type { Ledger } from '../ledger/types';
import { getRoundingIncrement } from '../money/currencies';
import { calculateRecentIncome, INCOME_WINDOW_DAYS } from './recentTotals';

/** The average daily payments of the last 90 days, times `dayCount`. */
export function calculateProjectedIncome(
  ledger: Ledger,
  today: IsoDate,
  dayCount: 60 | 90,
): Figure {
  return evaluateFigure({
    id: 'projectedIncome',
    terms: [
      createNestedTerm('recentIncome', 'add', calculateRecentIncome(ledger, today)),
      createDaysTerm('windowDays', 'divide', INCOME_WINDOW_DAYS),
      createDaysTerm('projectionDays', 'multiply', dayCount),
    ],
    unit: 'money',
    rounding: 'nearest',
    roundingIncrement: getRoundingIncrement(ledger.settings.currency),
  });
}
