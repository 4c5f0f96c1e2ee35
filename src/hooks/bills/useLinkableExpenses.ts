import { useMemo } from 'react';
import { listLinkableExpenses } from '../../modules/actions/billPayments';
import type { Entry } from '../../modules/records/types';
import { useLedger } from '../account/useAccount';
import { usePlanLimits } from '../account/usePlan';

/** The expenses that could pay a bill, split by whether they equal its `amountMinor`. */
export function useLinkableExpenses(
  amountMinor: number,
): Record<'sameAmount' | 'otherExpenses', Entry[]> {
  const ledger = useLedger();
  const { historyStartDate } = usePlanLimits();
  return useMemo(() => {
    const expenses = listLinkableExpenses(ledger, historyStartDate);
    return {
      sameAmount: expenses.filter(expense => expense.amountMinor === amountMinor),
      otherExpenses: expenses.filter(expense => expense.amountMinor !== amountMinor),
    };
  }, [ledger, historyStartDate, amountMinor]);
}
