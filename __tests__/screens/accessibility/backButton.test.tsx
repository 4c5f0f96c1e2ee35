import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { flushAsyncWork, renderApp } from '../../support/renderApp';
import { openEntryForm, pressControl, typeText } from '../../support/userActions';

/** While a modal is open, Android sends its back button to the modal alone. */
async function pressBackButton() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await flushAsyncWork();
}

test('the back button cancels a dialog', async () => {
  await renderApp();
  await openEntryForm();
  await typeText('Amount', '12');
  await pressControl('Close');

  await pressBackButton();

  expect(screen.queryByText('Discard what you typed?')).toBeNull();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
});

test('the back button closes a sheet', async () => {
  const closeSheet = jest.spyOn(BottomSheet.prototype, 'close');
  await renderApp();
  await pressControl('See the working for Safe to Spend');

  await pressBackButton();

  expect(closeSheet).toHaveBeenCalled();
});

test('the back button returns from a nested breakdown to the one before', async () => {
  await renderApp();
  await pressControl('See the working for Safe to Spend');
  await pressControl('Balance');

  await pressBackButton();

  expect(screen.getByLabelText('Safe to Spend equals $1,000.00')).toBeOnTheScreen();
});
