import { compareDates } from '../dates/days';
import {
  addMonths,
  countMonthsBetween,
  getDateInMonth,
  getMonth,
  listMonths,
} from '../dates/months';
import type { IsoDate, IsoMonth } from '../dates/types';
import { getEntries } from '../ledger/lookups';
import type { Ledger } from '../ledger/types';
import type { Bill, Entry } from '../records/types';

/** One instance of a bill. `bill.id` and `month` identify it. */
export interface BillOccurrence {
  bill: Bill;
  month: IsoMonth;
  dueDate: IsoDate;
  /** The bill's amount, or the sum of `expenses` once it is paid. */
  amountMinor: number;
  /** The linked expenses; empty while it is unpaid. */
  expenses: readonly Entry[];
}

type BillSchedule = Pick<Bill, 'id' | 'dueDate' | 'firstMonth' | 'anchorDay' | 'repeat'>;

function getDueDate(bill: BillSchedule, month: IsoMonth): IsoDate {
  return month === bill.firstMonth ? bill.dueDate : getDateInMonth(month, bill.anchorDay);
}

export function createUnpaidOccurrence(bill: Bill, month: IsoMonth): BillOccurrence {
  const dueDate = getDueDate(bill, month);
  return { bill, month, dueDate, amountMinor: bill.amountMinor, expenses: [] };
}

export function getOccurrence(ledger: Ledger, bill: Bill, month: IsoMonth): BillOccurrence {
  const occurrence = createUnpaidOccurrence(bill, month);
  const expenses = getEntries(ledger, ledger.getBillPayments(bill.id).get(month) ?? []);
  if (expenses.length === 0) return occurrence;
  const amountMinor = expenses.reduce((sum, expense) => sum + expense.amountMinor, 0);
  return { ...occurrence, amountMinor, expenses };
}

export function compareOccurrences(first: BillOccurrence, second: BillOccurrence): number {
  return compareDates(first.dueDate, second.dueDate);
}

/** Every unpaid occurrence due on or before `endDate`, overdue ones included, earliest first. */
export function listUnpaidOccurrences(ledger: Ledger, endDate: IsoDate): BillOccurrence[] {
  const endMonth = getMonth(endDate);
  const countMonths = (bill: Bill): number => countMonthsBetween(bill.firstMonth, endMonth) + 1;
  const dueBills = ledger.bills.filter(({ dueDate }) => dueDate <= endDate);
  const monthlyBills = dueBills.filter(({ repeat }) => repeat === 'monthly');
  // One list serves all bills: building month strings per bill would dominate the cost.
  const months = listMonths(endMonth, Math.max(0, ...monthlyBills.map(countMonths)));

  return dueBills
    .flatMap(bill => {
      const payments = ledger.getBillPayments(bill.id);
      const billMonths =
        bill.repeat === 'monthly' ? months.slice(-countMonths(bill)) : [bill.firstMonth];
      return billMonths
        .filter(month => !payments.has(month))
        .map(month => createUnpaidOccurrence(bill, month));
    })
    .filter(({ dueDate }) => dueDate <= endDate)
    .sort(compareOccurrences);
}

/** The paid and unpaid occurrences due from `startDate` to `endDate`, inclusive, earliest first. */
export function listOccurrences(
  ledger: Ledger,
  startDate: IsoDate,
  endDate: IsoDate,
): BillOccurrence[] {
  const endMonth = getMonth(endDate);
  const months = listMonths(endMonth, countMonthsBetween(getMonth(startDate), endMonth) + 1);
  return ledger.bills
    .flatMap(bill => {
      const { firstMonth, repeat } = bill;
      const payments = ledger.getBillPayments(bill.id);
      const isRepeated = (month: IsoMonth): boolean => repeat === 'monthly' && month > firstMonth;
      const otherMonths = months.filter(
        month => month !== firstMonth && (isRepeated(month) || payments.has(month)),
      );
      const hasFirstOccurrence = bill.dueDate >= startDate && bill.dueDate <= endDate;
      return (hasFirstOccurrence ? [firstMonth, ...otherMonths] : otherMonths).map(month =>
        getOccurrence(ledger, bill, month),
      );
    })
    .filter(({ dueDate }) => dueDate >= startDate && dueDate <= endDate)
    .sort(compareOccurrences);
}

/**
 * The due date of the earliest unpaid occurrence, or of a one-off bill whether or not it is paid.
 * The bill form shows this date, and `saveBill` takes it.
 */
export function getNextDueDate(ledger: Ledger, bill: BillSchedule): IsoDate {
  const payments = ledger.getBillPayments(bill.id);
  let month = bill.firstMonth;
  while (bill.repeat === 'monthly' && payments.has(month)) month = addMonths(month, 1);
  return getDueDate(bill, month);
}
