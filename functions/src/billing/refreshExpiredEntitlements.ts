import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { writeEntitlements } from './entitlement';
import { queryPurchases } from './purchases';
import type { ReceiptVerifiers } from './receiptVerifier';
import { saveSubscription } from './saveSubscription';

const PAGE_SIZE = 25;

async function refreshEntitlement(
  firestore: Firestore,
  verifiers: ReceiptVerifiers,
  uid: string,
): Promise<void> {
  const { docs } = await queryPurchases(firestore, uid).get();
  for (const document of docs) {
    const { store, subscriptionId, expiresAt } = document.data();
    if (expiresAt === null) continue;
    const subscription = await verifiers[store]
      .fetchSubscription(subscriptionId)
      .catch((error: Error) => logger.error(error.message));
    if (subscription) await saveSubscription(firestore, subscription);
  }
  await firestore.runTransaction(transaction => writeEntitlements(firestore, transaction, [uid]));
}

/**
 * Compensates for lost notifications. Each user past `premiumExpiresAt` is renewed if the store
 * reports a renewal, and otherwise loses premium, also when the store is unreachable.
 */
export async function refreshExpiredEntitlements(
  firestore: Firestore,
  verifiers: ReceiptVerifiers,
): Promise<void> {
  // A refreshed user no longer matches, so repeating the query yields the next page.
  const expiredUsers = firestore
    .collection('users')
    .where('premiumExpiresAt', '<=', Date.now())
    .limit(PAGE_SIZE);
  for (let page = await expiredUsers.get(); !page.empty; page = await expiredUsers.get()) {
    await Promise.all(page.docs.map(user => refreshEntitlement(firestore, verifiers, user.id)));
  }
}
