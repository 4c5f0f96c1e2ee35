import { getSmartTaxStatus, type SmartTaxStatus } from '../../modules/reserves/smartTaxStatus';
import { useLedger } from '../account/useAccount';
import { useTaxContext } from '../account/usePlan';
import { useToday } from '../app/useToday';

export function useSmartTaxStatus(): SmartTaxStatus {
  return getSmartTaxStatus(useLedger().settings, useTaxContext(), useToday());
}
