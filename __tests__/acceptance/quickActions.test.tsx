import { act, screen } from '@testing-library/react-native';
import {
  createEnvironment,
  createSignedInEnvironment,
  EMAIL,
  flushAsyncWork,
  launchApp,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { openEntryForm, pressControl, typeText } from '../support/userActions';

async function chooseAction({ device }, type) {
  act(() => device.quickActions.chooseAction(type));
  await flushAsyncWork();
}

async function launchWithAction(type) {
  const environment = await createSignedInEnvironment();
  environment.device.quickActions.chooseAction(type);
  await launchApp(environment);
  return environment;
}

test('acceptance 11: "Log payment" opens the entry form from a closed app', async () => {
  await launchWithAction('payment');

  expect(screen.getByRole('radio', { name: 'Payment' })).toBeChecked();
});

test('an action is handled once', async () => {
  const environment = await launchWithAction('expense');

  await pressControl('Close');
  expect(screen.queryByText('Save expense')).toBeNull();

  await restartApp(environment);
  expect(screen.queryByText('Save expense')).toBeNull();
});

test('the menu has its titles before sign-in', async () => {
  const environment = createEnvironment();
  await launchApp(environment);

  expect(environment.device.quickActions.titles).toEqual({
    expense: 'Add expense',
    payment: 'Log payment',
  });
});

test('an action waits for sign-in and onboarding', async () => {
  const environment = createEnvironment();
  environment.device.quickActions.chooseAction('payment');
  await launchApp(environment);

  act(() => void environment.auth.signInAs(EMAIL));
  await flushAsyncWork();
  for (const label of ['Continue', 'Continue', 'Continue', 'Skip for now'])
    await pressControl(label);

  expect(screen.getByRole('radio', { name: 'Payment' })).toBeChecked();
});

test('an action keeps the input of a form that is open', async () => {
  const environment = await renderApp();
  await openEntryForm();
  await typeText('Amount', '12.50');

  await chooseAction(environment, 'payment');
  await typeText('Amount', '500');
  await pressControl('Save payment');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.50');
});

test('an action closes a sheet that would cover the form', async () => {
  const environment = await renderApp();
  await pressControl('See the working for Safe to Spend');

  await chooseAction(environment, 'expense');

  expect(screen.queryByLabelText(/^Safe to Spend equals/, { hidden: true })).toBeNull();
  expect(screen.getByRole('radio', { name: 'Expense' })).toBeChecked();
});
