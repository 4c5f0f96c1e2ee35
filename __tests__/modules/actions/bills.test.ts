import {
  linkBillExpense,
  listLinkableExpenses,
  payBill,
  unmarkBillPaid,
} from '../../../src/modules/actions/billPayments';
import { deleteRecord } from '../../../src/modules/actions/records';
import { getNextDueDate, listUnpaidOccurrences } from '../../../src/modules/bills/occurrences';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

function createBillAccount(dueDate = '2026-03-20', repeat: 'none' | 'monthly' = 'none') {
  const account = createTestAccount();
  account.saveBill(dueDate, repeat, { categoryId: 'housing' });
  const getKey = (month: string) => ({ bill: account.ledger.bills[0], month });
  return {
    account,
    payMonth: (month: string, amountMinor = 200_00) =>
      account.commit(payBill(account.ledger, getKey(month), { amountMinor, date: TODAY })),
    linkMonth: (month: string, expenseId: string) =>
      account.commit(linkBillExpense(account.ledger, getKey(month), expenseId)),
    unmarkMonth: (month: string) => account.commit(unmarkBillPaid(account.ledger, getKey(month))),
    listUnpaidDates: () =>
      listUnpaidOccurrences(account.ledger, '2026-05-31').map(({ dueDate }) => dueDate),
  };
}

describe('paying a bill', () => {
  it('leaves Safe to Spend unchanged', () => {
    const { account, payMonth } = createBillAccount();
    payMonth('2026-03');
    expect(account.getFigures()).toMatchObject({
      safeToSpend: { result: 800_00 },
      billsDue: { result: 0 },
    });
  });

  it('logs an expense whose id derives from the bill and month', () => {
    const { account, payMonth } = createBillAccount();
    payMonth('2026-03', 210_00);
    expect(account.ledger.getEntry('bill-rent-2026-03')).toMatchObject({
      amountMinor: 210_00,
      note: 'Rent',
      categoryId: 'housing',
    });
  });

  it('logs one expense on a double tap', () => {
    const { account, payMonth } = createBillAccount();
    payMonth('2026-03');
    payMonth('2026-03');
    expect(account.getFigures().balance.result).toBe(800_00);
  });

  it('deletes the generated expense when unmarked', () => {
    const { account, payMonth, unmarkMonth, listUnpaidDates } = createBillAccount();
    payMonth('2026-03');
    unmarkMonth('2026-03');
    expect(account.ledger.months).toEqual([]);
    expect(listUnpaidDates()).toEqual(['2026-03-20']);
  });

  it('links a logged expense without spending twice', () => {
    const { account, linkMonth } = createBillAccount();
    linkMonth('2026-03', account.saveExpense(200_00).id);
    expect(account.getFigures().safeToSpend.result).toBe(800_00);
  });

  it('keeps a picked expense when unmarked', () => {
    const { account, linkMonth, unmarkMonth } = createBillAccount();
    const { id } = account.saveExpense(200_00);
    linkMonth('2026-03', id);
    unmarkMonth('2026-03');
    expect(account.ledger.getEntry(id)).toMatchObject({ billId: null, billMonth: null });
  });

  it('offers only unlinked expenses for linking', () => {
    const { account, payMonth } = createBillAccount();
    const expense = account.saveExpense(5_00);
    account.savePayment(5_00);
    payMonth('2026-03');
    expect(listLinkableExpenses(account.ledger, '2026-01-01')).toEqual([expense]);
  });

  it('stays paid when its expense is edited', () => {
    const { account, payMonth, listUnpaidDates } = createBillAccount();
    payMonth('2026-03');
    account.saveExpense(150_00, { id: 'bill-rent-2026-03', date: '2026-02-27' });
    expect(listUnpaidDates()).toEqual([]);
  });

  it('does not overwrite a generated expense that became a payment', () => {
    const { account, payMonth } = createBillAccount();
    payMonth('2026-03');
    account.savePayment(50_00, { id: 'bill-rent-2026-03' });
    payMonth('2026-03');
    expect(account.getFigures().balance.result).toBe(850_00);
  });

  it('keeps its expense when the bill is deleted', () => {
    const { account, payMonth } = createBillAccount();
    payMonth('2026-03');
    account.commit(deleteRecord('bills', 'rent'));
    expect(account.getFigures().balance.result).toBe(800_00);
  });
});

describe('editing a bill', () => {
  it('keeps the anchor day when saved with a clamped date', () => {
    const { account, payMonth, listUnpaidDates } = createBillAccount('2026-01-31', 'monthly');
    payMonth('2026-01');
    account.saveBill(getNextDueDate(account.ledger, account.ledger.bills[0]), 'monthly');
    expect(listUnpaidDates()).toEqual(['2026-02-28', '2026-03-31', '2026-04-30', '2026-05-31']);
  });

  it.each([
    ['skips a month when moved forward', 'monthly', '2026-05-20', 'monthly', ['2026-05-20']],
    [
      'does not charge a paid month again when moved back',
      'monthly',
      '2026-03-25',
      'monthly',
      ['2026-04-25', '2026-05-25'],
    ],
    [
      'leaves the next occurrence due when it stops repeating',
      'monthly',
      '2026-04-20',
      'none',
      ['2026-04-20'],
    ],
    [
      'keeps the paid month when it starts repeating',
      'none',
      '2026-03-20',
      'monthly',
      ['2026-04-20', '2026-05-20'],
    ],
    ['keeps a one-off paid when its month changes', 'none', '2026-04-02', 'none', []],
  ] as const)('%s', (_, initialRepeat, dueDate, repeat, expectedDates) => {
    const { account, payMonth, listUnpaidDates } = createBillAccount('2026-03-20', initialRepeat);
    payMonth('2026-03');
    account.saveBill(dueDate, repeat);
    expect(listUnpaidDates()).toEqual(expectedDates);
    expect(account.getFigures().balance.result).toBe(800_00);
  });

  it('makes an earlier month due again when it is unmarked after an edit', () => {
    const { account, payMonth, unmarkMonth, listUnpaidDates } = createBillAccount(
      '2026-03-20',
      'monthly',
    );
    payMonth('2026-03');
    account.saveBill('2026-04-22', 'monthly');
    unmarkMonth('2026-03');
    expect(listUnpaidDates()).toEqual(['2026-03-22', '2026-04-22', '2026-05-22']);
  });

  it('keeps the payment of a moved one-off when it starts repeating', () => {
    const { account, payMonth, listUnpaidDates } = createBillAccount('2026-03-20', 'none');
    payMonth('2026-03');
    account.saveBill('2026-04-02', 'none');
    account.saveBill('2026-04-02', 'monthly');
    expect(listUnpaidDates()).toEqual(['2026-05-02']);
  });

  it('keeps a one-off unpaid when it moves to a month that was paid while it repeated', () => {
    const { account, payMonth, listUnpaidDates } = createBillAccount('2026-03-01', 'monthly');
    payMonth('2026-03');
    account.saveBill('2026-04-01', 'none');
    account.saveBill('2026-03-30', 'none');
    expect(listUnpaidDates()).toEqual(['2026-03-30']);
  });
});
