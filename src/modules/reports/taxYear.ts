import { sumMoneyTerms } from '../breakdown/evaluate';
import { countSources, createMoneyTerm, createNestedTerm, omitZeroTerms } from '../breakdown/terms';
import type { Figure, Term } from '../breakdown/types';
import { compareDates } from '../dates/days';
import {
  addMonths,
  countMonthsBetween,
  getMonth,
  getMonthEnd,
  getMonthStart,
} from '../dates/months';
import type { IsoDate, IsoMonth } from '../dates/types';
import { listRecentMonths } from '../figures/cashFlow';
import type { DateRange } from '../ledger/rangeTotals';
import type { EntryTotals, Ledger, MonthSummary } from '../ledger/types';
import type { Settings } from '../records/settings';
import type { Category, Release, Stream } from '../records/types';
import { type GroupFigure, sumByGroup } from './groupTotals';

export interface TaxYearSummary extends DateRange {
  income: Figure;
  spending: Figure;
  leftOver: Figure;
  taxReserved: Figure;
  taxPaid: Figure;
  incomeByStream: GroupFigure<Stream>[];
  spendingByCategory: GroupFigure<Category>[];
}

export const MONTHS_PER_TAX_YEAR = 12;
const JANUARY = 1;
const APRIL = 4;

/** 1 to 12. */
function getTaxYearStartMonth({ taxYearStartMonth, currency }: Settings): number {
  return taxYearStartMonth ?? (currency === 'INR' ? APRIL : JANUARY);
}

/** The first month of the tax year that contains `month`. */
export function findTaxYearStart(settings: Settings, month: IsoMonth): IsoMonth {
  const monthOffset = Number(month.slice(5)) - getTaxYearStartMonth(settings);
  return addMonths(month, -((monthOffset + MONTHS_PER_TAX_YEAR) % MONTHS_PER_TAX_YEAR));
}

function listTaxReleases(ledger: Ledger): Release[] {
  return ledger.releases
    .filter(({ kind }) => kind === 'tax')
    .sort((first, second) => compareDates(first.date, second.date));
}

/** How many tax years before the current one reach back to the first entry or tax release. */
export function countEarlierTaxYears(ledger: Ledger, today: IsoDate): number {
  const currentStart = findTaxYearStart(ledger.settings, getMonth(today));
  const firstMonths = [ledger.months[0]?.month, listTaxReleases(ledger)[0]?.date];
  const monthCounts = firstMonths.map(first =>
    first === undefined ? 0 : countMonthsBetween(getMonth(first), currentStart),
  );
  return Math.ceil(Math.max(0, ...monthCounts) / MONTHS_PER_TAX_YEAR);
}

const MONTHLY_TOTALS = {
  periodIncome: ['payments', 'incomeMinor', 'payments', 'paymentCount'],
  periodSpending: ['expenses', 'spendingMinor', 'expenses', 'expenseCount'],
  periodTaxReserved: ['taxReserved', 'taxReservedMinor', 'payments', 'taxedPaymentCount'],
} as const satisfies Record<
  string,
  [termId: Term['id'], amountKey: keyof EntryTotals, kind: string, countKey: keyof EntryTotals]
>;

function sumByMonth(id: keyof typeof MONTHLY_TOTALS, summaries: readonly MonthSummary[]): Figure {
  const [termId, amountKey, kind, countKey] = MONTHLY_TOTALS[id];
  const terms = summaries.map(summary =>
    createMoneyTerm(termId, 'add', summary[amountKey], {
      ...countSources(kind, summary[countKey]),
      period: { kind: 'months', startMonth: summary.month, endMonth: summary.month },
    }),
  );
  return sumMoneyTerms(id, omitZeroTerms(terms));
}

/** The twelve months from `startMonth`. Tax paid counts in the year of its payment date. */
export function summarizeTaxYear(ledger: Ledger, startMonth: IsoMonth): TaxYearSummary {
  const endMonth = addMonths(startMonth, MONTHS_PER_TAX_YEAR - 1);
  const [startDate, endDate] = [getMonthStart(startMonth), getMonthEnd(endMonth)];
  const summaries = listRecentMonths(ledger, endMonth, MONTHS_PER_TAX_YEAR);
  const income = sumByMonth('periodIncome', summaries);
  const spending = sumByMonth('periodSpending', summaries);
  const releaseTerms = listTaxReleases(ledger)
    .filter(({ date }) => date >= startDate && date <= endDate)
    .map(({ amountMinor, date }) =>
      createMoneyTerm('taxReleases', 'add', amountMinor, { period: { kind: 'on', date } }),
    );
  return {
    startDate,
    endDate,
    income,
    spending,
    leftOver: sumMoneyTerms('leftOver', [
      createNestedTerm('payments', 'add', income),
      createNestedTerm('expenses', 'subtract', spending),
    ]),
    taxReserved: sumByMonth('periodTaxReserved', summaries),
    taxPaid: sumMoneyTerms('periodTaxPaid', releaseTerms),
    incomeByStream: sumByGroup(summaries, 'payments', ledger.streams),
    spendingByCategory: sumByGroup(summaries, 'expenses', ledger.categories),
  };
}
