import { calculateRunway } from '../../../src/modules/figures/runway';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

function getRunway(account: ReturnType<typeof createTestAccount>) {
  return calculateRunway(account.ledger, TODAY, account.getFigures().safeToSpend);
}

describe('calculateRunway', () => {
  it('has no result without expenses', () => {
    expect(getRunway(createTestAccount())).toMatchObject({
      runway: { result: null },
      note: 'noSpending',
    });
  });

  it('has no result when every expense is older than 30 days', () => {
    const account = createTestAccount();
    account.saveExpense(10_00, { date: '2026-02-13' });
    expect(getRunway(account)).toMatchObject({
      runway: { result: null },
      note: 'noRecentSpending',
    });
  });

  it('divides Safe to Spend by the daily burn and rounds down', () => {
    const account = createTestAccount();
    account.saveExpense(400_00, { date: '2026-02-14' });
    account.saveExpense(40_00);
    expect(getRunway(account)).toMatchObject({
      runway: { result: 38 },
      monthlyBurn: { result: 440_00 },
      dailyBurn: { result: 14_67 },
      endDate: '2026-04-22',
      note: null,
      earlyEstimate: null,
    });
  });

  it('adds the pace so far with under 30 days of spending', () => {
    const account = createTestAccount({ openingBalanceMinor: 990_00 });
    account.saveExpense(90_00, { date: '2026-03-13' });
    expect(getRunway(account)).toMatchObject({
      runway: { result: 300 },
      earlyEstimate: { spendingDayCount: 3, runwayAtPace: { result: 30 } },
    });
  });

  it('is zero when Safe to Spend is negative', () => {
    const account = createTestAccount();
    account.saveExpense(1_200_00);
    expect(getRunway(account).runway.result).toBe(0);
  });

  it('has no end date when the runway exceeds the calendar', () => {
    const account = createTestAccount({ openingBalanceMinor: 999_999_999_99 });
    account.saveExpense(1);
    expect(getRunway(account)).toMatchObject({
      runway: { result: 2_999_999_999_940 },
      endDate: null,
    });
  });

  it('leaves releases out of the burn', () => {
    const account = createTestAccount();
    account.saveRelease('tax', 100_00);
    expect(getRunway(account).monthlyBurn.result).toBe(0);
  });

  it('includes an expense synced from a later time zone', () => {
    const account = createTestAccount();
    account.saveExpense(30_00, { date: '2026-03-16' });
    expect(getRunway(account)).toMatchObject({
      monthlyBurn: { result: 30_00 },
      earlyEstimate: { spendingDayCount: 1 },
    });
  });
});
