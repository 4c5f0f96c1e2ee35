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

/** The expected payments that have not arrived, earliest first. */
export function listOutstandingPayments(ledger: Ledger, today: IsoDate): OutstandingPayment[] {
  return ledger.expectedPayments
    .filter(({ id }) => !ledger.getEntry(getArrivalEntryId(id)))
    .map(payment => ({ ...payment, isLate: payment.date < today }))
    .sort((first, second) => compareDates(first.date, second.date));
}
