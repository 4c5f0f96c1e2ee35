import { getOccurrence } from '../bills/occurrences';
import { getDayOfMonth } from '../dates/days';
import { addMonths, getDateInMonth, getMonth } from '../dates/months';
import type { Ledger } from '../ledger/types';
import type { Bill, RecordWrite } from '../records/types';
import { writeBillLink } from './billPayments';
import type { RecordInput } from './records';

/** When editing, `dueDate` starts as `getNextDueDate`, not as the stored first due date. */
export type BillInput = Omit<RecordInput<'bills'>, 'anchorDay'>;

function resolveSchedule(
  ledger: Ledger,
  { id, dueDate, repeat }: BillInput,
  stored: Bill | undefined,
): Pick<Bill, 'dueDate' | 'anchorDay'> {
  let firstMonth = getMonth(dueDate);
  // February 28 is also the date of a bill anchored on day 31, which must keep its anchor.
  const isAnchorKept =
    stored?.repeat === 'monthly' && getDateInMonth(firstMonth, stored.anchorDay) === dueDate;
  const anchorDay = isAnchorKept ? stored.anchorDay : getDayOfMonth(dueDate);

  // The paid months just before `dueDate` stay in the schedule, so unmarking one makes it due again.
  const payments = ledger.getBillPayments(id);
  while (repeat === 'monthly' && payments.has(addMonths(firstMonth, -1))) {
    firstMonth = addMonths(firstMonth, -1);
  }
  return { dueDate: getDateInMonth(firstMonth, anchorDay), anchorDay };
}

/** Payments are keyed by month, so a one-off bill's paid or unpaid state must move with its date. */
function moveOneOffPayments(ledger: Ledger, stored: Bill, input: BillInput): RecordWrite[] {
  const [storedMonth, billMonth] = [getMonth(stored.dueDate), getMonth(input.dueDate)];
  if (stored.repeat !== 'none' || input.repeat !== 'none' || storedMonth === billMonth) return [];
  return [
    ...getOccurrence(ledger, stored, billMonth).expenses.map(expense =>
      writeBillLink(expense, null),
    ),
    ...getOccurrence(ledger, stored, storedMonth).expenses.map(expense =>
      writeBillLink(expense, { billId: stored.id, billMonth }),
    ),
  ];
}

/** Moving a monthly bill's `dueDate` forward skips the unpaid months before it. */
export function saveBill(ledger: Ledger, input: BillInput): RecordWrite[] {
  const { id, ...fields } = input;
  const stored = ledger.bills.find(bill => bill.id === id);
  return [
    { collection: 'bills', id, fields: { ...fields, ...resolveSchedule(ledger, input, stored) } },
    ...(stored ? moveOneOffPayments(ledger, stored, input) : []),
  ];
}
