import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { pressControl } from '../../support/userActions';

const seedOverdueRent = account => account.saveBill('2026-01-15', 'monthly');

test('Home counts the overdue occurrences, without one that is due today', async () => {
  await renderApp({ seed: seedOverdueRent });

  expect(screen.getByText('2 bills are overdue.')).toBeOnTheScreen();
});

test('a bill that was paid on time but marked late is logged on its due date', async () => {
  const { listServerRecords } = await renderApp({ seed: seedOverdueRent });
  await pressControl('See bills');
  await pressControl(/^Paid: Rent, due January 15/, 'checkbox');

  await pressControl('I paid it on the due date');
  await pressControl('Mark as paid');

  expect(listServerRecords('entries')).toMatchObject([{ date: '2026-01-15' }]);
});
