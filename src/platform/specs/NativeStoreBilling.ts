import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type StorePurchase = {
  /** StoreKit's transaction id, or Google Play's purchase token. */
  id: string;
  /** StoreKit's signed transaction, or Google Play's purchase token. */
  token: string;
  /** `pending` is not paid yet. `unfinished` is paid, but not finished or acknowledged. */
  state: 'pending' | 'unfinished' | 'finished';
};

export type PurchaseResult = {
  status: 'completed' | 'pending' | 'cancelled' | 'alreadyOwned';
  /** Present when `status` is `completed`. */
  purchase?: StorePurchase;
};

/** StoreKit 2 on iOS and the Play Billing Library on Android. */
export interface Spec extends TurboModule {
  getDisplayPrice(productId: string): Promise<string>;
  /** Shows the store's payment sheet. `accountId` must be a UUID. */
  requestPurchase(productId: string, accountId: string): Promise<PurchaseResult>;
  /** Lists the store account's current and unfinished purchases, without a prompt. */
  getPurchases(productId: string): Promise<StorePurchase[]>;
  /** Reloads purchases from the store, which may ask the user to sign in. */
  refreshPurchases(): Promise<void>;
  finishPurchase(purchaseId: string): Promise<void>;
  /** Fires when a purchase changes outside `requestPurchase`, such as a renewal or an approval. */
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
