import { payBill } from '../../../src/modules/actions/billPayments';
import {
  buildCalendarMonth,
  findDefaultDay,
  listDayMarks,
} from '../../../src/modules/calendar/calendarMonth';
import { listWeeks } from '../../../src/modules/calendar/weeks';
import { getPlanLimits } from '../../../src/modules/entitlements/limits';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

const buildMonth = ({ ledger }, month) =>
  buildCalendarMonth(ledger, month, TODAY, getPlanLimits(false, TODAY));

const listMarkedDays = days =>
  days.map(day => [day.date, ...listDayMarks(day)]).filter(marks => marks.length > 1);

function saveExpectedPayment(account, date) {
  const fields = { amountMinor: 300_00, date, streamId: null, note: '' };
  account.commit([{ collection: 'expectedPayments', id: date, fields }]);
}

function saveAdjustment(account, date) {
  const fields = { target: 'balance', amountMinor: 5_00, date };
  account.commit([{ collection: 'adjustments', id: date, fields }]);
}

test('each kind of record has its own mark', () => {
  const account = createTestAccount();
  account.savePayment(500_00, { date: '2026-03-02' });
  account.saveExpense(5_00, { date: '2026-03-02' });
  account.saveRelease('tax', 50_00, '2026-03-03');
  saveAdjustment(account, '2026-03-04');
  saveExpectedPayment(account, '2026-03-14');
  saveExpectedPayment(account, TODAY);
  account.saveBill('2026-03-20', 'none');

  expect(listMarkedDays(buildMonth(account, '2026-03'))).toEqual([
    ['2026-03-02', 'payday', 'spending'],
    ['2026-03-03', 'spending'],
    ['2026-03-04', 'adjustment'],
    ['2026-03-14', 'late'],
    ['2026-03-15', 'expected'],
    ['2026-03-20', 'bill'],
  ]);
});

test('a paid bill is marked as spending on the day it was paid', () => {
  const account = createTestAccount();
  const bill = account.saveBill('2026-03-20', 'none');
  account.commit(
    payBill(account.ledger, { bill, month: '2026-03' }, { amountMinor: 200_00, date: TODAY }),
  );

  expect(listMarkedDays(buildMonth(account, '2026-03'))).toEqual([[TODAY, 'spending']]);
});

test('a monthly bill due on the 31st is marked on a leap day', () => {
  const account = createTestAccount();
  account.saveBill('2026-03-31', 'monthly');

  expect(listMarkedDays(buildMonth(account, '2028-02'))).toEqual([['2028-02-29', 'bill']]);
});

test('a hidden day with records equals a hidden day without any', () => {
  const account = createTestAccount();
  const date = '2025-12-14';
  account.savePayment(500_00, { date });
  account.saveRelease('tax', 50_00, date);
  account.saveBill(date, 'none');
  saveAdjustment(account, date);
  saveExpectedPayment(account, date);

  expect(buildMonth(account, '2025-12')).toEqual(buildMonth(createTestAccount(), '2025-12'));
});

test.each([
  ['2026-03', TODAY],
  ['2026-02', '2026-02-10'],
  ['2026-01', '2026-01-01'],
  ['2025-12', '2025-12-15'],
  ['2025-11', undefined],
])('the default day of %s is %s', (month, expected) => {
  const account = createTestAccount();
  account.saveExpense(5_00, { date: '2026-02-10' });

  expect(findDefaultDay(buildMonth(account, month), TODAY)?.date).toBe(expected);
});

test.each([
  ['2026-02', 0, '2026-02-01', 4],
  ['2026-02', 1, '2026-01-26', 5],
  ['2026-03', 1, '2026-02-23', 6],
  ['2026-03', 6, '2026-02-28', 5],
])('%s with first weekday %i starts on %s and has %i weeks', (month, weekday, date, weekCount) => {
  const weeks = listWeeks(month, weekday);

  expect(weeks[0][0]).toBe(date);
  expect(weeks.map(week => week.length)).toEqual(Array(weekCount).fill(7));
});
