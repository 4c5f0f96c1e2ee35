import { useMemo } from 'react';
import { groupBillOccurrences, type BillGroups } from '../../modules/bills/billGroups';
import type { Figure } from '../../modules/breakdown/types';
import { calculateSafeToSpend } from '../../modules/figures/safeToSpend';
import { useLedger } from '../account/useAccount';
import { useToday } from '../app/useToday';

interface BillOverview {
  hasBills: boolean;
  /** The sum of the `overdue` and `upcoming` groups. */
  billsDue: Figure;
  groups: BillGroups;
}

export function useBillOverview(): BillOverview {
  const ledger = useLedger();
  const today = useToday();

  return useMemo(
    () => ({
      hasBills: ledger.bills.length > 0,
      billsDue: calculateSafeToSpend(ledger, today).billsDue,
      groups: groupBillOccurrences(ledger, today),
    }),
    [ledger, today],
  );
}
