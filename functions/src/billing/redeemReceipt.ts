import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { type CallableRequest, HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';
import type { BillingErrorReason } from '../../../src/platform/interfaces/billing';
import { consumeQuota } from '../quotas';
import { getPremiumExpiry } from './entitlement';
import { getReceiptQuota } from './receiptQuota';
import {
  InvalidReceiptError,
  type ReceiptVerifiers,
  StoreUnavailableError,
} from './receiptVerifier';
import { saveSubscription } from './saveSubscription';

/** A signed App Store transaction with its certificate chain has about 6,000 characters. */
const MAX_TOKEN_LENGTH = 20_000;

const receiptSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
});

function createError(code: HttpsError['code'], reason: BillingErrorReason): HttpsError {
  return new HttpsError(code, `Receipt verification failed: reason=${reason}`, { reason });
}

function throwVerifierError(error: unknown): never {
  if (error instanceof InvalidReceiptError) {
    logger.warn(error.message);
    throw createError('invalid-argument', 'receiptRejected');
  }
  if (error instanceof StoreUnavailableError) {
    logger.error(error.message);
    throw createError('unavailable', 'verificationUnavailable');
  }
  throw error;
}

/** Handles the `verifyReceipt` callable, for both a new purchase and a restore. */
export async function redeemReceipt(
  firestore: Firestore,
  verifiers: ReceiptVerifiers,
  { auth, data }: CallableRequest<unknown>,
): Promise<{ isActive: boolean }> {
  if (!auth) throw createError('unauthenticated', 'verificationUnavailable');
  const { data: receipt } = receiptSchema.safeParse(data);
  if (!receipt) throw createError('invalid-argument', 'receiptRejected');
  // The app keeps a purchase that fails with this reason, and sends it again later.
  const isAllowed = await consumeQuota(firestore, [getReceiptQuota(auth.uid)], new Date());
  if (!isAllowed) throw createError('resource-exhausted', 'verificationUnavailable');

  const subscription = await verifiers[receipt.store]
    .verifyReceipt(receipt.token)
    .catch(throwVerifierError);
  const purchase = await saveSubscription(firestore, subscription, auth.uid);
  // The caller's account was deleted, and its ID token has not expired yet.
  if (!purchase) throw createError('unauthenticated', 'verificationUnavailable');
  if (!getPremiumExpiry([purchase])) return { isActive: false };

  // Access is already granted. The store's notification retries a failed acknowledgement.
  await subscription.acknowledge?.().catch((error: Error) => logger.error(error.message));
  if (purchase.uid !== auth.uid) throw createError('permission-denied', 'ownedByAnotherAccount');
  return { isActive: true };
}
