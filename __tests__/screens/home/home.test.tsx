import { act, screen } from '@testing-library/react-native';
import { flushAsyncWork, renderApp, restartApp } from '../../support/renderApp';
import { expectFigure, expectRow, logEntry, pressControl } from '../../support/userActions';

const HOUR_MS = 3_600_000;

test('an account without entries invites the first payment', async () => {
  await renderApp();

  await pressControl('Log payment');

  expect(screen.getByRole('radio', { name: 'Payment' })).toBeChecked();
});

test('only the last five entries are listed', async () => {
  await renderApp({
    seed: account => [1, 2, 3, 4, 5, 6].forEach(units => account.saveExpense(units * 100)),
  });

  expect(screen.getAllByText(/^−\$\d\.00$/).map(text => text.props.children)).toEqual([
    '−$6.00',
    '−$5.00',
    '−$4.00',
    '−$3.00',
    '−$2.00',
  ]);
});

test('a reached goal reads "Funded"', async () => {
  await renderApp({
    onboarding: { emergencyGoalMinor: 50_00 },
    seed: account => account.savePayment(500_00),
  });

  expect(screen.getByText('Funded')).toBeOnTheScreen();
});

test('a term of the working opens its own working', async () => {
  await renderApp({ seed: account => account.savePayment(500_00) });
  await pressControl('See the working for Safe to Spend');

  await pressControl('Balance');

  expect(screen.getByText('Opening balance')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance equals $1,500.00')).toBeOnTheScreen();
});

test('figures roll over at local midnight', async () => {
  await renderApp({
    now: '2026-03-15T23:00:00',
    seed: account => account.saveBill('2026-04-15', 'none'),
  });
  expectFigure('Bills due', '$0.00');

  await flushAsyncWork(HOUR_MS);

  expectFigure('Bills due', '$200.00');
});

test('an unsynced entry survives an offline restart', async () => {
  const environment = await renderApp();
  act(() => environment.device.network.setOnline(false));
  await logEntry('expense', '40');

  await restartApp(environment);

  expectRow('Uncategorised', '−$40.00');
});

test('a failed sync is retried without user action', async () => {
  const { server, listServerRecords } = await renderApp();
  server.setOffline(true);
  await logEntry('expense', '40');
  server.setOffline(false);

  await flushAsyncWork(2_000);

  expect(listServerRecords('entries')).toHaveLength(1);
});
