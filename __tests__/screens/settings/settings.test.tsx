import { act, screen } from '@testing-library/react-native';
import { flushAsyncWork, renderApp, restartApp } from '../../support/renderApp';
import { expectFigure, expectRow, pressControl, typeText } from '../../support/userActions';

async function openSettings(options = {}) {
  const environment = await renderApp(options);
  await pressControl('Settings');
  return environment;
}

/** An account whose emergency fund holds 1,860 of a 3,000 goal, with a balance of 19,600. */
const FUND_OPTIONS = {
  onboarding: { emergencyGoalMinor: 3_000_00 },
  seed: account => account.savePayment(18_600_00),
};

test('changing the currency warns, and keeps face value', async () => {
  await openSettings();
  await pressControl('Currency');
  await typeText('Search currencies', 'JPY');
  await pressControl(/JPY/, 'radio');
  await pressControl('Save');
  expect(screen.getByText(/Nothing is converted: \$100\.00 becomes ¥100/)).toBeOnTheScreen();

  await pressControl('Change currency');

  expectRow('Opening balance', '¥1,000');
});

test('the opening balance can become an overdraft', async () => {
  const { readLedger } = await openSettings();
  await pressControl('Opening balance');
  await typeText('Amount', '1.234,50');
  await pressControl('I am overdrawn', 'switch');
  await pressControl('Save');
  expect(readLedger().settings.openingBalanceMinor).toBe(-1_234_50);
});

test('a new tax rate leaves the reserves of past payments alone', async () => {
  await openSettings({
    onboarding: { taxRateBps: 2_000 },
    seed: account => account.savePayment(500_00),
  });
  await pressControl('Tax rate');
  await pressControl('30%', 'radio');
  await pressControl('Save');
  expectRow('Tax rate', '30% of each payment');

  await pressControl('Back');

  expectFigure('Tax held', '$100.00');
});

test('Smart Tax uses the manual rate until the rates are downloaded', async () => {
  const { device, server } = await openSettings({
    isPremium: true,
    onboarding: { currency: 'BRL', taxRateBps: 500 },
  });
  server.setSmartTaxTable({
    currency: 'BRL',
    rates: [{ rateBps: 2_000, effectiveFrom: '2026-01-01' }],
  });
  act(() => device.network.setOnline(false));
  await pressControl('Smart Tax');
  await pressControl('Use Smart Tax', 'switch');
  expect(screen.getByText(/not on this phone yet/)).toBeOnTheScreen();
  expect(screen.getByText('5%')).toBeOnTheScreen();

  act(() => device.network.setOnline(true));
  await flushAsyncWork();

  expect(screen.getByText(/starting estimate/)).toBeOnTheScreen();
  expect(screen.getByText('20%')).toBeOnTheScreen();
});

test('lowering the goal below what is held asks, then frees the excess', async () => {
  const { readLedger } = await openSettings(FUND_OPTIONS);
  await pressControl('Emergency fund');
  await typeText('Emergency goal', '1000');
  await pressControl('Save');
  expect(screen.getByText(/holds \$860\.00 more than the new goal/)).toBeOnTheScreen();

  await pressControl('Lower goal');

  expect(readLedger().adjustments).toMatchObject([{ target: 'emergency', amountMinor: -860_00 }]);
  expectRow('Emergency fund', '$1,000 goal');
});

test('cancelling the removal of the goal changes nothing', async () => {
  const { readLedger } = await openSettings(FUND_OPTIONS);
  await pressControl('Emergency fund');
  await pressControl('Remove goal');
  expect(screen.getByText(/The \$1,860\.00 in your fund goes back/)).toBeOnTheScreen();

  await pressControl('Cancel');

  expect(readLedger()).toMatchObject({
    settings: { emergencyGoalMinor: 3_000_00 },
    adjustments: [],
  });
});

test('the appearance is remembered across a restart', async () => {
  const environment = await openSettings();
  await pressControl('Appearance');
  await pressControl('Dark', 'radio');

  await restartApp(environment);
  await pressControl('Settings');

  expectRow('Appearance', 'Dark');
});

test('choosing a language changes the text and stays on Settings', async () => {
  await openSettings();
  await pressControl('Language');
  await pressControl('Português (Brasil)', 'radio');
  expect(screen.getByText('Português (Brasil)')).toBeOnTheScreen();
  expect(screen.getByText(/Dólar americano/i)).toBeOnTheScreen();
});

test('a subscription shows the date that it is paid until', async () => {
  const { server, uid, billing } = await openSettings();
  server.setPremium(uid, true, new Date('2026-04-10T12:00:00').getTime());
  await act(() => billing.emitUpdate());
  await flushAsyncWork();
  expect(screen.getByText(/Renews on April 10/)).toBeOnTheScreen();
});

test('a downgrade hides and locks, and deletes nothing', async () => {
  const { server, uid, billing, readLedger, listServerRecords } = await renderApp({
    isPremium: true,
    seed(account) {
      ['Studio', 'Tutoring', 'Deliveries'].forEach(id => account.saveStream(id));
      account.saveExpense(40_00, { id: 'old', date: '2025-11-15', note: 'Winter coat' });
    },
  });
  expect(screen.getByText(/Winter coat/)).toBeOnTheScreen();

  server.setPremium(uid, false);
  await act(() => billing.emitUpdate());
  await flushAsyncWork();

  expect(screen.queryByText(/Winter coat/)).toBeNull();
  expectFigure('Safe to Spend', '$960.00');
  await pressControl('Settings');
  expectRow('Smart Tax', 'Premium');
  expectRow('Tax-year summary', 'Premium');
  expect(readLedger().streams).toHaveLength(3);
  expect(readLedger().getEntry('old')).toMatchObject({ amountMinor: 40_00 });
  expect(listServerRecords('entries')).toHaveLength(1);
});
