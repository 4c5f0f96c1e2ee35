import { screen } from '@testing-library/react-native';
import {
  createEnvironment,
  createSignedInEnvironment,
  EMAIL,
  flushAsyncWork,
  launchApp,
} from '../../support/renderApp';
import { expectFigure, pressControl, typeText } from '../../support/userActions';

async function requestCode(environment = createEnvironment(), email = EMAIL) {
  await launchApp(environment);
  await typeText('Email', email);
  await pressControl('Email me a code');
  return environment;
}

test('a pasted code signs in without another tap', async () => {
  const { auth } = await requestCode();

  await typeText('Sign-in code', ` ${auth.sentCode} `);

  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
});

test('the address is normalized before a code is requested', async () => {
  await requestCode(createEnvironment(), ' You@Example.com ');

  expect(screen.getByText(/code to you@example\.com\./)).toBeOnTheScreen();
});

test('an invalid address gets a message and requests no code', async () => {
  const { auth } = await requestCode(createEnvironment(), 'you@example');

  expect(screen.getByText(/Check the address/)).toBeOnTheScreen();
  expect(auth.sentCode).toBeNull();
});

test('a timed-out request offers "Try again"', async () => {
  const environment = createEnvironment();
  environment.auth.failureReason = 'timeout';

  await requestCode(environment);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('a wrong code gets a plain message', async () => {
  await requestCode();

  await typeText('Sign-in code', '000000');

  expect(screen.getByText(/That code is not right/)).toBeOnTheScreen();
});

test('a new code can be requested after the countdown', async () => {
  await requestCode();
  expect(screen.getByText('Send a new code in 30 s')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send a new code/ })).toBeNull();

  await flushAsyncWork(30_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test.each(['expiredCode', 'tooManyAttempts'])(
  '%s offers only a new code, at once',
  async reason => {
    const { auth } = await requestCode();
    auth.failureReason = reason;

    await typeText('Sign-in code', '000000');

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
  },
);

test('a second device restores the account and skips onboarding', async () => {
  const { server } = await createSignedInEnvironment({
    seed: account => account.savePayment(500_00),
  });
  const { auth } = await requestCode(createEnvironment({ server }));

  await typeText('Sign-in code', auth.sentCode);

  expectFigure('Safe to Spend', '$1,500.00');
});

test('an offline first restore shows neither figures nor onboarding', async () => {
  const { server } = await createSignedInEnvironment();
  const secondDevice = createEnvironment({ server });
  secondDevice.auth.signInAs(EMAIL);
  secondDevice.device.network.setOnline(false);

  await launchApp(secondDevice);

  expect(screen.getByText('Your records are not here yet')).toBeOnTheScreen();
});

test('the privacy policy opens before sign-in and keeps the typed address', async () => {
  await launchApp(createEnvironment());
  await typeText('Email', EMAIL);

  await pressControl('Privacy');
  expect(screen.getByRole('heading', { name: /^Privacy/ })).toBeOnTheScreen();
  await pressControl('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});
