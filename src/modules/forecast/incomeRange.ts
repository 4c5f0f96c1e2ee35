import { sumMoneyTerms } from '../breakdown/evaluate';
import type { Figure } from '../breakdown/types';
import { addDays, countDaysBetween } from '../dates/days';
import type { IsoDate } from '../dates/types';
import { listMonthTerms } from '../figures/recentTotals';
import { getRecentRange, listDays } from '../ledger/rangeTotals';
import type { Ledger } from '../ledger/types';
import { findHistoryStart } from '../reports/history';

export interface IncomeRange {
  minimum: Figure;
  maximum: Figure;
}

export interface IncomeHistory {
  /** The days of history that are still needed before there is a range. */
  missingDayCount: number;
  /** The lowest and highest payments of any `dayCount` consecutive days; null while days are missing. */
  calculateRange(dayCount: 60 | 90): IncomeRange | null;
}

const MIN_HISTORY_DAYS = 180;
const YEAR_DAYS = 365;

/** The sum of every `windowSize` consecutive values, by start index. */
function listWindowSums(values: readonly number[], windowSize: number): number[] {
  let sum = 0;
  return values
    .map((value, index) => (sum += value - (values[index - windowSize] ?? 0)))
    .slice(windowSize - 1);
}

/** Reads the past year's payments by day. Days before the history starts are not part of any range. */
export function readIncomeHistory(ledger: Ledger, today: IsoDate): IncomeHistory {
  const historyDayCount =
    countDaysBetween(findHistoryStart(ledger, today, 'paymentCount'), today) + 1;
  if (historyDayCount < MIN_HISTORY_DAYS) {
    return { missingDayCount: MIN_HISTORY_DAYS - historyDayCount, calculateRange: () => null };
  }

  const { startDate, endDate } = getRecentRange(
    ledger,
    today,
    Math.min(historyDayCount, YEAR_DAYS),
  );
  const dailyIncome = Array<number>(countDaysBetween(startDate, endDate) + 1).fill(0);
  for (const { date, incomeMinor } of listDays(ledger, startDate, endDate)) {
    dailyIncome[countDaysBetween(startDate, date)] = incomeMinor;
  }

  function calculateRange(dayCount: number): IncomeRange {
    const sums = listWindowSums(dailyIncome, dayCount);
    function buildFigure(id: Figure['id'], sumMinor: number): Figure {
      const windowStart = addDays(startDate, sums.lastIndexOf(sumMinor));
      const range = { startDate: windowStart, endDate: addDays(windowStart, dayCount - 1) };
      return sumMoneyTerms(id, listMonthTerms(ledger, 'payments', range));
    }
    return {
      minimum: buildFigure('minimumIncome', Math.min(...sums)),
      maximum: buildFigure('maximumIncome', Math.max(...sums)),
    };
  }
  return { missingDayCount: 0, calculateRange };
}
