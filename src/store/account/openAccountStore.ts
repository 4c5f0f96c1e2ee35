import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Clock } from '../../platform/interfaces/device';
import type { KeyValueStorage } from '../../platform/interfaces/storage';
import { AccountDatabase } from './AccountDatabase';
import { buildAccountState, buildLedger, REBUILDING_STATE } from './buildAccountState';
import { createFrameYielder } from './createFrameYielder';
import { CorruptValueError, StoreUnavailableError } from './errors';
import { openStorage } from './openStorage';
import { rebuildIndex } from './rebuildIndex';
import { createWriteStamper } from './stampWrites';
import type { AccountStore, RecordReference } from './types';

/**
 * Opens one account's local data. Corrupt data, found now or later, starts a rebuild that
 * `state.rebuild` reports. Throws `UnsupportedFormatError`, or `StorageFullError` when an empty
 * storage cannot be initialized.
 */
export function openAccountStore(rawStorage: KeyValueStorage, clock: Clock): AccountStore {
  const storage = openStorage(rawStorage);
  const state = createStore(() => REBUILDING_STATE);
  const stampWrites = createWriteStamper();
  const missingRecords: RecordReference[] = [];
  /** Null while a rebuild is needed. */
  let database: AccountDatabase | null = null;
  let runningRebuild: Promise<void> | null = null;
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) throw new StoreUnavailableError('closed');
  }

  function publishState(source: AccountDatabase, haveRecordsChanged: boolean): void {
    const current = state.getState();
    const ledger = haveRecordsChanged
      ? buildLedger(source, error => database === source && handleCorruptValue(error))
      : current.ledger;
    const next = buildAccountState(source, ledger);
    if (!shallow(current, next)) state.setState(next);
  }

  function loadDatabase(): void {
    database = new AccountDatabase(storage);
    publishState(database, true);
  }

  function publishProgress(fraction: number): void {
    const rebuild = { progress: Math.floor(fraction * 100) / 100, hasFailed: false };
    if (!shallow(state.getState().rebuild, rebuild)) state.setState({ rebuild });
  }

  async function runRebuild(): Promise<void> {
    // The corrupt value may have been read during rendering, when state must not change.
    await Promise.resolve();
    const yieldFrame = createFrameYielder();
    try {
      assertOpen();
      for (const progress of rebuildIndex(storage, missingRecords)) {
        publishProgress(progress);
        await yieldFrame();
        assertOpen();
      }
      missingRecords.length = 0;
      loadDatabase();
    } catch (error) {
      if (!isClosed) state.setState({ rebuild: { progress: 0, hasFailed: true } });
      throw error;
    } finally {
      runningRebuild = null;
    }
  }

  async function waitUntilReady(): Promise<void> {
    while (!database) await (runningRebuild ??= runRebuild());
  }

  function handleCorruptValue(error: CorruptValueError): void {
    if (error.missingRecord) missingRecords.push(error.missingRecord);
    database = null;
    // `state.rebuild.hasFailed` reports a failure.
    waitUntilReady().catch(() => {});
  }

  const accessDatabase: AccountStore['accessDatabase'] = operation => {
    assertOpen();
    const source = database;
    if (!source) throw new StoreUnavailableError('rebuilding');
    const { changeCount } = source;
    try {
      return operation(source, Math.max(0, clock.getNow().getTime()));
    } catch (error) {
      if (!(error instanceof CorruptValueError)) throw error;
      handleCorruptValue(error);
      throw new StoreUnavailableError('rebuilding');
    } finally {
      if (database) publishState(source, source.changeCount !== changeCount);
    }
  };

  try {
    loadDatabase();
  } catch (error) {
    if (!(error instanceof CorruptValueError)) throw error;
    handleCorruptValue(error);
  }

  return {
    state,
    accessDatabase,
    waitUntilReady,
    getLedger: () => state.getState().ledger,
    commit: writes =>
      accessDatabase((source, now) => {
        const changes = stampWrites(source, writes, now);
        if (changes.length > 0) source.write({ changes });
      }),
    dismissUnreadableRecords: () =>
      accessDatabase(source => {
        const unreadableRecords = source.unreadableRecords.map(item => ({
          ...item,
          isDismissed: true,
        }));
        source.write({ unreadableRecords });
      }),
    isClosed: () => isClosed,
    close: () => {
      isClosed = true;
    },
  };
}
