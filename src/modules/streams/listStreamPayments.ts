import { getEntries } from '../ledger/lookups';
import type { IsoDate } from '../dates/types';
import type { Ledger } from '../ledger/types';
import type { Entry } from '../records/types';

/**
 * A stream's latest payments from `startDate` on, latest first. It reads entries only on the days
 * when the stream paid, so a stream that is rarely paid does not scan the whole ledger.
 */
export function listStreamPayments(
  ledger: Ledger,
  streamId: string,
  { startDate, limit }: { startDate: IsoDate; limit: number },
): Entry[] {
  const payments: Entry[] = [];
  for (const { month, incomeByStream } of [...ledger.months].reverse()) {
    const monthTotal = incomeByStream[streamId];
    if (!monthTotal || monthTotal.latestDate < startDate || payments.length >= limit) continue;

    const paydays = ledger
      .getDays(month)
      .filter(day => day.date >= startDate && day.streamGroups.some(([key]) => key === streamId));
    for (const { entryIds } of paydays.reverse()) {
      if (payments.length >= limit) break;
      payments.push(...getEntries(ledger, entryIds).filter(entry => entry.streamId === streamId));
    }
  }
  return payments.slice(0, limit);
}
