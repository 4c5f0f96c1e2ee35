import { useMemo } from 'react';
import { calculateHomeFigures, type HomeFigures } from '../../modules/figures/homeFigures';
import { useLedger } from '../account/useAccount';
import { usePlanLimits } from '../account/usePlan';
import { useToday } from '../app/useToday';

export function useHomeFigures(): HomeFigures {
  const ledger = useLedger();
  const today = useToday();
  const { historyStartDate } = usePlanLimits();
  return useMemo(
    () => calculateHomeFigures(ledger, today, historyStartDate),
    [ledger, today, historyStartDate],
  );
}
