import { addDays, getWindowStart } from '../dates/days';
import { getMonth, getMonthEnd, getMonthStart } from '../dates/months';
import type { IsoDate } from '../dates/types';
import { sumTotals } from './entryTotals';
import type { DaySummary, EntryTotals, Ledger, MonthSummary } from './types';

export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** Time zones differ by up to 26 hours. */
const MAX_TIME_ZONE_LEAD_DAYS = 2;

function listMonthSummaries(ledger: Ledger, startDate: IsoDate, endDate: IsoDate): MonthSummary[] {
  const [startMonth, endMonth] = [getMonth(startDate), getMonth(endDate)];
  return ledger.months.filter(({ month }) => month >= startMonth && month <= endMonth);
}

/** The days from `startDate` to `endDate`, inclusive, that have entries, ascending. */
export function listDays(ledger: Ledger, startDate: IsoDate, endDate: IsoDate): DaySummary[] {
  return listMonthSummaries(ledger, startDate, endDate).flatMap(({ month }) =>
    ledger.getDays(month).filter(({ date }) => date >= startDate && date <= endDate),
  );
}

/** Both dates are inclusive. Days are read only for a month that the range covers in part. */
export function sumEntryTotals(ledger: Ledger, startDate: IsoDate, endDate: IsoDate): EntryTotals {
  return sumTotals(
    listMonthSummaries(ledger, startDate, endDate).flatMap<EntryTotals>(summary =>
      startDate <= getMonthStart(summary.month) && endDate >= getMonthEnd(summary.month)
        ? [summary]
        : ledger.getDays(summary.month).filter(({ date }) => date >= startDate && date <= endDate),
    ),
  );
}

/** The last `dayCount` days, extended past `today` to any entry synced from a later time zone. */
export function getRecentRange(ledger: Ledger, today: IsoDate, dayCount: number): DateRange {
  const latestDays = listDays(ledger, today, addDays(today, MAX_TIME_ZONE_LEAD_DAYS));
  return { startDate: getWindowStart(today, dayCount), endDate: latestDays.at(-1)?.date ?? today };
}

/** The date of the earliest entry that `countKey` counts; undefined if there is none. */
export function findFirstEntryDate(
  ledger: Ledger,
  countKey: 'paymentCount' | 'expenseCount',
): IsoDate | undefined {
  const firstMonth = ledger.months.find(summary => summary[countKey] > 0);
  return firstMonth && ledger.getDays(firstMonth.month).find(day => day[countKey] > 0)?.date;
}
