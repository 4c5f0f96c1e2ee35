import type { Firestore } from 'firebase-admin/firestore';
import { getPremiumExpiry } from './entitlement';
import type { ReceiptVerifier } from './receiptVerifier';
import { saveSubscription } from './saveSubscription';

/**
 * Stores the current state of the subscription that a store notification names. The notification's
 * type is ignored, so repeated and reordered notifications have the same result.
 */
export async function applyNotification(
  firestore: Firestore,
  verifier: ReceiptVerifier,
  body: unknown,
): Promise<void> {
  const subscription = await verifier.verifyNotification(body);
  if (!subscription) return;
  const purchase = await saveSubscription(firestore, subscription);
  // A purchase that unlocks no account stays unacknowledged, so that Google Play refunds it.
  if (purchase && getPremiumExpiry([purchase])) await subscription.acknowledge?.();
}
