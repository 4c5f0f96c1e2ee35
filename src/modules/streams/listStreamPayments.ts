import { getEntries } from '../ledger/lookups';
import type { IsoDate } from '../dates/types';
import type { Ledger } from '../ledger/types';
import type { Entry } from '../records/types';

/**
 * A stream's latest payments from `startDate` on, latest first. The month index bounds the days
 * that are read, so a stream that is rarely paid does not scan the whole ledger.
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

    const targetCount = Math.min(limit, payments.length + monthTotal.entryCount);
    const paydays = ledger
      .getDays(month)
      .filter(
        day => day.paymentCount > 0 && day.date >= startDate && day.date <= monthTotal.latestDate,
      );
    for (const { entryIds } of paydays.reverse()) {
      if (payments.length >= targetCount) break;
      payments.push(...getEntries(ledger, entryIds).filter(entry => entry.streamId === streamId));
    }
  }
  return payments.slice(0, limit);
}
