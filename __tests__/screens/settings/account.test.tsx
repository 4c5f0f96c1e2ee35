import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AuthError } from '../../../src/platform/interfaces/auth';
import { EMAIL, flushAsyncWork, renderApp } from '../../support/renderApp';
import { expectFigure, logEntry, pressControl } from '../../support/userActions';

async function openDeleteAccount() {
  const environment = await renderApp({ seed: account => account.savePayment(500_00) });
  await pressControl('Settings');
  await pressControl('Delete account');
  return environment;
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

function expectSignedOut() {
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
}

describe('signing out with unsynced changes', () => {
  async function requestSignOut() {
    const environment = await renderApp();
    act(() => environment.device.network.setOnline(false));
    await logEntry('expense', '40');
    await pressControl('Settings');
    await pressControl('Sign out');
    return environment;
  }

  async function signInOnline({ device, auth }, email) {
    act(() => device.network.setOnline(true));
    const { uid } = await act(async () => auth.signInAs(email));
    await flushAsyncWork();
    return uid;
  }

  test('says how many there are', async () => {
    await requestSignOut();
    expect(screen.getByText(/^1 change has not synced yet/)).toBeOnTheScreen();
  });

  test('syncs them at that account’s next sign-in', async () => {
    const environment = await requestSignOut();
    await pressControl('Sign out');

    await signInOnline(environment, EMAIL);

    expectFigure('Safe to Spend', '$960.00');
    expect(environment.listServerRecords('entries')).toMatchObject([{ amountMinor: 40_00 }]);
  });

  test('keeps them from another account', async () => {
    const environment = await requestSignOut();
    await pressControl('Sign out');

    const otherUid = await signInOnline(environment, 'other@example.com');

    expect(screen.getByText('1 of 4')).toBeOnTheScreen();
    expect(environment.server.listDocuments(otherUid, 'entries')).toEqual([]);
    expect(environment.listServerRecords('entries')).toEqual([]);
  });
});

describe('deleting the account', () => {
  test('says that a subscription continues, and links to the store', async () => {
    await openDeleteAccount();
    expect(screen.getByText(/It continues in the store/)).toBeOnTheScreen();
    await pressControl('Manage subscription');
    expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });

  test('repeats the subscription warning in the confirmation', async () => {
    await openDeleteAccount();
    await pressControl('Delete my account');
    expect(screen.getByText(/keeps renewing until you cancel it/)).toBeOnTheScreen();
  });

  test('erases the server’s and the device’s data, then signs out', async () => {
    const { server, uid, accountStorages } = await openDeleteAccount();

    await confirmDeletion();

    expectSignedOut();
    expect(accountStorages.has(uid)).toBe(false);
    expect(await server.createRemoteStore(uid).readUser()).toBeNull();
  });

  test('cancels the reminders', async () => {
    const { device } = await renderApp();
    await pressControl('Settings');
    await pressControl('Evening recap', 'switch');
    await flushAsyncWork(1_000);
    expect(device.notifier.scheduled.size).toBeGreaterThan(0);

    await pressControl('Delete account');
    await confirmDeletion();

    expect(device.notifier.scheduled.size).toBe(0);
  });

  test('cannot be left while the request is in flight', async () => {
    const { auth } = await openDeleteAccount();
    auth.deleteAccount = () => new Promise(() => {});
    await confirmDeletion();

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Deleting your account' })).toBeDisabled();
  });

  test('keeps local data after a lost reply, until a retry is confirmed', async () => {
    const { auth, server, uid, readLedger, accountStorages } = await openDeleteAccount();
    jest.spyOn(auth, 'deleteAccount').mockImplementationOnce(async () => {
      server.deleteUser(uid);
      throw new AuthError('timeout');
    });
    await confirmDeletion();
    expect(screen.getByText(/could not confirm the deletion/)).toBeOnTheScreen();
    expect(readLedger().months).toMatchObject([{ paymentCount: 1 }]);

    await pressControl('Try again');

    expectSignedOut();
    expect(accountStorages.has(uid)).toBe(false);
  });

  test('signs out and says so when the local copy cannot be erased', async () => {
    const { services } = await openDeleteAccount();
    services.storage.deleteAccountStorage = () => Promise.reject(new Error('Keychain is locked'));

    await confirmDeletion();

    expect(screen.getByText(/could not be erased/)).toBeOnTheScreen();
    await pressControl('OK');
    expectSignedOut();
  });
});
