import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { PREMIUM_PRODUCT_ID } from '../../../src/modules/entitlements/product';
import {
  InvalidReceiptError,
  type ReceiptVerifier,
  StoreUnavailableError,
  type Subscription,
} from './receiptVerifier';

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

/** A canceled subscription stops renewing, and grants access until its `expiryTime`. */
const GRANTING_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

/** Google answers 410 Gone for a token that expired more than 60 days ago. */
const HTTP_GONE = 410;
const INVALID_TOKEN_STATUSES = [400, 404];
const GONE_PURCHASE: PlayPurchase = {
  subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
  lineItems: [{ productId: PREMIUM_PRODUCT_ID }],
};

const httpErrorSchema = z.object({ status: z.number() });
const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

interface GooglePlayOptions {
  packageName: string;
  apiClient: androidpublisher_v3.Androidpublisher;
}

/** Returns 0 when the request got no response. */
function getHttpStatus(error: unknown): number {
  return httpErrorSchema.safeParse(error).data?.status ?? 0;
}

export function createGooglePlayVerifier(options: GooglePlayOptions): ReceiptVerifier {
  const { packageName } = options;
  const { subscriptions, subscriptionsv2 } = options.apiClient.purchases;

  async function fetchPurchase(token: string): Promise<PlayPurchase> {
    try {
      return (await subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      const httpStatus = getHttpStatus(error);
      if (httpStatus === HTTP_GONE) return GONE_PURCHASE;
      const message = `Google Play purchase request failed: httpStatus=${httpStatus}`;
      if (INVALID_TOKEN_STATUSES.includes(httpStatus)) throw new InvalidReceiptError(message);
      throw new StoreUnavailableError(message);
    }
  }

  async function acknowledgePurchase(token: string): Promise<void> {
    try {
      await subscriptions.acknowledge({
        packageName,
        subscriptionId: PREMIUM_PRODUCT_ID,
        token,
        requestBody: {},
      });
    } catch (error) {
      throw new StoreUnavailableError(
        `Google Play acknowledgement failed: httpStatus=${getHttpStatus(error)}`,
      );
    }
  }

  async function fetchSubscription(token: string): Promise<Subscription> {
    const observedAt = Date.now();
    const purchase = await fetchPurchase(token);
    const lineItem = purchase.lineItems?.find(item => item.productId === PREMIUM_PRODUCT_ID);
    if (!lineItem) {
      throw new InvalidReceiptError(`Google Play purchase lacks productId=${PREMIUM_PRODUCT_ID}`);
    }
    const state = purchase.subscriptionState ?? '';
    // A resubscription in the Play Store app names its buyer only through the expired subscription.
    const { expiredPurchaseToken, expiredExternalAccountIdentifiers } =
      purchase.outOfAppPurchaseContext ?? {};
    const account = purchase.externalAccountIdentifiers ?? expiredExternalAccountIdentifiers;
    const previousToken = purchase.linkedPurchaseToken ?? expiredPurchaseToken ?? null;
    const expiryTime = GRANTING_STATES.includes(state) ? lineItem.expiryTime : null;
    const isAcknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return {
      store: 'googlePlay',
      subscriptionId: token,
      replacedSubscriptionId: UNPAID_STATES.includes(state) ? null : previousToken,
      buyerUid: account?.obfuscatedExternalAccountId ?? null,
      expiresAt: expiryTime ? Date.parse(expiryTime) : null,
      observedAt,
      acknowledge: isAcknowledged ? null : () => acknowledgePurchase(token),
    };
  }

  async function verifyNotification(body: unknown): Promise<Subscription | null> {
    const { data: notification } = notificationSchema.safeParse(body);
    if (notification?.packageName !== packageName) {
      throw new InvalidReceiptError(
        `Google Play notification is not for packageName=${packageName}`,
      );
    }
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return event ? fetchSubscription(event.purchaseToken) : null;
  }

  return { verifyReceipt: fetchSubscription, verifyNotification, fetchSubscription };
}
