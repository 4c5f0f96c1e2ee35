import { divideRounded } from '../money/rounding';
import { BPS_PER_UNIT } from '../records/limits';
import type { BreakdownId } from './ids';
import type { Breakdown, Figure, Formula, Term, Unit } from './types';

function getScale(unit: Unit): bigint {
  return BigInt(unit === 'rate' ? BPS_PER_UNIT : 1);
}

/** Keeps the running value as an exact fraction. Divisors must not be negative. */
function calculateResult({ terms, unit, rounding, roundingIncrement }: Formula): number | null {
  let numerator = 0n;
  let denominator = 1n;
  for (const term of terms) {
    const value = BigInt(term.operator === 'subtract' ? -term.value : term.value);
    const scale = getScale(term.unit);
    if (term.operator === 'multiply') {
      numerator *= value;
      denominator *= scale;
    } else if (term.operator === 'divide') {
      numerator *= scale;
      denominator *= value;
    } else {
      numerator = numerator * scale + value * denominator;
      denominator *= scale;
    }
  }
  if (denominator === 0n) return null;
  const dividend = numerator * getScale(unit);
  return divideRounded(dividend, denominator, rounding ?? 'nearest', roundingIncrement);
}

/** Every figure's result comes from here, so a figure and its terms cannot disagree. */
export function evaluateBreakdown(formula: Formula): Breakdown {
  return { ...formula, result: calculateResult(formula) };
}

/** For a `formula` whose divisors are never zero. */
export function evaluateFigure(formula: Formula): Figure {
  const result = calculateResult(formula);
  if (result === null) throw new RangeError(`Formula ${formula.id} has a divisor of 0`);
  return { ...formula, result };
}

export function sumMoneyTerms(id: BreakdownId, terms: readonly Term[]): Figure {
  return evaluateFigure({ id, terms, unit: 'money' });
}
