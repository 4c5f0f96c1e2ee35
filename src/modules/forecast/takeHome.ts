import { sumMoneyTerms } from '../breakdown/evaluate';
import { countSources, createMoneyTerm, omitZeroTerms } from '../breakdown/terms';
import type { Figure } from '../breakdown/types';
import type { IsoMonth } from '../dates/types';
import { sumTotals } from '../ledger/entryTotals';
import type { EntryTotals } from '../ledger/types';

export interface MonthRange {
  startMonth: IsoMonth;
  endMonth: IsoMonth;
}

/** Payments less their reserves. `summaries` are those of the months in `range`. */
export function calculatePeriodTakeHome(
  summaries: readonly EntryTotals[],
  range: MonthRange,
): Figure {
  const totals = sumTotals(summaries);
  return sumMoneyTerms('periodTakeHome', [
    createMoneyTerm('payments', 'add', totals.incomeMinor, {
      ...countSources('payments', totals.paymentCount),
      period: { kind: 'months', ...range },
    }),
    ...omitZeroTerms([
      createMoneyTerm('taxReserved', 'subtract', totals.taxReservedMinor),
      createMoneyTerm('emergencyReserved', 'subtract', totals.emergencyReservedMinor),
    ]),
  ]);
}
