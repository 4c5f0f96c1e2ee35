import { z } from 'zod';
import {
  BPS_PER_UNIT,
  MAX_AMOUNT_MINOR,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAX_RATE_BPS,
  MIN_EMERGENCY_SHARE_BPS,
} from './limits';

export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,100}$/);
export const dateSchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const positiveAmountSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);
export const reserveAmountSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);
export const taxRateSchema = z.int().min(0).max(MAX_TAX_RATE_BPS);
export const emergencyShareSchema = z.int().min(MIN_EMERGENCY_SHARE_BPS).max(BPS_PER_UNIT);

/** An icon or colour key. The UI shows a default for a key that a later release added. */
export const styleKeySchema = z.string().regex(/^[a-z-]{1,40}$/);

/** Fields of every synced record. Timestamps are epoch milliseconds. */
export const metadataShape = {
  id: idSchema,
  createdAt: z.int().min(0),
  updatedAt: z.int().min(0),
  deletedAt: z.int().min(0).nullable(),
  /** The account revision at which the server accepted this version; 0 before the first push. */
  revision: z.int().min(0),
};
