import { payBill } from '../../../src/modules/actions/billPayments';
import { groupBillOccurrences } from '../../../src/modules/bills/billGroups';
import {
  type BillOccurrence,
  listOccurrences,
  listUnpaidOccurrences,
} from '../../../src/modules/bills/occurrences';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

function listDueDates(occurrences: BillOccurrence[]) {
  return occurrences.map(({ dueDate }) => dueDate);
}

function createBillAccount(dueDate: string, repeat: 'none' | 'monthly', paidMonths: string[] = []) {
  const account = createTestAccount();
  const bill = account.saveBill(dueDate, repeat);
  for (const month of paidMonths) {
    account.commit(payBill(account.ledger, { bill, month }, { amountMinor: 190_00, date: TODAY }));
  }
  return account;
}

describe('bill occurrences', () => {
  it.each([
    ['2027', '28'],
    ['2028', '29'],
  ])('keeps the anchor day through February %s', (year, lastDay) => {
    const { ledger } = createBillAccount(`${year}-01-31`, 'monthly');
    expect(listDueDates(listUnpaidOccurrences(ledger, `${year}-04-29`))).toEqual([
      `${year}-01-31`,
      `${year}-02-${lastDay}`,
      `${year}-03-31`,
    ]);
  });

  it('lists paid and unpaid occurrences in a range, with the amount paid', () => {
    const { ledger } = createBillAccount('2026-01-05', 'monthly', ['2026-02']);
    expect(listOccurrences(ledger, '2026-01-06', '2026-03-05')).toMatchObject([
      { dueDate: '2026-02-05', amountMinor: 190_00, expenses: [{ billMonth: '2026-02' }] },
      { dueDate: '2026-03-05', amountMinor: 200_00, expenses: [] },
    ]);
  });

  it('deducts both occurrences when two fall within 30 days', () => {
    const account = createBillAccount('2026-02-01', 'monthly');
    expect(account.getFigures('2026-01-31').billsDue.result).toBe(400_00);
  });
});

describe('groupBillOccurrences', () => {
  it.each([
    [
      'only the first occurrence before it is due',
      '2026-03-20',
      'monthly',
      [],
      [],
      ['2026-03-20'],
      [],
    ],
    [
      'the next occurrence once one is due',
      '2026-03-15',
      'monthly',
      [],
      [],
      ['2026-03-15', '2026-04-15'],
      [],
    ],
    [
      'the next occurrence once one is paid',
      '2026-03-20',
      'monthly',
      ['2026-03'],
      [],
      ['2026-04-20'],
      ['2026-03-20'],
    ],
    [
      'every missed month',
      '2026-01-05',
      'monthly',
      ['2026-02'],
      ['2026-01-05', '2026-03-05'],
      ['2026-04-05'],
      ['2026-02-05'],
    ],
    [
      'only recent paid months',
      '2026-01-05',
      'monthly',
      ['2026-01', '2026-02', '2026-03', '2026-04'],
      [],
      ['2026-05-05'],
      ['2026-04-05', '2026-03-05'],
    ],
    ['a distant one-off bill', '2026-09-01', 'none', [], [], ['2026-09-01'], []],
    ['a paid one-off bill', '2026-09-01', 'none', ['2026-09'], [], [], ['2026-09-01']],
  ] as const)('lists %s', (_, dueDate, repeat, paidMonths, overdue, upcoming, paid) => {
    const groups = groupBillOccurrences(
      createBillAccount(dueDate, repeat, [...paidMonths]).ledger,
      TODAY,
    );
    const future = [...groups.upcoming, ...groups.later];
    expect([groups.overdue, future, groups.paid].map(listDueDates)).toEqual([
      overdue,
      upcoming,
      paid,
    ]);
  });

  it.each([
    ['2026-04-14', 'upcoming'],
    ['2026-04-15', 'later'],
  ])('groups a bill due on %s as %s', (dueDate, groupName) => {
    const groups = groupBillOccurrences(createBillAccount(dueDate, 'none', []).ledger, TODAY);
    expect(listDueDates(groups[groupName])).toEqual([dueDate]);
  });
});
