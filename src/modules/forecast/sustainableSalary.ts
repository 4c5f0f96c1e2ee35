/**
 * A salary S survives a run of k consecutive months when buffer + the run's take-home >= k * S.
 * The largest S that survives every run is therefore the minimum of (buffer + take-home) / k, and
 * the smallest buffer that sustains the mean is the maximum of k * mean - take-home.
 */
import { evaluateFigure, sumMoneyTerms } from '../breakdown/evaluate';
import { createMoneyTerm, createNestedTerm, omitZeroTerms } from '../breakdown/terms';
import type { Figure, Term } from '../breakdown/types';
import { addMonths, getMonth, getMonthStart } from '../dates/months';
import type { IsoDate, IsoMonth } from '../dates/types';
import type { Ledger } from '../ledger/types';
import { getRoundingIncrement } from '../money/currencies';
import { findHistoryStart, getFirstCompleteMonth, listCompleteMonths } from '../reports/history';
import { calculatePeriodTakeHome, type MonthRange } from './takeHome';
import { calculateUnreservedBalance } from './unreservedBalance';

export interface SustainableSalary {
  status: 'available';
  salary: Figure;
  mean: Figure;
  buffer: Figure;
  months: { month: IsoMonth; takeHome: Figure }[];
  /** The run that holds `salary` below `mean`, and the buffer at which they would be equal. */
  limit: (MonthRange & { requiredBuffer: Figure }) | null;
}

export interface InsufficientHistory {
  status: 'insufficientHistory';
  missingMonthCount: number;
  availableDate: IsoDate;
}

interface MonthRun {
  startIndex: number;
  monthCount: number;
  takeHomeMinor: number;
}

const MIN_MONTH_COUNT = 3;
const MAX_MONTH_COUNT = 12;

function listRuns(amountsMinor: readonly number[]): MonthRun[] {
  return amountsMinor.flatMap((_, startIndex) => {
    let takeHomeMinor = 0;
    return amountsMinor.slice(startIndex).map((amountMinor, offset) => {
      takeHomeMinor += amountMinor;
      return { startIndex, monthCount: offset + 1, takeHomeMinor };
    });
  });
}

/** The longest run wins a tie, so that consecutive months without income are named together. */
function findMinimumRun(runs: readonly MonthRun[], getValue: (run: MonthRun) => number): MonthRun {
  return runs.reduce((minimum, run) => {
    const order = getValue(run) - getValue(minimum) || minimum.monthCount - run.monthCount;
    return order < 0 ? run : minimum;
  });
}

function calculateBuffer(safeToSpend: Figure): Figure {
  const { terms, result } = calculateUnreservedBalance(safeToSpend);
  const floorTerm = createMoneyTerm('bufferFloor', 'add', Math.max(0, -result));
  return sumMoneyTerms('salaryBuffer', [...terms, ...omitZeroTerms([floorTerm])]);
}

/** `safeToSpend` is the figure from `calculateSafeToSpend` for the same `ledger` and `today`. */
export function calculateSustainableSalary(
  ledger: Ledger,
  today: IsoDate,
  safeToSpend: Figure,
): SustainableSalary | InsufficientHistory {
  const historyStart = findHistoryStart(ledger, today, 'paymentCount');
  const summaries = listCompleteMonths(ledger, historyStart, getMonth(today), MAX_MONTH_COUNT);
  if (summaries.length < MIN_MONTH_COUNT) {
    return {
      status: 'insufficientHistory',
      missingMonthCount: MIN_MONTH_COUNT - summaries.length,
      availableDate: getMonthStart(addMonths(getFirstCompleteMonth(historyStart), MIN_MONTH_COUNT)),
    };
  }

  const firstMonth = addMonths(getMonth(today), -summaries.length);
  const getRange = (startIndex: number, monthCount: number): MonthRange => ({
    startMonth: addMonths(firstMonth, startIndex),
    endMonth: addMonths(firstMonth, startIndex + monthCount - 1),
  });
  function createTakeHomeTerm(operator: Term['operator'], startIndex: number, count: number): Term {
    const range = getRange(startIndex, count);
    const takeHome = calculatePeriodTakeHome(
      summaries.slice(startIndex, startIndex + count),
      range,
    );
    return createNestedTerm('periodTakeHome', operator, takeHome, {
      period: { kind: 'months', ...range },
    });
  }
  function divideByMonths(id: Figure['id'], terms: readonly Term[], monthCount: number): Figure {
    return evaluateFigure({
      id,
      terms: [
        ...terms,
        { id: 'windowMonths', operator: 'divide', value: monthCount, unit: 'months' },
      ],
      unit: 'money',
      rounding: 'down',
      roundingIncrement: getRoundingIncrement(ledger.settings.currency),
    });
  }

  const months = summaries.map((summary, index) => ({
    month: summary.month,
    takeHome: calculatePeriodTakeHome([summary], getRange(index, 1)),
  }));
  const buffer = calculateBuffer(safeToSpend);
  const totalTerm = createTakeHomeTerm('add', 0, months.length);
  const mean = divideByMonths('meanTakeHome', [totalTerm], months.length);
  const runs = listRuns(months.map(({ takeHome }) => takeHome.result));

  const limitingRun = findMinimumRun(
    runs,
    run => (buffer.result + run.takeHomeMinor) / run.monthCount,
  );
  const limitedSalary = divideByMonths(
    'sustainableSalary',
    [
      createNestedTerm('salaryBuffer', 'add', buffer, {}),
      createTakeHomeTerm('add', limitingRun.startIndex, limitingRun.monthCount),
    ],
    limitingRun.monthCount,
  );
  const figures = { status: 'available', mean, buffer, months } as const;
  if (limitedSalary.result >= mean.result) return { ...figures, salary: mean, limit: null };

  const deficitRun = findMinimumRun(runs, run => run.takeHomeMinor - mean.result * run.monthCount);
  const requiredBuffer = evaluateFigure({
    id: 'requiredBuffer',
    terms: [
      createNestedTerm('meanTakeHome', 'add', mean, {}),
      { id: 'deficitMonths', operator: 'multiply', value: deficitRun.monthCount, unit: 'months' },
      createTakeHomeTerm('subtract', deficitRun.startIndex, deficitRun.monthCount),
    ],
    unit: 'money',
  });
  const limitingRange = getRange(limitingRun.startIndex, limitingRun.monthCount);
  return { ...figures, salary: limitedSalary, limit: { ...limitingRange, requiredBuffer } };
}
