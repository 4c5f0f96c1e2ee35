import {
  changeSandbox,
  closeScreen,
  deleteRemoteRecord,
  fillField,
  goBack,
  goOffline,
  goOnline,
  grantPremium,
  openSettings,
  openRunway,
  openTab,
  pickDate,
  selectOption,
  tapControl,
  waitForText,
} from '../steps';
import type { SceneSequence } from '../types';

const previousMonth = tapControl('calendar.previousMonth');
const subscribe = tapControl('paywall.subscribeFor');

const freePlan: SceneSequence = {
  name: 'free plan',
  accounts: ['free'],
  scenes: {
    'runway-locked': openRunway,
    'entries-search-locked': [
      openTab('Activity'),
      fillField('activity.search', 'zzz'),
      waitForText('activity.locked.searchMessage'),
    ],
    'calendar-partly-locked': [openTab('Calendar'), previousMonth, previousMonth, previousMonth],
    'calendar-locked': [previousMonth],
    'entry-hidden-date': [
      tapControl('app.addEntry'),
      fillField('common.amount', '12'),
      ...pickDate('2026-10-01'),
    ],
    'already-in-balance-dialog': [tapControl('entry.save.expense')],
    'settings-notifications-denied': [
      tapControl('entry.alreadyInBalance.yes'),
      openTab('Home'),
      openSettings,
      changeSandbox(({ device }) => (device.notifier.permission = 'denied')),
      tapControl('reminders.billReminders.title', 'switch'),
      waitForText('reminders.denied'),
    ],
  },
};

const paywall: SceneSequence = {
  name: 'paywall',
  accounts: ['empty'],
  scenes: {
    'paywall-store-unavailable': [
      changeSandbox(({ billing }) => (billing.mode = 'unavailable')),
      openSettings,
      tapControl('settings.smartTax.title'),
      waitForText('paywall.notices.storeUnavailable'),
    ],
    paywall: [
      changeSandbox(({ billing }) => (billing.mode = 'fail')),
      tapControl('common.tryAgain'),
      waitForText('paywall.subscribeFor'),
    ],
    'paywall-purchase-failed': [subscribe, waitForText('paywall.notices.purchaseFailed')],
    'paywall-nothing-to-restore': [
      tapControl('paywall.restore'),
      waitForText('paywall.notices.nothingToRestore'),
    ],
    'paywall-pending': [
      changeSandbox(({ billing }) => (billing.mode = 'pending')),
      subscribe,
      waitForText('paywall.notices.pending'),
    ],
    'paywall-offline': [goOffline, waitForText('paywall.notices.offline')],
    'paywall-restoring': [
      goOnline,
      changeSandbox(({ billing }) => (billing.delayMs = 600_000)),
      tapControl('paywall.restore'),
      waitForText('paywall.restoring'),
    ],
    'tax-summary-locked': [
      grantPremium,
      waitForText('paywall.unlocked'),
      goBack,
      tapControl('home.taxHeld'),
      tapControl('breakdown.links.tax'),
      tapControl('runway.features.taxSummary.title'),
      changeSandbox(({ server, billing }, uid) => {
        server.setPremium(uid, false);
        billing.emitUpdate();
      }),
      waitForText('taxSummary.locked.title'),
    ],
    'tax-summary-empty': [grantPremium, waitForText('taxSummary.empty.title')],
  },
};

const overspent: SceneSequence = {
  name: 'overspent after a downgrade',
  accounts: ['overspent'],
  scenes: {
    'home-overspent': [],
    'breakdown-overspent': [tapControl('common.showBreakdownFor')],
    'runway-overspent': [closeScreen, ...openRunway],
    'bills-overdue': [openTab('Activity'), selectOption('activity.segments.bills')],
    'streams-read-only': [selectOption('activity.segments.streams')],
    'stream-read-only': [tapControl(/^Print shop/)],
    'stream-archived': [goBack, tapControl(/^Summer camp/)],
    'stream-missing': [
      deleteRemoteRecord('streams', 'camp'),
      waitForText('streams.detail.missingTitle'),
    ],
  },
};

export const PLAN_SEQUENCES = [freePlan, paywall, overspent];
