import { listOccurrences, type BillOccurrence } from '../bills/occurrences';
import { countDaysInMonth, getDateInMonth, getMonthEnd, getMonthStart } from '../dates/months';
import type { IsoDate, IsoMonth } from '../dates/types';
import type { PlanLimits } from '../entitlements/limits';
import type { MoneyFlow } from '../history/historyPage';
import { listNonEntryRecords, sumReleases, type NonEntryRecord } from '../history/nonEntryRecords';
import { listOutstandingPayments, type OutstandingPayment } from '../ledger/expectedPayments';
import type { Ledger } from '../ledger/types';

export const DAY_MARKS = ['payday', 'spending', 'bill', 'expected', 'late', 'adjustment'] as const;
export type DayMark = (typeof DAY_MARKS)[number];

/** A hidden day equals an empty one except for `isHidden`. Entries are read once it is selected. */
export interface CalendarDay extends MoneyFlow {
  date: IsoDate;
  isHidden: boolean;
  nonEntries: readonly NonEntryRecord[];
  bills: readonly BillOccurrence[];
  expectedPayments: readonly OutstandingPayment[];
}

/** Every day of `month`, ascending. Totals come from the index: only bills' expenses are read. */
export function buildCalendarMonth(
  ledger: Ledger,
  month: IsoMonth,
  today: IsoDate,
  { isDateHidden }: PlanLimits,
): CalendarDay[] {
  const isShown = (date: IsoDate): boolean => date.startsWith(month) && !isDateHidden(date);
  const summaries = ledger.getDays(month).filter(({ date }) => isShown(date));
  const nonEntries = listNonEntryRecords(ledger).filter(({ record }) => isShown(record.date));
  const payments = listOutstandingPayments(ledger, today, ({ date }) => isShown(date));
  const bills = listOccurrences(ledger, getMonthStart(month), getMonthEnd(month)).filter(
    ({ dueDate, expenses }) => isShown(dueDate) && !expenses.some(({ date }) => isDateHidden(date)),
  );

  return Array.from({ length: countDaysInMonth(month) }, (_, dayIndex) => {
    const date = getDateInMonth(month, dayIndex + 1);
    const summary = summaries.find(day => day.date === date);
    const dayNonEntries = nonEntries.filter(({ record }) => record.date === date).reverse();
    return {
      date,
      isHidden: isDateHidden(date),
      incomeMinor: summary?.incomeMinor ?? 0,
      outflowMinor: (summary?.spendingMinor ?? 0) + sumReleases(dayNonEntries),
      nonEntries: dayNonEntries,
      bills: bills.filter(({ dueDate }) => dueDate === date),
      expectedPayments: payments.filter(payment => payment.date === date),
    };
  });
}

/** How many things each mark stands for on `day`. A paid bill has no mark: its expense has one. */
export function countDayMarks(day: CalendarDay): Record<DayMark, number> {
  const lateCount = day.expectedPayments.filter(({ isLate }) => isLate).length;
  return {
    payday: Math.sign(day.incomeMinor),
    spending: Math.sign(day.outflowMinor),
    bill: day.bills.filter(({ expenses }) => expenses.length === 0).length,
    expected: day.expectedPayments.length - lateCount,
    late: lateCount,
    adjustment: day.nonEntries.filter(({ type }) => type === 'adjustment').length,
  };
}

export function listDayMarks(day: CalendarDay): DayMark[] {
  const counts = countDayMarks(day);
  return DAY_MARKS.filter(mark => counts[mark] > 0);
}

/** The day to select on arriving in a month: today, else its first marked or visible day. */
export function findDefaultDay(
  days: readonly CalendarDay[],
  today: IsoDate,
): CalendarDay | undefined {
  return (
    days.find(({ date }) => date === today) ??
    days.find(day => listDayMarks(day).length > 0) ??
    days.find(({ isHidden }) => !isHidden)
  );
}
