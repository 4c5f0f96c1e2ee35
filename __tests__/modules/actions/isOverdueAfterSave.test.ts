import { payBill } from '../../../src/modules/actions/billPayments';
import { isOverdueAfterSave } from '../../../src/modules/actions/bills';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

it.each([
  ['an unpaid one-off bill moved into the past', 'none', false, '2026-02-10', true],
  ['a paid one-off bill moved into the past', 'none', true, '2026-02-10', false],
  ['a monthly bill moved within its paid month', 'monthly', true, '2026-03-10', false],
  ['a monthly bill moved to an unpaid past month', 'monthly', true, '2026-02-10', true],
  ['a bill due today', 'none', false, TODAY, false],
] as const)('reports whether %s is overdue', (_, repeat, isPaid, dueDate, expected) => {
  const account = createTestAccount();
  account.saveBill('2026-03-20', repeat);
  const [bill] = account.ledger.bills;
  const payment = { amountMinor: bill.amountMinor, date: TODAY };
  if (isPaid) account.commit(payBill(account.ledger, { bill, month: '2026-03' }, payment));

  expect(isOverdueAfterSave(account.ledger, { id: bill.id, dueDate, repeat }, TODAY)).toBe(
    expected,
  );
});
