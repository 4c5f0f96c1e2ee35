import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderApp } from '../support/renderApp';
import { logEntry, pressControl } from '../support/userActions';

test('a saved payment closes its form even if its stream cannot be remembered', async () => {
  const { services, readLedger } = await renderApp();
  services.storage.deviceStorage.failAfterWrites(0);

  await logEntry('payment', '12');
  expect(screen.queryByLabelText('Amount')).toBeNull();
  expect(readLedger().months[0].paymentCount).toBe(1);
});

test('Save releases the focus, so that an invalid field is scrolled to', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await logEntry('expense', '');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the chosen appearance also applies to system dialogs and bars', async () => {
  const { services } = await renderApp();
  const setColorScheme = jest.spyOn(services.systemAppearance, 'setColorScheme');

  await pressControl('Settings');
  await pressControl('Appearance');
  await pressControl('Dark', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
