import { MAX_AMOUNT_MINOR } from '../records/limits';
import { getDecimalCount } from './currencies';
import { stripCurrencyMarkers } from './currencyMarkers';
import { MAX_NUMBER_TEXT_LENGTH, normalizeNumberText, toHundredths } from './numberText';

export type AmountErrorReason =
  | 'empty'
  | 'negative'
  | 'tooLarge'
  | 'invalidGrouping'
  | 'tooManyDecimals'
  | 'ambiguousSeparator'
  | 'invalidCharacters';

export type ParsedAmount =
  { ok: true; amountMinor: number } | { ok: false; reason: AmountErrorReason };

const WESTERN_GROUPING = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?([.,' ])(\d{2}\1)+\d{3}$/;
const NEGATIVE_NOTATION = /^-|-$|^\(.*\)$/;
/** `500/-`, `500,-` and `500.-` mark a whole amount. */
const WHOLE_AMOUNT_SUFFIX = /(\d) ?[/.,]-$/;
const ARABIC_DECIMAL_MARK = '\u066b';

function rejectAmount(reason: AmountErrorReason): ParsedAmount {
  return { ok: false, reason };
}

function isValidInteger(text: string): boolean {
  return /^\d*$/.test(text) || WESTERN_GROUPING.test(text) || INDIAN_GROUPING.test(text);
}

function parseParts(integerText: string, fractionText: string): ParsedAmount {
  if (!isValidInteger(integerText) || /\D/.test(fractionText)) {
    return rejectAmount('invalidGrouping');
  }
  if (fractionText.length > 2) return rejectAmount('tooManyDecimals');
  const amountMinor = toHundredths(integerText.replace(/\D/g, ''), fractionText);
  return amountMinor > MAX_AMOUNT_MINOR ? rejectAmount('tooLarge') : { ok: true, amountMinor };
}

/**
 * Reads a typed amount, in any locale's notation, as hundredths. Zero is valid. The result does not
 * depend on the device locale; docs/calculations.md gives the grammar.
 */
export function parseAmount(text: string, currency: string): ParsedAmount {
  if (text.trim().length > MAX_NUMBER_TEXT_LENGTH) return rejectAmount('tooLarge');

  const numberText = stripCurrencyMarkers(normalizeNumberText(text), currency).replace(
    WHOLE_AMOUNT_SUFFIX,
    '$1',
  );
  if (/^[.,]?$/.test(numberText)) return rejectAmount('empty');
  if (NEGATIVE_NOTATION.test(numberText)) return rejectAmount('negative');
  if (/[^\d.,' ]/.test(numberText)) return rejectAmount('invalidCharacters');

  const markIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const isLastMarkUnique =
    markIndex >= 0 && numberText.indexOf(numberText.charAt(markIndex)) === markIndex;
  if (!isLastMarkUnique) return parseParts(numberText, '');

  const isThousandsMark = WESTERN_GROUPING.test(numberText) && !text.includes(ARABIC_DECIMAL_MARK);
  if (!isThousandsMark) {
    return parseParts(numberText.slice(0, markIndex), numberText.slice(markIndex + 1));
  }
  return getDecimalCount(currency) === 3
    ? rejectAmount('ambiguousSeparator')
    : parseParts(numberText, '');
}
