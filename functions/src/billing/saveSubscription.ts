import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { idSchema } from '../../../src/modules/records/fields';
import { writeEntitlements } from './entitlement';
import { getPurchaseRef, type Purchase } from './purchases';
import type { Subscription } from './receiptVerifier';

/** Returns the first of `candidateUids` whose user document exists. */
async function findExistingUid(
  firestore: Firestore,
  transaction: Transaction,
  candidateUids: readonly (string | null | undefined)[],
): Promise<string | null> {
  for (const candidateUid of candidateUids) {
    // A buyer's uid passed through the phone, so it can be any string.
    const { data: uid } = idSchema.safeParse(candidateUid);
    if (uid && (await transaction.get(firestore.collection('users').doc(uid))).exists) return uid;
  }
  return null;
}

/**
 * Stores `subscription` and updates every affected entitlement atomically. Its owner is the first
 * account that exists among the buyer, the stored owner, the replaced subscription's owner and
 * `callerUid`. Resolves to the stored purchase, or to null when none of them exists.
 */
export function saveSubscription(
  firestore: Firestore,
  subscription: Subscription,
  callerUid?: string,
): Promise<Purchase | null> {
  const { store, subscriptionId, replacedSubscriptionId, buyerUid, observedAt } = subscription;

  return firestore.runTransaction(async transaction => {
    async function readPurchase(id: string): Promise<Purchase | undefined> {
      return (await transaction.get(getPurchaseRef(firestore, store, id))).data();
    }

    const stored = await readPurchase(subscriptionId);
    if (stored && (stored.isReplaced || stored.observedAt > observedAt)) return stored;

    const replaced = replacedSubscriptionId ? await readPurchase(replacedSubscriptionId) : null;
    const candidateUids = [buyerUid, stored?.uid, replaced?.uid, callerUid];
    const uid = await findExistingUid(firestore, transaction, candidateUids);
    if (!uid) return null;

    const { expiresAt } = subscription;
    const purchase = { store, subscriptionId, uid, expiresAt, observedAt, isReplaced: false };
    const changedPurchases = [purchase];
    if (replacedSubscriptionId) {
      changedPurchases.push({
        ...purchase,
        subscriptionId: replacedSubscriptionId,
        expiresAt: null,
        isReplaced: true,
      });
    }
    const affectedUids = [uid, stored?.uid ?? uid, replaced?.uid ?? uid];
    await writeEntitlements(firestore, transaction, affectedUids, changedPurchases);
    return purchase;
  });
}
