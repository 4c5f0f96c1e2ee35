import { createTestAccount, listTerms } from '../../support/createTestAccount';

function createFundedAccount() {
  const account = createTestAccount({ taxRateBps: 2_000, emergencyGoalMinor: 500_00 });
  account.savePayment(500_00);
  return account;
}

describe('calculateSafeToSpend', () => {
  it('is the balance less bills, tax held and emergency held', () => {
    const { safeToSpend } = createFundedAccount().getFigures();
    expect(safeToSpend.result).toBe(1_350_00);
    expect(listTerms(safeToSpend)).toEqual([
      ['add', 'balance', 1_500_00],
      ['subtract', 'billsDue', 0],
      ['subtract', 'taxHeld', 100_00],
      ['subtract', 'emergencyHeld', 50_00],
    ]);
  });

  it('opens the balance without zero terms', () => {
    const [balanceTerm] = createFundedAccount().getFigures().safeToSpend.terms;
    expect(balanceTerm.sources).toEqual([{ kind: 'payments', count: 1 }]);
    expect(listTerms(balanceTerm.breakdown)).toEqual([
      ['add', 'openingBalance', 1_000_00],
      ['add', 'payments', 500_00],
    ]);
  });

  it('deducts a bill due in 5 days', () => {
    const account = createFundedAccount();
    account.saveBill('2026-03-20', 'none');
    const { safeToSpend } = account.getFigures();
    expect(safeToSpend.result).toBe(1_150_00);
    expect(safeToSpend.terms[1].sources).toEqual([{ kind: 'bills', count: 1 }]);
  });

  it.each([
    ['2025-01-01', 200_00],
    ['2026-04-14', 200_00],
    ['2026-04-15', 0],
  ])('deducts a bill due on %s by %d', (dueDate, expectedMinor) => {
    const account = createTestAccount();
    account.saveBill(dueDate, 'none');
    expect(account.getFigures().billsDue.result).toBe(expectedMinor);
  });

  it('goes negative', () => {
    const account = createTestAccount({ openingBalanceMinor: -50_00 });
    account.saveExpense(25_00);
    expect(account.getFigures().safeToSpend.result).toBe(-75_00);
  });

  it('counts an entry synced from a later time zone', () => {
    const account = createTestAccount();
    account.saveExpense(25_00, { date: '2026-03-16' });
    expect(account.getFigures().safeToSpend.result).toBe(975_00);
  });
});
