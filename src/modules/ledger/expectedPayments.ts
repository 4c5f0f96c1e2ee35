import { compareDates } from '../dates/days';
import type { IsoDate } from '../dates/types';
import type { ExpectedPayment } from '../records/types';
import type { Ledger } from './types';

export interface OutstandingPayment extends ExpectedPayment {
  isLate: boolean;
}

/** The id under which to save the payment when it arrives, so that two devices yield one entry. */
export function getArrivalEntryId(expectedPaymentId: string): string {
  return `expected-${expectedPaymentId}`;
}

/**
 * The expected payments that have not arrived, earliest first. `isMatch` is applied before the
 * arrival check, which reads one entry for each payment.
 */
export function listOutstandingPayments(
  ledger: Ledger,
  today: IsoDate,
  isMatch: (payment: ExpectedPayment) => boolean = () => true,
): OutstandingPayment[] {
  return ledger.expectedPayments
    .filter(payment => isMatch(payment) && !ledger.hasEntry(getArrivalEntryId(payment.id)))
    .map(payment => ({ ...payment, isLate: payment.date < today }))
    .sort((first, second) => compareDates(first.date, second.date));
}
