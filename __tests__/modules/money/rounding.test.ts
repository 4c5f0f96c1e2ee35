import {
  applyRate,
  calculateHourlyAmount,
  divideRounded,
} from '../../../src/modules/money/rounding';

describe('rounding', () => {
  it.each([
    [7n, 'down', 3],
    [7n, 'up', 4],
    [7n, 'nearest', 4],
    [-7n, 'down', -4],
    [-7n, 'up', -3],
    [-7n, 'nearest', -3],
    [6n, 'up', 3],
  ] as const)('rounds %d / 2 %s', (dividend, rounding, expected) => {
    expect(divideRounded(dividend, 2n, rounding)).toBe(expected);
  });

  it('rounds a rate half up', () => {
    expect([applyRate(4, 1_000, 'USD'), applyRate(5, 1_000, 'USD')]).toEqual([0, 1]);
  });

  it('rounds to whole units in a currency without decimals', () => {
    expect(applyRate(1_005_00, 1_000, 'JPY')).toBe(101_00);
  });

  it('pays 140 for 3.5 hours at 40', () => {
    expect(calculateHourlyAmount(350, 40_00, 'USD')).toBe(140_00);
  });
});
