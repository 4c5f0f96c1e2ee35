import { BPS_PER_UNIT } from '../records/limits';
import { getNumberFormat } from './numberFormats';

/** `20%` or `12,5%`, for display. */
export function formatPercent(rateBps: number, localeTag: string): string {
  const percentFormat = getNumberFormat(localeTag, { style: 'percent', maximumFractionDigits: 2 });
  return percentFormat.format(rateBps / BPS_PER_UNIT);
}

export function getDecimalMark(localeTag: string): ',' | '.' {
  return getNumberFormat(localeTag, {}).format(0.5).includes(',') ? ',' : '.';
}

/** The magnitude of `amountMinor` as field text that `parseAmount` reads back exactly. */
export function formatAmountInput(amountMinor: number, localeTag: string): string {
  const decimalMark = getDecimalMark(localeTag);
  const digits = String(Math.abs(amountMinor)).padStart(3, '0');
  const [integerDigits, fractionDigits] = [digits.slice(0, -2), digits.slice(-2)];
  return fractionDigits === '00' ? integerDigits : integerDigits + decimalMark + fractionDigits;
}

/**
 * Hours in hundredths, or a rate in basis points, as `3.5`: for display, and as field text that
 * `parseHours` and `parsePercent` read back exactly.
 */
export function formatHundredths(hundredths: number, localeTag: string): string {
  return formatAmountInput(hundredths, localeTag).replace(/([.,]\d)0$/, '$1');
}
