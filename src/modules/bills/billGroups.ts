import { addDays, getWindowStart } from '../dates/days';
import { addMonths, getMonth } from '../dates/months';
import type { IsoDate } from '../dates/types';
import type { Ledger } from '../ledger/types';
import type { Bill } from '../records/types';
import {
  type BillOccurrence,
  compareOccurrences,
  createUnpaidOccurrence,
  getOccurrence,
  listUnpaidOccurrences,
} from './occurrences';

export interface BillGroups {
  /** Earliest first. */
  overdue: BillOccurrence[];
  /** Earliest first: those that Safe to Spend deducts and that are not overdue. */
  upcoming: BillOccurrence[];
  /** Earliest first: the next occurrence of each bill, if it is due after `getBillWindowEnd`. */
  later: BillOccurrence[];
  /** Latest first: those due in the last 30 days or later, and the latest of each bill. */
  paid: BillOccurrence[];
}

const BILL_WINDOW_DAYS = 30;

/** The last due date that Safe to Spend deducts. */
export function getBillWindowEnd(today: IsoDate): IsoDate {
  return addDays(today, BILL_WINDOW_DAYS);
}

/** The first unpaid occurrence due after `date`, as a list of at most one. */
function listNextOccurrence(ledger: Ledger, bill: Bill, date: IsoDate): BillOccurrence[] {
  const payments = ledger.getBillPayments(bill.id);
  const isPending = ({ month, dueDate }: BillOccurrence): boolean =>
    dueDate > date && !payments.has(month);
  const isRecurring = bill.repeat === 'monthly';

  const startMonth = isRecurring && bill.dueDate < date ? getMonth(date) : bill.firstMonth;
  let occurrence = createUnpaidOccurrence(bill, startMonth);
  while (isRecurring && !isPending(occurrence)) {
    occurrence = createUnpaidOccurrence(bill, addMonths(occurrence.month, 1));
  }
  return isPending(occurrence) ? [occurrence] : [];
}

function listRecentlyPaid(ledger: Ledger, bill: Bill, startDate: IsoDate): BillOccurrence[] {
  const startMonth = getMonth(startDate);
  const paidMonths = Array.from(ledger.getBillPayments(bill.id).keys());
  const latestMonth = paidMonths.reduce((latest, month) => (month > latest ? month : latest), '');
  return paidMonths
    .filter(month => month === latestMonth || month >= startMonth)
    .map(month => getOccurrence(ledger, bill, month))
    .filter(({ month, dueDate }) => month === latestMonth || dueDate >= startDate);
}

export function groupBillOccurrences(ledger: Ledger, today: IsoDate): BillGroups {
  const windowEnd = getBillWindowEnd(today);
  const deducted = listUnpaidOccurrences(ledger, windowEnd);
  const later = ledger.bills
    .flatMap(bill => listNextOccurrence(ledger, bill, today))
    .filter(({ dueDate }) => dueDate > windowEnd)
    .sort(compareOccurrences);
  const paidStartDate = getWindowStart(today, BILL_WINDOW_DAYS);
  return {
    overdue: deducted.filter(({ dueDate }) => dueDate < today),
    upcoming: deducted.filter(({ dueDate }) => dueDate >= today),
    later,
    paid: ledger.bills
      .flatMap(bill => listRecentlyPaid(ledger, bill, paidStartDate))
      .sort((first, second) => compareOccurrences(second, first)),
  };
}
