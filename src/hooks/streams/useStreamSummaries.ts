import { useMemo } from 'react';
import { summarizeStream, type StreamSummary } from '../../modules/streams/streamSummary';
import { useLedger } from '../account/useAccount';
import { usePlanLimits } from '../account/usePlan';
import { useToday } from '../app/useToday';

/** Every stream, oldest first. */
export function useStreamSummaries(): StreamSummary[] {
  const ledger = useLedger();
  const limits = usePlanLimits();
  const today = useToday();
  return useMemo(
    () => ledger.streams.map(stream => summarizeStream(ledger, stream, limits, today)),
    [ledger, limits, today],
  );
}
