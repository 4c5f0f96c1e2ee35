import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { updateSettings } from '../../../src/modules/actions/settings';
import { MONTH_LIST_KEY } from '../../../src/store/account/storageKeys';
import {
  createSignedInEnvironment,
  flushAsyncWork,
  launchApp,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { logEntry, openEntryForm, pressControl, typeText } from '../../support/userActions';

const BILL_REMINDER_ID = 'bill:rent:2026-03-16';

/** `act` renders only when it ends, and permission and the schedule each follow a render. */
async function flushSchedule() {
  await flushAsyncWork();
  await flushAsyncWork();
  await flushAsyncWork();
}

/** Opens an account with both reminders on and a bill due tomorrow, at noon. */
async function renderWithReminders(permission = 'granted') {
  const environment = await createSignedInEnvironment({
    seed(account) {
      account.saveBill('2026-03-16', 'none');
      account.commit(updateSettings(account.ledger, { billReminders: true, eveningRecap: true }));
    },
  });
  const { notifier } = environment.device;
  notifier.permission = permission;
  AppState.addEventListener.mockClear();
  await launchApp(environment);
  await flushSchedule();
  return { ...environment, notifier };
}

async function pressReminder(notifier, id) {
  act(() => notifier.pressNotification(id));
  await flushAsyncWork();
}

test('a denial leaves the toggle off and links to system settings', async () => {
  const { device, readLedger } = await renderApp();
  device.notifier.promptAnswer = 'denied';
  await pressControl('Settings');

  await pressControl('Evening recap', 'switch');
  await pressControl('Open settings');

  expect(screen.getByRole('switch', { name: 'Evening recap' })).not.toBeChecked();
  expect(readLedger().settings.eveningRecap).toBe(false);
  expect(device.notifier.calls).toEqual([{ method: 'openSystemSettings' }]);
});

test('a device without permission does not turn reminders off for the account', async () => {
  const { notifier, readLedger } = await renderWithReminders('denied');
  await pressControl('Settings');

  await pressControl('Bill reminders', 'switch');

  expect(screen.getByRole('switch', { name: 'Bill reminders' })).not.toBeChecked();
  expect(readLedger().settings.billReminders).toBe(true);
  expect(notifier.calls).toEqual([]);
});

test('permission granted in system settings takes effect on foreground', async () => {
  const { notifier } = await renderWithReminders('denied');

  notifier.permission = 'granted';
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await flushSchedule();

  expect(notifier.scheduled.size).toBe(15);
});

test("an expense replaces only today's recap", async () => {
  const { notifier } = await renderWithReminders();
  notifier.calls.length = 0;

  await logEntry('expense', '42.50');
  await flushSchedule();

  expect(notifier.calls).toEqual([{ method: 'schedule', id: 'recap:2026-03-15' }]);
  expect(notifier.scheduled.get('recap:2026-03-15').body).toBe('You spent $42.50 today.');
});

test('a change of language replaces the pending text', async () => {
  const { notifier } = await renderWithReminders();
  await pressControl('Settings');

  await pressControl(/Language/);
  await pressControl('Português (Brasil)', 'radio');
  await flushSchedule();

  expect(notifier.scheduled.get('recap:2026-03-16').body).toBe(
    'Você gastou $0.00 hoje. Algo para lançar?',
  );
});

test('a restart repeats no delivery', async () => {
  const environment = await renderWithReminders();
  expect(environment.notifier.scheduled.has(BILL_REMINDER_ID)).toBe(true);
  environment.notifier.calls.length = 0;

  await restartApp(environment);
  await flushSchedule();

  expect(environment.notifier.calls).toEqual([]);
});

test('an index rebuild cancels nothing', async () => {
  const environment = await renderWithReminders();
  environment.notifier.calls.length = 0;
  environment.accountStorages.get(environment.uid).set(MONTH_LIST_KEY, '{');

  await restartApp(environment);
  await flushSchedule();

  expect(screen.getByLabelText('Bills due: $200.00')).toBeOnTheScreen();
  expect(environment.notifier.calls).toEqual([]);
});

test('a forced sign-out cancels everything', async () => {
  const { notifier, auth } = await renderWithReminders();
  expect(notifier.scheduled.size).toBe(15);

  await act(() => auth.signOut());
  await flushAsyncWork();

  expect(notifier.scheduled.size).toBe(0);
});

test('paying the bill from its reminder cancels the reminder', async () => {
  const { notifier } = await renderWithReminders();

  await pressReminder(notifier, BILL_REMINDER_ID);
  await pressControl('Mark as paid');
  await flushSchedule();

  expect(notifier.calls).toContainEqual({ method: 'cancel', id: BILL_REMINDER_ID });
});

test('the reminder of a deleted bill opens the Bills segment', async () => {
  const { notifier } = await renderWithReminders();

  await pressReminder(notifier, 'bill:deleted:2026-03-16');

  expect(screen.getByRole('radio', { name: 'Bills' })).toBeChecked();
});

test('a recap asks before it closes a form with unsaved input', async () => {
  const { notifier } = await renderWithReminders();
  await openEntryForm();
  await typeText('Amount', '12');

  await pressReminder(notifier, 'recap:2026-02-27');
  await pressControl('Discard');

  expect(screen.getByRole('heading', { name: /February 27/ })).toBeOnTheScreen();
});

test('a recap that launches the app opens its day in Calendar', async () => {
  const environment = await createSignedInEnvironment();
  environment.device.notifier.pressNotification('recap:2026-02-27');

  await launchApp(environment);

  expect(screen.getByRole('heading', { name: /February 27/ })).toBeOnTheScreen();
});
