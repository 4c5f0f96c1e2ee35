import { type Billing, BillingError, type VerifyReceipt } from '../src/platform/interfaces/billing';
import type { FakeBillingController } from './fakeBillingController';
import { createFakeReceiptToken } from './fakeReceipt';

interface FakeBillingOptions {
  uid: string;
  verifyReceipt: VerifyReceipt;
  controller: FakeBillingController;
}

/** A `Billing` without a store. Its receipts still go through `verifyReceipt`. */
export function createFakeBilling({ uid, verifyReceipt, controller }: FakeBillingOptions): Billing {
  async function connectToStore(): Promise<void> {
    if (controller.delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, controller.delayMs));
    }
    if (controller.mode === 'unavailable') throw new BillingError('storeUnavailable');
  }

  /** Resolves to whether the stored purchase is active. */
  async function verifyPurchase(): Promise<boolean> {
    const purchase = controller.readPurchase();
    if (!purchase || purchase.status === 'pending') return false;
    if (controller.verificationFailureReason) {
      throw new BillingError(controller.verificationFailureReason);
    }
    const { isActive } = await verifyReceipt({ store: 'appStore', token: purchase.token });
    controller.writePurchase({ ...purchase, status: 'verified' });
    return isActive;
  }

  function hasUnverifiedPurchase(): boolean {
    const purchase = controller.readPurchase();
    return purchase?.uid === uid && purchase.status === 'unverified';
  }

  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',

    async getProduct() {
      await connectToStore();
      return { displayPrice: '$4.99' };
    },

    async purchase() {
      await connectToStore();
      if (controller.mode === 'fail') throw new BillingError('purchaseFailed');
      if (controller.mode === 'cancel') return 'cancelled';
      const status = controller.mode === 'pending' ? 'pending' : 'unverified';
      controller.writePurchase({ uid, token: createFakeReceiptToken(uid), status });
      if (status === 'pending') return 'pending';
      if (!(await verifyPurchase())) throw new BillingError('receiptRejected');
      await controller.emitUpdate();
      return 'entitled';
    },

    async restore() {
      await connectToStore();
      if (!(await verifyPurchase())) return 'nothingToRestore';
      await controller.emitUpdate();
      return 'entitled';
    },

    onEntitlementChange(listener) {
      async function handleUpdate(): Promise<void> {
        try {
          if (hasUnverifiedPurchase()) await verifyPurchase();
        } catch (error) {
          // The purchase stays unverified, so the next call to onEntitlementChange retries it.
          if (error instanceof BillingError) return;
          throw error;
        }
        listener();
      }

      if (hasUnverifiedPurchase()) void handleUpdate();
      return controller.subscribe(handleUpdate);
    },
  };
}
