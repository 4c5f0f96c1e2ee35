import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getPurchaseRef, type Purchase, queryPurchases } from './purchases';

/** Returns the latest expiry in the future, or null when no purchase grants access now. */
export function getPremiumExpiry(purchases: readonly Purchase[]): number | null {
  const latestExpiry = Math.max(...purchases.map(purchase => purchase.expiresAt ?? 0));
  return latestExpiry > Date.now() ? latestExpiry : null;
}

/**
 * Writes `changedPurchases` and recomputes the entitlement of each of `uids` from all of its
 * purchases. A deleted user is skipped. The transaction cannot read after this call.
 */
export async function writeEntitlements(
  firestore: Firestore,
  transaction: Transaction,
  uids: readonly string[],
  changedPurchases: readonly Purchase[] = [],
): Promise<void> {
  const changes = changedPurchases.map(purchase => ({
    purchase,
    ref: getPurchaseRef(firestore, purchase.store, purchase.subscriptionId),
  }));
  const accounts = await Promise.all(
    [...new Set(uids)].map(async uid => ({
      user: await transaction.get(firestore.collection('users').doc(uid)),
      storedPurchases: await transaction.get(queryPurchases(firestore, uid)),
    })),
  );

  for (const { ref, purchase } of changes) transaction.set(ref, purchase);
  for (const { user, storedPurchases } of accounts) {
    if (!user.exists) continue;
    const unchangedPurchases = storedPurchases.docs
      .filter(document => !changes.some(({ ref }) => ref.id === document.id))
      .map(document => document.data());
    const premiumExpiresAt = getPremiumExpiry([
      ...unchangedPurchases,
      ...changedPurchases.filter(purchase => purchase.uid === user.id),
    ]);
    transaction.update(user.ref, { isPremium: premiumExpiresAt !== null, premiumExpiresAt });
  }
}
