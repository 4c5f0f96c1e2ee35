import { screen } from '@testing-library/react-native';
import { MAX_AMOUNT_MINOR } from '../../../src/modules/records/limits';
import { renderApp } from '../../support/renderApp';
import { expectFigure, expectRow, pressControl, typeText } from '../../support/userActions';

/** Balance 1,500, tax held 100, emergency held 50 of 500, Safe to Spend 1,350. */
function renderWithPayment(seed = undefined) {
  return renderApp({
    onboarding: { taxRateBps: 2_000, emergencyGoalMinor: 500_00 },
    seed(account) {
      account.savePayment(500_00);
      seed?.(account);
    },
  });
}

async function openTaxReserve() {
  await pressControl(/^Tax held:/);
  await pressControl('Open tax reserve');
}

async function openBalanceCheck() {
  await pressControl(/^of \$/);
  await pressControl('Check my balance');
}

test.each([
  ['100', /Safe to Spend stays the same/, '$1,350.00'],
  ['150', /^\$50.00 of this is more than was held/, '$1,300.00'],
])('paying %s of tax with 100 held', async (amountText, expectedCaption, expectedSafeToSpend) => {
  await renderWithPayment();
  await openTaxReserve();
  await pressControl('I paid tax');
  await typeText('Amount', amountText);
  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();

  await pressControl('Save');
  await pressControl('Back');

  expectFigure('Tax held', '$0.00');
  expectFigure('Safe to Spend', expectedSafeToSpend);
});

test('"All of it" is not offered for more than the form accepts', async () => {
  await renderApp({
    onboarding: { taxRateBps: 6_000 },
    seed(account) {
      account.savePayment(MAX_AMOUNT_MINOR);
      account.savePayment(MAX_AMOUNT_MINOR);
    },
  });
  await openTaxReserve();

  await pressControl('I paid tax');

  expect(screen.queryByText(/^All of it/)).toBeNull();
});

test('editing a release replaces it', async () => {
  await renderWithPayment(account => account.saveRelease('tax', 80_00));
  await openTaxReserve();

  await pressControl(/Tax paid/);
  await typeText('Amount', '30');
  await pressControl('Save');

  expectFigure('Tax held', '$70.00');
});

test('deleting a release asks first and restores the reserve', async () => {
  await renderWithPayment(account => account.saveRelease('emergency', 20_00));
  await pressControl('Open emergency fund');

  await pressControl(/Emergency fund used/);
  await pressControl('Delete');
  expect(screen.getByText('Delete Emergency fund used, $20.00?')).toBeOnTheScreen();
  await pressControl('Delete');

  expectFigure('Emergency held', '$50.00');
});

test('moving the rest of the goal in funds it from Safe to Spend', async () => {
  await renderWithPayment();
  await pressControl('Open emergency fund');

  await pressControl(/Move money/);
  await pressControl('To the goal: $450.00');
  await pressControl('Move money in');

  expect(screen.getByText('Funded')).toBeOnTheScreen();
  await pressControl('Back');
  expectFigure('Safe to Spend', '$900.00');
});

test('the free plan hides an old release that still counts', async () => {
  await renderWithPayment(account => {
    account.savePayment(500_00, { date: '2025-10-01' });
    account.saveRelease('tax', 60_00, '2025-11-01');
  });

  await openTaxReserve();

  expectFigure('Tax held', '$140.00');
  expect(screen.queryByText('Tax paid')).toBeNull();
  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
});

test('a blank balance check records nothing', async () => {
  const { readLedger } = await renderWithPayment();
  await openBalanceCheck();

  await pressControl('Update my balance');

  expect(screen.getByText('Type an amount.')).toBeOnTheScreen();
  expect(readLedger().adjustments).toEqual([]);
});

test('a balance check records its difference until it is deleted', async () => {
  await renderWithPayment();
  await openBalanceCheck();
  await typeText('What I really have', '1.460,00');
  expect(screen.getByText('−$40.00')).toBeOnTheScreen();
  await pressControl('Update my balance');
  expectFigure('Safe to Spend', '$1,310.00');

  await openBalanceCheck();
  await pressControl(/Balance check/);
  await pressControl('Delete');

  expectRow('In Tideover', '$1,500.00');
});

test('an emergency fund that was never filled cannot be used', async () => {
  await renderApp({ onboarding: { emergencyGoalMinor: 500_00 } });
  await pressControl('Open emergency fund');
  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use emergency fund' })).toBeNull();
});
