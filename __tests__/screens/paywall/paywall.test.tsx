import { act, fireEvent, screen } from '@testing-library/react-native';
import { BillingError } from '../../../src/platform/interfaces/billing';
import { createSignedInEnvironment, flushAsyncWork, launchApp } from '../../support/renderApp';
import { expectRow, pressControl } from '../../support/userActions';

const SUBSCRIBE = 'Subscribe for $4.99 a month';

/** `createOverrides` returns the `Billing` methods that replace the fake's. */
async function openPaywall({ mode = 'succeed', delayMs = 0, createOverrides = undefined } = {}) {
  const environment = await createSignedInEnvironment();
  const { services, billing } = environment;
  const { createBilling } = services;
  services.createBilling = uid => ({ ...createBilling(uid), ...createOverrides?.(environment) });
  Object.assign(billing, { mode, delayMs });
  await launchApp(environment);
  await pressControl('Settings');
  await pressControl('Smart Tax');
  return environment;
}

function expectReturnedAsPremium() {
  expect(screen.queryByText('Unlimited streams')).toBeNull();
  expectRow('you@example.com', 'Premium · synced just now');
}

test('shows the reason at once and the price when the store answers', async () => {
  await openPaywall({ delayMs: 1_000 });
  expect(screen.getByText(/Start from a set-aside rate/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Getting the price' })).toBeDisabled();

  await flushAsyncWork(1_000);

  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
});

test('a purchase returns to the previous screen with premium unlocked', async () => {
  await openPaywall();
  await pressControl(SUBSCRIBE);
  expectReturnedAsPremium();
});

test('a double tap starts one purchase', async () => {
  const purchase = jest.fn(async () => 'cancelled');
  await openPaywall({ createOverrides: () => ({ purchase }) });
  const button = screen.getByRole('button', { name: SUBSCRIBE });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushAsyncWork();

  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a pending purchase disables Subscribe', async () => {
  await openPaywall({ mode: 'pending' });
  await pressControl(SUBSCRIBE);
  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeDisabled();
});

test('a pending purchase closes the Paywall when it completes', async () => {
  const { billing } = await openPaywall({ mode: 'pending' });
  await pressControl(SUBSCRIBE);
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

  await act(() => billing.completePendingPurchase());
  await flushAsyncWork();

  expectReturnedAsPremium();
});

test('a purchase that completes behind the terms does not close them', async () => {
  const { billing } = await openPaywall({ mode: 'pending' });
  await pressControl(SUBSCRIBE);
  await pressControl('Terms');

  await act(() => billing.completePendingPurchase());
  await flushAsyncWork();

  expect(screen.getByText('Estimates, not advice')).toBeOnTheScreen();
  await pressControl('Back');
  expectReturnedAsPremium();
});

test.each([
  ['cancel', /You were not charged/],
  ['fail', /did not go through/],
])('a purchase in mode %s stays on the Paywall with a message', async (mode, message) => {
  await openPaywall({ mode });
  await pressControl(SUBSCRIBE);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
});

test('an unavailable store offers a retry that loads the price', async () => {
  const { billing } = await openPaywall({ mode: 'unavailable' });
  expect(screen.getByText(/store is not answering/)).toBeOnTheScreen();

  billing.mode = 'succeed';
  await pressControl('Try again');

  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
  expect(screen.queryByText(/store is not answering/)).toBeNull();
});

test('buying is disabled while offline', async () => {
  const { device } = await openPaywall();
  act(() => device.network.setOnline(false));
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeDisabled();
});

test('retrying an unverified purchase restores it instead of buying again', async () => {
  const purchase = jest.fn().mockRejectedValue(new BillingError('verificationUnavailable'));
  await openPaywall({
    createOverrides: ({ server, uid }) => ({
      purchase,
      async restore() {
        server.setPremium(uid, true);
        return 'entitled';
      },
    }),
  });
  await pressControl(SUBSCRIBE);

  await pressControl('Try again');

  expect(purchase).toHaveBeenCalledTimes(1);
  expectReturnedAsPremium();
});

test('a verified purchase that cannot sync yet is not offered for sale again', async () => {
  const { server } = await openPaywall();
  server.setOffline(true);
  await pressControl(SUBSCRIBE);
  expect(screen.getByText(/Your purchase is confirmed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: SUBSCRIBE })).toBeNull();

  server.setOffline(false);
  await pressControl('Sync now');

  expectReturnedAsPremium();
});

test('restoring without a purchase says so', async () => {
  await openPaywall();
  await pressControl('Restore purchase');
  expect(screen.getByText(/No active subscription/)).toBeOnTheScreen();
});

test('restoring another account’s subscription names the cause', async () => {
  const rejectRestore = () => Promise.reject(new BillingError('ownedByAnotherAccount'));
  await openPaywall({ createOverrides: () => ({ restore: rejectRestore }) });
  await pressControl('Restore purchase');
  expect(screen.getByText(/belongs to another Tideover account/)).toBeOnTheScreen();
});
