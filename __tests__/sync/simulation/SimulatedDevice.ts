import assert from 'node:assert/strict';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import type { RecordWrite } from '../../../src/modules/records/types';
import { StorageFullError, StoreUnavailableError } from '../../../src/store/account/errors';
import { openAccountStore } from '../../../src/store/account/openAccountStore';
import type { AccountStore } from '../../../src/store/account/types';
import { RemoteError, type RemoteStore } from '../../../src/sync/RemoteStore';
import { runSync } from '../../../src/sync/runSync';
import type { SyncOutcome } from '../../../src/sync/types';
import { listEntries } from '../../support/listEntries';
import { SimulatedNetwork } from './SimulatedNetwork';
import type { WriteHistory } from './WriteHistory';

/** Small, so that a pull has several pages. */
const PAGE_SIZE = 6;
const EXPECTED_ERROR_TYPES = [RemoteError, StorageFullError, StoreUnavailableError];

/** Resolves when every device waits for the network or is idle. */
export const flushMicrotasks = () => new Promise(resolve => setImmediate(resolve));

interface DeviceOptions {
  remote: RemoteStore;
  history: WriteHistory;
  getTime(): number;
  /** Called whenever the store publishes its state. */
  onStateChange(device: SimulatedDevice): void;
}

/** The real store and sync, with a storage, clock and network that can fail. */
export class SimulatedDevice {
  readonly storage = createMemoryStorage();
  readonly network: SimulatedNetwork;
  store: AccountStore;
  clockOffsetMs = 0;
  lastOutcome: SyncOutcome | null = null;
  private hasCorruptValue = false;
  private unexpectedError: unknown;

  constructor(private readonly options: DeviceOptions) {
    this.network = new SimulatedNetwork(options.remote);
    this.store = this.openStore();
  }

  private openStore() {
    const getNow = () => new Date(this.options.getTime() + this.clockOffsetMs);
    const store = openAccountStore(this.storage, { getNow });
    store.state.subscribe(({ rebuild }) => {
      // A rebuild would hide an index that the store itself had made inconsistent.
      if (rebuild && !this.hasCorruptValue) this.handleError(new Error('Unexpected rebuild'));
      this.options.onStateChange(this);
    });
    return store;
  }

  private handleError(error: unknown) {
    if (!EXPECTED_ERROR_TYPES.some(type => error instanceof type)) this.unexpectedError ??= error;
  }

  assertNoUnexpectedError() {
    assert.ifError(this.unexpectedError);
  }

  /** Returns whether the action saved anything. */
  commit(createWrites: () => RecordWrite[]) {
    try {
      const writes = createWrites();
      this.options.history.recordCommit(this.store, writes);
      return writes.length > 0;
    } catch (error) {
      this.handleError(error);
      return false;
    }
  }

  startSync() {
    this.lastOutcome = null;
    runSync({ store: this.store, remote: this.network.remote, pageSize: PAGE_SIZE }).then(
      outcome => (this.lastOutcome = outcome),
      error => this.handleError(error),
    );
  }

  async finishSync() {
    await flushMicrotasks();
    while (this.network.hasRequest) {
      this.network.deliver();
      await flushMicrotasks();
    }
  }

  /** Reads every month, so that a damaged one is found, and waits for the rebuild. */
  async rebuildCorruptIndex() {
    await this.store.waitUntilReady();
    listEntries(this.store.getLedger());
    await this.store.waitUntilReady();
    this.assertNoUnexpectedError();
  }

  /** Ends the process, optionally damages the value at `corruptKey`, and launches again. */
  restart(corruptKey?: string) {
    this.store.close();
    this.network.lose();
    if (corruptKey) {
      this.hasCorruptValue = true;
      this.storage.set(corruptKey, 'garbage');
    }
    this.store = this.openStore();
  }
}
