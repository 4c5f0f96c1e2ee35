import { Status } from '@apple/app-store-server-library';
import { buildTransaction } from './support/appStore';
import { setUpBilling } from './support/billing';
import { createCertificateChain, encodeJwsSegment } from './support/certificateChain';
import {
  FREE,
  NEXT_WEEK,
  PREMIUM_UNTIL_NEXT_MONTH,
  PREMIUM_UNTIL_NEXT_WEEK,
  YESTERDAY,
} from './support/constants';

const { appStore, createUser, readEntitlement, verifyReceipt } = setUpBilling();
let uid;

beforeEach(async () => {
  uid = await createUser();
});

async function expectRefusal(receipt, reason) {
  await expect(verifyReceipt(uid, receipt)).rejects.toMatchObject({ details: { reason } });
  expect(await readEntitlement(uid)).toEqual(FREE);
}

test.each(['Production', 'Sandbox'])('a %s receipt grants premium', async environment => {
  const receipt = appStore.setSubscription({ appAccountToken: uid, environment });
  expect(await verifyReceipt(uid, receipt)).toEqual({ isActive: true });
  expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
});

test('a receipt in its grace period grants premium until the grace period ends', async () => {
  const receipt = appStore.setSubscription({
    status: Status.BILLING_GRACE_PERIOD,
    expiresDate: YESTERDAY,
    gracePeriodExpiresDate: NEXT_WEEK,
  });
  await verifyReceipt(uid, receipt);
  expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_WEEK);
});

test.each([
  ['expired', { status: Status.EXPIRED, expiresDate: YESTERDAY }],
  ['active past its expiresDate', { expiresDate: YESTERDAY }],
  ['in billing retry', { status: Status.BILLING_RETRY, expiresDate: YESTERDAY }],
  ['refunded', { status: Status.REVOKED, revocationDate: YESTERDAY }],
])('a subscription that is %s grants nothing', async (_name, fields) => {
  expect(await verifyReceipt(uid, appStore.setSubscription(fields))).toEqual({ isActive: false });
  expect(await readEntitlement(uid)).toEqual(FREE);
});

test('a receipt signed before a refund grants nothing, even without a notification', async () => {
  const receipt = appStore.setSubscription({ appAccountToken: uid });
  appStore.setSubscription({ status: Status.REVOKED, revocationDate: YESTERDAY });
  expect(await verifyReceipt(uid, receipt)).toEqual({ isActive: false });
  expect(await readEntitlement(uid)).toEqual(FREE);
});

test.each([
  { productId: 'tideover.other' },
  { bundleId: 'com.example.other' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
])('a receipt with %j is rejected', async fields => {
  await expectRefusal(appStore.setSubscription(fields), 'receiptRejected');
});

test('a receipt signed under another root certificate is rejected', async () => {
  const receipt = appStore.setSubscription({});
  const token = createCertificateChain().signPayload(buildTransaction({}));
  await expectRefusal({ ...receipt, token }, 'receiptRejected');
});

test('a receipt whose payload was edited is rejected', async () => {
  const receipt = appStore.setSubscription({});
  const [header, , signature] = receipt.token.split('.');
  const payload = encodeJwsSegment(buildTransaction({ appAccountToken: uid }));
  await expectRefusal(
    { ...receipt, token: `${header}.${payload}.${signature}` },
    'receiptRejected',
  );
});

test('a token that is not a JWS is rejected', async () => {
  await expectRefusal({ store: 'appStore', token: `fake-receipt:${uid}:1` }, 'receiptRejected');
});

test.each([401, 404, 429, 500])('HTTP %i from the API is retryable', async httpStatus => {
  const receipt = appStore.setSubscription({});
  appStore.failRequests(httpStatus);
  await expectRefusal(receipt, 'verificationUnavailable');
});

test('a purchase that the API does not list yet is retryable', async () => {
  const receipt = appStore.setSubscription({ purchaseDate: 2000 });
  appStore.setSubscription({ purchaseDate: 1000, status: Status.EXPIRED, expiresDate: YESTERDAY });
  await expectRefusal(receipt, 'verificationUnavailable');
});
