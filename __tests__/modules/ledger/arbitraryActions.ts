import fc from 'fast-check';
import { reconcileBalance, saveAdjustment } from '../../../src/modules/actions/adjustments';
import {
  linkBillExpense,
  payBill,
  unmarkBillPaid,
} from '../../../src/modules/actions/billPayments';
import { saveBill } from '../../../src/modules/actions/bills';
import { saveEntry } from '../../../src/modules/actions/entries';
import { deleteRecord } from '../../../src/modules/actions/records';
import { saveRelease } from '../../../src/modules/actions/releases';
import { setEmergencyGoal, updateSettings } from '../../../src/modules/actions/settings';
import { listOccurrences } from '../../../src/modules/bills/occurrences';
import { addDays } from '../../../src/modules/dates/days';
import type { Ledger } from '../../../src/modules/ledger/types';
import type { RecordWrite } from '../../../src/modules/records/types';
import { createEntryInput, FREE_TAX_CONTEXT, TODAY } from '../../support/createTestAccount';

type Action = (ledger: Ledger) => RecordWrite[];

// Small sets of ids and dates make edits and same-day records frequent.
const ids = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const entryIds = fc.oneof(ids, fc.constantFrom('bill-a-2026-02', 'bill-a-2026-03'));
const amounts = fc.oneof(
  { arbitrary: fc.integer({ min: 1, max: 2_000_00 }), weight: 20 },
  fc.constant(999_999_999_99),
);
const answers = fc.option(fc.boolean(), { nil: undefined });
const kinds = fc.constantFrom('tax' as const, 'emergency' as const);
export const dates = fc
  .constantFrom(-130, -90, -89, -60, -43, -42, -30, -29, -15, -14, -3, 0, 1)
  .map(dayCount => addDays(TODAY, dayCount));

export const entryInputs = fc
  .record({
    id: entryIds,
    type: fc.constantFrom('payment' as const, 'payment' as const, 'expense' as const),
    amountMinor: amounts,
    date: dates,
    isTaxExempt: fc.constantFrom(false, false, true),
    isAlreadyInBalance: answers,
  })
  .map(createEntryInput);

function createActions<Input>(
  inputs: fc.Arbitrary<Input>,
  action: (ledger: Ledger, input: Input) => RecordWrite[],
): fc.Arbitrary<{ input: Input; apply: Action }> {
  return inputs.map(input => ({ input, apply: ledger => action(ledger, input) }));
}

const billToggles = fc.record({
  index: fc.nat(9),
  expenseId: fc.option(ids, { freq: 2 }),
  amountMinor: amounts,
  date: dates,
});

export const actionSequences = fc.array(
  fc.oneof(
    {
      weight: 6,
      arbitrary: createActions(entryInputs, (ledger, input) =>
        saveEntry(ledger, input, FREE_TAX_CONTEXT),
      ),
    },
    {
      weight: 2,
      arbitrary: createActions(
        fc.record({
          id: ids,
          kind: kinds,
          amountMinor: amounts,
          date: dates,
          note: fc.constant(''),
          isAlreadyInBalance: answers,
        }),
        saveRelease,
      ),
    },
    createActions(
      fc.record({
        id: ids,
        target: kinds,
        amountMinor: fc.integer({ min: -500_00, max: 500_00 }),
        date: dates,
      }),
      (_, input) => saveAdjustment(input),
    ),
    createActions(
      fc.record({ id: ids, actualBalanceMinor: amounts, today: dates }),
      reconcileBalance,
    ),
    createActions(
      fc.record({ adjustmentId: ids, goalMinor: fc.option(amounts), today: dates }),
      setEmergencyGoal,
    ),
    createActions(
      fc.record({
        currency: fc.constantFrom('USD', 'JPY'),
        taxRateBps: fc.nat(6_000),
        emergencyShareBps: fc.integer({ min: 100, max: 10_000 }),
      }),
      updateSettings,
    ),
    createActions(
      fc.record({
        id: fc.constantFrom('a', 'b'),
        amountMinor: amounts,
        dueDate: dates,
        repeat: fc.constantFrom('none' as const, 'monthly' as const),
      }),
      (ledger, input) => saveBill(ledger, { ...input, name: 'Rent', categoryId: null }),
    ),
    {
      weight: 3,
      arbitrary: createActions(billToggles, (ledger, { index, expenseId, ...payment }) => {
        const occurrences = listOccurrences(ledger, '2025-01-01', '2026-04-30');
        const occurrence = occurrences[index % occurrences.length];
        if (!occurrence) return [];
        if (occurrence.expenses.length > 0) return unmarkBillPaid(ledger, occurrence);
        return expenseId
          ? linkBillExpense(ledger, occurrence, expenseId)
          : payBill(ledger, occurrence, payment);
      }),
    },
    createActions(
      fc.tuple(fc.constantFrom('entries', 'releases', 'adjustments', 'bills'), ids),
      (_, [collection, id]) => deleteRecord(collection, id),
    ),
  ),
  { maxLength: 40, size: 'max' },
);
