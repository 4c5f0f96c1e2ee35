import { screen } from '@testing-library/react-native';
import { createEnvironment, EMAIL, launchApp } from '../support/renderApp';
import { expectFigure, expectRow, logEntry, pressControl, typeText } from '../support/userActions';

test('acceptance 1: Safe to Spend and its working after a first payment', async () => {
  const environment = createEnvironment();
  environment.auth.signInAs(EMAIL);
  await launchApp(environment);
  await pressControl('Continue');
  await typeText('Opening balance', '1,000');
  await pressControl('Continue');
  await pressControl('20%', 'radio');
  await pressControl('Continue');
  await typeText('Emergency goal', '500');
  await pressControl('10%', 'radio');
  await pressControl('Finish');

  await logEntry('payment', '500');

  expectFigure('Safe to Spend', '$1,350.00');
  expectFigure('Tax held', '$100.00');
  expectFigure('Emergency', '$50.00');
  await pressControl('See the working for Safe to Spend');
  expectRow('Balance', '1 payment', '$1,500.00');
  expectRow('Tax held', '1 payment', '−$100.00');
  expectRow('Emergency held', '1 payment', '−$50.00');
  expect(screen.getByLabelText('Safe to Spend equals $1,350.00')).toBeOnTheScreen();
});
