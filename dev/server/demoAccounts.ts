import { ensureAccount } from '../../functions/src/auth/accounts';
import { issueCode } from '../../functions/src/auth/signInCodes';
import { toIsoDate } from '../../src/modules/dates/days';
import { createDemoRecords } from '../demo/createDemoRecords';
import type { DemoCredentials, DemoProfile } from '../devApiClient';
import { grantFakeSubscription } from '../functions/fakeReceiptVerifier';
import type { AdminContext } from './adminContext';

/** Seeds the account unless it has records, and issues a sign-in code without sending a mail. */
export async function prepareDemoAccount(
  context: AdminContext,
  profile: DemoProfile,
  email: string,
): Promise<DemoCredentials> {
  const { firestore } = context;
  const uid = await ensureAccount(context, email);
  const userReference = firestore.collection('users').doc(uid);

  if ((await userReference.get()).get('revision') === 0) {
    const revision = 1;
    const batch = firestore.batch().update(userReference, { revision });
    for (const { collection, record } of createDemoRecords(profile, toIsoDate(context.getNow()))
      .records) {
      batch.set(userReference.collection(collection).doc(record.id), { ...record, revision });
    }
    await batch.commit();
  }
  if (profile === 'premium') await grantFakeSubscription(firestore, uid);
  return { email, code: await issueCode(context, email) };
}
