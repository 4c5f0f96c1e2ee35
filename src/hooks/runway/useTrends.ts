import { useMemo } from 'react';
import type { IsoMonth } from '../../modules/dates/types';
import type { MonthlyCashFlow } from '../../modules/figures/cashFlow';
import {
  calculateTrend,
  compareCategorySpending,
  type CategoryComparison,
} from '../../modules/reports/trends';
import { useLedger } from '../account/useAccount';
import { useToday } from '../app/useToday';

export function useTrend(): MonthlyCashFlow[] {
  const ledger = useLedger();
  const today = useToday();
  return useMemo(() => calculateTrend(ledger, today), [ledger, today]);
}

export function useCategoryComparisons(month: IsoMonth): CategoryComparison[] {
  const ledger = useLedger();
  const today = useToday();
  return useMemo(() => compareCategorySpending(ledger, today, month), [ledger, today, month]);
}
