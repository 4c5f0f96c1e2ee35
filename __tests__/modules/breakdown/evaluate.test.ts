import { evaluateBreakdown, evaluateFigure } from '../../../src/modules/breakdown/evaluate';
import { createDaysTerm, createMoneyTerm } from '../../../src/modules/breakdown/terms';

function createFormula(dividend: number, divisor: number, factor: number) {
  const terms = [
    createMoneyTerm('safeToSpend', 'add', dividend),
    createMoneyTerm('monthlyBurn', 'divide', divisor),
    createDaysTerm('windowDays', 'multiply', factor),
  ];
  return { id: 'runway', terms, unit: 'days', rounding: 'down' } as const;
}

describe('evaluateBreakdown', () => {
  it('rounds once, after the last term', () => {
    expect(evaluateBreakdown(createFormula(1, 49, 49)).result).toBe(1);
  });

  it('is exact when a product exceeds 2^53', () => {
    const amountMinor = Number.MAX_SAFE_INTEGER;
    expect(evaluateBreakdown(createFormula(amountMinor, 30, 30)).result).toBe(amountMinor);
  });

  it('has no result when a divisor is zero', () => {
    expect(evaluateBreakdown(createFormula(1, 0, 30)).result).toBeNull();
  });

  it('throws when a figure has a divisor of zero', () => {
    expect(() => evaluateFigure(createFormula(1, 0, 30))).toThrow(RangeError);
  });
});
