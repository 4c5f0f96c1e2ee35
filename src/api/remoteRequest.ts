import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { RemoteError, type RemoteErrorCode } from '../sync/RemoteStore';
import { raceWithTimeout, REQUEST_TIMEOUT_MS } from './timeout';

/** Any other code is `unavailable`. The SDK's REST build reports a network failure as `unknown`. */
const ERROR_CODES: Partial<Record<string, RemoteErrorCode>> = {
  'permission-denied': 'denied',
  'invalid-argument': 'denied',
  'failed-precondition': 'conflict',
  aborted: 'conflict',
  unauthenticated: 'unauthenticated',
};

function convertError(error: unknown): RemoteError {
  if (error instanceof RemoteError) return error;
  // The SDK's message is omitted because it can quote the values of a document.
  const sdkCode = error instanceof FirebaseError ? error.code : 'unknown';
  return new RemoteError(
    ERROR_CODES[sdkCode] ?? 'unavailable',
    `Firestore request failed: code=${sdkCode}`,
  );
}

/** Runs `sendRequest` as the user `uid`, within a timeout. Rejects only with `RemoteError`. */
export function runRemoteRequest<Result>(
  auth: Auth,
  uid: string,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  function assertSignedIn(): void {
    if (auth.currentUser?.uid !== uid) {
      throw new RemoteError('unauthenticated', `No session for uid=${uid}`);
    }
  }

  async function sendAuthenticatedRequest(): Promise<Result> {
    await auth.authStateReady();
    assertSignedIn();
    try {
      return await sendRequest();
    } catch (error) {
      // The SDK signs out when the server refuses to refresh the ID token.
      assertSignedIn();
      throw convertError(error);
    }
  }

  return raceWithTimeout(
    sendAuthenticatedRequest(),
    () => new RemoteError('unavailable', `No Firestore reply within ${REQUEST_TIMEOUT_MS} ms`),
  );
}
