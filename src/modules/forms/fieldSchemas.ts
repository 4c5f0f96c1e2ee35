/**
 * Schemas that turn typed text into stored values. Each issue's message is a translation key
 * under `validation`.
 */
import { z } from 'zod';
import { parseAmount } from '../money/parseAmount';
import { parseHours, parsePercent } from '../money/parseDecimal';
import {
  BPS_PER_UNIT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAX_RATE_BPS,
  MIN_EMERGENCY_SHARE_BPS,
} from '../records/limits';

type TextSchema<Output> = z.ZodType<Output, string>;

function addIssue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export function createAmountSchema(
  currency: string,
  { allowZero = false } = {},
): TextSchema<number> {
  return z.string().transform((text, context) => {
    const parsed = parseAmount(text, currency);
    if (!parsed.ok) return addIssue(context, `amount.${parsed.reason}`);
    return parsed.amountMinor > 0 || allowZero
      ? parsed.amountMinor
      : addIssue(context, 'amount.zero');
  });
}

function createPercentSchema(
  minBps: number,
  maxBps: number,
  rangeMessage: string,
): TextSchema<number> {
  return z.string().transform((text, context) => {
    const parsed = parsePercent(text, { minBps, maxBps });
    if (parsed.ok) return parsed.rateBps;
    const isOutOfRange = parsed.reason === 'tooSmall' || parsed.reason === 'tooLarge';
    return addIssue(context, isOutOfRange ? rangeMessage : `percent.${parsed.reason}`);
  });
}

/** Blank text parses to null. */
export function allowBlank<Output>(schema: TextSchema<Output>): TextSchema<Output | null> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}

export const taxRateTextSchema = createPercentSchema(0, MAX_TAX_RATE_BPS, 'percent.taxRateRange');

export const emergencyShareTextSchema = createPercentSchema(
  MIN_EMERGENCY_SHARE_BPS,
  BPS_PER_UNIT,
  'percent.emergencyShareRange',
);

export const hoursTextSchema = z.string().transform((text, context) => {
  const parsed = parseHours(text);
  return parsed.ok ? parsed.hoursHundredths : addIssue(context, `hours.${parsed.reason}`);
});

const singleLineSchema = z.string().overwrite(text => text.replace(/\s+/g, ' ').trim());

export const nameTextSchema = singleLineSchema
  .min(1, 'name.empty')
  .max(MAX_NAME_LENGTH, 'name.tooLong');

export const noteTextSchema = singleLineSchema.max(MAX_NOTE_LENGTH, 'note.tooLong');
