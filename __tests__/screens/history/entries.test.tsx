import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { expectRow, pressControl, typeText } from '../../support/userActions';

const SEARCH_LABEL = 'Search entries';

function seedEntries(account) {
  account.savePayment(500_00);
  account.saveExpense(12_50, { categoryId: 'eating-out', note: 'Café' });
  account.saveExpense(7_00, { categoryId: 'transport', note: 'Bus to the cafe' });
}

async function openEntries(seed = seedEntries) {
  await renderApp({ seed });
  await pressControl('Activity', 'tab');
}

test("a day's heading shows what came in and went out", async () => {
  await openEntries();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByText('−$19.50')).toBeOnTheScreen();
});

test('a search lists its matches with their count', async () => {
  await openEntries();

  await typeText(SEARCH_LABEL, 'CAFE');

  expect(screen.getByText('2 matches')).toBeOnTheScreen();
  expect(screen.queryByText('Payment')).toBeNull();
});

test('editing a match keeps the search and updates its results', async () => {
  await openEntries();
  await typeText(SEARCH_LABEL, 'cafe');

  await pressControl('Transport');
  await typeText('Note', 'Bus home');
  await pressControl(/^Save/);

  expect(screen.getByText('1 match')).toBeOnTheScreen();
  expectRow('Eating out', '−$12.50');
});

test('a category filter narrows the list until it is removed', async () => {
  await openEntries();

  await pressControl('Filter entries');
  await pressControl('Transport', 'radio');
  expect(screen.queryByText('Eating out')).toBeNull();

  await pressControl('Remove the filter Transport');
  expectRow('Eating out', '−$12.50');
});

test('a search without matches offers to show everything again', async () => {
  await openEntries();
  await typeText(SEARCH_LABEL, 'pizza');
  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();

  await pressControl('Show everything');

  expectRow('Payment', '+$500.00');
});

test('an account without entries says what to do next', async () => {
  await openEntries(() => {});

  expect(screen.getByRole('button', { name: 'Log an entry' })).toBeOnTheScreen();
});

test('an account with only hidden entries shows the lock, not the empty state', async () => {
  await openEntries(account => account.saveExpense(5_00, { date: '2025-06-01' }));

  expect(screen.getByText('Older entries are hidden')).toBeOnTheScreen();
  expect(screen.queryByText('No entries yet')).toBeNull();
});
