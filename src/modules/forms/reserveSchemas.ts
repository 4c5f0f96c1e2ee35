import { z } from 'zod';
import type { IsoDate } from '../dates/types';
import type { TransferDirection, TransferLimits } from '../reserves/transferLimits';
import { createAmountSchema, noteTextSchema } from './fieldSchemas';
import type { BalanceValues } from './settingsSchemas';

export interface ReleaseValues {
  amount: string;
  date: IsoDate;
  note: string;
}

export interface ReleaseDraft {
  amountMinor: number;
  date: IsoDate;
  note: string;
}

export interface TransferValues {
  direction: TransferDirection;
  amount: string;
}

const LIMIT_MESSAGES = { in: 'amount.aboveGoal', out: 'amount.aboveHeld' };

export function createReleaseSchema(currency: string): z.ZodType<ReleaseDraft, ReleaseValues> {
  return z
    .object({ amount: createAmountSchema(currency), date: z.string(), note: noteTextSchema })
    .transform(({ amount, ...values }) => ({ ...values, amountMinor: amount }));
}

/** Outputs the signed amount of the adjustment: negative when money leaves the reserve. */
export function createTransferSchema(
  currency: string,
  limits: TransferLimits,
): z.ZodType<{ amountMinor: number }, TransferValues> {
  return z
    .object({ direction: z.enum(['in', 'out']), amount: createAmountSchema(currency) })
    .superRefine(({ direction, amount }, context) => {
      if (amount > (limits[direction] ?? Infinity))
        context.addIssue({ code: 'custom', path: ['amount'], message: LIMIT_MESSAGES[direction] });
    })
    .transform(({ direction, amount }) => ({ amountMinor: direction === 'in' ? amount : -amount }));
}

/** Outputs the signed balance. Zero must be typed: a blank field would write off the whole balance. */
export function createBalanceCheckSchema(
  currency: string,
): z.ZodType<{ balanceMinor: number }, BalanceValues> {
  return z
    .object({ amount: createAmountSchema(currency, { allowZero: true }), isOverdrawn: z.boolean() })
    .transform(({ amount, isOverdrawn }) => ({ balanceMinor: isOverdrawn ? 0 - amount : amount }));
}
