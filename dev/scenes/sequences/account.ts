import {
  changeSandbox,
  fillField,
  goBack,
  goOffline,
  goOnline,
  openRunway,
  openTab,
  saveExpense,
  selectOption,
  tapControl,
  waitForText,
} from '../steps';
import { suspendSlicedTask } from '../suspendSlicedTask';
import type { SceneSequence, Step } from '../types';

const requestCode = tapControl('signIn.requestCode');
const continueOnboarding = tapControl('common.continue');
const toggleOverdrawn = tapControl('moneyFields.overdrawn', 'switch');

const typeSentCode: Step = async context => {
  const code = await context.page.evaluate(() => window.sandbox.auth.sentCode);
  await fillField('signIn.code', code ?? '')(context);
};

const newUser: SceneSequence = {
  name: 'first use',
  accounts: ['signedOut'],
  scenes: {
    'sign-in': [],
    'sign-in-terms': [tapControl('paywall.terms')],
    'sign-in-error': [goBack, fillField('signIn.email', 'you@example'), requestCode],
    'sign-in-code': [
      fillField('signIn.email', 'you@example.com'),
      requestCode,
      fillField('signIn.code', '123'),
    ],
    'sign-in-code-error': [
      fillField('signIn.code', '000000'),
      waitForText('signIn.errors.wrongCode'),
    ],
    'sign-in-code-expired': [
      changeSandbox(({ auth }) => (auth.failureReason = 'expiredCode')),
      tapControl('signIn.submit'),
      waitForText('signIn.errors.expiredCode'),
    ],
    'onboarding-currency': [
      changeSandbox(({ auth }) => (auth.failureReason = null)),
      typeSentCode,
      waitForText('onboarding.currency.intro'),
    ],
    'onboarding-currency-no-match': [fillField('moneyFields.searchCurrencies', 'zzz')],
    'onboarding-balance-error': [
      continueOnboarding,
      fillField('moneyFields.openingBalance', '12,5,0'),
      continueOnboarding,
      waitForText('validation.amount.invalidGrouping'),
    ],
    'onboarding-overdrawn': [fillField('moneyFields.openingBalance', '1000'), toggleOverdrawn],
    'onboarding-balance': [toggleOverdrawn],
    'onboarding-tax': [continueOnboarding, selectOption(/^20/)],
    'onboarding-emergency': [continueOnboarding, fillField('moneyFields.emergencyGoal', '3000')],
    'home-empty': [tapControl('onboarding.finish'), waitForText('home.empty.title')],
    'emergency-reserve-empty': [tapControl('breakdown.links.emergency')],
    'calendar-empty': [goBack, openTab('Calendar'), waitForText('calendar.addEntry')],
    'runway-empty': openRunway,
    'entries-empty': [openTab('Activity')],
    'streams-empty': [selectOption('activity.segments.streams')],
    'bills-empty': [selectOption('activity.segments.bills')],
    'runway-early-estimate': [...openRunway, ...saveExpense],
  },
};

const signOut = changeSandbox(({ auth }) => auth.signOut());
const signIn = changeSandbox(({ auth }) => auth.signInAs('you@example.com'));

const launch: SceneSequence = {
  name: 'launch',
  accounts: ['entries5000'],
  scenes: {
    'sign-in-sending': [
      signOut,
      changeSandbox(({ auth }) => (auth.requestCode = () => new Promise(() => {}))),
      fillField('signIn.email', 'you@example.com'),
      requestCode,
    ],
    'restore-offline': [
      changeSandbox(({ accountStorages }) => accountStorages.clear()),
      goOffline,
      signIn,
      waitForText('app.restore.offline'),
    ],
    'restore-rejected': [
      changeSandbox(({ server }, uid) => server.setSessionExpired(uid, true)),
      goOnline,
      waitForText('app.restore.rejected'),
    ],
    restoring: [
      signOut,
      changeSandbox(({ services, server }, uid) => {
        server.setSessionExpired(uid, false);
        const remote = server.createRemoteStore(uid);
        let remainingPageCount = 20;
        services.createRemoteStore = () => ({
          ...remote,
          readPage: query =>
            remainingPageCount-- > 0 ? remote.readPage(query) : new Promise(() => {}),
        });
      }),
      signIn,
      waitForText('app.restore.progress'),
    ],
    rebuilding: [
      signOut,
      changeSandbox(({ accountStorages }, uid) => accountStorages.get(uid)?.remove('index/months')),
      suspendSlicedTask(signIn),
      waitForText('app.rebuild.title'),
    ],
    'newer-format': [
      signOut,
      changeSandbox(({ accountStorages }, uid) =>
        accountStorages.get(uid)?.set('formatVersion', '999'),
      ),
      signIn,
      waitForText('app.newerFormat.title'),
    ],
    'open-failure': [
      signOut,
      changeSandbox(({ services }) => {
        services.storage.openAccountStorage = () => Promise.reject(new Error('Keychain is locked'));
      }),
      signIn,
      waitForText('app.openFailure.title'),
    ],
    launch: [
      signOut,
      changeSandbox(({ services }) => {
        services.storage.openAccountStorage = () => new Promise(() => {});
      }),
      signIn,
    ],
    'launch-failure': [
      ({ page }) => page.evaluate(() => window.simulateLaunchFailure('Keychain is locked')),
      waitForText('app.launchFailure.title'),
    ],
  },
};

export const ACCOUNT_SEQUENCES = [newUser, launch];
