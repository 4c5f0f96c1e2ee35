import { formatAmountInput, formatHundredths, formatPercent } from '../modules/money/formatDecimal';
import {
  formatCompactMoney,
  formatMoney,
  getCurrencySymbol,
  type MagnitudeSuffixes,
  type MoneyFormatOptions,
} from '../modules/money/formatMoney';

/** The number formats of one currency and locale. */
export interface NumberFormatter {
  currency: string;
  currencySymbol: string;
  formatMoney(amountMinor: number, options?: MoneyFormatOptions): string;
  formatCompactMoney(amountMinor: number, suffixes: MagnitudeSuffixes): string;
  formatPercent(rateBps: number): string;
  /** Field text for a stored amount. */
  formatAmountInput(amountMinor: number): string;
  /** Hours, or field text for a rate in basis points. */
  formatHundredths(hundredths: number): string;
}

export function createNumberFormatter(currency: string, localeTag: string): NumberFormatter {
  return {
    currency,
    currencySymbol: getCurrencySymbol(currency, localeTag),
    formatMoney: (amountMinor, options) => formatMoney(amountMinor, currency, localeTag, options),
    formatCompactMoney: (amountMinor, suffixes) =>
      formatCompactMoney(amountMinor, currency, localeTag, suffixes),
    formatPercent: rateBps => formatPercent(rateBps, localeTag),
    formatAmountInput: amountMinor => formatAmountInput(amountMinor, localeTag),
    formatHundredths: hundredths => formatHundredths(hundredths, localeTag),
  };
}
