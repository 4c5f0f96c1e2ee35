import { type BillOccurrence, getOccurrence } from '../bills/occurrences';
import type { IsoDate, IsoMonth } from '../dates/types';
import { listLatestEntries } from '../ledger/lookups';
import type { Ledger } from '../ledger/types';
import type { Entry, RecordWrite } from '../records/types';
import type { BalanceAnswer } from './balanceCheckpoint';
import { buildExpenseFields } from './entries';
import { deleteRecord, omitMetadata } from './records';

type OccurrenceKey = Pick<BillOccurrence, 'bill' | 'month'>;

interface BillPaymentInput extends BalanceAnswer {
  amountMinor: number;
  date: IsoDate;
}

const MAX_LINKABLE_EXPENSE_COUNT = 100;

function getGeneratedIdPrefix(billId: string): string {
  return `bill-${billId}-`;
}

/** Whether paying a bill created `expense`, so that unmarking the bill deletes it. */
export function isGeneratedExpense({ id, billId }: Entry): boolean {
  return billId !== null && id.startsWith(getGeneratedIdPrefix(billId));
}

/**
 * The id derives from the bill and month, so two devices yield one expense. An earlier generated
 * entry that was since relinked or changed to a payment keeps its id, and a suffix is added.
 */
function getGeneratedExpenseId(ledger: Ledger, { bill, month }: OccurrenceKey): string {
  const baseId = getGeneratedIdPrefix(bill.id) + month;
  let id = baseId;
  for (let suffix = 2; ledger.getEntry(id); suffix += 1) id = `${baseId}-${suffix}`;
  return id;
}

function isPaid(ledger: Ledger, { bill, month }: OccurrenceKey): boolean {
  return ledger.getBillPayments(bill.id).has(month);
}

/** Sets the occurrence that `expense` pays; a null `link` unlinks it. */
export function writeBillLink(
  expense: Entry,
  link: { billId: string; billMonth: IsoMonth } | null,
): RecordWrite {
  const fields = { ...omitMetadata(expense), billId: null, billMonth: null, ...link };
  return { collection: 'entries', id: expense.id, fields };
}

/** Logs the linked expense, with the bill's name as its note. A paid occurrence is left alone. */
export function payBill(
  ledger: Ledger,
  occurrence: OccurrenceKey,
  input: BillPaymentInput,
): RecordWrite[] {
  if (isPaid(ledger, occurrence)) return [];
  const { bill, month } = occurrence;
  const id = getGeneratedExpenseId(ledger, occurrence);
  const expense = buildExpenseFields(ledger, {
    ...input,
    id,
    note: bill.name,
    categoryId: bill.categoryId,
  });
  return [{ collection: 'entries', id, fields: { ...expense, billId: bill.id, billMonth: month } }];
}

/** The latest expenses, from `startDate` on, that pay no existing bill. */
export function listLinkableExpenses(ledger: Ledger, startDate: IsoDate): Entry[] {
  return listLatestEntries(ledger, {
    startDate,
    limit: MAX_LINKABLE_EXPENSE_COUNT,
    isMatch: ({ type, billId }) =>
      type === 'expense' && !ledger.bills.some(({ id }) => id === billId),
  });
}

/** Marks the occurrence paid by an expense that is already logged. */
export function linkBillExpense(
  ledger: Ledger,
  occurrence: OccurrenceKey,
  expenseId: string,
): RecordWrite[] {
  const expense = ledger.getEntry(expenseId);
  if (expense?.type !== 'expense' || isPaid(ledger, occurrence)) return [];
  return [writeBillLink(expense, { billId: occurrence.bill.id, billMonth: occurrence.month })];
}

/** Deletes the occurrence's generated expense and unlinks any that the user picked. */
export function unmarkBillPaid(ledger: Ledger, { bill, month }: OccurrenceKey): RecordWrite[] {
  return getOccurrence(ledger, bill, month).expenses.flatMap(expense =>
    isGeneratedExpense(expense)
      ? deleteRecord('entries', expense.id)
      : [writeBillLink(expense, null)],
  );
}
