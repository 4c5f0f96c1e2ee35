import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { SignInRefusal } from '../../../src/modules/auth/signInCode';

const ERROR_CODES: Record<SignInRefusal, FunctionsErrorCode> = {
  invalidEmail: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  deliveryFailed: 'unavailable',
  wrongCode: 'permission-denied',
  expiredCode: 'failed-precondition',
  tooManyAttempts: 'resource-exhausted',
};

export function createRefusalError(reason: SignInRefusal): HttpsError {
  return new HttpsError(ERROR_CODES[reason], `Sign-in refused: reason=${reason}`, { reason });
}
