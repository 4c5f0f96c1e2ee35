import { act, screen } from '@testing-library/react-native';
import { flushAsyncWork, renderApp } from '../../support/renderApp';
import { expectFigure, expectRow, pressControl } from '../../support/userActions';

function seedTwoYears(account) {
  account.saveStream('studio', { name: 'Studio' });
  account.savePayment(300_00, { date: '2025-06-10', streamId: 'studio' });
  account.savePayment(500_00, { date: '2026-02-10', streamId: 'studio' });
  account.saveExpense(40_00, { categoryId: 'work' });
  account.saveRelease('tax', 60_00);
}

async function openTaxSummary() {
  const onboarding = { taxRateBps: 2_000 };
  const environment = await renderApp({ isPremium: true, onboarding, seed: seedTwoYears });
  await pressControl('Runway', 'tab');
  await pressControl(/Tax-year summary/);
  return environment;
}

test('the summary opens on the current tax year', async () => {
  await openTaxSummary();
  expectRow(/Studio/, '$500.00');
  expectRow(/Work/, '$40.00');
  expectRow(/Put aside for tax/, '$100.00');
  expectRow(/Tax paid/, '$60.00');
  expect(screen.getByRole('button', { name: 'Next tax year' })).toBeDisabled();
});

test('the previous year goes back as far as the first entry', async () => {
  await openTaxSummary();
  await pressControl('Previous tax year');
  expectFigure('Income', '$300.00');
  expect(screen.getByRole('button', { name: 'Previous tax year' })).toBeDisabled();
});

test('a new start month regroups the year and is stored', async () => {
  const { readLedger } = await openTaxSummary();
  await pressControl(/Year starts in/);
  await pressControl('April', 'radio');
  expectFigure('Income', '$800.00');
  expect(readLedger().settings.taxYearStartMonth).toBe(4);
});

test('the summary locks when Premium ends', async () => {
  const { server, uid, device } = await openTaxSummary();
  server.setPremium(uid, false);
  act(() => device.network.setOnline(false));
  act(() => device.network.setOnline(true));
  await flushAsyncWork();
  expect(screen.getByText('Your tax year on one page')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Income:/)).toBeNull();
});
