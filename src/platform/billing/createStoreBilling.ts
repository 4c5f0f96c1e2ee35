import { AppState, Platform } from 'react-native';
import { PREMIUM_PRODUCT_ID } from '../../modules/entitlements/product';
import {
  type Billing,
  BillingError,
  type PurchaseOutcome,
  type RestoreOutcome,
  type VerifyReceipt,
} from '../interfaces/billing';
import NativeStoreBilling, { type StorePurchase } from '../specs/NativeStoreBilling';
import { createPurchaseVerifier } from './createPurchaseVerifier';

const APP_STORE_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_MANAGEMENT_URL = `https://play.google.com/store/account/subscriptions?sku=${PREMIUM_PRODUCT_ID}&package=com.tideover.app`;

/** Both native modules reject with the code `storeUnavailable` or `purchaseFailed`. */
function throwBillingError(error: { code?: string }): never {
  throw new BillingError(error.code === 'purchaseFailed' ? 'purchaseFailed' : 'storeUnavailable');
}

function getPurchases(): Promise<StorePurchase[]> {
  return NativeStoreBilling.getPurchases(PREMIUM_PRODUCT_ID).catch(throwBillingError);
}

export function createStoreBilling(uid: string, verifyReceipt: VerifyReceipt): Billing {
  const listeners = new Set<() => void>();
  const verifyPurchase = createPurchaseVerifier(verifyReceipt, () =>
    listeners.forEach(listener => listener()),
  );

  /** One active purchase is enough, even if the verification of another one fails. */
  async function restorePurchases(purchases: StorePurchase[]): Promise<RestoreOutcome> {
    const paidPurchases = purchases.filter(({ state }) => state !== 'pending');
    const results = await Promise.allSettled(paidPurchases.map(verifyPurchase));
    if (results.some(result => result.status === 'fulfilled' && result.value)) return 'entitled';
    const failure = results.find(result => result.status === 'rejected');
    if (failure) throw failure.reason;
    return 'nothingToRestore';
  }

  async function resumeOwnedPurchase(): Promise<PurchaseOutcome> {
    const purchases = await getPurchases();
    if ((await restorePurchases(purchases)) === 'entitled') return 'entitled';
    if (purchases.some(({ state }) => state === 'pending')) return 'pending';
    throw new BillingError('purchaseFailed');
  }

  /** A failure leaves the purchase unfinished, so the next foreground or launch retries it. */
  async function verifyUnfinishedPurchases(): Promise<void> {
    const purchases = await getPurchases().catch(() => []);
    await Promise.allSettled(
      purchases.filter(({ state }) => state === 'unfinished').map(verifyPurchase),
    );
  }

  return {
    managementUrl: Platform.OS === 'ios' ? APP_STORE_MANAGEMENT_URL : PLAY_MANAGEMENT_URL,

    async getProduct() {
      const displayPrice =
        await NativeStoreBilling.getDisplayPrice(PREMIUM_PRODUCT_ID).catch(throwBillingError);
      return { displayPrice };
    },

    async purchase() {
      const { status, purchase } = await NativeStoreBilling.requestPurchase(
        PREMIUM_PRODUCT_ID,
        uid,
      ).catch(throwBillingError);
      if (status === 'pending' || status === 'cancelled') return status;
      if (!purchase) return resumeOwnedPurchase();
      if (await verifyPurchase(purchase)) return 'entitled';
      throw new BillingError('receiptRejected');
    },

    async restore() {
      await NativeStoreBilling.refreshPurchases().catch(throwBillingError);
      return restorePurchases(await getPurchases());
    },

    onEntitlementChange(listener) {
      listeners.add(listener);
      const storeSubscription = NativeStoreBilling.onPurchasesChange(verifyUnfinishedPurchases);
      const appStateSubscription = AppState.addEventListener('change', state => {
        if (state === 'active') void verifyUnfinishedPurchases();
      });
      void verifyUnfinishedPurchases();
      return () => {
        listeners.delete(listener);
        storeSubscription.remove();
        appStateSubscription.remove();
      };
    },
  };
}
