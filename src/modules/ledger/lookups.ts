import { getMonth } from '../dates/months';
import type { IsoDate } from '../dates/types';
import type { Category, Entry, Stream } from '../records/types';
import { listDays } from './rangeTotals';
import type { Ledger } from './types';

interface EntryQuery {
  /** The earliest date to include. */
  startDate: IsoDate;
  limit: number;
  isMatch?: (entry: Entry) => boolean;
}

/** Undefined for no stream and for a deleted one. */
export function findStream(ledger: Ledger, streamId: string | null): Stream | undefined {
  return ledger.streams.find(({ id }) => id === streamId);
}

/** Undefined for no category and for a deleted one, which both read as uncategorised. */
export function findCategory(ledger: Ledger, categoryId: string | null): Category | undefined {
  return ledger.categories.find(({ id }) => id === categoryId);
}

export function getEntries(ledger: Ledger, entryIds: readonly string[]): Entry[] {
  return entryIds.flatMap(id => ledger.getEntry(id) ?? []);
}

/** Most recently created first. */
export function listEntriesOnDate(ledger: Ledger, date: IsoDate): Entry[] {
  return listDays(ledger, date, date).flatMap(({ entryIds }) => getEntries(ledger, entryIds));
}

/** Latest date first. It stops reading entries at `limit` matches. */
export function listLatestEntries(
  ledger: Ledger,
  { startDate, limit, isMatch = () => true }: EntryQuery,
): Entry[] {
  const startMonth = getMonth(startDate);
  const entries: Entry[] = [];
  for (const { month } of ledger.months.filter(summary => summary.month >= startMonth).reverse()) {
    const days = ledger.getDays(month).filter(({ date }) => date >= startDate);
    for (const entryId of days.reverse().flatMap(({ entryIds }) => entryIds)) {
      const entry = ledger.getEntry(entryId);
      if (entry && isMatch(entry)) entries.push(entry);
      if (entries.length >= limit) return entries;
    }
  }
  return entries;
}
