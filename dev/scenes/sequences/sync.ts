import {
  cancelDialog,
  changeSandbox,
  goBack,
  goOffline,
  openSettings,
  saveExpense,
  tapControl,
  waitForText,
} from '../steps';
import type { SceneSequence } from '../types';

/** React logs the error that its boundary catches, so the accessibility test expects this one. */
export const SIMULATED_RENDER_ERROR = 'Simulated render failure';

/** Not a tap, because an automatic retry can replace the button first. */
const requestSync = changeSandbox(({ billing }) => billing.emitUpdate());

const syncProblems: SceneSequence = {
  name: 'sync and failures',
  accounts: ['empty'],
  scenes: {
    'sync-synced': [openSettings, tapControl('sync.title')],
    'home-offline': [goBack, goBack, goOffline, ...saveExpense, waitForText('sync.details')],
    'sync-offline': [tapControl('sync.details')],
    'sync-waiting': [
      changeSandbox(({ device, server }) => {
        // An unexpected server error is retried, and the change stays in the outbox meanwhile.
        server.refuseWrites(() => {
          throw new Error('Internal server error');
        });
        device.network.setOnline(true);
      }),
      waitForText('sync.messages.waiting'),
    ],
    'sync-paused': [
      changeSandbox(({ server }) => server.refuseWrites(() => true)),
      requestSync,
      waitForText('sync.messages.refused'),
    ],
    'home-paused': [goBack, waitForText('sync.notice.paused')],
    'settings-sync-paused': [openSettings],
    'sign-out-unsynced-dialog': [tapControl('app.signOut')],
    'sync-storage-full': [
      cancelDialog,
      tapControl('sync.title'),
      changeSandbox(({ accountStorages, server }, uid) => {
        server.refuseWrites(() => false);
        accountStorages.get(uid)?.failAfterWrites(0);
      }),
      requestSync,
      waitForText('sync.messages.storageFull'),
    ],
    'sync-session-expired': [
      changeSandbox(({ accountStorages }, uid) =>
        accountStorages.get(uid)?.failAfterWrites(Infinity),
      ),
      changeSandbox(({ server }, uid) => server.setSessionExpired(uid, true)),
      requestSync,
      waitForText('sync.messages.sessionExpired'),
    ],
    'sync-unreadable-record': [
      changeSandbox(({ server }, uid) => {
        server.setSessionExpired(uid, false);
        server.putDocument(uid, 'entries', 'malformed', {});
      }),
      requestSync,
      waitForText('sync.unreadable.message'),
    ],
    'sync-account-missing': [
      tapControl('sync.unreadable.dismiss'),
      changeSandbox(({ server }, uid) => server.deleteUser(uid)),
      tapControl('sync.syncNow'),
      waitForText('sync.messages.accountMissing'),
    ],
    'sign-out-account-missing-dialog': [tapControl('sync.signInAgain')],
    'save-failure-dialog': [
      cancelDialog,
      goBack,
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
