import { evaluateBreakdown, evaluateFigure } from '../breakdown/evaluate';
import {
  createDaysTerm,
  createMoneyTerm,
  createNestedTerm,
  omitZeroTerms,
} from '../breakdown/terms';
import type { Breakdown, Figure, Term } from '../breakdown/types';
import { addDays, countDaysBetween } from '../dates/days';
import type { IsoDate } from '../dates/types';
import { findFirstEntryDate } from '../ledger/rangeTotals';
import type { Ledger } from '../ledger/types';
import { getRoundingIncrement } from '../money/currencies';
import { BURN_WINDOW_DAYS, calculateMonthlyBurn } from './recentTotals';

export interface RunwayFigures {
  /** In days; the result is null when the monthly burn is zero. */
  runway: Breakdown;
  monthlyBurn: Figure;
  dailyBurn: Figure;
  /** Why the runway has no result. */
  note: 'noSpending' | 'noRecentSpending' | null;
  /** `today` plus the runway; null without a result or beyond 100 years. */
  endDate: IsoDate | null;
  /** Present while the first expense is less than 30 days old, counting today. */
  earlyEstimate: { spendingDayCount: number; runwayAtPace: Breakdown } | null;
}

const MAX_DATED_RUNWAY_DAYS = 36_500;

/** `safeToSpend` is the figure from `calculateSafeToSpend` for the same `ledger` and `today`. */
export function calculateRunway(
  ledger: Ledger,
  today: IsoDate,
  safeToSpend: Figure,
): RunwayFigures {
  const monthlyBurn = calculateMonthlyBurn(ledger, today);
  const calculateDays = (id: 'runway' | 'runwayAtPace', daysTerm: Term): Breakdown => {
    const terms = [
      createNestedTerm('safeToSpend', 'add', safeToSpend, {}),
      ...omitZeroTerms([createMoneyTerm('overspend', 'add', Math.max(0, -safeToSpend.result))]),
      createNestedTerm('monthlyBurn', 'divide', monthlyBurn),
      daysTerm,
    ];
    return evaluateBreakdown({ id, terms, unit: 'days', rounding: 'down' });
  };
  const runway = calculateDays(
    'runway',
    createDaysTerm('windowDays', 'multiply', BURN_WINDOW_DAYS),
  );
  const dailyBurn = evaluateFigure({
    id: 'dailyBurn',
    terms: [
      createNestedTerm('monthlyBurn', 'add', monthlyBurn),
      createDaysTerm('windowDays', 'divide', BURN_WINDOW_DAYS),
    ],
    unit: 'money',
    rounding: 'nearest',
    roundingIncrement: getRoundingIncrement(ledger.settings.currency),
  });
  const figures = {
    runway,
    monthlyBurn,
    dailyBurn,
    note: null,
    endDate: null,
    earlyEstimate: null,
  };

  const firstExpenseDate = findFirstEntryDate(ledger, 'expenseCount');
  if (firstExpenseDate === undefined) return { ...figures, note: 'noSpending' };
  if (runway.result === null) return { ...figures, note: 'noRecentSpending' };

  const spendingDayCount = Math.max(1, countDaysBetween(firstExpenseDate, today) + 1);
  const paceTerm = createDaysTerm('spendingDays', 'multiply', spendingDayCount);
  return {
    ...figures,
    endDate: runway.result > MAX_DATED_RUNWAY_DAYS ? null : addDays(today, runway.result),
    earlyEstimate:
      spendingDayCount < BURN_WINDOW_DAYS
        ? { spendingDayCount, runwayAtPace: calculateDays('runwayAtPace', paceTerm) }
        : null,
  };
}
