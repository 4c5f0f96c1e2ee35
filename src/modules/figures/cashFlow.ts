import { sumMoneyTerms } from '../breakdown/evaluate';
import { countSources, createMoneyTerm } from '../breakdown/terms';
import type { Figure, Period } from '../breakdown/types';
import { getMonth, listMonths } from '../dates/months';
import type { IsoDate, IsoMonth } from '../dates/types';
import { createEmptyMonth } from '../ledger/entryTotals';
import type { Ledger, MonthSummary } from '../ledger/types';

export interface MonthlyCashFlow {
  month: IsoMonth;
  incomeMinor: number;
  spendingMinor: number;
  /** Income less spending. */
  leftOver: Figure;
}

export interface MonthlyStreamIncome {
  month: IsoMonth;
  amountMinor: number;
  paymentCount: number;
}

/** The summaries of the `monthCount` months that end with `endMonth`, empty months included. */
export function listRecentMonths(
  ledger: Ledger,
  endMonth: IsoMonth,
  monthCount: number,
): MonthSummary[] {
  const summaries = new Map(ledger.months.map(summary => [summary.month, summary]));
  return listMonths(endMonth, monthCount).map(
    month => summaries.get(month) ?? createEmptyMonth(month),
  );
}

/** The last `monthCount` months, ending with the current one. */
export function calculateCashFlow(
  ledger: Ledger,
  today: IsoDate,
  monthCount: number,
): MonthlyCashFlow[] {
  return listRecentMonths(ledger, getMonth(today), monthCount).map(summary => {
    const { month, incomeMinor, spendingMinor, paymentCount, expenseCount } = summary;
    const period: Period = { kind: 'months', startMonth: month, endMonth: month };
    const leftOver = sumMoneyTerms('leftOver', [
      createMoneyTerm('payments', 'add', incomeMinor, {
        ...countSources('payments', paymentCount),
        period,
      }),
      createMoneyTerm('expenses', 'subtract', spendingMinor, {
        ...countSources('expenses', expenseCount),
        period,
      }),
    ]);
    return { month, incomeMinor, spendingMinor, leftOver };
  });
}

/** A stream's payments in the last `monthCount` months, ending with the current one. */
export function listStreamIncome(
  ledger: Ledger,
  streamId: string,
  today: IsoDate,
  monthCount: number,
): MonthlyStreamIncome[] {
  return listRecentMonths(ledger, getMonth(today), monthCount).map(({ month, incomeByStream }) => ({
    month,
    amountMinor: incomeByStream[streamId]?.amountMinor ?? 0,
    paymentCount: incomeByStream[streamId]?.entryCount ?? 0,
  }));
}

/** Undefined for a stream without payments. */
export function findLastPaymentDate(ledger: Ledger, streamId: string): IsoDate | undefined {
  const lastMonth = ledger.months.filter(({ incomeByStream }) => incomeByStream[streamId]).at(-1);
  return lastMonth?.incomeByStream[streamId]?.latestDate;
}
