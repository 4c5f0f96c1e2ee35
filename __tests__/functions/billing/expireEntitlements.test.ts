import { setUpBilling } from './support/billing';
import {
  FREE,
  NEXT_WEEK,
  PREMIUM_UNTIL_NEXT_MONTH,
  PREMIUM_UNTIL_NEXT_WEEK,
  YESTERDAY,
} from './support/constants';

const billing = setUpBilling();
const { appStore, googlePlay, createUser, readEntitlement, verifyReceipt, runExpiry } = billing;
let uid;

beforeEach(async () => {
  uid = await createUser();
  await verifyReceipt(uid, googlePlay.setSubscription({ uid, expiresAt: NEXT_WEEK }));
});

/** Leaves the stored documents as they would be after the paid period has elapsed. */
async function backdateStoredExpiry() {
  const { docs } = await billing.firestore.collection('purchases').get();
  await Promise.all(docs.map(document => document.ref.update({ expiresAt: YESTERDAY })));
  await billing.firestore.doc(`users/${uid}`).update({ premiumExpiresAt: YESTERDAY });
}

test('an unexpired user stays premium', async () => {
  await runExpiry();
  expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_WEEK);
});

test('premium ends when the expiry notification never arrives', async () => {
  googlePlay.setSubscription({ uid, state: 'EXPIRED', expiresAt: YESTERDAY });
  await backdateStoredExpiry();
  await runExpiry();
  expect(await readEntitlement(uid)).toEqual(FREE);
});

test('premium continues when a Google Play renewal notification never arrives', async () => {
  googlePlay.setSubscription({ uid });
  await backdateStoredExpiry();
  await runExpiry();
  expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
});

test('premium continues when an App Store renewal notification never arrives', async () => {
  await verifyReceipt(uid, appStore.setSubscription({ expiresDate: NEXT_WEEK }));
  googlePlay.setSubscription({ uid, state: 'EXPIRED', expiresAt: YESTERDAY });
  appStore.setSubscription({ purchaseDate: 2000 });
  await backdateStoredExpiry();
  await runExpiry();
  expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
});

test('premium ends at its expiry when the store is unreachable', async () => {
  googlePlay.failRequests(503);
  await backdateStoredExpiry();
  await runExpiry();
  expect(await readEntitlement(uid)).toEqual(FREE);
});

test('one run expires more users than fit in a page', async () => {
  const expired = { isPremium: true, premiumExpiresAt: YESTERDAY };
  const uids = await Promise.all(Array.from({ length: 30 }, () => createUser(expired)));
  await runExpiry();
  expect(await Promise.all(uids.map(readEntitlement))).toEqual(uids.map(() => FREE));
});
