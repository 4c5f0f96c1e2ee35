import { inspect } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { createBillingFunctions } from '../../../../functions/src/billing/createBillingFunctions';
import { setUpAppStore } from './appStore';
import { setUpFirestore } from './firestore';
import { setUpGooglePlay } from './googlePlay';

jest.mock('firebase-functions/logger');

/** The billing functions with the real verifiers, loopback store APIs and the Firestore emulator. */
export function setUpBilling() {
  afterEach(() => jest.clearAllMocks());
  const database = setUpFirestore();
  const appStore = setUpAppStore();
  const googlePlay = setUpGooglePlay();
  const functions = createBillingFunctions({
    firestore: database.firestore,
    getVerifiers: () => ({
      appStore: appStore.createVerifier(),
      googlePlay: googlePlay.createVerifier(),
    }),
    secrets: [],
  });

  /** Resolves to the HTTP status of the response. */
  async function sendAppStoreNotification(body) {
    const setStatus = jest.fn(() => ({ send: jest.fn() }));
    const request = { method: 'POST', body, headers: {} };
    await functions.handleAppStoreNotification(request, {
      status: setStatus,
      sendStatus: setStatus,
    });
    return setStatus.mock.lastCall[0];
  }

  return {
    ...database,
    appStore,
    googlePlay,
    sendAppStoreNotification,
    sendPlayNotification: json =>
      functions.handleGooglePlayNotification.run({ data: { message: { json } } }),
    verifyReceipt: (uid, data) => functions.verifyReceipt.run({ auth: uid && { uid }, data }),
    runExpiry: () => functions.expireEntitlements.run({}),
    getLogText: () => inspect([logger.warn.mock.calls, logger.error.mock.calls], { depth: null }),
  };
}
