import { useMemo } from 'react';
import { getBillWindowEnd, groupBillOccurrences } from '../../modules/bills/billGroups';
import type { BillOccurrence } from '../../modules/bills/occurrences';
import type { Figure } from '../../modules/breakdown/types';
import { calculateSafeToSpend } from '../../modules/figures/safeToSpend';
import { useLedger } from '../account/useAccount';
import { useToday } from '../app/useToday';

interface BillOverview {
  hasBills: boolean;
  /** The sum of the `overdue` and `upcoming` groups. */
  billsDue: Figure;
  groups: Record<'overdue' | 'upcoming' | 'later' | 'paid', BillOccurrence[]>;
}

export function useBillOverview(): BillOverview {
  const ledger = useLedger();
  const today = useToday();

  return useMemo(() => {
    const { overdue, upcoming, paid } = groupBillOccurrences(ledger, today);
    const windowEnd = getBillWindowEnd(today);
    return {
      hasBills: ledger.bills.length > 0,
      billsDue: calculateSafeToSpend(ledger, today).billsDue,
      groups: {
        overdue,
        upcoming: upcoming.filter(({ dueDate }) => dueDate <= windowEnd),
        later: upcoming.filter(({ dueDate }) => dueDate > windowEnd),
        paid,
      },
    };
  }, [ledger, today]);
}
