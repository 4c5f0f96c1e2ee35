import { randomUUID } from 'node:crypto';
import { createAdminContext } from '../../../dev/server/adminContext';
import { ensureAccount } from '../../../functions/src/auth/accounts';

export const admin = createAdminContext();

afterAll(() => admin.firestore.terminate());

/** Tests share one database, so each uses an address of its own. */
export function createEmail() {
  return `${randomUUID()}@tideover.test`;
}

export async function createAccount() {
  const email = createEmail();
  return { email, uid: await ensureAccount(admin, email) };
}

export function getUserReference(uid) {
  return admin.firestore.collection('users').doc(uid);
}
