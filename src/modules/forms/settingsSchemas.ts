import { z } from 'zod';
import { allowBlank, createAmountSchema, emergencyShareTextSchema } from './fieldSchemas';

export interface BalanceValues {
  amount: string;
  isOverdrawn: boolean;
}

export interface EmergencyValues {
  goal: string;
  share: string;
}

export interface EmergencySettings {
  emergencyGoalMinor: number | null;
  emergencyShareBps: number;
}

/** Outputs the signed balance. A blank amount is zero, as its placeholder shows. */
export function createBalanceSchema(
  currency: string,
): z.ZodType<{ balanceMinor: number }, BalanceValues> {
  return z
    .object({
      amount: allowBlank(createAmountSchema(currency, { allowZero: true })),
      isOverdrawn: z.boolean(),
    })
    .transform(({ amount, isOverdrawn }) => ({
      balanceMinor: amount && isOverdrawn ? -amount : (amount ?? 0),
    }));
}

/** A blank or zero goal means no goal. */
export function createEmergencySchema(
  currency: string,
): z.ZodType<EmergencySettings, EmergencyValues> {
  return z
    .object({
      goal: allowBlank(createAmountSchema(currency, { allowZero: true })),
      share: emergencyShareTextSchema,
    })
    .transform(({ goal, share }) => ({
      emergencyGoalMinor: goal || null,
      emergencyShareBps: share,
    }));
}
