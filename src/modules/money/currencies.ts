import { data as iso4217Records } from 'currency-codes';
import { normalizeSearchText } from '../text/normalizeSearchText';

/** Funds, units of account, metals, test codes and currencies out of circulation. */
const NON_SPENDABLE_CODE = /^(BOV|CHE|CHW|CLF|COU|CUC|MXV|USN|UYI|UYW|VED|X(?!AF|CD|CG|OF|PF)..)$/;

const SPENDABLE_RECORDS = iso4217Records.filter(({ code }) => !NON_SPENDABLE_CODE.test(code));
const DECIMAL_COUNTS = new Map(SPENDABLE_RECORDS.map(({ code, digits }) => [code, digits]));

export function isSpendableCurrency(code: string): boolean {
  return DECIMAL_COUNTS.has(code);
}

/** The number of decimals that ISO 4217 gives `currency`. Stored amounts always have two. */
export function getDecimalCount(currency: string): number {
  return DECIMAL_COUNTS.get(currency) ?? 2;
}

/** The minor units to which a calculated amount in `currency` is rounded. */
export function getRoundingIncrement(currency: string): number {
  return getDecimalCount(currency) === 0 ? 100 : 1;
}

interface SearchOptions {
  preferredCodes?: readonly string[];
  /** The name that the user sees, which is searched beside the ISO 4217 one. */
  getDisplayName?: (code: string) => string;
}

/**
 * The codes of the currencies that match `query`: by code first, then by name, then by country. An
 * empty `query` matches all. Within each rank `preferredCodes` come first, in their order.
 */
export function searchCurrencies(
  query: string,
  { preferredCodes = [], getDisplayName = code => code }: SearchOptions = {},
): string[] {
  const normalizedQuery = normalizeSearchText(query);
  const containsQuery = (texts: string[]): boolean =>
    normalizeSearchText(texts.join('|')).includes(normalizedQuery);
  const candidates = [
    ...preferredCodes.flatMap(preferredCode =>
      SPENDABLE_RECORDS.filter(({ code }) => code === preferredCode),
    ),
    ...SPENDABLE_RECORDS,
  ];
  const matches = new Set([
    ...candidates.filter(({ code }) => code.toLowerCase().startsWith(normalizedQuery)),
    ...candidates.filter(({ code, currency }) => containsQuery([getDisplayName(code), currency])),
    ...candidates.filter(({ countries }) => containsQuery(countries)),
  ]);
  return Array.from(matches, ({ code }) => code);
}
