import type { IsoDate } from '../dates/types';
import { calculateBalance } from '../figures/balance';
import type { Ledger } from '../ledger/types';
import type { RecordWrite } from '../records/types';
import type { RecordInput } from './records';

interface ReconciliationInput {
  id: string;
  actualBalanceMinor: number;
  today: IsoDate;
}

/** For a reserve, a positive amount moves money in from Safe to Spend and a negative one moves it out. */
export function saveAdjustment({ id, ...fields }: RecordInput<'adjustments'>): RecordWrite[] {
  return [{ collection: 'adjustments', id, fields }];
}

/** A difference is calculated without the adjustment that it replaces, so a second save repeats it. */
export function omitAdjustment(ledger: Ledger, adjustmentId: string): Ledger {
  return { ...ledger, adjustments: ledger.adjustments.filter(({ id }) => id !== adjustmentId) };
}

/** Records the difference between `actualBalanceMinor` and the calculated balance, even if it is zero. */
export function reconcileBalance(
  ledger: Ledger,
  { id, actualBalanceMinor, today }: ReconciliationInput,
): RecordWrite[] {
  const amountMinor = actualBalanceMinor - calculateBalance(omitAdjustment(ledger, id)).result;
  return saveAdjustment({ id, target: 'balance', amountMinor, date: today });
}
