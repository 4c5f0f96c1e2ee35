import {
  APIException,
  type AppStoreServerAPIClient,
  Environment,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  Status,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { PREMIUM_PRODUCT_ID } from '../../../src/modules/entitlements/product';
import { createSignedDataDecoder, type SignatureOptions } from './appStoreSignatures';
import {
  InvalidReceiptError,
  type ReceiptVerifier,
  StoreUnavailableError,
  type Subscription,
} from './receiptVerifier';

const notificationBodySchema = z.object({ signedPayload: z.string() });

interface AppStoreOptions extends SignatureOptions {
  createApiClient(environment: Environment): AppStoreServerAPIClient;
}

/**
 * A signed transaction stays valid after its refund, so it only identifies the subscription. The
 * state always comes from the App Store Server API.
 */
export function createAppStoreVerifier(options: AppStoreOptions): ReceiptVerifier {
  const decodeSignedData = createSignedDataDecoder(options);

  function decodeTransaction(jws: string): Promise<JWSTransactionDecodedPayload> {
    return decodeSignedData(verifier => verifier.verifyAndDecodeTransaction(jws));
  }

  async function fetchStatus(subscriptionId: string): Promise<LastTransactionsItem | undefined> {
    const [environment, originalTransactionId = ''] = subscriptionId.split(':');
    const client = options.createApiClient(
      environment === Environment.SANDBOX ? Environment.SANDBOX : Environment.PRODUCTION,
    );
    try {
      const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
      return groups
        .flatMap(group => group.lastTransactions ?? [])
        .find(item => item.originalTransactionId === originalTransactionId);
    } catch (error) {
      const httpStatus = error instanceof APIException ? error.httpStatusCode : 'none';
      throw new StoreUnavailableError(`App Store status request failed: httpStatus=${httpStatus}`);
    }
  }

  async function getAccessExpiry(
    { status, signedRenewalInfo = '' }: LastTransactionsItem,
    transaction: JWSTransactionDecodedPayload,
  ): Promise<number | null> {
    if (transaction.productId !== PREMIUM_PRODUCT_ID || transaction.revocationDate) return null;
    if (status === Status.ACTIVE) return transaction.expiresDate ?? null;
    if (status !== Status.BILLING_GRACE_PERIOD) return null;
    const renewalInfo = await decodeSignedData(verifier =>
      verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo),
    );
    return renewalInfo.gracePeriodExpiresDate ?? null;
  }

  /** Fails as retryable while the API does not yet list the purchase made at `minPurchaseDate`. */
  async function fetchSubscription(
    subscriptionId: string,
    minPurchaseDate = 0,
  ): Promise<Subscription> {
    const observedAt = Date.now();
    const item = await fetchStatus(subscriptionId);
    if (!item?.signedTransactionInfo) {
      throw new StoreUnavailableError('App Store status response omits the subscription');
    }
    const transaction = await decodeTransaction(item.signedTransactionInfo);
    if ((transaction.purchaseDate ?? 0) < minPurchaseDate) {
      throw new StoreUnavailableError(`App Store status predates purchaseDate=${minPurchaseDate}`);
    }
    return {
      store: 'appStore',
      subscriptionId,
      replacedSubscriptionId: null,
      buyerUid: transaction.appAccountToken?.toLowerCase() ?? null,
      expiresAt: await getAccessExpiry(item, transaction),
      observedAt,
      acknowledge: null,
    };
  }

  async function verifyReceipt(token: string): Promise<Subscription> {
    const { productId, environment, originalTransactionId, purchaseDate } =
      await decodeTransaction(token);
    if (productId !== PREMIUM_PRODUCT_ID) {
      throw new InvalidReceiptError(`Unexpected App Store productId=${productId}`);
    }
    return fetchSubscription(`${environment}:${originalTransactionId}`, purchaseDate);
  }

  async function verifyNotification(body: unknown): Promise<Subscription | null> {
    const { data: envelope } = notificationBodySchema.safeParse(body);
    if (!envelope) throw new InvalidReceiptError('App Store notification has no signedPayload');
    const { data } = await decodeSignedData(verifier =>
      verifier.verifyAndDecodeNotification(envelope.signedPayload),
    );
    return data?.signedTransactionInfo ? verifyReceipt(data.signedTransactionInfo) : null;
  }

  return { verifyReceipt, verifyNotification, fetchSubscription };
}
