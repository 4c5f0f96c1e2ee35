import { grantFakeSubscription } from '../../../dev/functions/fakeReceiptVerifier';
import { RECORD_SCHEMAS } from '../../../src/modules/records/schemas';
import { admin, createAccount, getUserReference } from '../../support/emulator/admin';
import { buildRecord } from '../../support/emulator/sampleRecords';
import { getOutcome, setUpAuthFunctions } from './authFunctions';

const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS);
const DELETED = { hasAuthUser: false, hasDocument: false, collectionCount: 0, purchaseCount: 0 };

/** Returns the `auth` of a request from a premium account with a record in every collection. */
async function createFullAccount() {
  const { uid, email } = await createAccount();
  await grantFakeSubscription(admin.firestore, uid);
  for (const name of COLLECTION_NAMES) {
    await getUserReference(uid).collection(name).add(buildRecord(name));
  }
  return { uid, token: { email, email_verified: true } };
}

async function inspectAccount({ uid }) {
  const purchases = await admin.firestore.collection('purchases').where('uid', '==', uid).get();
  return {
    hasAuthUser: (await admin.auth.getUsers([{ uid }])).users.length > 0,
    hasDocument: (await getUserReference(uid).get()).exists,
    collectionCount: (await getUserReference(uid).listCollections()).length,
    purchaseCount: purchases.size,
  };
}

test('it removes every document and the Auth user', async () => {
  const caller = await createFullAccount();
  await setUpAuthFunctions().deleteAccount(caller);
  expect(await inspectAccount(caller)).toEqual(DELETED);
});

test('it leaves other accounts whole', async () => {
  const otherCaller = await createFullAccount();
  await setUpAuthFunctions().deleteAccount(await createFullAccount());
  expect(await inspectAccount(otherCaller)).toEqual({
    hasAuthUser: true,
    hasDocument: true,
    collectionCount: COLLECTION_NAMES.length,
    purchaseCount: 1,
  });
});

test('it removes the pending sign-in code', async () => {
  const server = setUpAuthFunctions();
  const caller = await createFullAccount();
  const code = await server.receiveCode(caller.token.email);
  await server.deleteAccount(caller);
  expect(await getOutcome(server.verifyCode(caller.token.email, code))).toBe('expiredCode');
});

test('it removes the request counters of the address', async () => {
  const server = setUpAuthFunctions();
  const caller = await createFullAccount();
  while (server.mails.length < 5) await server.receiveCode(caller.token.email);
  await server.deleteAccount(caller);
  expect(await getOutcome(server.requestCode(caller.token))).toBe('accepted');
});

test('a retry finishes a deletion that failed part-way', async () => {
  const server = setUpAuthFunctions();
  const caller = await createFullAccount();
  jest.spyOn(admin.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('unavailable'));
  await expect(server.deleteAccount(caller)).rejects.toThrow('unavailable');
  await server.deleteAccount(caller);
  expect(await inspectAccount(caller)).toEqual(DELETED);
});

test('a retry after a lost reply succeeds', async () => {
  const server = setUpAuthFunctions();
  const caller = await createFullAccount();
  await server.deleteAccount(caller);
  await expect(server.deleteAccount(caller)).resolves.toBeUndefined();
});

test('a signed-out caller is refused', async () => {
  await expect(setUpAuthFunctions().deleteAccount(undefined)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test("it removes the account's receipt counter", async () => {
  const caller = await createFullAccount();
  const counter = admin.firestore.doc(`rateLimits/receipts-${caller.uid}`);
  await counter.set({ requestCount: 1 });
  await setUpAuthFunctions().deleteAccount(caller);
  expect((await counter.get()).exists).toBe(false);
});
