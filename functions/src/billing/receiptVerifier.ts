import type { Receipt } from '../../../src/platform/interfaces/billing';

export type StoreName = Receipt['store'];

/** A subscription's current state, as its store reports it. Timestamps are epoch milliseconds. */
export interface Subscription {
  store: StoreName;
  /** Constant across renewals. For Google Play it is the purchase token, so never log it. */
  subscriptionId: string;
  /** The subscription in the same store that this one replaces. */
  replacedSubscriptionId: string | null;
  /** The uid that the app attached to the purchase. */
  buyerUid: string | null;
  /** The end of access, including a grace period. Null when the store's state grants no access. */
  expiresAt: number | null;
  /** When the request to the store started, which orders concurrent updates. */
  observedAt: number;
  /** Null unless the store is waiting for an acknowledgement. */
  acknowledge: (() => Promise<void>) | null;
}

/** One store. Methods reject with `InvalidReceiptError` or `StoreUnavailableError`. */
export interface ReceiptVerifier {
  verifyReceipt(token: string): Promise<Subscription>;
  /** Resolves to null for a notification that concerns no subscription, such as a test. */
  verifyNotification(body: unknown): Promise<Subscription | null>;
  fetchSubscription(subscriptionId: string): Promise<Subscription>;
}

export type ReceiptVerifiers = Record<StoreName, ReceiptVerifier>;

// These errors are logged. They carry no `cause`, because the libraries' errors contain tokens.

/** A permanent failure: the input is forged, malformed, or for another app or product. */
export class InvalidReceiptError extends Error {
  override name = 'InvalidReceiptError';
}

/** A failure that a retry can resolve. */
export class StoreUnavailableError extends Error {
  override name = 'StoreUnavailableError';
}
