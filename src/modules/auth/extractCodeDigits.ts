import { normalizeNumberText } from '../money/numberText';
import { CODE_LENGTH } from './signInCode';

const COMPLETE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`, 'g');

/** The digits of the code in typed or pasted `text`, which may be a whole sentence of the e-mail. */
export function extractCodeDigits(text: string): string {
  const normalizedText = normalizeNumberText(text);
  const completeCode = normalizedText.match(COMPLETE_CODE)?.at(-1);
  if (completeCode) return completeCode;
  const digits = normalizedText.replace(/\D/g, '');
  // A code pasted after earlier digits replaces them; a seventh typed digit is ignored.
  return digits.length > CODE_LENGTH + 1
    ? digits.slice(-CODE_LENGTH)
    : digits.slice(0, CODE_LENGTH);
}
