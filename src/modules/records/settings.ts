import { z } from 'zod';
import { dateSchema, emergencyShareSchema, positiveAmountSchema, taxRateSchema } from './fields';
import { MAX_AMOUNT_MINOR } from './limits';

/** Each key is stored as its own record in `settings`, so that devices merge them separately. */
export const settingsSchema = z.object({
  currency: z.string().regex(/^[A-Z]{3}$/),
  openingBalanceMinor: z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR),
  /** The date of the opening balance; null until onboarding is complete. */
  onboardingDate: dateSchema.nullable(),
  taxRateBps: taxRateSchema,
  smartTax: z.boolean(),
  /** 1 to 12; null selects the currency's default. */
  taxYearStartMonth: z.int().min(1).max(12).nullable(),
  emergencyGoalMinor: positiveAmountSchema.nullable(),
  emergencyShareBps: emergencyShareSchema,
  billReminders: z.boolean(),
  eveningRecap: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingKey = keyof Settings;

export const DEFAULT_SETTINGS: Settings = {
  currency: 'USD',
  openingBalanceMinor: 0,
  onboardingDate: null,
  taxRateBps: 0,
  smartTax: false,
  taxYearStartMonth: null,
  emergencyGoalMinor: null,
  emergencyShareBps: 1_000,
  billReminders: false,
  eveningRecap: false,
};
