import { androidpublisher } from '@googleapis/androidpublisher';
import { createGooglePlayVerifier } from '../../../../functions/src/billing/googlePlayVerifier';
import { APPLICATION_ID, NEXT_MONTH, PRODUCT_ID } from './constants';
import { setUpLoopbackServer } from './loopbackServer';

export const PLAY_TOKEN = 'play-token.AO-J1Oz';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const getPurchasePath = token => `${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`;
const ACKNOWLEDGE_PATH = `${PURCHASES_PATH}/subscriptions/${PRODUCT_ID}/tokens/${PLAY_TOKEN}:acknowledge`;

/** The real verifier over a loopback Play Developer API. Its client has no credentials. */
export function setUpGooglePlay() {
  const responses = new Map();
  let acknowledgementCount = 0;
  const server = setUpLoopbackServer(path => {
    const response = responses.get(path) ?? [400];
    if (path === ACKNOWLEDGE_PATH && response[0] === 200) acknowledgementCount++;
    return response;
  });
  beforeEach(() => {
    responses.clear();
    responses.set(ACKNOWLEDGE_PATH, [200]);
    acknowledgementCount = 0;
  });

  return {
    createVerifier: () =>
      createGooglePlayVerifier({
        packageName: APPLICATION_ID,
        apiClient: androidpublisher({
          version: 'v3',
          rootUrl: server.getUrl(),
          noProxy: [server.getUrl()],
          retry: false,
          // The default is loaded with a dynamic import, which Jest's sandbox does not support.
          fetchImplementation: fetch,
        }),
      }),

    /** Sets the subscription's state in the API and returns its receipt. */
    setSubscription({
      token = PLAY_TOKEN,
      state = 'ACTIVE',
      productId = PRODUCT_ID,
      expiresAt = NEXT_MONTH,
      uid,
      ...fields
    }) {
      const purchase = {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: uid && { obfuscatedExternalAccountId: uid },
        lineItems: [{ productId, expiryTime: new Date(expiresAt).toISOString() }],
        ...fields,
      };
      responses.set(getPurchasePath(token), [200, purchase]);
      return { store: 'googlePlay', token };
    },

    failRequests: httpStatus => responses.set(getPurchasePath(PLAY_TOKEN), [httpStatus]),
    setAcknowledgementStatus: httpStatus => responses.set(ACKNOWLEDGE_PATH, [httpStatus]),
    getAcknowledgementCount: () => acknowledgementCount,

    buildNotification: (purchaseToken = PLAY_TOKEN) => ({
      packageName: APPLICATION_ID,
      subscriptionNotification: { version: '1.0', notificationType: 2, purchaseToken },
    }),
  };
}
