import { createHmac } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';

export interface SignInContext {
  firestore: Firestore;
  /** The HMAC key. It is a getter because a secret has a value only while a request runs. */
  getCodeSecret(): string;
  getNow(): Date;
}

/** Without the key, a copy of the database reveals no code, e-mail address or IP address. */
export function computeKeyedHash(context: SignInContext, ...parts: string[]): string {
  return createHmac('sha256', context.getCodeSecret()).update(JSON.stringify(parts)).digest('hex');
}
