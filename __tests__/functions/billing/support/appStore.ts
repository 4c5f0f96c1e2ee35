import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { createAppStoreVerifier } from '../../../../functions/src/billing/appStoreVerifier';
import { createCertificateChain, generatePemKeyPair } from './certificateChain';
import { APPLICATION_ID, NEXT_MONTH, PRODUCT_ID } from './constants';
import { setUpLoopbackServer } from './loopbackServer';

const APP_APPLE_ID = 1234567890;
const ORIGINAL_TRANSACTION_ID = '2000000000000001';

export function buildTransaction(fields) {
  return {
    originalTransactionId: ORIGINAL_TRANSACTION_ID,
    bundleId: APPLICATION_ID,
    productId: PRODUCT_ID,
    environment: 'Production',
    purchaseDate: 1000,
    expiresDate: NEXT_MONTH,
    ...fields,
  };
}

/** The real verifier, over a generated certificate chain and a loopback App Store Server API. */
export function setUpAppStore() {
  const { rootCertificate, signPayload } = createCertificateChain();
  const apiKey = generatePemKeyPair().privateKey;
  const responses = new Map();
  const server = setUpLoopbackServer(path => responses.get(path) ?? [404, { errorCode: 4040010 }]);
  beforeEach(() => responses.clear());

  function createApiClient(environment) {
    class LoopbackClient extends AppStoreServerAPIClient {
      makeFetchRequest(path, _query, method, body, headers) {
        return fetch(`${server.getUrl()}/${environment}${path}`, { method, body, headers });
      }
    }
    return new LoopbackClient(apiKey, 'key-id', 'issuer-id', APPLICATION_ID, environment);
  }

  function setResponse(environment, response) {
    responses.set(`/${environment}/inApps/v1/subscriptions/${ORIGINAL_TRANSACTION_ID}`, response);
  }

  return {
    createVerifier: () =>
      createAppStoreVerifier({
        bundleId: APPLICATION_ID,
        appAppleId: APP_APPLE_ID,
        rootCertificates: [rootCertificate],
        enableOnlineChecks: false,
        createApiClient,
      }),

    /** Sets the subscription's state in the API and returns the receipt of its last transaction. */
    setSubscription({ status = Status.ACTIVE, gracePeriodExpiresDate, ...fields }) {
      const transaction = buildTransaction(fields);
      const { environment, originalTransactionId } = transaction;
      const token = signPayload(transaction);
      const signedRenewalInfo = signPayload({ environment, gracePeriodExpiresDate });
      const item = {
        status,
        originalTransactionId,
        signedTransactionInfo: token,
        signedRenewalInfo,
      };
      setResponse(environment, [200, { data: [{ lastTransactions: [item] }] }]);
      return { store: 'appStore', token };
    },

    failRequests: httpStatus => setResponse('Production', [httpStatus]),

    buildNotification(notificationType, receipt?, fields = {}) {
      const data = {
        environment: 'Production',
        bundleId: APPLICATION_ID,
        appAppleId: APP_APPLE_ID,
        signedTransactionInfo: receipt?.token,
        ...fields,
      };
      return { signedPayload: signPayload({ notificationType, version: '2.0', data }) };
    },
  };
}
