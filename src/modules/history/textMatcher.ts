import { parseAmount } from '../money/parseAmount';
import { normalizeSearchText } from '../text/normalizeSearchText';

/** `name` must already be normalized with `normalizeSearchText`. */
type TextMatcher = (name: string, note: string, amountMinor: number) => boolean;

const LEADING_SIGN = /^\s*[-+−]/;
const TYPED_DECIMALS = /[.,]\d\d?\D*$/;

/** `12.50` matches that amount only, and `12` matches 12.00 to 12.99. The sign is ignored. */
function createAmountMatcher(text: string, currency: string): (amountMinor: number) => boolean {
  const parsed = parseAmount(text.replace(LEADING_SIGN, ''), currency);
  if (!parsed.ok) return () => false;
  const minimumMinor = parsed.amountMinor;
  const isExact = minimumMinor % 100 !== 0 || TYPED_DECIMALS.test(text);
  const maximumMinor = isExact ? minimumMinor : minimumMinor + 99;
  return amountMinor => amountMinor >= minimumMinor && amountMinor <= maximumMinor;
}

/** A record matches if `query` is its amount, or if each word is in its name, note or amount. */
export function createTextMatcher(query: string, currency: string): TextMatcher {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return () => true;
  const isQueryAmount = createAmountMatcher(query, currency);
  const words = normalizedQuery
    .split(' ')
    .map(word => ({ word, isAmount: createAmountMatcher(word, currency) }));

  return (name, note, amountMinor) => {
    if (isQueryAmount(amountMinor)) return true;
    const text = note === '' ? name : `${name} ${normalizeSearchText(note)}`;
    return words.every(({ word, isAmount }) => text.includes(word) || isAmount(amountMinor));
  };
}
