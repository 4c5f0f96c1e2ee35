import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { computeKeyedHash, type SignInContext } from './context';
import { retryOnConflict } from './retryOnConflict';

const MINUTE_MS = 60_000;

/** The caller limit is high because mobile carriers put many users behind one IPv4 address. */
const RATE_LIMITS = [
  { subject: 'email', maxRequestCount: 5, windowMs: 15 * MINUTE_MS },
  { subject: 'email', maxRequestCount: 20, windowMs: 24 * 60 * MINUTE_MS },
  { subject: 'caller', maxRequestCount: 60, windowMs: 60 * MINUTE_MS },
] as const;

type RateLimit = (typeof RATE_LIMITS)[number];

interface Counter {
  requestCount: number;
  /** The end of the window, which is also the TTL field. */
  expiresAt: Timestamp;
}

function getCounterReference(
  context: SignInContext,
  limit: RateLimit,
  subjectValue: string,
): DocumentReference {
  const id = computeKeyedHash(context, limit.subject, String(limit.windowMs), subjectValue);
  return context.firestore.collection('rateLimits').doc(id);
}

function incrementCounter(counter: Counter | undefined, limit: RateLimit, now: Date): Counter {
  if (counter && counter.expiresAt.toDate() > now) {
    return { ...counter, requestCount: counter.requestCount + 1 };
  }
  return { requestCount: 1, expiresAt: Timestamp.fromMillis(now.getTime() + limit.windowMs) };
}

/** Counts one code request against every limit. Returns false, counting nothing, if one is full. */
export function consumeQuota(
  context: SignInContext,
  subjects: Record<RateLimit['subject'], string>,
): Promise<boolean> {
  return retryOnConflict(async () => {
    const batch = context.firestore.batch();
    for (const limit of RATE_LIMITS) {
      const reference = getCounterReference(context, limit, subjects[limit.subject]);
      const snapshot = await reference.get();
      const storedCounter = snapshot.data() as Counter | undefined;
      const counter = incrementCounter(storedCounter, limit, context.getNow());
      if (counter.requestCount > limit.maxRequestCount) return false;
      if (storedCounter)
        batch.update(reference, { ...counter }, { lastUpdateTime: snapshot.updateTime });
      else batch.create(reference, counter);
    }
    await batch.commit();
    return true;
  });
}

export async function deleteEmailCounters(context: SignInContext, email: string): Promise<void> {
  const emailLimits = RATE_LIMITS.filter(limit => limit.subject === 'email');
  await Promise.all(emailLimits.map(limit => getCounterReference(context, limit, email).delete()));
}
