import { screen } from '@testing-library/react-native';
import { addDays } from '../../src/modules/dates/days';
import { MOTION_DURATION_MS } from '../../src/theme/theme';
import { TODAY } from '../support/createTestAccount';
import { flushAsyncWork, renderApp } from '../support/renderApp';
import { expectFigure, expectRow, pressControl } from '../support/userActions';

/** `toBeVisible` reads only the style before the fade: under Jest, Reanimated keeps its own copy. */
function expectVisibleDialog(title) {
  let fadingView = screen.getByText(title);
  while (!fadingView.props.jestAnimatedStyle) fadingView = fadingView.parent;
  expect(fadingView).toHaveAnimatedStyle({ opacity: 1 });
}

test('acceptance 7: deleting asks first, then removes the entry from Home and Calendar', async () => {
  await renderApp({ seed: account => account.saveExpense(40_00, { categoryId: 'groceries' }) });
  await pressControl('Calendar', 'tab');
  await pressControl('Groceries');

  await pressControl('Delete');
  await flushAsyncWork(MOTION_DURATION_MS);
  expectVisibleDialog('Delete Groceries, $40.00?');
  await pressControl('Delete');

  expect(screen.getByRole('radio', { name: 'Sunday, March 15, today' })).toBeChecked();
  expect(screen.getByText('Nothing logged on this day.')).toBeOnTheScreen();
  await pressControl('Home', 'tab');
  expect(screen.queryByText('Groceries')).toBeNull();
  expectFigure('Safe to Spend', '$1,000.00');
});

test('acceptance 8: an entry from 120 days ago is locked until the user upgrades', async () => {
  await renderApp({
    seed: account =>
      account.saveExpense(40_00, { categoryId: 'groceries', date: addDays(TODAY, -120) }),
  });
  await pressControl('Calendar', 'tab');
  for (let monthCount = 0; monthCount < 4; monthCount += 1) await pressControl('Previous month');

  expect(screen.getByRole('heading', { name: 'November 2025' })).toBeOnTheScreen();
  expect(screen.getByText('Older entries are hidden')).toBeOnTheScreen();
  expect(screen.queryByText('Groceries')).toBeNull();

  await pressControl('Unlock all history');
  await pressControl(/^Subscribe for/);
  await flushAsyncWork(1_000);

  expect(screen.queryByText('Older entries are hidden')).toBeNull();
  expectRow('Groceries', '−$40.00');
});
