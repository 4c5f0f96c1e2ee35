import { useMemo } from 'react';
import { findStream } from '../../modules/ledger/lookups';
import type { Entry } from '../../modules/records/types';
import { listStreamPayments } from '../../modules/streams/listStreamPayments';
import { summarizeStream, type StreamSummary } from '../../modules/streams/streamSummary';
import { useLedger } from '../account/useAccount';
import { usePlanLimits } from '../account/usePlan';
import { useToday } from '../app/useToday';

const LATEST_PAYMENT_COUNT = 5;

interface StreamDetail extends StreamSummary {
  latestPayments: Entry[];
}

/** Null once the stream is deleted. */
export function useStreamDetail(streamId: string): StreamDetail | null {
  const ledger = useLedger();
  const limits = usePlanLimits();
  const today = useToday();

  return useMemo(() => {
    const stream = findStream(ledger, streamId);
    if (!stream) return null;
    return {
      ...summarizeStream(ledger, stream, limits, today),
      latestPayments: listStreamPayments(ledger, streamId, {
        startDate: limits.historyStartDate,
        limit: LATEST_PAYMENT_COUNT,
      }),
    };
  }, [ledger, streamId, limits, today]);
}
