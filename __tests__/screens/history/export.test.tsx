import { fireEvent, screen } from '@testing-library/react-native';
import { flushAsyncWork, renderApp } from '../../support/renderApp';
import { pressControl } from '../../support/userActions';

async function openSettings() {
  const { device } = await renderApp({
    seed: account => account.saveExpense(5_00, { date: '2025-06-01', note: 'Old bus fare' }),
  });
  await pressControl('Settings');
  return device.fileSharing;
}

test("a free account's export includes its hidden entries", async () => {
  const fileSharing = await openSettings();

  await pressControl('Export your history');

  expect(fileSharing.sharedFiles).toEqual([
    { fileName: 'tideover-2026-03-15.csv', content: expect.stringContaining('Old bus fare') },
  ]);
});

test('a double tap shares one file', async () => {
  const fileSharing = await openSettings();
  const row = screen.getByRole('button', { name: 'Export your history' });

  fireEvent.press(row);
  fireEvent.press(row);
  await flushAsyncWork();

  expect(fileSharing.sharedFiles).toHaveLength(1);
});

test('a failed export is shown and can be repeated', async () => {
  const fileSharing = await openSettings();
  jest.spyOn(fileSharing, 'shareCsv').mockRejectedValueOnce(new Error('No space left on device'));

  await pressControl('Export your history');
  expect(screen.getByText('The export did not finish')).toBeOnTheScreen();
  await pressControl('OK');
  await pressControl('Export your history');

  expect(fileSharing.sharedFiles).toHaveLength(1);
});
