import { useMemo } from 'react';
import { calculateCashFlow, type MonthlyCashFlow } from '../../modules/figures/cashFlow';
import { useLedger } from '../account/useAccount';
import { usePlanLimits } from '../account/usePlan';
import { useToday } from '../app/useToday';
import { useChartRange, type ChartRange } from './useChartRange';

const DEFAULT_MONTH_COUNT = 6;

export function useCashFlow(): { months: MonthlyCashFlow[]; range: ChartRange } {
  const ledger = useLedger();
  const today = useToday();
  const range = useChartRange(DEFAULT_MONTH_COUNT, usePlanLimits().maxChartMonthCount, 'cashFlow');
  const months = useMemo(
    () => calculateCashFlow(ledger, today, range.length),
    [ledger, today, range.length],
  );
  return { months, range };
}
