import type { Breakdown } from '../breakdown/types';
import type { IsoDate } from '../dates/types';
import { listLatestEntries } from '../ledger/lookups';
import type { Ledger } from '../ledger/types';
import type { Entry } from '../records/types';
import { calculateEmergencyFund, type EmergencyFundFigures } from './emergencyFund';
import { calculateRunway } from './runway';
import { calculateSafeToSpend, type SafeToSpendFigures } from './safeToSpend';

const LATEST_ENTRY_COUNT = 5;

export interface HomeFigures extends SafeToSpendFigures {
  runway: Breakdown;
  emergencyFund: EmergencyFundFigures | null;
  overdueBillCount: number;
  latestEntries: Entry[];
  hasEntries: boolean;
}

export function calculateHomeFigures(
  ledger: Ledger,
  today: IsoDate,
  historyStartDate: IsoDate,
): HomeFigures {
  const figures = calculateSafeToSpend(ledger, today);
  const { runway, earlyEstimate } = calculateRunway(ledger, today, figures.safeToSpend);
  return {
    ...figures,
    // With a few days of spending the 30-day formula overstates; Home has room only for the cautious figure.
    runway: earlyEstimate?.runwayAtPace ?? runway,
    emergencyFund: calculateEmergencyFund(ledger, today),
    overdueBillCount: figures.billsDue.terms.filter(
      ({ period }) => period?.kind === 'dueOn' && period.date < today,
    ).length,
    latestEntries: listLatestEntries(ledger, {
      startDate: historyStartDate,
      limit: LATEST_ENTRY_COUNT,
    }),
    hasEntries: ledger.months.length > 0,
  };
}
