import { createFakeBilling } from '../../dev/fakeBilling';
import { FakeBillingController } from '../../dev/fakeBillingController';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { BillingError } from '../../src/platform/interfaces/billing';

const verifyReceipt = jest.fn();
let storage;

function launchApp(uid = 'user-1') {
  const controller = new FakeBillingController(storage);
  return { controller, billing: createFakeBilling({ uid, verifyReceipt, controller }) };
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  verifyReceipt.mockReset().mockResolvedValue({ isActive: true });
});

test.each([
  ['succeed', 'entitled', 1],
  ['cancel', 'cancelled', 0],
  ['pending', 'pending', 0],
])('mode %s resolves to %s after %i verifications', async (mode, outcome, callCount) => {
  const { controller, billing } = launchApp();
  controller.mode = mode;
  expect(await billing.purchase()).toBe(outcome);
  expect(verifyReceipt).toHaveBeenCalledTimes(callCount);
});

test.each([
  ['fail', 'purchaseFailed'],
  ['unavailable', 'storeUnavailable'],
])('mode %s rejects with %s', async (mode, reason) => {
  const { controller, billing } = launchApp();
  controller.mode = mode;
  await expect(billing.purchase()).rejects.toMatchObject({ reason });
});

test('delayMs postpones the response', async () => {
  const { controller, billing } = launchApp();
  controller.delayMs = 3000;
  const handleProduct = jest.fn();
  billing.getProduct().then(handleProduct);
  await jest.advanceTimersByTimeAsync(2999);
  expect(handleProduct).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleProduct).toHaveBeenCalled();
});

test('completing a pending purchase verifies it and calls the listener', async () => {
  const { controller, billing } = launchApp();
  const listener = jest.fn();
  billing.onEntitlementChange(listener);
  controller.mode = 'pending';
  await billing.purchase();
  await controller.completePendingPurchase();
  expect(verifyReceipt).toHaveBeenCalledTimes(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('restore finds nothing before a purchase', async () => {
  expect(await launchApp().billing.restore()).toBe('nothingToRestore');
});

test('restore sends the stored receipt after a relaunch with another account', async () => {
  await launchApp().billing.purchase();
  expect(await launchApp('user-2').billing.restore()).toBe('entitled');
  expect(verifyReceipt.mock.calls[1]).toEqual(verifyReceipt.mock.calls[0]);
});

test('an unverified purchase completes at the next launch', async () => {
  verifyReceipt.mockRejectedValueOnce(new BillingError('verificationUnavailable'));
  await expect(launchApp().billing.purchase()).rejects.toThrow(BillingError);
  const listener = jest.fn();
  launchApp().billing.onEntitlementChange(listener);
  await jest.advanceTimersByTimeAsync(0);
  expect(verifyReceipt).toHaveBeenCalledTimes(2);
  expect(listener).toHaveBeenCalledTimes(1);
});
