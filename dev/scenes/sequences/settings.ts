import {
  cancelDialog,
  changeSandbox,
  closeScreen,
  discardForm,
  fillField,
  goBack,
  openSettings,
  selectOption,
  tapControl,
  waitForText,
} from '../steps';
import type { SceneSequence } from '../types';

const money: SceneSequence = {
  name: 'money settings',
  accounts: ['premium', 'extreme'],
  scenes: {
    settings: [openSettings],
    'opening-balance': [tapControl('moneyFields.openingBalance')],
    'emergency-settings': [closeScreen, tapControl('settings.emergency.title')],
    'remove-goal-dialog': [tapControl('settings.emergency.remove')],
    categories: [cancelDialog, closeScreen, tapControl('settings.categories.title')],
    'category-form': [tapControl('entry.defaultCategories.groceries')],
    'delete-account': [closeScreen, goBack, tapControl('settings.deleteAccount.title')],
    'delete-account-dialog': [tapControl('settings.deleteAccount.submit')],
    'delete-account-error': [
      changeSandbox(({ auth }) => (auth.failureReason = 'unavailable')),
      tapControl('settings.deleteAccount.confirm'),
      waitForText('settings.deleteAccount.failure'),
    ],
  },
};

const preferences: SceneSequence = {
  name: 'other settings',
  accounts: ['premium'],
  scenes: {
    currency: [openSettings, tapControl('settings.currency.title')],
    'currency-dialog': [
      fillField('moneyFields.searchCurrencies', 'INR'),
      selectOption(/INR/),
      tapControl('common.save'),
    ],
    'smart-tax-off': [
      tapControl('settings.currency.confirm'),
      tapControl('settings.smartTax.title'),
    ],
    'smart-tax-active': [
      changeSandbox(({ server }) =>
        server.setSmartTaxTable({
          currency: 'INR',
          rates: [{ rateBps: 1_000, effectiveFrom: '2025-04-01' }],
        }),
      ),
      tapControl('settings.smartTax.toggle', 'switch'),
      waitForText('settings.smartTax.explanation.active'),
    ],
    'tax-settings': [goBack, tapControl('moneyFields.taxRate')],
    'tax-settings-error': [fillField('moneyFields.customPercent', '75'), tapControl('common.save')],
    'appearance-sheet': [...discardForm, tapControl('settings.appearance.title')],
    'language-sheet': [closeScreen, tapControl('settings.language')],
    terms: [closeScreen, tapControl('legal.terms.title')],
    privacy: [goBack, tapControl('legal.privacy.title')],
    'sign-out-dialog': [goBack, tapControl('app.signOut')],
  },
};

export const SETTINGS_SEQUENCES = [money, preferences];
