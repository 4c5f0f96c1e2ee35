export interface Product {
  /** The store's localized price for one month, such as "R$ 19,90". */
  displayPrice: string;
}

/** `entitled` means that the server verified the receipt and wrote `isPremium`. */
export type PurchaseOutcome = 'entitled' | 'pending' | 'cancelled';
export type RestoreOutcome = 'entitled' | 'nothingToRestore';

export type BillingErrorReason =
  | 'storeUnavailable'
  | 'purchaseFailed'
  /** The store charged the user but the server was unreachable; the next launch retries. */
  | 'verificationUnavailable'
  | 'receiptRejected'
  | 'ownedByAnotherAccount';

export class BillingError extends Error {
  constructor(readonly reason: BillingErrorReason) {
    super(`Billing request failed: reason=${reason}`);
    this.name = 'BillingError';
  }
}

/** The subscription of one signed-in account. Methods reject with `BillingError`. */
export interface Billing {
  /** The store page where the user changes or cancels the subscription. */
  managementUrl: string;
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /**
   * Verifies interrupted purchases and observes the store, calling `listener` whenever the server
   * has updated the entitlement. Returns the unsubscribe function.
   */
  onEntitlementChange(listener: () => void): () => void;
}

export interface Receipt {
  store: 'appStore' | 'googlePlay';
  /** StoreKit's signed transaction, or Google Play's purchase token. */
  token: string;
}

/** Sends `receipt` to the server. Resolves to whether it is active, or rejects with `BillingError`. */
export type VerifyReceipt = (receipt: Receipt) => Promise<{ isActive: boolean }>;
