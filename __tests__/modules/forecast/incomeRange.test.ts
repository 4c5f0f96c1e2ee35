import { addDays } from '../../../src/modules/dates/days';
import { readIncomeHistory } from '../../../src/modules/forecast/incomeRange';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

/** `payments` maps an age in days to an amount. The account starts with the oldest. */
function readHistory(payments: Record<number, number>) {
  const maxAge = Math.max(...Object.keys(payments).map(Number));
  const account = createTestAccount({ today: addDays(TODAY, -maxAge) });
  Object.entries(payments).forEach(([age, amountMinor]) =>
    account.savePayment(amountMinor, { date: addDays(TODAY, -age) }),
  );
  return readIncomeHistory(account.ledger, TODAY);
}

describe('readIncomeHistory', () => {
  it('has no range with 179 days of history', () => {
    const history = readHistory({ 178: 100_00 });
    expect(history.missingDayCount).toBe(1);
    expect(history.calculateRange(60)).toBeNull();
  });

  it('keeps the days before the history out of the leanest range', () => {
    const history = readHistory({ 179: 100_00, 119: 300_00, 59: 200_00 });
    expect(history.calculateRange(60)).toMatchObject({
      minimum: { result: 100_00 },
      maximum: { result: 300_00 },
    });
  });

  it('sums payments that are 89 days apart in a 90-day range, but not 90 days apart', () => {
    const history = readHistory({ 179: 100_00, 90: 300_00, 0: 900_00 });
    expect(history.calculateRange(90).maximum.result).toBe(900_00);
    expect(readHistory({ 179: 100_00, 90: 300_00 }).calculateRange(90).maximum.result).toBe(400_00);
  });

  it('ignores payments older than a year', () => {
    expect(readHistory({ 365: 900_00, 364: 100_00 }).calculateRange(90)).toMatchObject({
      minimum: { result: 0 },
      maximum: { result: 100_00 },
    });
  });
});
