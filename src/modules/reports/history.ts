import { addDays } from '../dates/days';
import { addMonths, countMonthsBetween, getMonth, getMonthStart } from '../dates/months';
import type { IsoDate, IsoMonth } from '../dates/types';
import { listRecentMonths } from '../figures/cashFlow';
import { findFirstEntryDate } from '../ledger/rangeTotals';
import type { Ledger, MonthSummary } from '../ledger/types';

/**
 * The date from which the entries that `countKey` counts are taken to be fully recorded: the
 * onboarding date, or the first such entry if it was backdated to before it. Months before the first
 * entry of any type are excluded, because the account was not in use. It is `today` without entries.
 */
export function findHistoryStart(
  ledger: Ledger,
  today: IsoDate,
  countKey: 'paymentCount' | 'expenseCount',
): IsoDate {
  const firstMonth = ledger.months[0]?.month;
  if (firstMonth === undefined) return today;
  const onboardingDate = ledger.settings.onboardingDate ?? today;
  const firstEntryDate = findFirstEntryDate(ledger, countKey) ?? onboardingDate;
  if (firstEntryDate < onboardingDate) return firstEntryDate;
  return getMonth(onboardingDate) < firstMonth ? getMonthStart(firstMonth) : onboardingDate;
}

/** The first month that begins on or after `historyStart`. */
export function getFirstCompleteMonth(historyStart: IsoDate): IsoMonth {
  return addMonths(getMonth(addDays(historyStart, -1)), 1);
}

/** Up to `maxCount` complete months before `month`, ascending. An empty month counts as zero. */
export function listCompleteMonths(
  ledger: Ledger,
  historyStart: IsoDate,
  month: IsoMonth,
  maxCount: number,
): MonthSummary[] {
  const availableCount = countMonthsBetween(getFirstCompleteMonth(historyStart), month);
  const monthCount = Math.max(0, Math.min(maxCount, availableCount));
  return listRecentMonths(ledger, addMonths(month, -1), monthCount);
}
