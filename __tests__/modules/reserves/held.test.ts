import { saveAdjustment } from '../../../src/modules/actions/adjustments';
import { calculateGoalExcess, setEmergencyGoal } from '../../../src/modules/actions/settings';
import { calculateHeld } from '../../../src/modules/reserves/held';
import { listReserveHistory } from '../../../src/modules/reserves/history';
import { createTestAccount, listTerms, TODAY } from '../../support/createTestAccount';
import { writeSetting } from '../../support/recordWrites';

describe('tax held', () => {
  function createTaxedAccount() {
    const account = createTestAccount({ taxRateBps: 2_000 });
    account.savePayment(500_00, { date: '2026-03-01' });
    return account;
  }

  it.each([
    [100_00, 1_400_00],
    [150_00, 1_350_00],
  ])('with 100 held, paying %d leaves Safe to Spend at %d', (amountMinor, expectedMinor) => {
    const account = createTaxedAccount();
    account.saveRelease('tax', amountMinor);
    expect(account.getFigures().safeToSpend.result).toBe(expectedMinor);
  });

  it('holds the tax of a payment after an overpayment in full', () => {
    const account = createTaxedAccount();
    account.saveRelease('tax', 150_00, '2026-03-10');
    account.savePayment(500_00, { date: '2026-03-11' });
    const { taxHeld } = account.getFigures();
    expect(taxHeld.result).toBe(100_00);
    expect(listTerms(taxHeld)).toEqual([
      ['add', 'taxReserved', 200_00],
      ['subtract', 'taxReleases', 150_00],
      ['add', 'reserveShortfall', 50_00],
    ]);
  });

  it('applies the additions of a day before its subtractions', () => {
    const account = createTaxedAccount();
    account.saveRelease('tax', 150_00);
    account.savePayment(500_00);
    expect(account.getFigures().taxHeld.result).toBe(50_00);
  });

  it('moves money in from Safe to Spend without changing the balance', () => {
    const account = createTaxedAccount();
    account.commit(
      saveAdjustment({ id: 'deposit', target: 'tax', amountMinor: 40_00, date: TODAY }),
    );
    expect(account.getFigures()).toMatchObject({
      balance: { result: 1_500_00 },
      safeToSpend: { result: 1_360_00 },
    });
  });

  it('reads no days, also when a release exceeds what earlier months reserved', () => {
    const account = createTaxedAccount();
    account.saveRelease('tax', 150_00, TODAY);
    const getDays = jest.fn(account.ledger.getDays);
    calculateHeld({ ...account.ledger, getDays }, 'tax');
    expect(getDays).not.toHaveBeenCalled();
  });

  it('lists its history, latest first', () => {
    const account = createTaxedAccount();
    account.saveRelease('tax', 60_00, '2026-04-10');
    account.saveRelease('emergency', 1_00);
    account.commit(
      saveAdjustment({ id: 'out', target: 'tax', amountMinor: -5_00, date: '2026-04-11' }),
    );
    expect(listReserveHistory(account.ledger, 'tax')).toMatchObject([
      { type: 'adjustment', amountMinor: -5_00 },
      { type: 'release', amountMinor: -60_00 },
      { type: 'payments', amountMinor: 100_00, month: '2026-03', paymentCount: 1 },
    ]);
  });
});

describe('emergency held', () => {
  function createSavingAccount() {
    const account = createTestAccount({ emergencyGoalMinor: 3_000_00 });
    account.savePayment(18_600_00, { date: '2026-03-01' });
    const setGoal = (goalMinor: number | null, adjustmentId = 'excess') =>
      account.commit(setEmergencyGoal(account.ledger, { adjustmentId, goalMinor, today: TODAY }));
    return { account, setGoal };
  }

  it.each([
    [2_000_00, 0],
    [1_000_00, 860_00],
    [null, 1_860_00],
  ])('reports the excess over a goal of %p', (goalMinor, expectedMinor) => {
    expect(calculateGoalExcess(createSavingAccount().account.ledger, goalMinor)).toBe(
      expectedMinor,
    );
  });

  it('holds 500 after lowering the goal from above 1,860 to 1,000 and using 500', () => {
    const { account, setGoal } = createSavingAccount();
    setGoal(1_000_00);
    account.saveRelease('emergency', 500_00);
    expect(account.getFigures().emergencyHeld.result).toBe(500_00);
  });

  it('records the excess once when the goal is saved twice', () => {
    const { account, setGoal } = createSavingAccount();
    setGoal(1_000_00);
    setGoal(1_000_00);
    expect(account.ledger.adjustments).toMatchObject([{ amountMinor: -860_00 }]);
  });

  it('starts empty when a goal is set after one was removed', () => {
    const { account, setGoal } = createSavingAccount();
    setGoal(null);
    setGoal(5_000_00, 'second');
    expect(account.getFigures().emergencyHeld.result).toBe(0);
  });

  it('is capped by a term when a synced goal is below the total', () => {
    const { account } = createSavingAccount();
    account.commit([writeSetting('emergencyGoalMinor', 1_000_00)]);
    expect(listTerms(account.getFigures().emergencyHeld)).toEqual([
      ['add', 'emergencyReserved', 1_860_00],
      ['subtract', 'aboveGoal', 860_00],
    ]);
  });

  it('refills after use', () => {
    const { account } = createSavingAccount();
    account.savePayment(50_000_00);
    account.saveRelease('emergency', 70_00);
    expect(account.savePayment(1_000_00).emergencyReservedMinor).toBe(70_00);
  });
});
