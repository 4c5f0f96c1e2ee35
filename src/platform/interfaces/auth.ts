export interface AuthUser {
  uid: string;
  email: string;
}

export type AuthErrorReason =
  | 'invalidEmail'
  | 'rateLimited'
  | 'deliveryFailed'
  | 'wrongCode'
  | 'expiredCode'
  | 'tooManyAttempts'
  | 'timeout'
  | 'unavailable';

export class AuthError extends Error {
  constructor(readonly reason: AuthErrorReason) {
    super(`Authentication request failed: reason=${reason}`);
    this.name = 'AuthError';
  }
}

/** Network methods reject with `AuthError`. */
export interface AuthService {
  /** Calls `listener` once the stored session is loaded, and on each change. Returns the unsubscribe function. */
  observeUser(listener: (user: AuthUser | null) => void): () => void;
  /** `language` is the app's language tag, which the e-mail is written in. */
  requestCode(email: string, language: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  /** Deletes the signed-in account on the server. It is safe to retry and does not sign out. */
  deleteAccount(): Promise<void>;
}
