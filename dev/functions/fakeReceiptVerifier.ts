import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { applyNotification } from '../../functions/src/billing/applyNotification';
import { queryPurchases } from '../../functions/src/billing/purchases';
import {
  InvalidReceiptError,
  type ReceiptVerifier,
  type ReceiptVerifiers,
  type StoreName,
  type Subscription,
} from '../../functions/src/billing/receiptVerifier';
import { createFakeReceiptToken, parseFakeReceiptUid } from '../fakeReceipt';

const FAKE_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** The fake store's only state. It is in Firestore because several processes read it. */
function getExpiryMarkerRef(firestore: Firestore, token: string): DocumentReference {
  return firestore.collection('expiredFakeSubscriptions').doc(token);
}

/** A fake subscription renews on every verification. Its notification's body is its token. */
function createFakeVerifier(firestore: Firestore, store: StoreName): ReceiptVerifier {
  async function fetchSubscription(token: string): Promise<Subscription> {
    const buyerUid = parseFakeReceiptUid(token);
    if (!buyerUid) throw new InvalidReceiptError('token is not a fake receipt');
    const observedAt = Date.now();
    const { exists: isExpired } = await getExpiryMarkerRef(firestore, token).get();
    return {
      store,
      subscriptionId: token,
      replacedSubscriptionId: null,
      buyerUid,
      expiresAt: isExpired ? null : observedAt + FAKE_PERIOD_MS,
      observedAt,
      acknowledge: null,
    };
  }

  return {
    verifyReceipt: fetchSubscription,
    verifyNotification: body => fetchSubscription(String(body)),
    fetchSubscription,
  };
}

export function createFakeVerifiers(firestore: Firestore): ReceiptVerifiers {
  return {
    appStore: createFakeVerifier(firestore, 'appStore'),
    googlePlay: createFakeVerifier(firestore, 'googlePlay'),
  };
}

/** Makes the existing user `uid` premium, through the code that handles a store's notification. */
export async function grantFakeSubscription(firestore: Firestore, uid: string): Promise<void> {
  const verifier = createFakeVerifier(firestore, 'appStore');
  await applyNotification(firestore, verifier, createFakeReceiptToken(uid));
}

/** Expires every subscription of `uid`, through the code that handles a store's notification. */
export async function expireFakeSubscription(firestore: Firestore, uid: string): Promise<void> {
  const { docs } = await queryPurchases(firestore, uid).get();
  for (const document of docs) {
    const { store, subscriptionId } = document.data();
    await getExpiryMarkerRef(firestore, subscriptionId).set({});
    await applyNotification(firestore, createFakeVerifier(firestore, store), subscriptionId);
  }
}
