import { DEFAULT_CATEGORIES } from '../../../src/modules/actions/defaultCategories';
import {
  cancelDialog,
  changeSandbox,
  closeScreen,
  deleteRemoteRecord,
  discardForm,
  fillField,
  goBack,
  goOffline,
  goOnline,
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
    'lower-goal-dialog': [
      cancelDialog,
      fillField('moneyFields.emergencyGoal', '1'),
      tapControl('common.save'),
    ],
    categories: [cancelDialog, ...discardForm, tapControl('settings.categories.title')],
    'category-form': [tapControl(/^(Pets|Professional memberships)/)],
    'delete-category-dialog': [tapControl('common.delete')],
    'delete-account': [
      cancelDialog,
      closeScreen,
      goBack,
      tapControl('settings.deleteAccount.title'),
    ],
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
    'smart-tax-not-downloaded': [
      goOffline,
      tapControl('settings.smartTax.toggle', 'switch'),
      waitForText('settings.smartTax.explanation.notDownloaded'),
    ],
    'smart-tax-active': [
      changeSandbox(({ server }) =>
        server.setSmartTaxTable({
          currency: 'INR',
          rates: [{ rateBps: 1_000, effectiveFrom: '2025-04-01' }],
        }),
      ),
      goOnline,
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

const exportHistory = tapControl('csvExport.title');

const accountData: SceneSequence = {
  name: 'categories, export and deletion',
  accounts: ['empty'],
  scenes: {
    'category-form-error': [
      openSettings,
      tapControl('settings.categories.title'),
      tapControl('categories.add'),
      tapControl('categories.save'),
      waitForText('validation.name.empty'),
    ],
    'categories-empty': [
      closeScreen,
      ...DEFAULT_CATEGORIES.map(({ id }) => deleteRemoteRecord('categories', id)),
      waitForText('categories.emptyTitle'),
    ],
    'export-failure-dialog': [
      goBack,
      changeSandbox(({ device }) => {
        device.fileSharing.shareCsv = () => Promise.reject(new Error('No space left on device'));
      }),
      exportHistory,
      waitForText('csvExport.failure.title'),
    ],
    // Also shows a renewal date, and reminders that are on without this device's permission.
    'settings-exporting': [
      tapControl('common.ok'),
      changeSandbox(({ device, server, billing }, uid) => {
        device.fileSharing.shareCsv = () => new Promise(() => {});
        const metadata = { createdAt: 0, updatedAt: 0, deletedAt: null };
        server.putDocument(uid, 'settings', 'billReminders', { ...metadata, value: true });
        server.setPremium(uid, true, Date.parse('2027-04-18T12:00'));
        return billing.emitUpdate();
      }),
      waitForText('reminders.permissionNeeded'),
      exportHistory,
      waitForText('csvExport.preparing'),
    ],
    'store-failure-dialog': [
      ({ page }) =>
        page.evaluate(() => {
          window.open = () => {
            throw new Error('No application handles the URL');
          };
        }),
      tapControl('settings.plan.manage'),
      waitForText('settings.plan.storeFailure.title'),
    ],
    'smart-tax-no-rate': [
      tapControl('common.ok'),
      // The account has the locale's currency, and these two would otherwise wait for a download.
      changeSandbox(({ server }) => {
        const rates = [{ rateBps: 1_000, effectiveFrom: '2030-01-01' }];
        for (const currency of ['BRL', 'INR']) server.setSmartTaxTable({ currency, rates });
      }),
      tapControl('settings.smartTax.title'),
      tapControl('settings.smartTax.toggle', 'switch'),
      waitForText('settings.smartTax.explanation.noRate'),
    ],
    'deleting-account': [
      goBack,
      changeSandbox(({ auth, device }) => {
        // The request stays pending until the next scene goes offline.
        auth.deleteAccount = () =>
          new Promise(resolve =>
            device.network.observeConnection(isOnline => isOnline || resolve()),
          );
      }),
      tapControl('settings.deleteAccount.title'),
      tapControl('settings.deleteAccount.submit'),
      tapControl('settings.deleteAccount.confirm'),
      waitForText('settings.deleteAccount.deleting'),
    ],
    'account-deleted-toast': [goOffline, waitForText('settings.deleteAccount.deleted')],
  },
};

export const SETTINGS_SEQUENCES = [money, preferences, accountData];
