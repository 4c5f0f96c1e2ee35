import { BPS_PER_UNIT } from '../records/limits';
import { getRoundingIncrement } from './currencies';

/** `down` is floor, `up` is ceiling, and `nearest` rounds half up. */
export type Rounding = 'down' | 'up' | 'nearest';

const HUNDREDTHS_PER_HOUR = 100;

/**
 * The quotient, rounded to a multiple of `increment`. `divisor` must be positive. The operands are
 * BigInt because a product of two amounts or rates can exceed 2^53.
 */
export function divideRounded(
  dividend: bigint,
  divisor: bigint,
  rounding: Rounding,
  increment = 1,
): number {
  const scaledDivisor = divisor * BigInt(increment);
  const bias = { down: 0n, nearest: scaledDivisor / 2n, up: scaledDivisor - 1n }[rounding];
  const biasedDividend = dividend + bias;
  // BigInt division truncates towards zero.
  const floorCorrection = biasedDividend % scaledDivisor < 0n ? 1n : 0n;
  return Number(biasedDividend / scaledDivisor - floorCorrection) * increment;
}

function scaleAmount(
  amountMinor: number,
  factor: number,
  divisor: number,
  currency: string,
): number {
  const product = BigInt(amountMinor) * BigInt(factor);
  return divideRounded(product, BigInt(divisor), 'nearest', getRoundingIncrement(currency));
}

/** `amountMinor` × `rateBps`, rounded half up to the smallest unit of `currency`. */
export function applyRate(amountMinor: number, rateBps: number, currency: string): number {
  return scaleAmount(amountMinor, rateBps, BPS_PER_UNIT, currency);
}

/** Hours × hourly rate, rounded half up to the smallest unit of `currency`. */
export function calculateHourlyAmount(
  hoursHundredths: number,
  hourlyRateMinor: number,
  currency: string,
): number {
  return scaleAmount(hourlyRateMinor, hoursHundredths, HUNDREDTHS_PER_HOUR, currency);
}
