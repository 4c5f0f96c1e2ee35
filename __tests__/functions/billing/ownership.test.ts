import { Status } from '@apple/app-store-server-library';
import { deletePurchases } from '../../../functions/src/billing/purchases';
import { setUpBilling } from './support/billing';
import {
  FREE,
  NEXT_MONTH,
  NEXT_WEEK,
  PREMIUM_UNTIL_NEXT_MONTH,
  PREMIUM_UNTIL_NEXT_WEEK,
  YESTERDAY,
} from './support/constants';

const billing = setUpBilling();
const { firestore, appStore, googlePlay, createUser, readEntitlement, verifyReceipt } = billing;
let buyerUid;
let otherUid;

beforeEach(async () => {
  [buyerUid, otherUid] = await Promise.all([createUser(), createUser()]);
});

async function deleteAccount(uid) {
  await firestore.doc(`users/${uid}`).delete();
  await deletePurchases(firestore, uid);
}

describe.each([
  {
    store: 'appStore',
    buy: expiresDate => appStore.setSubscription({ appAccountToken: buyerUid, expiresDate }),
    notify: receipt =>
      billing.sendAppStoreNotification(appStore.buildNotification('DID_RENEW', receipt)),
  },
  {
    store: 'googlePlay',
    buy: expiresAt => googlePlay.setSubscription({ uid: buyerUid, expiresAt }),
    notify: () => billing.sendPlayNotification(googlePlay.buildNotification()),
  },
])('$store', ({ buy, notify }) => {
  test("another account's receipt grants nothing, even before the buyer sends it", async () => {
    const result = verifyReceipt(otherUid, buy(NEXT_WEEK));
    await expect(result).rejects.toHaveProperty('details.reason', 'ownedByAnotherAccount');
    expect(await readEntitlement(otherUid)).toEqual(FREE);
  });

  test("a deleted account's purchase can be restored to a new account", async () => {
    await verifyReceipt(buyerUid, buy(NEXT_WEEK));
    await deleteAccount(buyerUid);
    expect(await verifyReceipt(otherUid, buy(NEXT_WEEK))).toEqual({ isActive: true });
    expect(await readEntitlement(otherUid)).toEqual(PREMIUM_UNTIL_NEXT_WEEK);
  });

  test('renewals follow the account that restored the purchase', async () => {
    await deleteAccount(buyerUid);
    await verifyReceipt(otherUid, buy(NEXT_WEEK));
    await notify(buy(NEXT_MONTH));
    expect(await readEntitlement(otherUid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
  });

  test('a restored purchase cannot be restored to a third account', async () => {
    await deleteAccount(buyerUid);
    await verifyReceipt(otherUid, buy(NEXT_WEEK));
    const result = verifyReceipt(await createUser(), buy(NEXT_WEEK));
    await expect(result).rejects.toHaveProperty('details.reason', 'ownedByAnotherAccount');
  });

  test('a notification writes nothing for a deleted account', async () => {
    await verifyReceipt(buyerUid, buy(NEXT_WEEK));
    await deleteAccount(buyerUid);
    await notify(buy(NEXT_MONTH));
    expect(await readEntitlement(buyerUid)).toBeUndefined();
    expect((await firestore.collection('purchases').get()).size).toBe(0);
  });
});

test('concurrent restores of one purchase unlock one account', async () => {
  const receipt = googlePlay.setSubscription({ uid: 'deleted-user' });
  const uids = [buyerUid, otherUid];
  await Promise.allSettled(uids.map(uid => verifyReceipt(uid, receipt)));
  const entitlements = await Promise.all(uids.map(readEntitlement));
  expect(entitlements.filter(({ isPremium }) => isPremium)).toHaveLength(1);
});

test("a deleted account's unexpired ID token does not recreate its document", async () => {
  await deleteAccount(buyerUid);
  const result = verifyReceipt(buyerUid, googlePlay.setSubscription({ uid: buyerUid }));
  await expect(result).rejects.toHaveProperty('code', 'unauthenticated');
  expect(await readEntitlement(buyerUid)).toBeUndefined();
});

test('an App Store resubscription from another account moves to that account', async () => {
  await verifyReceipt(buyerUid, appStore.setSubscription({ appAccountToken: buyerUid }));
  await verifyReceipt(
    otherUid,
    appStore.setSubscription({ appAccountToken: otherUid, purchaseDate: 2000 }),
  );
  expect(await readEntitlement(buyerUid)).toEqual(FREE);
  expect(await readEntitlement(otherUid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
});

test('a refund in one store leaves the purchase in the other store active', async () => {
  await verifyReceipt(buyerUid, appStore.setSubscription({}));
  await verifyReceipt(buyerUid, googlePlay.setSubscription({ expiresAt: NEXT_WEEK }));
  expect(await readEntitlement(buyerUid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);

  const refund = appStore.setSubscription({ status: Status.REVOKED, revocationDate: YESTERDAY });
  await billing.sendAppStoreNotification(appStore.buildNotification('REFUND', refund));
  expect(await readEntitlement(buyerUid)).toEqual(PREMIUM_UNTIL_NEXT_WEEK);
});

test('an account id that is not a valid uid is ignored', async () => {
  const receipt = googlePlay.setSubscription({ uid: 'not/a-uid' });
  expect(await verifyReceipt(buyerUid, receipt)).toEqual({ isActive: true });
});

test('a signed-out caller is refused', async () => {
  const result = verifyReceipt(undefined, googlePlay.setSubscription({}));
  await expect(result).rejects.toHaveProperty('code', 'unauthenticated');
});

test.each([
  ['null', null],
  ['an unknown store', { store: 'constructor', token: 'token' }],
  ['an empty token', { store: 'googlePlay', token: '' }],
  ['an oversized token', { store: 'googlePlay', token: 'x'.repeat(20_001) }],
])('a request with %s is rejected', async (_name, data) => {
  await expect(verifyReceipt(buyerUid, data)).rejects.toHaveProperty(
    'details.reason',
    'receiptRejected',
  );
});
