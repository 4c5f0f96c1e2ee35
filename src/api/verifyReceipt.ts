import { z } from 'zod';
import { BillingError, type VerifyReceipt } from '../platform/interfaces/billing';
import type { CallFunction } from './callable';

const responseSchema = z.object({ isActive: z.boolean() });
const refusalSchema = z.object({ reason: z.enum(['receiptRejected', 'ownedByAnotherAccount']) });

/** Every failure except an explicit refusal is retryable, so that a paid purchase is never dropped. */
export function createVerifyReceipt(callFunction: CallFunction): VerifyReceipt {
  return async receipt => {
    try {
      return responseSchema.parse(await callFunction('verifyReceipt', receipt));
    } catch (error) {
      const { data: refusal } = refusalSchema.safeParse(error);
      throw new BillingError(refusal?.reason ?? 'verificationUnavailable');
    }
  };
}
