import { screen } from '@testing-library/react-native';
import { reconnectDevice } from '../support/activityActions';
import { flushAsyncWork, renderApp } from '../support/renderApp';
import { expectFigure, logEntry, pressControl } from '../support/userActions';

async function renderAllTabs(options = {}) {
  const environment = await renderApp(options);
  for (const tab of ['Calendar', 'Runway', 'Activity', 'Home']) await pressControl(tab, 'tab');
  return environment;
}

test.each([
  ['Calendar', '−$90.00'],
  ['Runway', 'Cash flow'],
  ['Activity', '−$90.00'],
])('%s shows an entry that was saved while it was hidden', async (tab, expectedText) => {
  await renderAllTabs();
  await logEntry('expense', '90');

  await pressControl(tab, 'tab');

  expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
});

test('Home has the new Safe to Spend before it is selected', async () => {
  await renderAllTabs();
  await pressControl('Activity', 'tab');

  await logEntry('expense', '90');

  expect(
    screen.getByLabelText(/^Safe to Spend.*\$910\.00/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('hidden tabs recalculate at midnight without error after a sync deleted their entries', async () => {
  const environment = await renderAllTabs({
    isPremium: true,
    now: '2026-03-15T23:59:00',
    seed(account) {
      for (const date of ['2025-04-10', '2025-12-20', '2026-02-10', '2026-03-15']) {
        account.savePayment(500_00, { date });
        account.saveExpense(90_00, { date });
      }
    },
  });
  const { server, uid, listServerRecords } = environment;
  const deletedAt = Date.now() + 1_000;
  for (const entry of listServerRecords('entries')) {
    server.putDocument(uid, 'entries', entry.id, { ...entry, updatedAt: deletedAt, deletedAt });
  }
  await reconnectDevice(environment);

  await flushAsyncWork(120_000);
  await pressControl('Runway', 'tab');

  expectFigure('Monthly burn', '$0.00');
});
