import fc from 'fast-check';
import { listMonths } from '../../../src/modules/dates/months';
import { calculateSustainableSalary } from '../../../src/modules/forecast/sustainableSalary';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

const EXAMPLE_AMOUNTS = [2_000_00, 500_00, 4_000_00, 1_000_00, 300_00, 4_200_00];

function getSalary(account) {
  return calculateSustainableSalary(account.ledger, TODAY, account.getFigures().safeToSpend);
}

/** One payment in each month up to February 2026, all spent in that month, which leaves the buffer. */
function calculateForMonths(amountsMinor, bufferMinor, onboarding = {}) {
  const months = listMonths('2026-02', amountsMinor.length);
  const today = `${months[0]}-01`;
  const account = createTestAccount({ today, openingBalanceMinor: bufferMinor, ...onboarding });
  months.forEach((month, index) => {
    if (amountsMinor[index] === 0) return;
    account.savePayment(amountsMinor[index], { date: `${month}-10` });
    account.saveExpense(amountsMinor[index], { date: `${month}-20` });
  });
  return getSalary(account);
}

describe('calculateSustainableSalary', () => {
  it('is limited by the leanest run, and names the buffer that lifts it to the mean', () => {
    expect(calculateForMonths(EXAMPLE_AMOUNTS, 1_000_00)).toMatchObject({
      salary: { result: 1_150_00 },
      mean: { result: 2_000_00 },
      limit: { startMonth: '2025-12', endMonth: '2026-01', requiredBuffer: { result: 2_700_00 } },
    });
  });

  it('equals the mean with the required buffer', () => {
    expect(calculateForMonths(EXAMPLE_AMOUNTS, 2_700_00)).toMatchObject({
      salary: { result: 2_000_00 },
      limit: null,
    });
  });

  it('takes a negative buffer as zero', () => {
    expect(calculateForMonths(EXAMPLE_AMOUNTS, -500_00)).toMatchObject({
      buffer: { result: 0 },
      salary: { result: 300_00 },
    });
  });

  it('counts a month without entries as a month without income', () => {
    expect(calculateForMonths([3_000_00, 0, 3_000_00], 400_00).salary.result).toBe(400_00);
  });

  it('names the whole of a run without income', () => {
    expect(calculateForMonths([3_000_00, 0, 0, 3_000_00], 0).limit).toMatchObject({
      startMonth: '2025-12',
      endMonth: '2026-01',
    });
  });

  it('uses only the last 12 complete months', () => {
    const amounts = [1_00, ...Array(12).fill(1_000_00)];
    expect(calculateForMonths(amounts, 0).salary.result).toBe(1_000_00);
  });

  it('rounds down to whole units in a currency without decimals', () => {
    const result = calculateForMonths([100_00, 101_00, 101_00], 900_00, { currency: 'JPY' });
    expect(result.salary.result).toBe(100_00);
  });

  it('uses payments less their reserves, and ignores the current month', () => {
    const account = createTestAccount({ taxRateBps: 2_000, emergencyGoalMinor: 9_000_00 });
    listMonths('2026-03', 4).forEach(month =>
      account.savePayment(1_000_00, { date: `${month}-10` }),
    );
    const takeHomes = getSalary(account).months.map(({ takeHome }) => takeHome.result);
    expect(takeHomes).toEqual([700_00, 700_00, 700_00]);
  });

  it.each([
    ['2025-12-02', 1, '2026-04-01'],
    ['2026-03-01', 3, '2026-06-01'],
    ['2026-03-10', 3, '2026-07-01'],
  ])(
    'for a start on %s needs %d more months, until %s',
    (date, missingMonthCount, availableDate) => {
      const account = createTestAccount({ today: date });
      account.savePayment(100_00, { date });
      expect(getSalary(account)).toEqual({
        status: 'insufficientHistory',
        missingMonthCount,
        availableDate,
      });
    },
  );
});

describe('the steady pay of any months', () => {
  const amountArbitrary = fc.integer({ min: 1, max: 9_000_00 });
  const monthsArbitrary = fc
    .tuple(
      amountArbitrary,
      fc.array(fc.oneof(fc.constant(0), amountArbitrary), { minLength: 2, maxLength: 11 }),
    )
    .map(([first, rest]) => [first, ...rest]);

  function assertProperty(predicate) {
    const bufferArbitrary = fc.integer({ min: 0, max: 8_000_00 });
    fc.assert(fc.property(monthsArbitrary, bufferArbitrary, predicate), { seed: 6, numRuns: 60 });
  }

  /** The lowest that the buffer gets when the months are replayed from each starting month. */
  function findMinimumBuffer(amountsMinor, bufferMinor, salaryMinor) {
    const balances = amountsMinor.flatMap((_, startIndex) => {
      let balance = bufferMinor;
      return amountsMinor.slice(startIndex).map(amount => (balance += amount - salaryMinor));
    });
    return Math.min(...balances);
  }

  it('never takes the buffer below zero in any run', () => {
    assertProperty((amounts, buffer) => {
      const { salary } = calculateForMonths(amounts, buffer);
      expect(findMinimumBuffer(amounts, buffer, salary.result)).toBeGreaterThanOrEqual(0);
    });
  });

  it('is the most that is safe, up to the mean', () => {
    assertProperty((amounts, buffer) => {
      const higherSalary = calculateForMonths(amounts, buffer).salary.result + 1;
      const mean = amounts.reduce((sum, amount) => sum + amount) / amounts.length;
      expect(higherSalary > mean || findMinimumBuffer(amounts, buffer, higherSalary) < 0).toBe(
        true,
      );
    });
  });

  it('requires exactly the buffer that the mean would use up', () => {
    assertProperty((amounts, buffer) => {
      const { mean, limit } = calculateForMonths(amounts, buffer);
      fc.pre(limit !== null);
      expect(findMinimumBuffer(amounts, limit.requiredBuffer.result, mean.result)).toBe(0);
    });
  });
});
