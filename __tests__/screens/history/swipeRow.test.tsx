import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { flushAsyncWork, renderApp } from '../../support/renderApp';
import { pressControl } from '../../support/userActions';

const ANIMATION_TIMEOUT_MS = 1_000;

async function renderSwipedRow(translationX, velocityX = 0) {
  await renderApp({ seed: account => account.savePayment(500_00) });
  act(() =>
    fireGestureHandler(getByGestureTestId('rowSwipe Payment'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
  await flushAsyncWork(ANIMATION_TIMEOUT_MS);
}

const queryAction = label => screen.queryByText(label, { includeHiddenElements: true });

test.each([
  ['a long swipe leaves the row open', -120, 0, true],
  ['a short flick leaves the row open', -30, -900, true],
  ['a short drag lets the row close', -30, 0, false],
])('%s', async (_name, translationX, velocityX, isOpenExpected) => {
  await renderSwipedRow(translationX, velocityX);

  expect(queryAction('Delete') !== null).toBe(isOpenExpected);
});

test('a tap on an open row closes it instead of opening the entry', async () => {
  await renderSwipedRow(-120);

  await pressControl(/\+\$500\.00/);
  await flushAsyncWork(ANIMATION_TIMEOUT_MS);

  expect(queryAction('Delete')).toBeNull();
  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test('Edit on an open row opens the entry', async () => {
  await renderSwipedRow(-120);

  fireEvent.press(queryAction('Edit'));
  await flushAsyncWork();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(/^500/);
});
