import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  metadataShape,
  monthSchema,
  nameSchema,
  noteSchema,
  positiveAmountSchema,
  reserveAmountSchema,
  styleKeySchema,
  taxRateSchema,
} from './fields';
import {
  BPS_PER_UNIT,
  MAX_ADJUSTMENT_MINOR,
  MAX_HOURS_HUNDREDTHS,
  MIN_HOURS_HUNDREDTHS,
} from './limits';
import { settingsSchema } from './settings';

const settingSchema = z
  .object({
    ...metadataShape,
    id: settingsSchema.keyof(),
    value: z.union([z.string(), z.number(), z.boolean(), z.null()]),
  })
  .refine(({ id, value }) => settingsSchema.shape[id].safeParse(value).success, {
    path: ['value'],
    error: 'value is out of range for this setting id',
  });

/** `id` is the client request id that the form generated when it opened. */
const streamSchema = z.object({
  ...metadataShape,
  name: nameSchema,
  icon: styleKeySchema,
  hourlyRateMinor: positiveAmountSchema.nullable(),
  /** Overrides both the manual and the Smart Tax rate. */
  taxRateBps: taxRateSchema.nullable(),
  isArchived: z.boolean(),
});

const categorySchema = z.object({
  ...metadataShape,
  /** Null for a default category that was never renamed: the UI translates its id. */
  name: nameSchema.nullable(),
  icon: styleKeySchema,
  color: styleKeySchema,
});

const entrySchema = z.object({
  ...metadataShape,
  type: z.enum(['payment', 'expense']),
  amountMinor: positiveAmountSchema,
  date: dateSchema,
  note: noteSchema,
  streamId: idSchema.nullable(),
  categoryId: idSchema.nullable(),
  hoursHundredths: z.int().min(MIN_HOURS_HUNDREDTHS).max(MAX_HOURS_HUNDREDTHS).nullable(),
  /** The rates that a payment was saved with. An expense has source null and both rates 0. */
  taxRateSource: z.enum(['manual', 'smart', 'stream', 'exempt']).nullable(),
  taxRateBps: taxRateSchema,
  emergencyShareBps: z.int().min(0).max(BPS_PER_UNIT),
  taxReservedMinor: reserveAmountSchema,
  emergencyReservedMinor: reserveAmountSchema,
  /** False when a balance that the user typed already included this entry. */
  affectsBalance: z.boolean(),
  /** The bill occurrence that this expense pays. Both are set or both are null. */
  billId: idSchema.nullable(),
  billMonth: monthSchema.nullable(),
});

const billSchema = z.object({
  ...metadataShape,
  name: nameSchema,
  amountMinor: positiveAmountSchema,
  /** The first occurrence. Later occurrences of a monthly bill are derived. */
  dueDate: dateSchema,
  /**
   * The `billMonth` that pays the first occurrence. A one-off bill keeps it when `dueDate` moves, so
   * a payment made on another device in the meantime still matches.
   */
  firstMonth: monthSchema,
  /** The day of the month of later occurrences, clamped to each month's length. */
  anchorDay: z.int().min(1).max(31),
  repeat: z.enum(['none', 'monthly']),
  /** The category of the expense that paying the bill generates. */
  categoryId: idSchema.nullable(),
});

const releaseSchema = z.object({
  ...metadataShape,
  kind: z.enum(['tax', 'emergency']),
  amountMinor: positiveAmountSchema,
  date: dateSchema,
  note: noteSchema,
  /** False when a balance that the user typed already included this release. */
  affectsBalance: z.boolean(),
});

const adjustmentSchema = z.object({
  ...metadataShape,
  target: z.enum(['balance', 'tax', 'emergency']),
  /** Signed. Zero records a balance check that found no difference. */
  amountMinor: z.int().min(-MAX_ADJUSTMENT_MINOR).max(MAX_ADJUSTMENT_MINOR),
  date: dateSchema,
});

/** It has arrived while the entry whose id derives from this record's id is live. */
const expectedPaymentSchema = z.object({
  ...metadataShape,
  amountMinor: positiveAmountSchema,
  date: dateSchema,
  streamId: idSchema.nullable(),
  note: noteSchema,
});

/** The schema of each subcollection of `users/{uid}`, which is also its schema on the phone. */
export const RECORD_SCHEMAS = {
  settings: settingSchema,
  streams: streamSchema,
  categories: categorySchema,
  bills: billSchema,
  expectedPayments: expectedPaymentSchema,
  releases: releaseSchema,
  adjustments: adjustmentSchema,
  entries: entrySchema,
};
