import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { retryOnConflict } from './retryOnConflict';

export interface Quota {
  /** The id of its document in `rateLimits`. */
  counterId: string;
  maxRequestCount: number;
  windowMs: number;
}

interface Counter {
  requestCount: number;
  /** The end of the window, which is also the TTL field. */
  expiresAt: Timestamp;
}

export const MINUTE_MS = 60_000;
const COLLECTION_NAME = 'rateLimits';

function incrementCounter(counter: Counter | undefined, quota: Quota, now: Date): Counter {
  if (counter && counter.expiresAt.toDate() > now) {
    return { ...counter, requestCount: counter.requestCount + 1 };
  }
  return { requestCount: 1, expiresAt: Timestamp.fromMillis(now.getTime() + quota.windowMs) };
}

/** Counts one request against all `quotas`. Returns false, counting nothing, if one is full. */
export function consumeQuota(
  firestore: Firestore,
  quotas: readonly Quota[],
  now: Date,
): Promise<boolean> {
  return retryOnConflict(async () => {
    const batch = firestore.batch();
    for (const quota of quotas) {
      const reference = firestore.collection(COLLECTION_NAME).doc(quota.counterId);
      const snapshot = await reference.get();
      const storedCounter = snapshot.data() as Counter | undefined;
      const counter = incrementCounter(storedCounter, quota, now);
      if (counter.requestCount > quota.maxRequestCount) return false;
      if (storedCounter)
        batch.update(reference, { ...counter }, { lastUpdateTime: snapshot.updateTime });
      else batch.create(reference, counter);
    }
    await batch.commit();
    return true;
  });
}

export async function deleteCounters(
  firestore: Firestore,
  quotas: readonly Quota[],
): Promise<void> {
  const counters = firestore.collection(COLLECTION_NAME);
  await Promise.all(quotas.map(({ counterId }) => counters.doc(counterId).delete()));
}
