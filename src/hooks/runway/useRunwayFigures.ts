import { useMemo } from 'react';
import type { Figure } from '../../modules/breakdown/types';
import { calculateRunway, type RunwayFigures } from '../../modules/figures/runway';
import { calculateSafeToSpend } from '../../modules/figures/safeToSpend';
import { useLedger } from '../account/useAccount';
import { useToday } from '../app/useToday';

export interface RunwayScreenFigures extends RunwayFigures {
  safeToSpend: Figure;
  hasEntries: boolean;
}

export function useRunwayFigures(): RunwayScreenFigures {
  const ledger = useLedger();
  const today = useToday();
  return useMemo(() => {
    const { safeToSpend } = calculateSafeToSpend(ledger, today);
    const hasEntries = ledger.months.length > 0;
    return { ...calculateRunway(ledger, today, safeToSpend), safeToSpend, hasEntries };
  }, [ledger, today]);
}
