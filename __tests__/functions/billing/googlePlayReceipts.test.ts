import { setUpBilling } from './support/billing';
import { FREE, PREMIUM_UNTIL_NEXT_MONTH, YESTERDAY } from './support/constants';
import { PLAY_TOKEN } from './support/googlePlay';

const { googlePlay, createUser, readEntitlement, verifyReceipt, getLogText } = setUpBilling();
let uid;

beforeEach(async () => {
  uid = await createUser();
});

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('state %s grants premium', async state => {
  const receipt = googlePlay.setSubscription({ uid, state });
  expect(await verifyReceipt(uid, receipt)).toEqual({ isActive: true });
  expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
});

test.each([
  { state: 'PENDING' },
  { state: 'PENDING_PURCHASE_CANCELED' },
  { state: 'PAUSED' },
  { state: 'ON_HOLD' },
  { state: 'EXPIRED' },
  { state: 'UNSPECIFIED' },
  { state: 'CANCELED', expiresAt: YESTERDAY },
])('state $state without paid time is neither granted nor acknowledged', async fields => {
  const receipt = googlePlay.setSubscription({ uid, ...fields });
  expect(await verifyReceipt(uid, receipt)).toEqual({ isActive: false });
  expect(await readEntitlement(uid)).toEqual(FREE);
  expect(googlePlay.getAcknowledgementCount()).toBe(0);
});

test.each([
  ['PENDING', 1],
  ['ACKNOWLEDGED', 0],
])('acknowledgement state %s causes %i acknowledgements', async (state, expectedCount) => {
  const acknowledgementState = `ACKNOWLEDGEMENT_STATE_${state}`;
  await verifyReceipt(uid, googlePlay.setSubscription({ uid, acknowledgementState }));
  expect(googlePlay.getAcknowledgementCount()).toBe(expectedCount);
});

test('a failed acknowledgement does not fail the purchase', async () => {
  googlePlay.setAcknowledgementStatus(503);
  expect(await verifyReceipt(uid, googlePlay.setSubscription({ uid }))).toEqual({ isActive: true });
});

test('a purchase of another product is rejected', async () => {
  const receipt = googlePlay.setSubscription({ uid, productId: 'tideover.other' });
  await expect(verifyReceipt(uid, receipt)).rejects.toHaveProperty(
    'details.reason',
    'receiptRejected',
  );
  expect(await readEntitlement(uid)).toEqual(FREE);
});

test.each([
  [400, 'receiptRejected'],
  [404, 'receiptRejected'],
  [401, 'verificationUnavailable'],
  [429, 'verificationUnavailable'],
  [503, 'verificationUnavailable'],
])('HTTP %i from the API fails with %s', async (httpStatus, reason) => {
  const receipt = googlePlay.setSubscription({ uid });
  googlePlay.failRequests(httpStatus);
  await expect(verifyReceipt(uid, receipt)).rejects.toHaveProperty('details.reason', reason);
  expect(await readEntitlement(uid)).toEqual(FREE);
});

test('a token that Google no longer keeps is inactive', async () => {
  const receipt = googlePlay.setSubscription({ uid });
  googlePlay.failRequests(410);
  expect(await verifyReceipt(uid, receipt)).toEqual({ isActive: false });
});

test('API failures are logged without the purchase token', async () => {
  const receipt = googlePlay.setSubscription({ uid });
  googlePlay.setAcknowledgementStatus(409);
  await verifyReceipt(uid, receipt);
  googlePlay.failRequests(503);
  await expect(verifyReceipt(uid, receipt)).rejects.toThrow();

  expect(getLogText()).toMatch(/httpStatus=409.*httpStatus=503/s);
  expect(getLogText()).not.toContain(PLAY_TOKEN);
});
