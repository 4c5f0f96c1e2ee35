import { data as iso4217Records } from 'currency-codes';
import { normalizeSearchText } from '../text/normalizeSearchText';

export interface Currency {
  code: string;
  /** The English ISO 4217 name. */
  name: string;
}

/** Funds, units of account, metals, test codes and currencies out of circulation. */
const NON_SPENDABLE_CODE = /^(BOV|CHE|CHW|CLF|COU|CUC|MXV|USN|UYI|UYW|VED|X(?!AF|CD|CG|OF|PF)..)$/;

const SPENDABLE_RECORDS = iso4217Records.filter(({ code }) => !NON_SPENDABLE_CODE.test(code));
const DECIMAL_COUNTS = new Map(SPENDABLE_RECORDS.map(({ code, digits }) => [code, digits]));

const CURRENCIES = SPENDABLE_RECORDS.map(({ code, currency, countries }) => ({
  currency: { code, name: currency.trim() },
  countries,
}));

export function findCurrency(code: string): Currency | undefined {
  return CURRENCIES.find(({ currency }) => currency.code === code)?.currency;
}

/** The number of decimals that ISO 4217 gives `currency`. Stored amounts always have two. */
export function getDecimalCount(currency: string): number {
  return DECIMAL_COUNTS.get(currency) ?? 2;
}

/** The minor units to which a calculated amount in `currency` is rounded. */
export function getRoundingIncrement(currency: string): number {
  return getDecimalCount(currency) === 0 ? 100 : 1;
}

/**
 * The currencies that match `query`: by code first, then by name, then by country. An empty
 * `query` matches all. Within each rank `preferredCodes` come first, in their order.
 */
export function searchCurrencies(
  query: string,
  preferredCodes: readonly string[] = [],
): Currency[] {
  const normalizedQuery = normalizeSearchText(query);
  const containsQuery = (text: string): boolean =>
    normalizeSearchText(text).includes(normalizedQuery);
  const candidates = [
    ...preferredCodes.flatMap(code => CURRENCIES.filter(({ currency }) => currency.code === code)),
    ...CURRENCIES,
  ];
  const matches = new Set([
    ...candidates.filter(({ currency }) => currency.code.toLowerCase().startsWith(normalizedQuery)),
    ...candidates.filter(({ currency }) => containsQuery(currency.name)),
    ...candidates.filter(({ countries }) => containsQuery(countries.join('|'))),
  ]);
  return Array.from(matches, ({ currency }) => currency);
}
