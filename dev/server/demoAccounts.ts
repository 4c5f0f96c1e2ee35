import { ensureAccount } from '../../functions/src/auth/accounts';
import { issueCode } from '../../functions/src/auth/signInCodes';
import type { DemoCredentials, DemoProfile } from '../devApiClient';
import { grantFakeSubscription } from '../functions/fakeReceiptVerifier';
import type { AdminContext } from './adminContext';

export async function prepareDemoAccount(
  context: AdminContext,
  profile: DemoProfile,
  email: string,
): Promise<DemoCredentials> {
  const uid = await ensureAccount(context, email);
  if (profile === 'premium') await grantFakeSubscription(context.firestore, uid);
  return { email, code: await issueCode(context, email) };
}
