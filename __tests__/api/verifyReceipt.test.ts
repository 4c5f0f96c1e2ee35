import { createFakeReceiptToken } from '../../dev/fakeReceipt';
import { CallableError } from '../../src/api/callable';
import { createVerifyReceipt } from '../../src/api/verifyReceipt';
import { createAccount, getUserReference } from '../support/emulator/admin';
import { createSignedInDevice } from '../support/emulator/device';

async function verifyToken(uid, token) {
  const { callFunction } = await createSignedInDevice(uid);
  return createVerifyReceipt(callFunction)({ store: 'appStore', token });
}

test('a valid receipt makes the caller premium', async () => {
  const { uid } = await createAccount();
  expect(await verifyToken(uid, createFakeReceiptToken(uid))).toEqual({ isActive: true });
  expect((await getUserReference(uid).get()).get('isPremium')).toBe(true);
});

test('an invalid receipt rejects with receiptRejected', async () => {
  const { uid } = await createAccount();
  await expect(verifyToken(uid, 'forged')).rejects.toHaveProperty('reason', 'receiptRejected');
});

test("another account's receipt rejects with ownedByAnotherAccount", async () => {
  const [buyer, caller] = await Promise.all([createAccount(), createAccount()]);
  const result = verifyToken(caller.uid, createFakeReceiptToken(buyer.uid));
  await expect(result).rejects.toHaveProperty('reason', 'ownedByAnotherAccount');
});

test('a timeout rejects with verificationUnavailable', async () => {
  const callFunction = () => Promise.reject(new CallableError('verifyReceipt', 'timeout'));
  const result = createVerifyReceipt(callFunction)({ store: 'appStore', token: 'token' });
  await expect(result).rejects.toHaveProperty('reason', 'verificationUnavailable');
});
