import { AppState, Platform } from 'react-native';
import { createStoreBilling } from '../../../src/platform/billing/createStoreBilling';
import { BillingError } from '../../../src/platform/interfaces/billing';
import nativeModule from '../../../src/platform/specs/NativeStoreBilling';

jest.mock('../../../src/platform/specs/NativeStoreBilling', () => ({}));

const PURCHASE = { id: '1', token: 'signed-1', state: 'unfinished' };
const OFFLINE_ERROR = new BillingError('verificationUnavailable');

function setUpBilling({ purchases = [], status = 'completed' } = {}) {
  const removeListener = jest.fn();
  Object.assign(nativeModule, {
    getDisplayPrice: jest.fn(async () => 'R$ 19,90'),
    requestPurchase: jest.fn(async () => ({
      status,
      purchase: status === 'completed' ? PURCHASE : undefined,
    })),
    getPurchases: jest.fn(async () => purchases),
    refreshPurchases: jest.fn(async () => undefined),
    finishPurchase: jest.fn(async () => undefined),
    onPurchasesChange: jest.fn(() => ({ remove: removeListener })),
  });
  const verifyReceipt = jest.fn(async () => ({ isActive: true }));
  return { billing: createStoreBilling('uid-1', verifyReceipt), verifyReceipt, removeListener };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

describe('getProduct', () => {
  test("returns the store's price", async () => {
    expect(await setUpBilling().billing.getProduct()).toEqual({ displayPrice: 'R$ 19,90' });
  });

  test('reports an unreachable store', async () => {
    const { billing } = setUpBilling();
    nativeModule.getDisplayPrice.mockRejectedValue({ code: 'storeUnavailable' });
    await expect(billing.getProduct()).rejects.toMatchObject({ reason: 'storeUnavailable' });
  });
});

describe('purchase', () => {
  test('ties the purchase to the account', async () => {
    await setUpBilling().billing.purchase();
    expect(nativeModule.requestPurchase).toHaveBeenCalledWith('tideover.premium.monthly', 'uid-1');
  });

  test.each([
    ['ios', 'appStore'],
    ['android', 'googlePlay'],
  ])('on %s sends an %s receipt', async (os, store) => {
    const platform = jest.replaceProperty(Platform, 'OS', os);
    const { billing, verifyReceipt } = setUpBilling();
    platform.restore();
    expect(await billing.purchase()).toBe('entitled');
    expect(verifyReceipt).toHaveBeenCalledWith({ store, token: 'signed-1' });
  });

  test('finishes the purchase only after the server has answered', async () => {
    const { billing, verifyReceipt } = setUpBilling();
    let sendResponse;
    verifyReceipt.mockReturnValue(new Promise(resolve => (sendResponse = resolve)));
    const outcome = billing.purchase();
    await flushPromises();
    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();

    sendResponse({ isActive: true });
    await outcome;
    expect(nativeModule.finishPurchase).toHaveBeenCalledWith('1');
  });

  test('leaves the purchase unfinished when the server is unreachable', async () => {
    const { billing, verifyReceipt } = setUpBilling();
    verifyReceipt.mockRejectedValue(OFFLINE_ERROR);
    await expect(billing.purchase()).rejects.toBe(OFFLINE_ERROR);
    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
  });

  test.each(['receiptRejected', 'ownedByAnotherAccount'])(
    'finishes a purchase refused as %s, so that it does not block the next one',
    async reason => {
      const { billing, verifyReceipt } = setUpBilling();
      verifyReceipt.mockRejectedValue(new BillingError(reason));
      await expect(billing.purchase()).rejects.toMatchObject({ reason });
      expect(nativeModule.finishPurchase).toHaveBeenCalledWith('1');
    },
  );

  test('an inactive receipt does not entitle', async () => {
    const { billing, verifyReceipt } = setUpBilling();
    verifyReceipt.mockResolvedValue({ isActive: false });
    await expect(billing.purchase()).rejects.toMatchObject({ reason: 'receiptRejected' });
  });

  test('a failure to finish does not hide the entitlement', async () => {
    const { billing } = setUpBilling();
    nativeModule.finishPurchase.mockRejectedValue(new Error('Store error'));
    expect(await billing.purchase()).toBe('entitled');
  });

  test.each(['pending', 'cancelled'])('a %s purchase is not verified', async status => {
    const { billing, verifyReceipt } = setUpBilling({ status });
    expect(await billing.purchase()).toBe(status);
    expect(verifyReceipt).not.toHaveBeenCalled();
  });

  test('reports a declined payment', async () => {
    const { billing } = setUpBilling();
    nativeModule.requestPurchase.mockRejectedValue({ code: 'purchaseFailed' });
    await expect(billing.purchase()).rejects.toMatchObject({ reason: 'purchaseFailed' });
  });

  test.each([
    ['finished', 'entitled'],
    ['pending', 'pending'],
  ])('an already owned %s purchase is %s', async (state, expected) => {
    const purchases = [{ ...PURCHASE, state }];
    const { billing } = setUpBilling({ status: 'alreadyOwned', purchases });
    expect(await billing.purchase()).toBe(expected);
  });

  test('an already owned purchase that the store does not list fails', async () => {
    const { billing } = setUpBilling({ status: 'alreadyOwned' });
    await expect(billing.purchase()).rejects.toMatchObject({ reason: 'purchaseFailed' });
  });
});

describe('restore', () => {
  test('finds nothing without a purchase', async () => {
    expect(await setUpBilling().billing.restore()).toBe('nothingToRestore');
  });

  test('finds nothing when the purchase has expired', async () => {
    const { billing, verifyReceipt } = setUpBilling({ purchases: [PURCHASE] });
    verifyReceipt.mockResolvedValue({ isActive: false });
    expect(await billing.restore()).toBe('nothingToRestore');
  });

  test('one active purchase entitles although another is refused', async () => {
    const purchases = [PURCHASE, { id: '2', token: 'signed-2', state: 'finished' }];
    const { billing, verifyReceipt } = setUpBilling({ purchases });
    verifyReceipt.mockRejectedValueOnce(new BillingError('receiptRejected'));
    expect(await billing.restore()).toBe('entitled');
  });

  test('an unreachable server is an error, not an empty result', async () => {
    const { billing, verifyReceipt } = setUpBilling({ purchases: [PURCHASE] });
    verifyReceipt.mockRejectedValue(OFFLINE_ERROR);
    await expect(billing.restore()).rejects.toBe(OFFLINE_ERROR);
  });
});

describe('onEntitlementChange', () => {
  async function subscribeListener(billing) {
    const listener = jest.fn();
    billing.onEntitlementChange(listener);
    await flushPromises();
    return listener;
  }

  test('completes an interrupted purchase at launch', async () => {
    const listener = await subscribeListener(setUpBilling({ purchases: [PURCHASE] }).billing);
    expect(nativeModule.finishPurchase).toHaveBeenCalledWith('1');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each(['finished', 'pending'])('does not send a %s purchase', async state => {
    const { billing, verifyReceipt } = setUpBilling({ purchases: [{ ...PURCHASE, state }] });
    await subscribeListener(billing);
    expect(verifyReceipt).not.toHaveBeenCalled();
  });

  test('retries a failed verification on return to the foreground', async () => {
    const { billing, verifyReceipt } = setUpBilling({ purchases: [PURCHASE] });
    verifyReceipt.mockRejectedValueOnce(OFFLINE_ERROR);
    const listener = await subscribeListener(billing);
    expect(listener).not.toHaveBeenCalled();

    AppState.addEventListener.mock.lastCall[1]('active');
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('completes a pending purchase when the store approves it', async () => {
    const listener = await subscribeListener(setUpBilling().billing);
    nativeModule.getPurchases.mockResolvedValue([PURCHASE]);
    await nativeModule.onPurchasesChange.mock.lastCall[0]();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a purchase that is also found unfinished is verified once', async () => {
    const { billing, verifyReceipt } = setUpBilling({ purchases: [PURCHASE] });
    await Promise.all([subscribeListener(billing), billing.purchase()]);
    expect(verifyReceipt).toHaveBeenCalledTimes(1);
  });

  test('unsubscribing stops observing the store', () => {
    const { billing, removeListener } = setUpBilling();
    billing.onEntitlementChange(jest.fn())();
    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
