import { listStreamPayments } from '../../../src/modules/streams/listStreamPayments';
import { createTestAccount } from '../../support/createTestAccount';

const STUDIO_DATES = ['2025-11-20', '2026-01-05', '2026-01-20', '2026-03-02'];

function createLedger() {
  const account = createTestAccount();
  STUDIO_DATES.forEach(date => account.savePayment(100_00, { streamId: 'studio', date }));
  ['2026-01-01', '2026-01-25', '2026-02-10'].forEach(date =>
    account.savePayment(5_00, { streamId: 'deliveries', date }),
  );
  return account.ledger;
}

test.each([
  { startDate: '2025-01-01', limit: 2, expectedDates: ['2026-03-02', '2026-01-20'] },
  { startDate: '2026-01-06', limit: 5, expectedDates: ['2026-03-02', '2026-01-20'] },
  { startDate: '2025-01-01', limit: 5, expectedDates: [...STUDIO_DATES].reverse() },
])('lists at most $limit payments from $startDate, latest first', ({ expectedDates, ...query }) => {
  const payments = listStreamPayments(createLedger(), 'studio', query);
  expect(payments.map(({ date }) => date)).toEqual(expectedDates);
});

test('reads no entry outside the days that span the stream’s payments in a month', () => {
  const ledger = createLedger();
  const getEntry = jest.fn(id => ledger.getEntry(id));

  listStreamPayments({ ...ledger, getEntry }, 'studio', { startDate: '2025-01-01', limit: 5 });

  expect(getEntry).toHaveBeenCalledTimes(STUDIO_DATES.length);
});
