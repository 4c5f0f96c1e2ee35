import { buildHistoryPage, hasRecordsBefore } from '../../../src/modules/history/historyPage';
import { createTestAccount } from '../../support/createTestAccount';

const EARLIEST_DATE = '0000-01-01';

function createAccount(dates) {
  const account = createTestAccount();
  dates.forEach(date => account.saveExpense(1_00, { id: `on-${date}`, date }));
  return account;
}

const listKeys = ({ items }) => items.map(({ key }) => key);

test('records are listed latest first under their day', () => {
  const account = createAccount(['2026-02-28', '2026-03-02']);
  account.saveExpense(1_00, { id: 'later', date: '2026-03-02' });

  expect(listKeys(buildHistoryPage(account.ledger, EARLIEST_DATE, 40))).toEqual([
    'day/2026-03-02',
    'later',
    'on-2026-03-02',
    'day/2026-02-28',
    'on-2026-02-28',
  ]);
});

test("a day's totals count releases as money out and leave adjustments out", () => {
  const account = createTestAccount();
  account.savePayment(500_00);
  account.saveExpense(20_00);
  account.saveRelease('tax', 100_00);
  const fields = { target: 'balance', amountMinor: -7_00, date: '2026-03-15' } as const;
  account.commit([{ collection: 'adjustments', id: 'check', fields }]);

  expect(buildHistoryPage(account.ledger, EARLIEST_DATE, 40).items).toMatchObject([
    { type: 'day', incomeMinor: 500_00, outflowMinor: 120_00 },
    { type: 'entry', isFirstOfDay: true, isLastOfDay: false },
    { type: 'entry', isFirstOfDay: false, isLastOfDay: false },
    { type: 'adjustment', isFirstOfDay: false, isLastOfDay: false },
    { type: 'release', isFirstOfDay: false, isLastOfDay: true },
  ]);
});

test('a month with only a release is listed', () => {
  const account = createAccount(['2026-03-02']);
  account.saveRelease('tax', 100_00, '2026-01-10');

  expect(listKeys(buildHistoryPage(account.ledger, EARLIEST_DATE, 40))).toContain('day/2026-01-10');
});

test('a page reads no entry, and no month beyond those that fill it', () => {
  const { ledger } = createAccount(['2026-01-05', '2026-02-05', '2026-03-05']);
  const source = { ...ledger, getDays: jest.fn(ledger.getDays), getEntry: jest.fn() };

  expect(buildHistoryPage(source, EARLIEST_DATE, 3).hasMore).toBe(true);
  expect(source.getDays.mock.calls).toEqual([['2026-03'], ['2026-02']]);
  expect(source.getEntry).not.toHaveBeenCalled();
});

test('records before startDate are left out', () => {
  const account = createAccount(['2025-11-20', '2025-12-14', '2025-12-15']);
  account.saveRelease('tax', 100_00, '2025-12-14');

  const page = buildHistoryPage(account.ledger, '2025-12-15', 40);

  expect(listKeys(page)).toEqual(['day/2025-12-15', 'on-2025-12-15']);
  expect(page.hasMore).toBe(false);
});

test.each([
  ['2025-11-30', true],
  ['2025-12-14', true],
  ['2025-12-15', false],
])('an entry on %s is before 2025-12-15: %s', (date, expected) => {
  expect(hasRecordsBefore(createAccount([date]).ledger, '2025-12-15')).toBe(expected);
});
