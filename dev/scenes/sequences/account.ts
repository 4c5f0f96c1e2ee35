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
import type { SceneSequence, Step } from '../types';

const requestCode = tapControl('signIn.requestCode');
const continueOnboarding = tapControl('common.continue');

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
    'onboarding-currency': [typeSentCode, waitForText('onboarding.currency.intro')],
    'onboarding-currency-no-match': [fillField('moneyFields.searchCurrencies', 'zzz')],
    'onboarding-balance': [continueOnboarding, fillField('moneyFields.openingBalance', '1000')],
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
  accounts: ['empty'],
  scenes: {
    'newer-format': [
      signOut,
      changeSandbox(({ accountStorages }, uid) =>
        accountStorages.get(uid)?.set('formatVersion', '999'),
      ),
      signIn,
      waitForText('app.newerFormat.title'),
    ],
    'restore-offline': [
      signOut,
      changeSandbox(({ accountStorages }) => accountStorages.clear()),
      goOffline,
      signIn,
      waitForText('app.restore.failedTitle'),
    ],
    restoring: [
      signOut,
      goOnline,
      changeSandbox(({ services, server }) => {
        services.createRemoteStore = uid => ({
          ...server.createRemoteStore(uid),
          readPage: () => new Promise(() => {}),
        });
      }),
      signIn,
      waitForText('app.restore.title'),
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
  },
};

export const ACCOUNT_SEQUENCES = [newUser, launch];
