import { createHash } from 'node:crypto';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import type { StoreName } from './receiptVerifier';

const PURCHASES_COLLECTION = 'purchases';

/** The document `purchases/{id}`, closed to clients: one subscription and the account it unlocks. */
export interface Purchase {
  store: StoreName;
  subscriptionId: string;
  uid: string;
  expiresAt: number | null;
  observedAt: number;
  /** A replaced subscription never grants access again. */
  isReplaced: boolean;
}

/** The id is a hash because Firestore's errors, which are logged, contain document paths. */
export function getPurchaseRef(
  firestore: Firestore,
  store: StoreName,
  subscriptionId: string,
): DocumentReference<Purchase> {
  const id = createHash('sha256').update(`${store}:${subscriptionId}`).digest('hex');
  return firestore.collection(PURCHASES_COLLECTION).doc(id) as DocumentReference<Purchase>;
}

export function queryPurchases(firestore: Firestore, uid: string): Query<Purchase> {
  return firestore.collection(PURCHASES_COLLECTION).where('uid', '==', uid) as Query<Purchase>;
}

/** Call it after deleting `users/{uid}`; until then a notification can write a new purchase. */
export async function deletePurchases(firestore: Firestore, uid: string): Promise<void> {
  const { docs } = await queryPurchases(firestore, uid).get();
  await Promise.all(docs.map(document => document.ref.delete()));
}
