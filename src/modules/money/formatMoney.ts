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

type CurrencyDisplay = 'symbol' | 'narrowSymbol';

const MINUS_SIGN = '\u2212';
const FRACTION_PATTERN = /^(.*\p{Nd})(\P{Nd}\p{Nd}{2})(\P{Nd}*)$/u;
const LAST_DIGIT = /\p{Nd}(?=\P{Nd}*$)/u;

/** Descending. Each `size` is in whole units. */
const WESTERN_MAGNITUDES = [
  { size: 1e9, symbol: 'B' },
  { size: 1e6, symbol: 'M' },
  { size: 1e3, symbol: 'k' },
];
const INDIAN_MAGNITUDES = [
  { size: 1e7, symbol: 'Cr' },
  { size: 1e5, symbol: 'L' },
  { size: 1e3, symbol: 'k' },
];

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

/** A chart axis label such as `$2.5k`, or `₹3L` in an Indian locale. */
export function formatCompactMoney(
  amountMinor: number,
  currency: string,
  localeTag: string,
): string {
  const units = Math.abs(amountMinor) / 100;
  const magnitudes = /-IN\b/.test(localeTag) ? INDIAN_MAGNITUDES : WESTERN_MAGNITUDES;
  const { size = 1, symbol = '' } = magnitudes.find(magnitude => units >= magnitude.size) ?? {};
  const unsignedText = getCurrencyFormat(currency, localeTag, 0)
    .format(units / size)
    .replace(LAST_DIGIT, `$&${symbol}`);
  return amountMinor < 0 ? MINUS_SIGN + unsignedText : unsignedText;
}
