import { sumMoneyTerms } from '../breakdown/evaluate';
import { countSources, createNestedTerm, omitZeroTerms } from '../breakdown/terms';
import type { Figure, Term } from '../breakdown/types';
import { addDays } from '../dates/days';
import type { IsoDate } from '../dates/types';
import type { Ledger } from '../ledger/types';
import type { TaxContext } from '../reserves/taxRate';
import {
  listScheduledBills,
  listScheduledPayments,
  type ScheduledAmount,
} from './scheduledAmounts';
import { calculateUnreservedBalance } from './unreservedBalance';
import { calculateVariableSpending } from './variableSpending';

interface ForecastInput {
  today: IsoDate;
  dayCount: number;
  /** From `calculateSafeToSpend` for the same ledger and `today`. */
  safeToSpend: Figure;
  taxContext: TaxContext;
}

/** A day index counts from today, which is 0. */
export interface ForecastSeries {
  /** The amount left at the end of each day, from day 0 to `dayCount`. */
  amountsMinor: number[];
  /** The first day below zero; null if there is none. */
  firstNegativeIndex: number | null;
  /** The earliest day with the lowest amount. */
  minimumIndex: number;
  buildFigure(dayIndex: number): Figure;
}

export interface BalanceForecast {
  baseline: ForecastSeries;
  /** Null when no payment is expected within `dayCount` days. */
  withExpected: ForecastSeries | null;
  dailySpending: Figure;
  billDayIndexes: number[];
}

function createSeries(
  amountsMinor: number[],
  buildFigure: ForecastSeries['buildFigure'],
): ForecastSeries {
  const negativeIndex = amountsMinor.findIndex(amountMinor => amountMinor < 0);
  return {
    amountsMinor,
    firstNegativeIndex: negativeIndex < 0 ? null : negativeIndex,
    minimumIndex: amountsMinor.indexOf(Math.min(...amountsMinor)),
    buildFigure,
  };
}

function listTermsUpTo(amounts: readonly ScheduledAmount[], lastIndex: number): Term[] {
  return amounts.filter(({ dayIndex }) => dayIndex <= lastIndex).map(({ term }) => term);
}

/** The running total of `amounts` on each day from 0 to `dayCount`. */
function accumulateByDay(amounts: readonly ScheduledAmount[], dayCount: number): number[] {
  const dailyTotals = Array<number>(dayCount + 1).fill(0);
  for (const { dayIndex, term } of amounts) {
    dailyTotals[dayIndex] = (dailyTotals[dayIndex] ?? 0) + term.value;
  }
  let runningTotal = 0;
  return dailyTotals.map(amountMinor => (runningTotal += amountMinor));
}

/** The unreserved balance on each coming day, less bills and the average of other spending. */
export function forecastBalance(
  ledger: Ledger,
  { today, dayCount, safeToSpend, taxContext }: ForecastInput,
): BalanceForecast {
  const endDate = addDays(today, dayCount);
  const start = calculateUnreservedBalance(safeToSpend);
  const spending = calculateVariableSpending(ledger, today);
  const bills = listScheduledBills(ledger, today, endDate);
  const payments = listScheduledPayments(ledger, today, endDate, taxContext);

  function buildBaselineFigure(dayIndex: number): Figure {
    const billsDue = sumMoneyTerms('forecastBills', listTermsUpTo(bills, dayIndex));
    const date = addDays(today, dayIndex);
    return sumMoneyTerms('forecastBalance', [
      createNestedTerm('unreservedBalance', 'add', start, { period: { kind: 'on', date: today } }),
      ...omitZeroTerms([
        createNestedTerm('billsDue', 'subtract', billsDue, {
          ...countSources('bills', billsDue.terms.length),
          period: { kind: 'dueBy', date },
        }),
        createNestedTerm('variableSpending', 'subtract', spending.buildFigure(dayIndex), {
          period: { kind: 'dates', startDate: addDays(today, 1), endDate: date },
        }),
      ]),
    ]);
  }

  function buildExpectedFigure(dayIndex: number): Figure {
    const expected = sumMoneyTerms('forecastPayments', listTermsUpTo(payments, dayIndex));
    const sources = countSources('expectedPayments', expected.terms.length);
    return sumMoneyTerms('forecastWithExpected', [
      ...buildBaselineFigure(dayIndex).terms,
      ...omitZeroTerms([createNestedTerm('forecastPayments', 'add', expected, sources)]),
    ]);
  }

  const baselineAmounts = accumulateByDay(bills, dayCount).map(
    (billsMinor, dayIndex) => start.result - billsMinor - spending.calculateAmount(dayIndex),
  );
  const expectedAmounts = accumulateByDay(payments, dayCount).map(
    (paymentsMinor, dayIndex) => paymentsMinor + (baselineAmounts[dayIndex] ?? 0),
  );
  return {
    baseline: createSeries(baselineAmounts, buildBaselineFigure),
    withExpected: payments.length > 0 ? createSeries(expectedAmounts, buildExpectedFigure) : null,
    dailySpending: spending.dailyAverage,
    billDayIndexes: [...new Set(bills.map(({ dayIndex }) => dayIndex))],
  };
}
