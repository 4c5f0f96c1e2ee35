import { Status } from '@apple/app-store-server-library';
import { setUpBilling } from './support/billing';
import { createCertificateChain } from './support/certificateChain';
import {
  APPLICATION_ID,
  FREE,
  NEXT_WEEK,
  PREMIUM_UNTIL_NEXT_MONTH,
  PREMIUM_UNTIL_NEXT_WEEK,
  YESTERDAY,
} from './support/constants';

const { appStore, createUser, readEntitlement, sendAppStoreNotification } = setUpBilling();
const REFUNDED = { status: Status.REVOKED, revocationDate: YESTERDAY };
const LAPSED = { expiresDate: YESTERDAY, gracePeriodExpiresDate: YESTERDAY };
let uid;

beforeEach(async () => {
  uid = await createUser();
});

/** Changes the subscription in the store and returns the notification that the store would send. */
function recordEvent(notificationType, fields = {}) {
  const receipt = appStore.setSubscription({ appAccountToken: uid, ...fields });
  return appStore.buildNotification(notificationType, receipt);
}

test('SUBSCRIBED grants premium when the phone never sent the receipt', async () => {
  expect(await sendAppStoreNotification(recordEvent('SUBSCRIBED'))).toBe(200);
  expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
});

test('a Sandbox notification, which has no appAppleId, is applied', async () => {
  const environment = 'Sandbox';
  const receipt = appStore.setSubscription({ appAccountToken: uid, environment });
  await sendAppStoreNotification(
    appStore.buildNotification('SUBSCRIBED', receipt, { environment, appAppleId: undefined }),
  );
  expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
});

test.each([
  ['DID_RENEW', { purchaseDate: 2000 }, PREMIUM_UNTIL_NEXT_MONTH],
  [
    'DID_FAIL_TO_RENEW',
    { ...LAPSED, status: Status.BILLING_GRACE_PERIOD, gracePeriodExpiresDate: NEXT_WEEK },
    PREMIUM_UNTIL_NEXT_WEEK,
  ],
  ['GRACE_PERIOD_EXPIRED', { ...LAPSED, status: Status.BILLING_RETRY }, FREE],
  ['EXPIRED', { ...LAPSED, status: Status.EXPIRED }, FREE],
  ['REFUND', REFUNDED, FREE],
  ['REVOKE', REFUNDED, FREE],
])('%s updates the entitlement', async (notificationType, fields, expectedEntitlement) => {
  await sendAppStoreNotification(recordEvent('SUBSCRIBED', { expiresDate: NEXT_WEEK - 1 }));
  await sendAppStoreNotification(recordEvent(notificationType, fields));
  expect(await readEntitlement(uid)).toEqual(expectedEntitlement);
});

test('REFUND_REVERSED restores premium', async () => {
  await sendAppStoreNotification(recordEvent('REFUND', REFUNDED));
  await sendAppStoreNotification(recordEvent('REFUND_REVERSED'));
  expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
});

test('a late or repeated DID_RENEW does not undo a refund', async () => {
  const renewal = recordEvent('DID_RENEW');
  const refund = recordEvent('REFUND', REFUNDED);
  for (const notification of [refund, renewal, renewal]) {
    expect(await sendAppStoreNotification(notification)).toBe(200);
  }
  expect(await readEntitlement(uid)).toEqual(FREE);
});

test.each([
  ['EXPIRED', { ...LAPSED, status: Status.EXPIRED }],
  ['REFUND', REFUNDED],
])('%s for an earlier period does not end the current one', async (notificationType, fields) => {
  const earlierNotification = recordEvent(notificationType, fields);
  await sendAppStoreNotification(recordEvent('SUBSCRIBED', { purchaseDate: 2000 }));
  await sendAppStoreNotification(earlierNotification);
  expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
});

test('a notification signed under another root certificate grants nothing', async () => {
  const environment = 'Sandbox';
  const { token } = appStore.setSubscription({ appAccountToken: uid, environment });
  const signedPayload = createCertificateChain().signPayload({
    notificationType: 'SUBSCRIBED',
    data: { environment, bundleId: APPLICATION_ID, signedTransactionInfo: token },
  });
  expect(await sendAppStoreNotification({ signedPayload })).toBe(400);
  expect(await readEntitlement(uid)).toEqual(FREE);
});

test('a body without signedPayload gets HTTP 400', async () => {
  expect(await sendAppStoreNotification({})).toBe(400);
});

test('TEST gets HTTP 200', async () => {
  expect(await sendAppStoreNotification(appStore.buildNotification('TEST'))).toBe(200);
});

test('an API failure gets HTTP 500, so that Apple retries', async () => {
  const notification = recordEvent('SUBSCRIBED');
  appStore.failRequests(503);
  expect(await sendAppStoreNotification(notification)).toBe(500);
});
