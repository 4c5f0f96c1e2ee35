import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createAppStoreVerifier } from './appStoreVerifier';
import { createGooglePlayVerifier } from './googlePlayVerifier';
import type { ReceiptVerifiers } from './receiptVerifier';

/** The iOS bundle id and the Android package name. */
const APPLICATION_ID = 'com.tideover.app';
const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GOOGLE_PLAY_TIMEOUT_MS = 10_000;

const appAppleId = defineInt('APP_STORE_APP_ID');
const issuerId = defineString('APP_STORE_ISSUER_ID');
const keyId = defineString('APP_STORE_KEY_ID');
const privateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const rootCertificates = defineString('APP_STORE_ROOT_CERTIFICATES', {
  description: "Apple's root certificates: base64-encoded DER, separated by commas",
});

export const STORE_SECRETS = [privateKey];

let verifiers: ReceiptVerifiers | undefined;

/** The instances are reused, because they cache OCSP results and access tokens. */
export function getStoreVerifiers(): ReceiptVerifiers {
  verifiers ??= {
    appStore: createAppStoreVerifier({
      bundleId: APPLICATION_ID,
      appAppleId: appAppleId.value(),
      rootCertificates: rootCertificates
        .value()
        .split(',')
        .map(certificate => Buffer.from(certificate, 'base64')),
      enableOnlineChecks: true,
      createApiClient: environment =>
        new AppStoreServerAPIClient(
          privateKey.value(),
          keyId.value(),
          issuerId.value(),
          APPLICATION_ID,
          environment,
        ),
    }),
    googlePlay: createGooglePlayVerifier({
      packageName: APPLICATION_ID,
      apiClient: androidpublisher({
        version: 'v3',
        auth: new auth.GoogleAuth({ scopes: [GOOGLE_PLAY_SCOPE] }),
        timeout: GOOGLE_PLAY_TIMEOUT_MS,
      }),
    }),
  };
  return verifiers;
}
