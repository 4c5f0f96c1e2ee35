import { Timestamp } from 'firebase-admin/firestore';
import { setUpBilling } from './support/billing';
import { FREE, NEXT_WEEK, YESTERDAY } from './support/constants';

const { firestore, googlePlay, createUser, readEntitlement, verifyReceipt } = setUpBilling();

async function createUserWithRequests(requestCount, windowEnd) {
  const uid = await createUser();
  await firestore
    .doc(`rateLimits/receipts-${uid}`)
    .set({ requestCount, expiresAt: Timestamp.fromMillis(windowEnd) });
  return uid;
}

test('the 61st receipt in an hour is refused with a reason that the app retries', async () => {
  const uid = await createUserWithRequests(59, NEXT_WEEK);
  await verifyReceipt(uid, googlePlay.setSubscription({ uid, state: 'PENDING' }));

  await expect(verifyReceipt(uid, googlePlay.setSubscription({ uid }))).rejects.toMatchObject({
    code: 'resource-exhausted',
    details: { reason: 'verificationUnavailable' },
  });
  expect(await readEntitlement(uid)).toEqual(FREE);
});

test('a receipt is accepted again once the hour has passed', async () => {
  const uid = await createUserWithRequests(60, YESTERDAY);

  expect(await verifyReceipt(uid, googlePlay.setSubscription({ uid }))).toEqual({ isActive: true });
});

test("one account's full quota does not limit another", async () => {
  await createUserWithRequests(60, NEXT_WEEK);
  const uid = await createUser();

  expect(await verifyReceipt(uid, googlePlay.setSubscription({ uid }))).toEqual({ isActive: true });
});
