import { inspect } from 'node:util';
import { saveSubscription } from '../../../functions/src/billing/saveSubscription';
import { setUpBilling } from './support/billing';
import {
  APPLICATION_ID,
  FREE,
  NEXT_WEEK,
  PREMIUM_UNTIL_NEXT_MONTH,
  PREMIUM_UNTIL_NEXT_WEEK,
} from './support/constants';
import { PLAY_TOKEN } from './support/googlePlay';

const { firestore, googlePlay, createUser, readEntitlement, verifyReceipt, sendPlayNotification } =
  setUpBilling();
const NEW_TOKEN = 'new-play-token';
let uid;

beforeEach(async () => {
  uid = await createUser();
});

function recordEvent(fields) {
  const { token } = googlePlay.setSubscription(fields);
  return sendPlayNotification(googlePlay.buildNotification(token));
}

test('a notification grants and acknowledges a purchase that the phone never sent', async () => {
  await recordEvent({ uid });
  expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
  expect(googlePlay.getAcknowledgementCount()).toBe(1);
});

test('a purchase that unlocks no account is not acknowledged', async () => {
  await recordEvent({ uid: 'deleted-user' });
  expect(googlePlay.getAcknowledgementCount()).toBe(0);
});

test('a voided purchase ends premium', async () => {
  await recordEvent({ uid });
  googlePlay.setSubscription({ uid, state: 'EXPIRED' });
  await sendPlayNotification({
    packageName: APPLICATION_ID,
    voidedPurchaseNotification: { purchaseToken: PLAY_TOKEN, productType: 1, refundType: 1 },
  });
  expect(await readEntitlement(uid)).toEqual(FREE);
});

test('a repeated renewal notification does not undo an expiry', async () => {
  await recordEvent({ uid });
  await recordEvent({ uid, state: 'EXPIRED' });
  await sendPlayNotification(googlePlay.buildNotification());
  expect(await readEntitlement(uid)).toEqual(FREE);
});

test('a state fetched before a refund and saved after it is discarded', async () => {
  googlePlay.setSubscription({ uid });
  const staleSubscription = await googlePlay.createVerifier().fetchSubscription(PLAY_TOKEN);
  await recordEvent({ uid, state: 'EXPIRED' });
  await saveSubscription(firestore, staleSubscription);
  expect(await readEntitlement(uid)).toEqual(FREE);
});

test('a failed acknowledgement rejects without the token, so that Pub/Sub retries', async () => {
  googlePlay.setAcknowledgementStatus(503);
  const error = await recordEvent({ uid }).catch(reason => reason);
  expect(error.name).toBe('StoreUnavailableError');
  expect(inspect(error)).not.toContain(PLAY_TOKEN);
});

test.each([
  ['a test notification', { packageName: APPLICATION_ID, testNotification: { version: '1.0' } }],
  ['another package', { ...googlePlay.buildNotification(), packageName: 'com.example.other' }],
  ['an unknown token', googlePlay.buildNotification('unknown-token')],
])('%s is dropped without a retry', async (_name, notification) => {
  googlePlay.setSubscription({ uid });
  await sendPlayNotification(notification);
  expect(await readEntitlement(uid)).toEqual(FREE);
});

describe('linked purchase tokens', () => {
  const replacement = { token: NEW_TOKEN, linkedPurchaseToken: PLAY_TOKEN, expiresAt: NEXT_WEEK };

  function recordAcknowledgedEvent(fields) {
    return recordEvent({ ...fields, acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });
  }

  test('a replacement without an account id belongs to the previous owner', async () => {
    await recordEvent({ uid });
    await recordAcknowledgedEvent(replacement);
    expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_WEEK);
  });

  test('a replacement bought by another account ends premium for the previous owner', async () => {
    await recordEvent({ uid });
    await recordAcknowledgedEvent({ ...replacement, uid: await createUser() });
    expect(await readEntitlement(uid)).toEqual(FREE);
  });

  test('a replaced token grants nothing when it arrives after its replacement', async () => {
    await recordAcknowledgedEvent({ ...replacement, uid: await createUser() });
    const receipt = googlePlay.setSubscription({ uid });
    expect(await verifyReceipt(uid, receipt)).toEqual({ isActive: false });
    expect(await readEntitlement(uid)).toEqual(FREE);
  });

  test('an unpaid replacement leaves the previous subscription active', async () => {
    await recordEvent({ uid });
    await recordEvent({ ...replacement, uid, state: 'PENDING' });
    expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
  });

  test('a resubscription in the Play Store app belongs to the expired token owner', async () => {
    await recordEvent({ uid, state: 'EXPIRED' });
    const outOfAppPurchaseContext = { expiredPurchaseToken: PLAY_TOKEN };
    await recordAcknowledgedEvent({ token: NEW_TOKEN, outOfAppPurchaseContext });
    expect(await readEntitlement(uid)).toEqual(PREMIUM_UNTIL_NEXT_MONTH);
  });
});
