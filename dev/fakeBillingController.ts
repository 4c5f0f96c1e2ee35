import type { BillingErrorReason } from '../src/platform/interfaces/billing';
import type { KeyValueStorage } from '../src/platform/interfaces/storage';

const PURCHASE_KEY = 'fakeBilling.purchase';

/** `unavailable` affects every request; the other modes decide how `purchase` ends. */
export type FakeBillingMode = 'succeed' | 'fail' | 'cancel' | 'pending' | 'unavailable';

interface FakePurchase {
  uid: string;
  token: string;
  status: 'pending' | 'unverified' | 'verified';
}

/** The device's store account, which all of the app's accounts share. */
export class FakeBillingController {
  mode: FakeBillingMode = 'succeed';
  /** Latency added to `getProduct`, `purchase` and `restore`. */
  delayMs = 0;
  /** While it is set, every receipt verification fails with it. */
  verificationFailureReason: BillingErrorReason | null = null;
  private readonly listeners = new Set<() => Promise<void>>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Approves the pending purchase, as a parent or a bank would. */
  async completePendingPurchase(): Promise<void> {
    const purchase = this.readPurchase();
    if (purchase?.status !== 'pending') return;
    this.writePurchase({ ...purchase, status: 'unverified' });
    await this.emitUpdate();
  }

  /** Tells the signed-in account that its subscription changed, such as after an expiry. */
  async emitUpdate(): Promise<void> {
    await Promise.all([...this.listeners].map(listener => listener()));
  }

  subscribe(listener: () => Promise<void>): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  readPurchase(): FakePurchase | null {
    return JSON.parse(this.storage.getString(PURCHASE_KEY) ?? 'null');
  }

  writePurchase(purchase: FakePurchase): void {
    this.storage.set(PURCHASE_KEY, JSON.stringify(purchase));
  }
}
