import { screen } from '@testing-library/react-native';
import { createEnvironment, EMAIL, launchApp } from '../../support/renderApp';
import { expectFigure, pressControl, typeText } from '../../support/userActions';

async function startOnboarding(locale = {}) {
  const environment = createEnvironment({ locale });
  environment.auth.signInAs(EMAIL);
  await launchApp(environment);
}

async function skipRemainingSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) await pressControl('Continue');
  await pressControl('Skip for now');
}

test("the device's currency is first and selected", async () => {
  await startOnboarding({ currencies: ['INR'] });

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Indian Rupee (INR)');
  expect(screen.getAllByRole('radio')[0]).toBeChecked();
});

test('a currency found by search is used for the figures', async () => {
  await startOnboarding();
  await typeText('Search currencies', 'euro');
  await pressControl('Euro (EUR)', 'radio');

  await skipRemainingSteps(3);

  expectFigure('Safe to Spend', '€0.00');
});

test('an overdrawn opening balance reads as over', async () => {
  await startOnboarding();
  await pressControl('Continue');
  await typeText('Opening balance', '250');
  await pressControl('I am overdrawn', 'switch');

  await skipRemainingSteps(2);

  expect(screen.getByText(/^Over by \$250\.00/)).toBeOnTheScreen();
});

test('a tax rate above 60% stays on its step with a message', async () => {
  await startOnboarding();
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Custom', 'radio');
  await typeText('Tax rate, in percent', '61');

  await pressControl('Continue');

  expect(screen.getByText('Choose a rate from 0% to 60%.')).toBeOnTheScreen();
});

test('going back keeps what was typed', async () => {
  await startOnboarding();
  await pressControl('Continue');
  await typeText('Opening balance', '1.234,5');
  await pressControl('Continue');

  await pressControl('Back');

  expect(screen.getByLabelText('Opening balance')).toHaveDisplayValue('1.234,5');
});
