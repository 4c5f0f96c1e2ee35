import {
  changeSandbox,
  goBack,
  goOffline,
  goOnline,
  openSettings,
  saveExpense,
  tapControl,
  waitForText,
} from '../steps';
import type { SceneSequence } from '../types';

/** React logs the error that its boundary catches, so the accessibility test expects this one. */
export const SIMULATED_RENDER_ERROR = 'Simulated render failure';

const retrySync = tapControl('sync.retry');

const syncProblems: SceneSequence = {
  name: 'sync and failures',
  accounts: ['empty'],
  scenes: {
    'sync-synced': [openSettings, tapControl('sync.title')],
    'home-offline': [goBack, goBack, goOffline, ...saveExpense, waitForText('sync.details')],
    'sync-offline': [tapControl('sync.details')],
    'sync-paused': [
      changeSandbox(({ server }) => server.refuseWrites(() => true)),
      goOnline,
      waitForText('sync.messages.refused'),
    ],
    'home-paused': [goBack, waitForText('sync.notice.paused')],
    'sync-session-expired': [
      tapControl('sync.details'),
      changeSandbox(({ server }, uid) => server.setSessionExpired(uid, true)),
      retrySync,
      waitForText('sync.messages.sessionExpired'),
    ],
    'sync-unreadable-record': [
      changeSandbox(({ server }, uid) => {
        server.setSessionExpired(uid, false);
        server.refuseWrites(() => false);
        server.putDocument(uid, 'entries', 'malformed', {});
      }),
      retrySync,
      waitForText('sync.unreadable.message'),
    ],
    'sync-account-missing': [
      tapControl('sync.unreadable.dismiss'),
      changeSandbox(({ server }, uid) => server.deleteUser(uid)),
      tapControl('sync.syncNow'),
      waitForText('sync.messages.accountMissing'),
    ],
    'save-failure-dialog': [
      goBack,
      changeSandbox(({ accountStorages }, uid) => accountStorages.get(uid)?.failAfterWrites(0)),
      ...saveExpense,
      waitForText('common.saveFailure.title'),
    ],
    'render-failure': [
      tapControl('common.ok'),
      ({ page }) =>
        page.evaluate(message => {
          window.sandbox.services.DatePicker = () => {
            throw new Error(message);
          };
        }, SIMULATED_RENDER_ERROR),
      tapControl('common.today'),
      waitForText('app.renderFailure.title'),
    ],
  },
};

export const SYNC_SEQUENCES = [syncProblems];
