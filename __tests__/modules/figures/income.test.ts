import {
  calculateCashFlow,
  findLastPaymentDate,
  listStreamIncome,
} from '../../../src/modules/figures/cashFlow';
import { calculateEmergencyFund } from '../../../src/modules/figures/emergencyFund';
import { calculateProjectedIncome } from '../../../src/modules/figures/projectedIncome';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

describe('calculateEmergencyFund', () => {
  it('is null without a goal', () => {
    expect(calculateEmergencyFund(createTestAccount().ledger, TODAY)).toBeNull();
  });

  it('has no months to go without payments', () => {
    const { ledger } = createTestAccount({ emergencyGoalMinor: 500_00 });
    expect(calculateEmergencyFund(ledger, TODAY).monthsToGo.result).toBeNull();
  });

  it('uses a third of the last 90 days as the monthly average, unrounded', () => {
    const account = createTestAccount({ emergencyGoalMinor: 800_00, emergencyShareBps: 3_000 });
    account.savePayment(1_000_00);
    expect(calculateEmergencyFund(account.ledger, TODAY).monthsToGo.result).toBe(5);
  });

  it('rounds months up and progress down', () => {
    const account = createTestAccount({ emergencyGoalMinor: 500_00 });
    account.savePayment(4_999_00);
    expect(calculateEmergencyFund(account.ledger, TODAY)).toMatchObject({
      isFunded: false,
      progress: { result: 9_900 },
      monthsToGo: { result: 1 },
    });
  });

  it('is funded at the goal', () => {
    const account = createTestAccount({ emergencyGoalMinor: 500_00 });
    account.savePayment(9_000_00);
    expect(calculateEmergencyFund(account.ledger, TODAY)).toMatchObject({
      isFunded: true,
      progress: { result: 10_000 },
    });
  });
});

describe('calculateProjectedIncome', () => {
  it.each([
    [60, 666_67],
    [90, 1_000_00],
  ] as const)('scales the last 90 days to %d days', (dayCount, expectedMinor) => {
    const account = createTestAccount();
    account.savePayment(5_000_00, { date: '2025-12-15' });
    account.savePayment(1_000_00, { date: '2025-12-16' });
    expect(calculateProjectedIncome(account.ledger, TODAY, dayCount).result).toBe(expectedMinor);
  });
});

describe('monthly totals', () => {
  const account = createTestAccount();
  account.savePayment(900_00, { date: '2025-12-31', streamId: 'studio' });
  account.savePayment(300_00, { date: '2026-01-20', streamId: 'studio' });
  account.savePayment(50_00);
  account.saveExpense(80_00);

  it('lists cash flow with empty months', () => {
    expect(calculateCashFlow(account.ledger, TODAY, 3)).toMatchObject([
      { month: '2026-01', incomeMinor: 300_00, spendingMinor: 0, leftOver: { result: 300_00 } },
      { month: '2026-02', incomeMinor: 0, spendingMinor: 0, leftOver: { result: 0 } },
      { month: '2026-03', incomeMinor: 50_00, spendingMinor: 80_00, leftOver: { result: -30_00 } },
    ]);
  });

  it('lists the income of one stream', () => {
    const months = listStreamIncome(account.ledger, 'studio', TODAY, 3);
    expect(months.map(({ amountMinor }) => amountMinor)).toEqual([300_00, 0, 0]);
  });

  it('finds the last payment date of a stream', () => {
    expect(findLastPaymentDate(account.ledger, 'studio')).toBe('2026-01-20');
  });
});
