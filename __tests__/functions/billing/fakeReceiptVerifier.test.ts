import { createFakeReceiptToken } from '../../../dev/fakeReceipt';
import {
  createFakeVerifiers,
  expireFakeSubscription,
  grantFakeSubscription,
} from '../../../dev/functions/fakeReceiptVerifier';
import { redeemReceipt } from '../../../functions/src/billing/redeemReceipt';
import { FREE } from './support/constants';
import { setUpFirestore } from './support/firestore';

const { firestore, createUser, readEntitlement } = setUpFirestore();

function redeemToken(uid, token) {
  const request = { auth: { uid }, data: { store: 'appStore', token } };
  return redeemReceipt(firestore, createFakeVerifiers(firestore), request);
}

test('grantFakeSubscription makes the user premium', async () => {
  const uid = await createUser();
  await grantFakeSubscription(firestore, uid);
  expect(await readEntitlement(uid)).toMatchObject({ isPremium: true });
});

test('an expired fake subscription cannot be restored', async () => {
  const uid = await createUser();
  const token = createFakeReceiptToken(uid);
  await redeemToken(uid, token);
  await expireFakeSubscription(firestore, uid);
  expect(await readEntitlement(uid)).toEqual(FREE);
  expect(await redeemToken(uid, token)).toEqual({ isActive: false });
});

test('a new purchase after an expiry is active', async () => {
  const uid = await createUser();
  await redeemToken(uid, createFakeReceiptToken(uid));
  await expireFakeSubscription(firestore, uid);
  expect(await redeemToken(uid, createFakeReceiptToken(uid))).toEqual({ isActive: true });
});
