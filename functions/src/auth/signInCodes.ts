import { randomInt, timingSafeEqual } from 'node:crypto';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../../src/modules/auth/signInCode';
import { computeKeyedHash, type SignInContext } from './context';
import { retryOnConflict } from '../retryOnConflict';

const MAX_ATTEMPT_COUNT = 5;

interface CodeRecord {
  codeHash: string;
  attemptCount: number;
  /** The TTL field. TTL deletion can lag by a day, so `redeemCode` also checks it. */
  expiresAt: Timestamp;
}

type Redemption = 'accepted' | 'wrongCode' | 'expiredCode' | 'tooManyAttempts';

function getCodeReference(context: SignInContext, email: string): DocumentReference {
  return context.firestore.collection('signInCodes').doc(computeKeyedHash(context, email));
}

/** Stores the hash of a new code, replacing any earlier code for `email`, and returns the code. */
export async function issueCode(context: SignInContext, email: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const record: CodeRecord = {
    codeHash: computeKeyedHash(context, email, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(context.getNow().getTime() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await getCodeReference(context, email).set(record);
  return code;
}

/** The precondition makes concurrent guesses share one attempt counter and accepts a code once. */
export function redeemCode(
  context: SignInContext,
  email: string,
  code: string,
): Promise<Redemption> {
  const reference = getCodeReference(context, email);
  const guessHash = Buffer.from(computeKeyedHash(context, email, code));

  return retryOnConflict(async () => {
    const snapshot = await reference.get();
    const precondition = { lastUpdateTime: snapshot.updateTime };
    const record = snapshot.data() as CodeRecord | undefined;
    if (!record || record.expiresAt.toDate() <= context.getNow()) return 'expiredCode';
    if (record.attemptCount >= MAX_ATTEMPT_COUNT) return 'tooManyAttempts';
    if (timingSafeEqual(guessHash, Buffer.from(record.codeHash))) {
      await reference.delete(precondition);
      return 'accepted';
    }
    const attemptCount = record.attemptCount + 1;
    await reference.update({ attemptCount }, precondition);
    return attemptCount < MAX_ATTEMPT_COUNT ? 'wrongCode' : 'tooManyAttempts';
  });
}

export async function deleteCode(context: SignInContext, email: string): Promise<void> {
  await getCodeReference(context, email).delete();
}
