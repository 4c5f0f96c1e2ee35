import { getDecimalCount } from './currencies';
import { getNumberFormat } from './numberFormats';
import { FORMAT_CONTROLS } from './numberText';

export interface MoneyFormatOptions {
  /** Prefixes a positive amount with `+`. */
  showPlusSign?: boolean;
  /** Formats a whole amount without decimals. */
  omitZeroFraction?: boolean;
}

/** `whole + fraction + suffix` is the formatted amount: `1.234`, `,50` and ` €`. */
export interface MoneyParts {
  whole: string;
  fraction: string;
  suffix: string;
}

/** The text after the digits for each magnitude, with a leading space where the language has one. */
export type MagnitudeSuffixes = Record<
  'thousand' | 'lakh' | 'million' | 'crore' | 'billion',
  string
>;

type CurrencyDisplay = 'symbol' | 'narrowSymbol';

const MINUS_SIGN = '\u2212';
const FRACTION_PATTERN = /^(.*\p{Nd})(\P{Nd}\p{Nd}{2})(\P{Nd}*)$/u;
const LAST_DIGIT = /\p{Nd}(?=\P{Nd}*$)/u;

/** Descending. Each `size` is in whole units. */
const WESTERN_MAGNITUDES = [
  { size: 1e9, name: 'billion' },
  { size: 1e6, name: 'million' },
  { size: 1e3, name: 'thousand' },
] as const;
const INDIAN_MAGNITUDES = [
  { size: 1e7, name: 'crore' },
  { size: 1e5, name: 'lakh' },
  { size: 1e3, name: 'thousand' },
] as const;

function getCurrencyFormat(
  currency: string,
  localeTag: string,
  minimumFractionDigits: number,
  currencyDisplay: CurrencyDisplay = 'symbol',
): Intl.NumberFormat {
  const options = { currency, currencyDisplay, minimumFractionDigits, maximumFractionDigits: 2 };
  return getNumberFormat(localeTag, { style: 'currency', ...options });
}

export function formatMoney(
  amountMinor: number,
  currency: string,
  localeTag: string,
  { showPlusSign = false, omitZeroFraction = false }: MoneyFormatOptions = {},
): string {
  const isFractionOmitted =
    amountMinor % 100 === 0 && (omitZeroFraction || getDecimalCount(currency) === 0);
  const currencyFormat = getCurrencyFormat(currency, localeTag, isFractionOmitted ? 0 : 2);
  const unsignedText = currencyFormat.format(Math.abs(amountMinor) / 100);
  if (amountMinor < 0) return MINUS_SIGN + unsignedText;
  return showPlusSign && amountMinor > 0 ? `+${unsignedText}` : unsignedText;
}

/** Splits the result of `formatMoney` around its fraction, which may be absent. */
export function splitFormattedMoney(formattedText: string): MoneyParts {
  const [, whole = formattedText, fraction = '', suffix = ''] =
    FRACTION_PATTERN.exec(formattedText) ?? [];
  return { whole, fraction, suffix };
}

export function getCurrencySymbol(
  currency: string,
  localeTag: string,
  currencyDisplay: CurrencyDisplay = 'symbol',
): string {
  const formattedZero = getCurrencyFormat(currency, localeTag, 0, currencyDisplay).format(0);
  return formattedZero.replace(LAST_DIGIT, '').replace(FORMAT_CONTROLS, '').trim();
}

/**
 * A chart axis label such as `$2.5k`, `R$ 2,5 mil` or, in an Indian locale, `₹3L`. Hermes on iOS has
 * no compact notation, so the caller supplies `suffixes`.
 */
export function formatCompactMoney(
  amountMinor: number,
  currency: string,
  localeTag: string,
  suffixes: MagnitudeSuffixes,
): string {
  const units = Math.abs(amountMinor) / 100;
  const magnitudes = /-IN\b/.test(localeTag) ? INDIAN_MAGNITUDES : WESTERN_MAGNITUDES;
  const magnitude = magnitudes.find(({ size }) => units >= size);
  const unsignedText = getCurrencyFormat(currency, localeTag, 0)
    .format(units / (magnitude?.size ?? 1))
    .replace(LAST_DIGIT, `$&${magnitude ? suffixes[magnitude.name] : ''}`);
  return amountMinor < 0 ? MINUS_SIGN + unsignedText : unsignedText;
}
