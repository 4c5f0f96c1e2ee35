import { randomInt, timingSafeEqual } from 'node:crypto';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../../src/modules/auth/signInCode';
import { computeKeyedHash, type SignInContext } from './context';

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

/** The transaction makes concurrent guesses share one attempt counter and accepts a code once. */
export function redeemCode(
  context: SignInContext,
  email: string,
  code: string,
): Promise<Redemption> {
  const reference = getCodeReference(context, email);
  const guessHash = Buffer.from(computeKeyedHash(context, email, code));

  return context.firestore.runTransaction(async transaction => {
    const record = (await transaction.get(reference)).data() as CodeRecord | undefined;
    if (!record || record.expiresAt.toDate() <= context.getNow()) return 'expiredCode';
    if (record.attemptCount >= MAX_ATTEMPT_COUNT) return 'tooManyAttempts';
    if (timingSafeEqual(guessHash, Buffer.from(record.codeHash))) {
      transaction.delete(reference);
      return 'accepted';
    }
    const attemptCount = record.attemptCount + 1;
    transaction.update(reference, { attemptCount });
    return attemptCount < MAX_ATTEMPT_COUNT ? 'wrongCode' : 'tooManyAttempts';
  });
}

export async function deleteCode(context: SignInContext, email: string): Promise<void> {
  await getCodeReference(context, email).delete();
}
