import { act, screen } from '@testing-library/react-native';
import {
  createSignedInEnvironment,
  flushAsyncWork,
  launchApp,
  renderApp,
} from '../../support/renderApp';
import { expectFigure, logEntry, pressControl } from '../../support/userActions';

/** In two steps, because effects that start a timer run only when `act` ends. */
async function waitForNotice() {
  await flushAsyncWork();
  await flushAsyncWork(2_100);
}

/** Changes the server, then syncs as the app does when the store reports an update. */
async function renderAppAfter(changeServer) {
  const environment = await renderApp({ seed: account => account.savePayment(500_00) });
  changeServer(environment);
  await act(() => environment.billing.emitUpdate());
  await waitForNotice();
  return environment;
}

function queryNoticeLink() {
  return screen.queryByRole('button', { name: 'Details' });
}

test('one failed request after a save shows no notice', async () => {
  const { server, listServerRecords } = await renderApp();
  server.setOffline(true);
  await logEntry('expense', '40');
  expect(queryNoticeLink()).toBeNull();

  server.setOffline(false);
  await flushAsyncWork(1_100);
  await waitForNotice();

  expect(queryNoticeLink()).toBeNull();
  expect(listServerRecords('entries')).toHaveLength(1);
});

test('being offline with nothing to sync shows no notice', async () => {
  await renderAppAfter(({ device }) => act(() => device.network.setOnline(false)));
  expect(queryNoticeLink()).toBeNull();
});

test('offline changes are counted on Home until they sync', async () => {
  const { device } = await renderApp();
  act(() => device.network.setOnline(false));
  await logEntry('expense', '40');
  await waitForNotice();
  expect(screen.getByText(/Offline\. 1 change is saved here/)).toBeOnTheScreen();

  act(() => device.network.setOnline(true));
  await flushAsyncWork();

  expect(queryNoticeLink()).toBeNull();
});

test('a refused write pauses sync, and "Try again" resumes it', async () => {
  const { server, listServerRecords } = await renderApp();
  server.refuseWrites(() => true);
  await logEntry('expense', '40');
  await waitForNotice();
  await pressControl('Details');
  expect(screen.getByText('Sync paused')).toBeOnTheScreen();
  expect(screen.getByText('1 change')).toBeOnTheScreen();

  server.refuseWrites(() => false);
  await pressControl('Try again');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  expect(listServerRecords('entries')).toHaveLength(1);
});

test('an expired session leads to sign-in', async () => {
  await renderAppAfter(({ server, uid }) => server.setSessionExpired(uid, true));
  await pressControl('Details');
  expect(screen.getByText(/Your sign-in has expired/)).toBeOnTheScreen();

  await pressControl('Sign in again');
  await pressControl('Sign out');

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test('an account deleted elsewhere stays on the device until the user deletes it', async () => {
  const { uid, accountStorages } = await renderAppAfter(({ server, uid }) =>
    server.deleteUser(uid),
  );
  expectFigure('Safe to Spend', '$1,500.00');

  await pressControl('Details');
  await pressControl('Delete it here too');
  await pressControl('Delete my account');
  await pressControl('Delete for good');

  expect(accountStorages.has(uid)).toBe(false);
});

test('the records of an account deleted elsewhere can be exported', async () => {
  const { device } = await renderAppAfter(({ server, uid }) => server.deleteUser(uid));
  await pressControl('Details');
  await pressControl('Export your history');
  expect(device.fileSharing.sharedFiles).toHaveLength(1);
});

test('records of a newer format ask for an update and offer no retry', async () => {
  const environment = await createSignedInEnvironment();
  environment.accountStorages.get(environment.uid).set('formatVersion', '999');
  await launchApp(environment);
  expect(screen.getByText('Update Tideover')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('signing out of an account deleted elsewhere says to export first', async () => {
  await renderAppAfter(({ server, uid }) => server.deleteUser(uid));
  await pressControl('Details');
  await pressControl('Sign in again');
  expect(screen.getByText(/so export them first/)).toBeOnTheScreen();
});

test('an unreadable record is reported until it is dismissed', async () => {
  await renderAppAfter(({ server, uid }) =>
    server.putDocument(uid, 'entries', 'invalid', { amountMinor: 'many' }),
  );
  expect(screen.getByText('1 record could not be read')).toBeOnTheScreen();

  await pressControl('Details');
  await pressControl('Dismiss');
  await pressControl('Back');

  expect(queryNoticeLink()).toBeNull();
});
