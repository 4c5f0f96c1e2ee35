/** Longer input is rejected before any pattern runs on it. */
export const MAX_NUMBER_TEXT_LENGTH = 100;

/** Bidirectional marks, zero-width spaces and the byte order mark. */
export const FORMAT_CONTROLS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

const DECIMAL_DIGIT = /\p{Nd}/u;
const NON_ASCII_CHARACTER = /[^ -~]/gu;
const FULL_WIDTH_FORM = /[\uff01-\uff5e\uffe0-\uffe6]/g;

/** Unicode encodes each script's digits as a contiguous run from 0 to 9, and runs can adjoin. */
function toAsciiDigit(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/**
 * Lower-cases `text` and maps its digits, separators, spaces and dashes to ASCII. NFKC is applied to
 * full-width forms only, since it would also turn `5²` into `52`.
 */
export function normalizeNumberText(text: string): string {
  return text
    .replace(FORMAT_CONTROLS, '')
    .replace(FULL_WIDTH_FORM, character => character.normalize('NFKC'))
    .replace(NON_ASCII_CHARACTER, character =>
      DECIMAL_DIGIT.test(character) ? toAsciiDigit(character) : character,
    )
    .replace(/\s+/g, ' ')
    .replace(/[‘’ʼ´`′\u066c]/g, "'")
    .replace(/[。\u066b]/g, '.')
    .replace(/[、\u060c]/g, ',')
    .replace(/[−\u2010-\u2015]/g, '-')
    .toLowerCase()
    .trim();
}

/** `fractionDigits` has at most two digits. Either argument may be empty. */
export function toHundredths(integerDigits: string, fractionDigits: string): number {
  return Number(integerDigits + fractionDigits.padEnd(2, '0'));
}
