import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import { z } from 'zod';
import { signInRefusalSchema } from '../modules/auth/signInCode';
import { AuthError, type AuthService, type AuthUser } from '../platform/interfaces/auth';
import type { KeyValueStorage } from '../platform/interfaces/storage';
import { CallableError, type CallFunction } from './callable';
import { raceWithTimeout } from './timeout';

const UID_KEY = 'auth.uid';
const EMAIL_KEY = 'auth.email';

const verifyCodeResponseSchema = z.object({ token: z.string() });
const errorReasonSchema = z.union([signInRefusalSchema, z.literal('timeout')]);

function runAuthRequest(request: Promise<unknown>): Promise<void> {
  const result = request.then(
    () => undefined,
    error => {
      const reason = error instanceof CallableError ? error.reason : undefined;
      throw new AuthError(errorReasonSchema.safeParse(reason).data ?? 'unavailable');
    },
  );
  return raceWithTimeout(result, () => new AuthError('timeout'));
}

function readCachedUser(storage: KeyValueStorage): AuthUser | undefined {
  const uid = storage.getString(UID_KEY);
  return uid === undefined ? undefined : { uid, email: storage.getString(EMAIL_KEY) ?? '' };
}

function writeCachedUser(storage: KeyValueStorage, user: AuthUser | null): void {
  storage.remove(UID_KEY);
  storage.remove(EMAIL_KEY);
  if (user) {
    storage.set(EMAIL_KEY, user.email);
    storage.set(UID_KEY, user.uid);
  }
}

export function createAuthService(
  auth: Auth,
  callFunction: CallFunction,
  deviceStorage: KeyValueStorage,
): AuthService {
  async function signInWithCode(email: string, code: string): Promise<void> {
    const response = await callFunction('verifyCode', { email, code });
    await signInWithCustomToken(auth, verifyCodeResponseSchema.parse(response).token);
  }

  return {
    observeUser(listener) {
      // The SDK reports a stored session only after a request to the server, which takes up to a
      // minute to fail on a poor connection. The cached user lets the app open without waiting.
      let reportedUser: AuthUser | null | undefined = readCachedUser(deviceStorage);
      if (reportedUser) listener(reportedUser);

      return onAuthStateChanged(auth, user => {
        if (user && user.uid === reportedUser?.uid) return;
        reportedUser = user && { uid: user.uid, email: user.email ?? '' };
        listener(reportedUser);
        writeCachedUser(deviceStorage, reportedUser);
      });
    },
    requestCode: (email, language) =>
      runAuthRequest(callFunction('requestCode', { email, language })),
    verifyCode: (email, code) => runAuthRequest(signInWithCode(email, code)),
    signOut: () => runAuthRequest(signOut(auth)),
    deleteAccount: () => runAuthRequest(callFunction('deleteAccount')),
  };
}
