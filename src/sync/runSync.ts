import { shallow } from 'zustand/vanilla/shallow';
import { createFrameYielder } from '../store/account/createFrameYielder';
import { StoreUnavailableError } from '../store/account/errors';
import type { AccountStore } from '../store/account/types';
import { adoptEpoch, hasEpochChanged } from './adoptEpoch';
import { recoverUnreadableRecords, refreshSmartTaxTable } from './dailyRefresh';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import { RemoteError } from './RemoteStore';
import type { SyncContext, SyncOptions, SyncOutcome } from './types';

const DEFAULT_PAGE_SIZE = 200;
/** After this many lost races the caller's backoff separates the competing devices. */
const MAX_ATTEMPT_COUNT = 5;

/** Pulls, then pushes. docs/sync.md explains the protocol. */
async function attemptSync(context: SyncContext): Promise<SyncOutcome> {
  const { store, remote } = context;
  await store.waitUntilReady();
  const initialState = store.accessDatabase(({ syncState }) => syncState);
  const user = await remote.readUser();
  if (!user) return 'accountMissing';

  const entitlement = { isPremium: user.isPremium, premiumExpiresAt: user.premiumExpiresAt };
  if (!shallow(entitlement, initialState.entitlement)) {
    store.accessDatabase(database => database.write({ syncState: { entitlement } }));
  }
  if (hasEpochChanged(initialState, user)) await adoptEpoch(context, user.epoch);
  // A resumed pull ends at its earlier target, and a second one reads the rest.
  while (store.accessDatabase(({ syncState }) => syncState.cursor) < user.revision) {
    await pullChanges(context, user.revision);
  }
  // Before the push, so that a record saved over an unreadable one is merged first.
  await recoverUnreadableRecords(context);
  if (!initialState.hasRestored) {
    store.accessDatabase(database => database.write({ syncState: { hasRestored: true } }));
  }
  const wasRefused = await pushOutbox(context, user.epoch);
  await refreshSmartTaxTable(context);
  if (wasRefused) return 'rejected';
  store.accessDatabase((database, now) => database.write({ syncState: { lastSyncedAt: now } }));
  return 'synced';
}

async function syncWithRestarts(options: SyncOptions): Promise<SyncOutcome> {
  const { store, remote, onProgress = () => {}, pageSize = DEFAULT_PAGE_SIZE } = options;
  const context = { store, remote, onProgress, pageSize, yieldFrame: createFrameYielder() };
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptSync(context);
    } catch (error) {
      if (store.isClosed()) return 'closed';
      const code = error instanceof RemoteError ? error.code : null;
      if (code === 'denied') return 'rejected';
      const canRestart = code === 'conflict' || error instanceof StoreUnavailableError;
      if (!canRestart || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

const lastRuns = new WeakMap<AccountStore, { result: Promise<SyncOutcome>; hasStarted: boolean }>();

/**
 * Syncs `store` with the server. Rejects with `RemoteError` or `StorageFullError` when a later retry
 * can succeed. Runs of one store never overlap: calls made during a run share one further run, so
 * every caller gets a result that started after its call.
 */
export function runSync(options: SyncOptions): Promise<SyncOutcome> {
  const lastRun = lastRuns.get(options.store);
  if (lastRun && !lastRun.hasStarted) return lastRun.result;
  const startRun = (): Promise<SyncOutcome> => {
    run.hasStarted = true;
    return syncWithRestarts(options);
  };
  const previousResult: Promise<unknown> = lastRun?.result ?? Promise.resolve();
  const run = { result: previousResult.then(startRun, startRun), hasStarted: false };
  lastRuns.set(options.store, run);
  return run.result;
}
