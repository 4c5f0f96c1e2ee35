import { useMemo } from 'react';
import {
  calculateEmergencyFund,
  type EmergencyFundFigures,
} from '../../modules/figures/emergencyFund';
import { calculateRunway } from '../../modules/figures/runway';
import { calculateSafeToSpend, type SafeToSpendFigures } from '../../modules/figures/safeToSpend';
import type { Breakdown } from '../../modules/breakdown/types';
import { listLatestEntries } from '../../modules/ledger/lookups';
import type { Entry } from '../../modules/records/types';
import { useLedger } from '../account/useAccount';
import { usePlanLimits } from '../account/usePlan';
import { useToday } from '../app/useToday';

const LATEST_ENTRY_COUNT = 5;

export interface HomeFigures extends SafeToSpendFigures {
  runway: Breakdown;
  emergencyFund: EmergencyFundFigures | null;
  latestEntries: Entry[];
  hasEntries: boolean;
}

export function useHomeFigures(): HomeFigures {
  const ledger = useLedger();
  const today = useToday();
  const { historyStartDate } = usePlanLimits();

  return useMemo(() => {
    const figures = calculateSafeToSpend(ledger, today);
    const { runway, earlyEstimate } = calculateRunway(ledger, today, figures.safeToSpend);
    return {
      ...figures,
      // With a few days of spending the 30-day formula overstates; Home has room only for the cautious figure.
      runway: earlyEstimate?.runwayAtPace ?? runway,
      emergencyFund: calculateEmergencyFund(ledger, today),
      latestEntries: listLatestEntries(ledger, {
        startDate: historyStartDate,
        limit: LATEST_ENTRY_COUNT,
      }),
      hasEntries: ledger.months.length > 0,
    };
  }, [ledger, today, historyStartDate]);
}
