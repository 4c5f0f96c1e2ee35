import { fireEvent, screen } from '@testing-library/react-native';
import { openSegment } from '../support/activityActions';
import { flushAsyncWork, renderApp } from '../support/renderApp';
import { expectRow, pressControl, typeText } from '../support/userActions';

test('acceptance 4: a third stream on the free tier opens the Paywall', async () => {
  const { readLedger } = await renderApp({
    seed: account => ['Deliveries', 'Tutoring'].forEach(name => account.saveStream(name)),
  });
  await openSegment('Streams');

  await pressControl('Add a stream');

  expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
  expect(readLedger().streams).toHaveLength(2);
});

test('acceptance 5: a double tap on Save creates one stream, on the device and after sync', async () => {
  const { readLedger, listServerRecords } = await renderApp();
  await openSegment('Streams');
  await pressControl('Add a stream');
  await typeText('Name', 'Tutoring');

  const saveButton = screen.getByRole('button', { name: 'Save stream' });
  fireEvent.press(saveButton);
  expect(saveButton).toBeDisabled();
  fireEvent.press(saveButton);
  await flushAsyncWork();

  expect(screen.getAllByText('Tutoring')).toHaveLength(1);
  expect(readLedger().streams).toMatchObject([{ name: 'Tutoring' }]);
  expect(listServerRecords('streams')).toMatchObject([{ name: 'Tutoring' }]);
});

test('acceptance 6: 3.5 hours on a stream with a rate of 40 is 140', async () => {
  const { listServerRecords } = await renderApp();
  await openSegment('Streams');
  await pressControl('Add a stream');
  await typeText('Name', 'Tutoring');
  await typeText('Hourly rate (optional)', '40');
  await pressControl('Save stream');

  await pressControl(/Tutoring/);
  await pressControl('Log a payment');
  await typeText('Hours', '3.5');
  await pressControl('Save payment');

  expectRow(/Tutoring/, '3.5 h', '+$140.00');
  expect(listServerRecords('entries')).toMatchObject([{ amountMinor: 140_00 }]);
});
