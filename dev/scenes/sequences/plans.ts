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
    'tax-reserve-locked': [
      tapControl('home.taxHeld'),
      tapControl('breakdown.links.tax'),
      waitForText('reserves.history.locked'),
    ],
    'runway-locked': [goBack, ...openRunway],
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
    'saved-hidden-toast': [tapControl('entry.alreadyInBalance.yes')],
    'settings-notifications-denied': [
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
    'paywall-offline': [goOffline, waitForText('paywall.notices.offline')],
    'paywall-receipt-rejected': [
      goOnline,
      changeSandbox(({ billing }) => {
        billing.mode = 'succeed';
        billing.verificationFailureReason = 'receiptRejected';
      }),
      subscribe,
      waitForText('paywall.notices.receiptRejected'),
    ],
    'paywall-pending': [
      changeSandbox(({ billing }) => (billing.mode = 'pending')),
      subscribe,
      waitForText('paywall.notices.pending'),
    ],
    'paywall-unverified': [
      changeSandbox(({ billing }) => {
        billing.mode = 'succeed';
        billing.verificationFailureReason = 'verificationUnavailable';
      }),
      closeScreen,
      tapControl('settings.plan.free'),
      subscribe,
      waitForText('paywall.notices.verificationUnavailable'),
    ],
    'paywall-awaiting-sync': [
      changeSandbox(({ billing, server }) => {
        billing.verificationFailureReason = null;
        server.setOffline(true);
      }),
      tapControl('common.tryAgain'),
      waitForText('paywall.notices.entitled'),
    ],
    'paywall-restoring': [
      changeSandbox(({ billing }) => (billing.delayMs = 600_000)),
      tapControl('paywall.restore'),
      waitForText('paywall.restoring'),
    ],
    'premium-unlocked-toast': [
      changeSandbox(({ server, billing }) => {
        server.setOffline(false);
        return billing.emitUpdate();
      }),
      waitForText('paywall.unlocked'),
    ],
    'tax-summary-locked': [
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
    'paywall-loading-price': [
      goBack,
      changeSandbox(({ billing }) => (billing.delayMs = 600_000)),
      openTab('Home'),
      openSettings,
      tapControl('settings.plan.free'),
      waitForText('paywall.loadingPrice'),
    ],
  },
};

export const PLAN_SEQUENCES = [freePlan, paywall, overspent];
