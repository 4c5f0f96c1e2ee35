import { BPS_PER_UNIT, MAX_HOURS_HUNDREDTHS, MIN_HOURS_HUNDREDTHS } from '../records/limits';
import { MAX_NUMBER_TEXT_LENGTH, normalizeNumberText, toHundredths } from './numberText';

export type DecimalErrorReason =
  'empty' | 'tooSmall' | 'tooLarge' | 'tooManyDecimals' | 'invalidCharacters';

type ParsedDecimal<Value> = ({ ok: true } & Value) | { ok: false; reason: DecimalErrorReason };

interface Range {
  min: number;
  max: number;
}

const HOURS_UNIT = /h(rs?)?$/;
const PERCENT_UNIT = /^[%\u066a]|[%\u066a]$/;

/** Accepts either decimal mark and no thousands mark. `range` is in hundredths. */
function parseHundredths(
  text: string,
  unit: RegExp,
  range: Range,
): ParsedDecimal<{ hundredths: number }> {
  if (text.trim().length > MAX_NUMBER_TEXT_LENGTH) return { ok: false, reason: 'tooLarge' };

  const numberText = normalizeNumberText(text).replace(unit, '').trim();
  const match = /^(-?)(\d*)[.,]?(\d*)$/.exec(numberText);
  if (!match) return { ok: false, reason: 'invalidCharacters' };

  const [, minusSign, integerDigits = '', fractionDigits = ''] = match;
  if (!integerDigits && !fractionDigits) return { ok: false, reason: 'empty' };
  if (fractionDigits.length > 2) return { ok: false, reason: 'tooManyDecimals' };

  const hundredths = toHundredths(integerDigits, fractionDigits);
  if (minusSign || hundredths < range.min) return { ok: false, reason: 'tooSmall' };
  return hundredths > range.max ? { ok: false, reason: 'tooLarge' } : { ok: true, hundredths };
}

/** Accepts 0.25 to 24 hours. */
export function parseHours(text: string): ParsedDecimal<{ hoursHundredths: number }> {
  const range = { min: MIN_HOURS_HUNDREDTHS, max: MAX_HOURS_HUNDREDTHS };
  const parsed = parseHundredths(text, HOURS_UNIT, range);
  return parsed.ok ? { ok: true, hoursHundredths: parsed.hundredths } : parsed;
}

/** Accepts `minBps` to `maxBps`, which default to 0% and 100%. */
export function parsePercent(
  text: string,
  { minBps = 0, maxBps = BPS_PER_UNIT }: { minBps?: number; maxBps?: number } = {},
): ParsedDecimal<{ rateBps: number }> {
  const parsed = parseHundredths(text, PERCENT_UNIT, { min: minBps, max: maxBps });
  return parsed.ok ? { ok: true, rateBps: parsed.hundredths } : parsed;
}
