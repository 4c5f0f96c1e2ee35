import {
  changeSandbox,
  closeScreen,
  fillField,
  goBack,
  goOffline,
  goOnline,
  openSettings,
  openRunway,
  openTab,
  selectOption,
  tapControl,
  waitForText,
} from '../steps';
import type { SceneSequence, Step } from '../types';

const previousMonth = tapControl('calendar.previousMonth');
const subscribe = tapControl('paywall.subscribeFor');

/** Uses the dialog that stands in for the system date picker, whose labels are not translated. */
function pickDate(date: string): Step[] {
  return [tapControl('common.today'), fillField(/YYYY-MM-DD/, date), tapControl(/^Set date$/)];
}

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
      changeSandbox(({ server, billing }, uid) => {
        server.setPremium(uid, true);
        billing.emitUpdate();
      }),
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
    'tax-summary-empty': [
      changeSandbox(({ server, billing }, uid) => {
        server.setPremium(uid, true);
        return billing.emitUpdate();
      }),
      waitForText('taxSummary.empty.title'),
    ],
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
      changeSandbox(({ server, billing }, uid) => {
        const stream = server.listDocuments(uid, 'streams').find(({ id }) => id === 'camp');
        const timestamp = Date.parse('2030-01-01');
        server.putDocument(uid, 'streams', 'camp', {
          ...Object(stream?.data),
          updatedAt: timestamp,
          deletedAt: timestamp,
        });
        return billing.emitUpdate();
      }),
      waitForText('streams.detail.missingTitle'),
    ],
  },
};

export const PLAN_SEQUENCES = [freePlan, paywall, overspent];
