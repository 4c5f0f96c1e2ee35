import { act } from '@testing-library/react-native';
import { flushAsyncWork, renderApp } from '../support/renderApp';
import { expectFigure, expectRow, logEntry } from '../support/userActions';

test('acceptance 10: an offline expense shows at once and syncs on reconnect', async () => {
  const { device, listServerRecords } = await renderApp({
    seed: account => account.savePayment(500_00),
  });
  act(() => device.network.setOnline(false));

  await logEntry('expense', '40');

  expectRow('Uncategorised', '−$40.00');
  expect(listServerRecords('entries')).toHaveLength(1);

  act(() => device.network.setOnline(true));
  await flushAsyncWork();

  expect(listServerRecords('entries')).toMatchObject([
    { amountMinor: 500_00 },
    { amountMinor: 40_00 },
  ]);
  expectFigure('Safe to Spend', '$1,460.00');
});
