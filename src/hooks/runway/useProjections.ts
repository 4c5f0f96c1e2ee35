import { useMemo } from 'react';
import type { Figure } from '../../modules/breakdown/types';
import { calculateProjectedIncome } from '../../modules/figures/projectedIncome';
import { readIncomeHistory, type IncomeRange } from '../../modules/forecast/incomeRange';
import { useLedger } from '../account/useAccount';
import { useToday } from '../app/useToday';

export interface Projection {
  dayCount: number;
  income: Figure;
  range: IncomeRange | null;
}

const DAY_COUNTS = [60, 90] as const;

export function useProjections(): { projections: Projection[]; missingDayCount: number } {
  const ledger = useLedger();
  const today = useToday();
  return useMemo(() => {
    const { missingDayCount, calculateRange } = readIncomeHistory(ledger, today);
    const projections = DAY_COUNTS.map(dayCount => ({
      dayCount,
      income: calculateProjectedIncome(ledger, today, dayCount),
      range: calculateRange(dayCount),
    }));
    return { projections, missingDayCount };
  }, [ledger, today]);
}
