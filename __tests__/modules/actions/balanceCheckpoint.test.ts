import { reconcileBalance } from '../../../src/modules/actions/adjustments';
import { shouldAskAlreadyInBalance } from '../../../src/modules/actions/balanceCheckpoint';
import { deleteRecord } from '../../../src/modules/actions/records';
import { saveRelease } from '../../../src/modules/actions/releases';
import { calculateMonthlyBurn } from '../../../src/modules/figures/recentTotals';
import { createTestAccount, listTerms, TODAY } from '../../support/createTestAccount';

function createCheckedAccount() {
  const account = createTestAccount({ today: '2026-03-01', taxRateBps: 2_000 });
  const checkBalance = (actualBalanceMinor: number) =>
    account.commit(
      reconcileBalance(account.ledger, { id: 'check', actualBalanceMinor, today: '2026-03-10' }),
    );
  return { account, checkBalance };
}

describe('reconcileBalance', () => {
  it('records the difference as its own term, once on a double tap', () => {
    const { account, checkBalance } = createCheckedAccount();
    checkBalance(940_00);
    checkBalance(940_00);
    expect(listTerms(account.getFigures().balance)).toEqual([
      ['add', 'openingBalance', 1_000_00],
      ['subtract', 'balanceAdjustments', 60_00],
    ]);
  });

  it('is undone by deleting the adjustment', () => {
    const { account, checkBalance } = createCheckedAccount();
    checkBalance(940_00);
    account.commit(deleteRecord('adjustments', 'check'));
    expect(account.getFigures().balance.result).toBe(1_000_00);
  });
});

describe('shouldAskAlreadyInBalance', () => {
  it.each([
    ['2026-02-28', true],
    ['2026-03-01', false],
  ])('for %s around onboarding is %p', (date, expected) => {
    expect(shouldAskAlreadyInBalance(createCheckedAccount().account.ledger, date, date)).toBe(
      expected,
    );
  });

  it.each([
    ['2026-03-09', true],
    ['2026-03-10', false],
  ])('for %s around a check without a difference is %p', (date, expected) => {
    const { account, checkBalance } = createCheckedAccount();
    checkBalance(1_000_00);
    expect(shouldAskAlreadyInBalance(account.ledger, date, '2026-03-10')).toBe(expected);
  });

  it('is true for the day of a check once that day has passed', () => {
    const { account, checkBalance } = createCheckedAccount();
    checkBalance(990_00);
    expect(shouldAskAlreadyInBalance(account.ledger, '2026-03-10', '2026-03-11')).toBe(true);
  });

  it('is false for an edit that keeps the date', () => {
    const { account, checkBalance } = createCheckedAccount();
    checkBalance(990_00);
    const expense = account.saveExpense(10_00, { date: '2026-03-10' });
    expect(shouldAskAlreadyInBalance(account.ledger, expense.date, TODAY, expense)).toBe(false);
  });

  it('is false for an entry that the check already accounted for', () => {
    const { account, checkBalance } = createCheckedAccount();
    const expense = account.saveExpense(10_00, { date: '2026-03-10' });
    checkBalance(990_00);
    expect(shouldAskAlreadyInBalance(account.ledger, '2026-03-05', TODAY, expense)).toBe(false);
  });

  it('is true when a later entry moves before the check', () => {
    const { account, checkBalance } = createCheckedAccount();
    checkBalance(990_00);
    const expense = account.saveExpense(10_00);
    expect(shouldAskAlreadyInBalance(account.ledger, '2026-03-05', TODAY, expense)).toBe(true);
  });
});

describe('a record that is already in the balance', () => {
  const values = { date: '2026-02-20', isAlreadyInBalance: true };

  it('counts in burn and reserves but not in the balance', () => {
    const { account } = createCheckedAccount();
    account.savePayment(500_00, values);
    account.saveExpense(30_00, values);
    expect(account.getFigures()).toMatchObject({
      balance: { result: 1_000_00 },
      taxHeld: { result: 100_00 },
    });
    expect(calculateMonthlyBurn(account.ledger, TODAY).result).toBe(30_00);
  });

  it('leaves the balance alone as a release', () => {
    const { account } = createCheckedAccount();
    account.commit(
      saveRelease(account.ledger, {
        id: 'tax',
        kind: 'tax',
        amountMinor: 9_00,
        note: '',
        ...values,
      }),
    );
    expect(account.getFigures().balance.result).toBe(1_000_00);
  });

  it.each([
    ['2026-02-21', false],
    ['2026-03-01', true],
  ])('edited to %s has affectsBalance %p', (date, expected) => {
    const { account } = createCheckedAccount();
    const { id } = account.saveExpense(30_00, values);
    expect(account.saveExpense(35_00, { id, date }).affectsBalance).toBe(expected);
  });
});
