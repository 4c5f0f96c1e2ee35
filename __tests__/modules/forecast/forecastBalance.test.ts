import { payBill } from '../../../src/modules/actions/billPayments';
import { saveExpectedPayment } from '../../../src/modules/actions/records';
import { addDays } from '../../../src/modules/dates/days';
import { forecastBalance } from '../../../src/modules/forecast/forecastBalance';
import { getForecastOutcome } from '../../../src/modules/forecast/forecastOutcome';
import { createTestAccount, FREE_TAX_CONTEXT, TODAY } from '../../support/createTestAccount';

function getForecast(account, dayCount = 30) {
  const { safeToSpend } = account.getFigures();
  const input = { today: TODAY, dayCount, safeToSpend, taxContext: FREE_TAX_CONTEXT };
  return forecastBalance(account.ledger, input);
}

function addExpectedPayment(account, amountMinor, dayIndex, streamId = null) {
  const date = addDays(TODAY, dayIndex);
  account.commit(
    saveExpectedPayment({ id: `invoice${dayIndex}`, amountMinor, date, streamId, note: '' }),
  );
}

/** Starts at 1,000, spends 20 a day and has a bill of 600 on day 10. */
function createExampleAccount() {
  const account = createTestAccount({ openingBalanceMinor: 1_600_00, taxRateBps: 2_000 });
  account.saveExpense(600_00, { date: addDays(TODAY, -29) });
  account.saveBill(addDays(TODAY, 10), 'none', { amountMinor: 600_00 });
  return account;
}

describe('forecastBalance', () => {
  it('reaches zero on day 20 and is first short on day 21', () => {
    const { baseline } = getForecast(createExampleAccount());
    const amounts = [0, 9, 10, 20, 21].map(dayIndex => baseline.amountsMinor[dayIndex]);
    expect(amounts).toEqual([1_000_00, 820_00, 200_00, 0, -20_00]);
    expect(baseline.firstNegativeIndex).toBe(21);
  });

  it('adds an expected payment, net of tax, to the second line only', () => {
    const account = createExampleAccount();
    addExpectedPayment(account, 500_00, 15);
    const { baseline, withExpected } = getForecast(account);
    expect(withExpected.amountsMinor[14]).toBe(120_00);
    expect(withExpected.amountsMinor[30]).toBe(200_00);
    expect(baseline.amountsMinor[30]).toBe(-200_00);
  });

  it('starts from the balance less tax and emergency held', () => {
    const account = createTestAccount({ taxRateBps: 2_000, emergencyGoalMinor: 500_00 });
    account.savePayment(500_00);
    expect(getForecast(account).baseline.amountsMinor[0]).toBe(1_350_00);
  });

  it('takes an overdue bill off today', () => {
    const account = createTestAccount();
    account.saveBill('2026-03-01', 'none');
    expect(getForecast(account).baseline.amountsMinor[0]).toBe(800_00);
  });

  it('takes off every occurrence of a monthly bill within 90 days', () => {
    const account = createTestAccount();
    account.saveBill('2026-03-31', 'monthly');
    const { baseline, billDayIndexes } = getForecast(account, 90);
    expect(billDayIndexes).toEqual([16, 46, 77]);
    expect(baseline.amountsMinor[90]).toBe(400_00);
  });

  it('leaves paid bills out of the daily average', () => {
    const account = createTestAccount();
    const bill = account.saveBill(TODAY, 'none');
    account.commit(
      payBill(account.ledger, { bill, month: '2026-03' }, { amountMinor: 200_00, date: TODAY }),
    );
    account.saveExpense(5_00);
    expect(getForecast(account).dailySpending.result).toBe(5_00);
  });

  it('averages over the days since the first expense when they are fewer than 30', () => {
    const account = createTestAccount();
    account.saveExpense(90_00, { date: addDays(TODAY, -2) });
    expect(getForecast(account).dailySpending.result).toBe(30_00);
  });

  it('does not accumulate the rounding of the daily average', () => {
    const account = createTestAccount();
    account.saveExpense(100_00, { date: addDays(TODAY, -29) });
    expect(getForecast(account, 90).baseline.amountsMinor[90]).toBe(600_00);
  });

  it('has no second line for late, later or arrived payments', () => {
    const account = createTestAccount();
    [-1, 5, 31].forEach(dayIndex => addExpectedPayment(account, 100_00, dayIndex));
    account.savePayment(100_00, { id: 'expected-invoice5' });
    expect(getForecast(account).withExpected).toBeNull();
  });

  it('stops reserving for the fund once earlier expected payments reach the goal', () => {
    const account = createTestAccount({ emergencyGoalMinor: 70_00 });
    [1, 2, 3].forEach(dayIndex => addExpectedPayment(account, 500_00, dayIndex));
    const amounts = getForecast(account).withExpected.amountsMinor.slice(1, 4);
    expect(amounts).toEqual([1_450_00, 1_930_00, 2_430_00]);
  });

  it("taxes an expected payment at its stream's rate", () => {
    const account = createTestAccount({ taxRateBps: 2_000 });
    account.saveStream('studio', { taxRateBps: 5_000 });
    addExpectedPayment(account, 100_00, 0, 'studio');
    expect(getForecast(account).withExpected.amountsMinor[0]).toBe(1_050_00);
  });

  it.each(['USD', 'JPY'])('has a breakdown that equals each plotted amount in %s', currency => {
    const account = createTestAccount({ currency, taxRateBps: 1_750 });
    account.saveExpense(101_00, { date: addDays(TODAY, -6) });
    account.saveBill('2026-03-10', 'monthly');
    addExpectedPayment(account, 333_00, 40);
    const { baseline, withExpected } = getForecast(account, 90);
    for (const { amountsMinor, buildFigure } of [baseline, withExpected]) {
      expect(amountsMinor.map((_, dayIndex) => buildFigure(dayIndex).result)).toEqual(amountsMinor);
    }
  });
});

describe('getForecastOutcome', () => {
  it('is constant without spending or bills', () => {
    expect(getForecastOutcome(getForecast(createTestAccount())).kind).toBe('constant');
  });

  it('names the first day of the lowest amount when the money lasts', () => {
    const account = createTestAccount();
    account.saveBill(addDays(TODAY, 4), 'none');
    expect(getForecastOutcome(getForecast(account))).toEqual({ kind: 'minimum', dayIndex: 4 });
  });

  it('reports an overdrawn start as short today', () => {
    const forecast = getForecast(createTestAccount({ openingBalanceMinor: -1 }));
    expect(getForecastOutcome(forecast).kind).toBe('negativeToday');
  });

  it.each([
    [500_00, 15, { kind: 'negativeUnlessPaid' }],
    [100_00, 15, { kind: 'negativeLaterIfPaid', expectedDayIndex: 25 }],
    [500_00, 22, { kind: 'negative' }],
  ])('classifies %d expected on day %d', (amountMinor, dayIndex, expected) => {
    const account = createExampleAccount();
    addExpectedPayment(account, amountMinor, dayIndex);
    expect(getForecastOutcome(getForecast(account))).toEqual({ dayIndex: 21, ...expected });
  });
});
