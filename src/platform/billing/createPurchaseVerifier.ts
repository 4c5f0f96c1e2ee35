import { Platform } from 'react-native';
import { BillingError, type VerifyReceipt } from '../interfaces/billing';
import NativeStoreBilling, { type StorePurchase } from '../specs/NativeStoreBilling';

/** Resolves to whether the purchase is active, or rejects with `BillingError`. */
type VerifyPurchase = (purchase: StorePurchase) => Promise<boolean>;

function isServerRefusal(error: unknown): boolean {
  return (
    error instanceof BillingError &&
    (error.reason === 'receiptRejected' || error.reason === 'ownedByAnotherAccount')
  );
}

async function finishPurchase(purchase: StorePurchase): Promise<void> {
  // On failure the purchase stays unfinished and is verified again, which is idempotent.
  await NativeStoreBilling.finishPurchase(purchase.id).catch(() => undefined);
}

/**
 * Sends purchases to the server, and finishes each one only after the server has answered. A
 * refused purchase is finished too, because StoreKit would return it for every later attempt to buy.
 */
export function createPurchaseVerifier(
  verifyReceipt: VerifyReceipt,
  onVerified: () => void,
): VerifyPurchase {
  const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
  const activeRequests = new Map<string, Promise<boolean>>();

  async function verifyAndFinish(purchase: StorePurchase): Promise<boolean> {
    try {
      const { isActive } = await verifyReceipt({ store, token: purchase.token });
      await finishPurchase(purchase);
      onVerified();
      return isActive;
    } catch (error) {
      if (isServerRefusal(error)) await finishPurchase(purchase);
      throw error;
    }
  }

  // Closing the payment sheet both resolves the purchase and triggers the foreground check.
  return purchase => {
    const request =
      activeRequests.get(purchase.id) ??
      verifyAndFinish(purchase).finally(() => activeRequests.delete(purchase.id));
    activeRequests.set(purchase.id, request);
    return request;
  };
}
