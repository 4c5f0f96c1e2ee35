import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { flushAsyncWork, renderApp } from '../../support/renderApp';
import { expectRow, pressControl, typeText } from '../../support/userActions';

async function openCalendar(options) {
  const environment = await renderApp(options);
  await pressControl('Calendar', 'tab');
  return environment;
}

async function swipeMonth(translationX) {
  act(() =>
    fireGestureHandler(getByGestureTestId('pageSwipe'), [{ state: State.END, translationX }]),
  );
  await flushAsyncWork();
}

const expectMonth = name => expect(screen.getByRole('heading', { name })).toBeOnTheScreen();

test("a day's label speaks its money and bills, and a tap lists them", async () => {
  await openCalendar({
    seed(account) {
      account.savePayment(500_00, { date: '2026-03-10' });
      account.saveRelease('tax', 80_00, '2026-03-10');
      account.saveBill('2026-03-10', 'none');
    },
  });

  await pressControl('Tuesday, March 10, $500.00 in, $80.00 out, 1 bill due', 'radio');

  expectRow('Payment', '+$500.00');
  expectRow('Tax paid', '−$80.00');
  expectRow('Rent', '$200.00');
});

test('a day with many entries lists the latest ten, and the rest on request', async () => {
  await openCalendar({
    seed(account) {
      for (let units = 1; units <= 11; units += 1) {
        account.savePayment(units * 100, { date: '2026-03-10' });
      }
    },
  });
  await pressControl(/^Tuesday, March 10/, 'radio');
  expect(screen.queryByText('+$1.00')).toBeNull();

  await pressControl('Show more');

  expect(screen.getByText('+$1.00')).toBeOnTheScreen();
});

test('an entry added from a past day is saved on that day', async () => {
  await openCalendar();
  await pressControl('Tuesday, March 10', 'radio');

  await pressControl('Add entry');
  await typeText('Amount', '12');
  await pressControl('Save expense');

  expect(screen.getByRole('radio', { name: 'Tuesday, March 10, $12.00 out' })).toBeChecked();
});

test('a future day offers an expected payment instead of an entry', async () => {
  await openCalendar();
  await pressControl('Friday, March 20', 'radio');
  expect(screen.queryByText('Add entry')).toBeNull();

  await pressControl('Expect a payment');
  await typeText('Amount', '300');
  await pressControl(/^Save/);

  expect(screen.getByRole('radio', { name: 'Friday, March 20, 1 payment expected' })).toBeChecked();
});

test('a swipe changes the month, and a link returns to today', async () => {
  await openCalendar();

  await swipeMonth(-120);
  expectMonth('April 2026');
  await pressControl('Back to today');

  expectMonth('March 2026');
});

test('two taps on the arrow before the grid has rendered move two months', async () => {
  await openCalendar();
  const arrow = screen.getByRole('button', { name: 'Next month' });

  act(() => {
    fireEvent.press(arrow);
    fireEvent.press(arrow);
  });

  expectMonth('May 2026');
});

test('a partly locked month shows the prompt and hides only the days over 90 days old', async () => {
  await openCalendar({
    seed: account =>
      ['2025-12-14', '2025-12-15'].forEach(date => account.saveExpense(5_00, { date })),
  });
  for (let monthCount = 0; monthCount < 3; monthCount += 1) await swipeMonth(120);

  expect(
    screen.getByText('Days before December 15 are hidden on the free plan.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Monday, December 15, $5.00 out' })).toBeChecked();

  await pressControl('Sunday, December 14, hidden on the free plan', 'radio');

  expect(screen.getByText('Older entries are hidden')).toBeOnTheScreen();
  expect(screen.queryByText('−$5.00')).toBeNull();
});
