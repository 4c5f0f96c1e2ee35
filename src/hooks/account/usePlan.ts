import { useMemo } from 'react';
import { getPlanLimits, type PlanLimits } from '../../modules/entitlements/limits';
import { isPremiumActive } from '../../modules/entitlements/premium';
import type { TaxContext } from '../../modules/reserves/taxRate';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useAccountState } from './useAccount';

export function useIsPremium(): boolean {
  const { clock } = useServices();
  return useAccountState(({ entitlement }) =>
    isPremiumActive(entitlement, clock.getNow().getTime()),
  );
}

export function usePlanLimits(): PlanLimits {
  const isPremium = useIsPremium();
  const today = useToday();
  return useMemo(() => getPlanLimits(isPremium, today), [isPremium, today]);
}

export function useTaxContext(): TaxContext {
  const isPremium = useIsPremium();
  const smartTaxTable = useAccountState(state => state.smartTaxTable);
  return useMemo(() => ({ isPremium, smartTaxTable }), [isPremium, smartTaxTable]);
}
