import { getNextDueDate, getOccurrence } from '../bills/occurrences';
import { getDayOfMonth } from '../dates/days';
import { addMonths, getDateInMonth, getMonth } from '../dates/months';
import type { IsoDate } from '../dates/types';
import type { Ledger } from '../ledger/types';
import type { Bill, RecordWrite } from '../records/types';
import { writeBillLink } from './billPayments';
import type { RecordInput } from './records';

/** When editing, `dueDate` starts as `getNextDueDate`, not as the stored first due date. */
export type BillInput = Omit<RecordInput<'bills'>, 'firstMonth' | 'anchorDay'>;

type ScheduleInput = Pick<BillInput, 'id' | 'dueDate' | 'repeat'>;

function resolveSchedule(
  ledger: Ledger,
  { id, dueDate, repeat }: ScheduleInput,
  stored: Bill | undefined,
): Pick<Bill, 'dueDate' | 'firstMonth' | 'anchorDay'> {
  if (repeat === 'none' && stored?.repeat === 'none')
    return { dueDate, firstMonth: stored.firstMonth, anchorDay: getDayOfMonth(dueDate) };

  let firstMonth = getMonth(dueDate);
  // February 28 is also the date of a bill anchored on day 31, which must keep its anchor.
  const isAnchorKept =
    stored?.repeat === 'monthly' && getDateInMonth(firstMonth, stored.anchorDay) === dueDate;
  const anchorDay = isAnchorKept ? stored.anchorDay : getDayOfMonth(dueDate);

  // The paid months just before `dueDate` stay in the schedule, so unmarking one makes it due again.
  const paidMonths = Array.from(ledger.getBillPayments(id).keys(), month =>
    month === stored?.firstMonth ? getMonth(stored.dueDate) : month,
  );
  while (repeat === 'monthly' && paidMonths.includes(addMonths(firstMonth, -1))) {
    firstMonth = addMonths(firstMonth, -1);
  }
  return { dueDate: getDateInMonth(firstMonth, anchorDay), firstMonth, anchorDay };
}

/** A one-off bill that moved to another month and now starts repeating takes its payment to that month. */
function relinkOneOffPayments(ledger: Ledger, stored: Bill, { repeat }: BillInput): RecordWrite[] {
  const billMonth = getMonth(stored.dueDate);
  if (repeat === 'none' || stored.firstMonth === billMonth) return [];
  return getOccurrence(ledger, stored, stored.firstMonth).expenses.map(expense =>
    writeBillLink(expense, { billId: stored.id, billMonth }),
  );
}

/** Whether saving `input` would leave an unpaid occurrence before `today`. */
export function isOverdueAfterSave(ledger: Ledger, input: ScheduleInput, today: IsoDate): boolean {
  const stored = ledger.bills.find(bill => bill.id === input.id);
  const bill = { ...input, ...resolveSchedule(ledger, input, stored) };
  const isPaidOneOff =
    bill.repeat === 'none' && ledger.getBillPayments(bill.id).has(bill.firstMonth);
  return !isPaidOneOff && getNextDueDate(ledger, bill) < today;
}

/** Moving a monthly bill's `dueDate` forward skips the unpaid months before it. */
export function saveBill(ledger: Ledger, input: BillInput): RecordWrite[] {
  const { id, ...fields } = input;
  const stored = ledger.bills.find(bill => bill.id === id);
  return [
    { collection: 'bills', id, fields: { ...fields, ...resolveSchedule(ledger, input, stored) } },
    ...(stored ? relinkOneOffPayments(ledger, stored, input) : []),
  ];
}
