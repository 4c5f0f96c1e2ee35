import { useMemo } from 'react';
import {
  listOutstandingPayments,
  type OutstandingPayment,
} from '../../modules/ledger/expectedPayments';
import { useLedger } from '../account/useAccount';
import { useToday } from '../app/useToday';

/** The expected payments that have not arrived: those of `streamId`, or all if it is omitted. */
export function useOutstandingPayments(streamId?: string): OutstandingPayment[] {
  const ledger = useLedger();
  const today = useToday();
  return useMemo(
    () =>
      listOutstandingPayments(
        ledger,
        today,
        payment => streamId === undefined || payment.streamId === streamId,
      ),
    [ledger, today, streamId],
  );
}
