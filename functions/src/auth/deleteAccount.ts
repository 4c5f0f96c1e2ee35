import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { deletePurchases } from '../billing/purchases';
import { getReceiptQuota } from '../billing/receiptQuota';
import { deleteCounters } from '../quotas';
import { hasAuthErrorCode, type AccountContext } from './accounts';
import type { SignInContext } from './context';
import { listCodeQuotas } from './rateLimits';
import { deleteCode } from './signInCodes';

/** Every step is idempotent, and the Auth user goes last so that the caller can retry. */
export async function handleDeleteAccount(
  context: AccountContext & SignInContext,
  request: CallableRequest<unknown>,
): Promise<void> {
  if (!request.auth) throw new HttpsError('unauthenticated', 'deleteAccount requires an ID token');
  const { uid, token } = request.auth;

  // The rules refuse record writes without the user document, so deleting it first stops another
  // device from adding records behind the recursive delete.
  const userReference = context.firestore.collection('users').doc(uid);
  await userReference.delete();
  await context.firestore.recursiveDelete(userReference);
  await deletePurchases(context.firestore, uid);
  await deleteCounters(context.firestore, [getReceiptQuota(uid)]);

  if (token.email && token.email_verified) {
    await deleteCode(context, token.email);
    await deleteCounters(context.firestore, listCodeQuotas(context, 'email', token.email));
  }

  try {
    await context.auth.deleteUser(uid);
  } catch (error) {
    if (!hasAuthErrorCode(error, 'user-not-found')) throw error;
  }
}
