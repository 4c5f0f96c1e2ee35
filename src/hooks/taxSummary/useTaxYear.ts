import { useMemo, useState } from 'react';
import { updateSettings } from '../../modules/actions/settings';
import { addMonths, getMonth } from '../../modules/dates/months';
import type { IsoMonth } from '../../modules/dates/types';
import {
  countEarlierTaxYears,
  findTaxYearStart,
  MONTHS_PER_TAX_YEAR,
  summarizeTaxYear,
  type TaxYearSummary,
} from '../../modules/reports/taxYear';
import { useLedger } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { useToday } from '../app/useToday';

export interface TaxYearView {
  summary: TaxYearSummary;
  startMonth: IsoMonth;
  isCurrent: boolean;
  isEarliest: boolean;
  showPreviousYear(): void;
  showNextYear(): void;
  /** Starts every tax year in the calendar month of `month`. */
  saveStartMonth(month: IsoMonth): void;
}

export function useTaxYear(): TaxYearView {
  const ledger = useLedger();
  const today = useToday();
  const commit = useCommit();
  const [requestedOffset, setRequestedOffset] = useState(0);
  const maxOffset = useMemo(() => countEarlierTaxYears(ledger, today), [ledger, today]);
  const yearOffset = Math.min(requestedOffset, maxOffset);
  const currentStart = findTaxYearStart(ledger.settings, getMonth(today));
  const startMonth = addMonths(currentStart, -yearOffset * MONTHS_PER_TAX_YEAR);
  const summary = useMemo(() => summarizeTaxYear(ledger, startMonth), [ledger, startMonth]);

  return {
    summary,
    startMonth,
    isCurrent: yearOffset === 0,
    isEarliest: yearOffset === maxOffset,
    showPreviousYear: () => setRequestedOffset(yearOffset + 1),
    showNextYear: () => setRequestedOffset(yearOffset - 1),
    saveStartMonth: month =>
      commit(latest => updateSettings(latest, { taxYearStartMonth: Number(month.slice(5)) })),
  };
}
