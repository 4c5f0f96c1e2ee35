import { randomUUID } from 'node:crypto';
import { FirebaseAuthError, type Auth, type UserRecord } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { retryOnConflict } from '../retryOnConflict';

export interface AccountContext {
  auth: Auth;
  firestore: Firestore;
  getNow(): Date;
}

export function hasAuthErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.hasCode(code);
}

async function ensureAuthUser(auth: Auth, email: string): Promise<UserRecord> {
  try {
    // The uid is a UUID because it is also StoreKit's appAccountToken.
    return await auth.createUser({ uid: randomUUID(), email, emailVerified: true });
  } catch (error) {
    if (!hasAuthErrorCode(error, 'email-already-exists')) throw error;
    return auth.getUserByEmail(email);
  }
}

/** Returns the uid of the account of `email`, creating the parts of it that do not exist. */
export async function ensureAccount(context: AccountContext, email: string): Promise<string> {
  const { uid, emailVerified } = await ensureAuthUser(context.auth, email);
  // Someone else may have claimed the address through Auth's client API and may hold its session.
  if (!emailVerified) throw new Error(`Auth user has an unverified address: uid=${uid}`);

  const reference = context.firestore.collection('users').doc(uid);
  await retryOnConflict(async () => {
    if ((await reference.get()).exists) return;
    await reference.create({
      email,
      epoch: randomUUID(),
      revision: 0,
      isPremium: false,
      premiumExpiresAt: null,
      createdAt: context.getNow().getTime(),
    });
  });
  return uid;
}
