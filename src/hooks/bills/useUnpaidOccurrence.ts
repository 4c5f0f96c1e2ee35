import { useState } from 'react';
import { getOccurrence, type BillOccurrence } from '../../modules/bills/occurrences';
import type { IsoMonth } from '../../modules/dates/types';
import { useAccount } from '../account/useAccount';

/** The occurrence as it was when the screen opened; null if it was already paid or its bill deleted. */
export function useUnpaidOccurrence(billId: string, month: IsoMonth): BillOccurrence | null {
  const { store } = useAccount();
  const [occurrence] = useState(() => {
    const ledger = store.getLedger();
    const bill = ledger.bills.find(({ id }) => id === billId);
    return bill && getOccurrence(ledger, bill, month);
  });
  return occurrence?.expenses.length === 0 ? occurrence : null;
}
