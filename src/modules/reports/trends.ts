import { evaluateFigure, sumMoneyTerms } from '../breakdown/evaluate';
import { createMoneyTerm, createNestedTerm } from '../breakdown/terms';
import type { Figure, Term } from '../breakdown/types';
import { addMonths, countMonthsBetween, getMonth } from '../dates/months';
import type { IsoDate, IsoMonth } from '../dates/types';
import { calculateCashFlow, listRecentMonths, type MonthlyCashFlow } from '../figures/cashFlow';
import type { Ledger } from '../ledger/types';
import { getRoundingIncrement } from '../money/currencies';
import type { Category } from '../records/types';
import { sumByGroup } from './groupTotals';
import { findHistoryStart, listCompleteMonths } from './history';

export interface CategoryComparison {
  /** Undefined for uncategorised expenses. */
  category: Category | undefined;
  spentMinor: number;
  /** Null without a complete earlier month. */
  averageMinor: number | null;
  /** The average less the month's spending, or the spending alone when there is no average. */
  breakdown: Figure;
}

const MIN_TREND_MONTHS = 3;
const MAX_TREND_MONTHS = 24;
const MAX_AVERAGED_MONTHS = 6;

/** The cash flow of each month since the first entry, for 3 to 24 months. */
export function calculateTrend(ledger: Ledger, today: IsoDate): MonthlyCashFlow[] {
  const currentMonth = getMonth(today);
  const historyCount =
    countMonthsBetween(ledger.months[0]?.month ?? currentMonth, currentMonth) + 1;
  const monthCount = Math.min(MAX_TREND_MONTHS, Math.max(MIN_TREND_MONTHS, historyCount));
  return calculateCashFlow(ledger, today, monthCount);
}

/** The term for `total`, or a zero term when the category has no expenses in the period. */
function createSpendingTerm(
  operator: Term['operator'],
  total: Figure | undefined,
  startMonth: IsoMonth,
  endMonth: IsoMonth,
): Term {
  const period = { kind: 'months', startMonth, endMonth } as const;
  return total
    ? { ...createNestedTerm('expenses', operator, total), period }
    : createMoneyTerm('expenses', operator, 0, { period });
}

/** Each category's spending in `month` beside its mean over up to six complete months before it. */
export function compareCategorySpending(
  ledger: Ledger,
  today: IsoDate,
  month: IsoMonth,
): CategoryComparison[] {
  const historyStart = findHistoryStart(ledger, today, 'expenseCount');
  const earlierMonths = listCompleteMonths(ledger, historyStart, month, MAX_AVERAGED_MONTHS);
  const current = sumByGroup(listRecentMonths(ledger, month, 1), 'expenses', ledger.categories);
  if (earlierMonths.length === 0) {
    return current.map(({ group, total }) => ({
      category: group,
      spentMinor: total.result,
      averageMinor: null,
      breakdown: total,
    }));
  }

  const earlier = sumByGroup(earlierMonths, 'expenses', ledger.categories);
  const [startMonth, endMonth] = [addMonths(month, -earlierMonths.length), addMonths(month, -1)];
  const categories = new Set([...current, ...earlier].map(({ group }) => group));
  return Array.from(categories, category => {
    const [spent, earlierTotal] = [current, earlier].map(
      totals => totals.find(({ group }) => group === category)?.total,
    );
    const average = evaluateFigure({
      id: 'averageSpending',
      terms: [
        createSpendingTerm('add', earlierTotal, startMonth, endMonth),
        { id: 'windowMonths', operator: 'divide', value: earlierMonths.length, unit: 'months' },
      ],
      unit: 'money',
      rounding: 'nearest',
      roundingIncrement: getRoundingIncrement(ledger.settings.currency),
    });
    const breakdown = sumMoneyTerms('spendingVariance', [
      createNestedTerm('averageSpending', 'add', average, {
        period: { kind: 'months', startMonth, endMonth },
      }),
      createSpendingTerm('subtract', spent, month, month),
    ]);
    return { category, spentMinor: spent?.result ?? 0, averageMinor: average.result, breakdown };
  });
}
