import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { logEntry } from '../support/userActions';

test('acceptance 3: an amount with a decimal comma is stored as typed', async () => {
  const { listServerRecords } = await renderApp();

  await logEntry('expense', '1.234,50');

  expect(listServerRecords('entries')).toMatchObject([{ amountMinor: 1_234_50 }]);
});

test('acceptance 3: a malformed amount shows "Check the amount" and saves nothing', async () => {
  const { readLedger } = await renderApp();

  await logEntry('expense', '12,5,0');

  expect(screen.getByText('Check the amount')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,5,0');
  expect(readLedger().months).toEqual([]);
});
