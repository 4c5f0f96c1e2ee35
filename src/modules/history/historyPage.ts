import { compareDates } from '../dates/days';
import { getMonth } from '../dates/months';
import type { IsoDate, IsoMonth } from '../dates/types';
import type { DaySummary, Ledger } from '../ledger/types';
import { listNonEntryRecords, sumReleases, type NonEntryRecord } from './nonEntryRecords';

/** A few screens of rows. */
export const PAGE_ITEM_COUNT = 40;

export type DayEntries = Pick<DaySummary, 'date' | 'entryIds' | 'incomeMinor' | 'spendingMinor'>;

/** The records to list: a `Ledger`, or the part of one that matched a search. */
export interface HistorySource extends Pick<Ledger, 'releases' | 'adjustments'> {
  months: readonly { month: IsoMonth }[];
  getDays(month: IsoMonth): readonly DayEntries[];
}

/** Money that came in and went out. Releases went out; adjustments are neither. */
export interface MoneyFlow {
  incomeMinor: number;
  outflowMinor: number;
}

/** An entry is listed by id, so that only the rows on screen are read from storage. */
export type RecordItem = { key: string; isFirstOfDay: boolean; isLastOfDay: boolean } & (
  { type: 'entry' } | NonEntryRecord
);

export type HistoryItem = RecordItem | ({ type: 'day'; key: string; date: IsoDate } & MoneyFlow);

export interface HistoryPage {
  items: HistoryItem[];
  hasMore: boolean;
}

function listDayItems(
  date: IsoDate,
  day: DayEntries | undefined,
  nonEntries: readonly NonEntryRecord[],
): HistoryItem[] {
  const entryIds = day?.entryIds ?? [];
  const lastIndex = entryIds.length + nonEntries.length - 1;
  return [
    {
      type: 'day',
      key: `day/${date}`,
      date,
      incomeMinor: day?.incomeMinor ?? 0,
      outflowMinor: (day?.spendingMinor ?? 0) + sumReleases(nonEntries),
    },
    ...entryIds.map((key, index): RecordItem => ({
      type: 'entry',
      key,
      isFirstOfDay: index === 0,
      isLastOfDay: index === lastIndex,
    })),
    ...nonEntries.map((item, index): RecordItem => ({
      ...item,
      key: `${item.type}/${item.record.id}`,
      isFirstOfDay: entryIds.length + index === 0,
      isLastOfDay: entryIds.length + index === lastIndex,
    })),
  ];
}

function listUniqueDescending(dates: readonly string[]): string[] {
  return [...new Set(dates)].sort((first, second) => compareDates(second, first));
}

/**
 * Lists the records from `startDate` on, latest first, under a heading for each day. It reads one
 * month at a time and stops after the month that brings the list to `minItemCount`.
 */
export function buildHistoryPage(
  source: HistorySource,
  startDate: IsoDate,
  minItemCount: number,
): HistoryPage {
  const nonEntries = listNonEntryRecords(source).reverse();
  const months = listUniqueDescending([
    ...source.months.map(({ month }) => month),
    ...nonEntries.map(({ record }) => getMonth(record.date)),
  ]).filter(month => month >= getMonth(startDate));

  const items: HistoryItem[] = [];
  for (const month of months) {
    if (items.length >= minItemCount) return { items, hasMore: true };
    const days = new Map(source.getDays(month).map(day => [day.date, day]));
    const monthNonEntries = nonEntries.filter(({ record }) => record.date.startsWith(month));
    const dates = [...days.keys(), ...monthNonEntries.map(({ record }) => record.date)];
    for (const date of listUniqueDescending(dates.filter(value => value >= startDate))) {
      const dayNonEntries = monthNonEntries.filter(({ record }) => record.date === date);
      items.push(...listDayItems(date, days.get(date), dayNonEntries));
    }
  }
  return { items, hasMore: false };
}

/** Whether any record is dated before `startDate`. It reads no month but that of `startDate`. */
export function hasRecordsBefore(ledger: Ledger, startDate: IsoDate): boolean {
  const startMonth = getMonth(startDate);
  return (
    ledger.months.some(({ month }) => month < startMonth) ||
    [...ledger.getDays(startMonth), ...ledger.releases, ...ledger.adjustments].some(
      ({ date }) => date < startDate,
    )
  );
}
