import { useMemo } from 'react';
import { listPendingPayments, type PendingPayment } from '../../modules/ledger/expectedPayments';
import { useLedger } from '../account/useAccount';
import { useToday } from '../app/useToday';

/** The expected payments that have not arrived: those of `streamId`, or all if it is omitted. */
export function usePendingPayments(streamId?: string): PendingPayment[] {
  const ledger = useLedger();
  const today = useToday();
  return useMemo(
    () =>
      listPendingPayments(ledger, today).filter(
        payment => streamId === undefined || payment.streamId === streamId,
      ),
    [ledger, today, streamId],
  );
}
