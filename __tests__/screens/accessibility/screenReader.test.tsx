import { renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAnnouncement } from '../../../src/hooks/app/useAnnouncement';
import {
  createEnvironment,
  createSignedInEnvironment,
  EMAIL,
  launchApp,
  renderApp,
} from '../../support/renderApp';
import { logEntry, pressControl, typeText } from '../../support/userActions';

const announceOnIos = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

function listAnnouncements() {
  return announceOnIos.mock.calls.map(([message]) => message);
}

beforeEach(() => announceOnIos.mockClear());

describe('an announcement', () => {
  test('waits for VoiceOver to finish speaking', () => {
    renderHook(() => useAnnouncement('Saved'));
    expect(announceOnIos).toHaveBeenCalledWith('Saved', { queue: true });
  });

  test('reaches TalkBack', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    renderHook(() => useAnnouncement('Saved'));
    platform.restore();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });
});

test('an invalid amount is announced', async () => {
  await renderApp();
  await logEntry('expense', '');
  expect(listAnnouncements()).toEqual([expect.stringMatching(/^Check the amount\./)]);
});

test('an invalid amount repeats its error when it is focused', async () => {
  await renderApp();
  await logEntry('expense', '');
  expect(screen.getByLabelText('Amount')).toHaveProp('accessibilityHint', 'Type an amount.');
});

test('an invalid text field repeats its error when it is focused', async () => {
  await launchApp(createEnvironment());
  await pressControl('Email me a code');
  expect(screen.getByLabelText('Email')).toHaveProp('accessibilityHint', listAnnouncements()[0]);
});

test('the request for a sign-in code is announced', async () => {
  await launchApp(createEnvironment());
  await typeText('Email', EMAIL);
  await pressControl('Email me a code');
  expect(listAnnouncements()).toEqual(['Check your email']);
});

test('opening a sheet leaves the announcement to the system', async () => {
  await renderApp();
  await pressControl('See the working for Safe to Spend');
  expect(listAnnouncements()).toEqual([]);
});

test('a nested breakdown is announced', async () => {
  await renderApp();
  await pressControl('See the working for Safe to Spend');
  await pressControl('Balance');
  expect(listAnnouncements()).toEqual(['Balance']);
});

test('the next onboarding step is announced', async () => {
  const environment = createEnvironment();
  environment.auth.signInAs(EMAIL);
  await launchApp(environment);
  await pressControl('Continue');
  expect(screen.getByRole('heading')).toHaveTextContent(listAnnouncements().at(-1));
});

test('a failure that replaces the screen is announced', async () => {
  const environment = await createSignedInEnvironment();
  environment.accountStorages.get(environment.uid).set('formatVersion', '999');
  await launchApp(environment);
  expect(listAnnouncements()).toEqual(['Update Tideover']);
});

test('another calendar month is announced', async () => {
  await renderApp({ now: '2026-08-15T12:00:00' });
  await pressControl('Calendar', 'tab');
  await pressControl('Next month');
  expect(listAnnouncements()).toEqual(['September 2026']);
});

test('another tax year is announced', async () => {
  const seed = account => account.savePayment(300_00, { date: '2025-06-10' });
  await renderApp({ isPremium: true, seed });
  await pressControl('Runway', 'tab');
  await pressControl(/Tax-year summary/);
  await pressControl('Previous tax year');
  expect(listAnnouncements()).toEqual(['2025']);
});

test("a chart's actions have translated labels", async () => {
  await renderApp({
    locale: { languageTags: ['pt-BR'] },
    seed: account => account.saveExpense(5_00),
  });
  await pressControl('Fôlego', 'tab');
  const [chart] = screen.getAllByRole('adjustable');
  expect(chart.props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Próximo',
    'Anterior',
  ]);
});
