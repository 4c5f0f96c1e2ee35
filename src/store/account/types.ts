import type { StoreApi } from 'zustand/vanilla';
import type { Ledger } from '../../modules/ledger/types';
import type { SmartTaxTable } from '../../modules/records/smartTaxRates';
import type { CollectionName, RecordOf, RecordWrite } from '../../modules/records/types';
import type { AccountDatabase } from './AccountDatabase';
import type { SyncState } from './syncState';

export type StoredRecord = RecordOf<CollectionName>;

export interface RecordReference {
  collection: CollectionName;
  id: string;
}

export interface RecordChange {
  collection: CollectionName;
  previous: StoredRecord | undefined;
  next: StoredRecord;
}

/** A record whose local or remote value failed validation. */
export interface UnreadableRecord extends RecordReference {
  /** When sync last read the server's copy, in epoch milliseconds; null until it has. */
  checkedAt: number | null;
  isDismissed: boolean;
}

export interface AccountState {
  /** Only the latest ledger is valid: an earlier one reads current days and entries. */
  ledger: Ledger;
  /** The number of records with changes that the server has not accepted. */
  pendingCount: number;
  /** False until this device has pulled the whole account once. */
  hasRestored: boolean;
  /** Epoch milliseconds. */
  lastSyncedAt: number | null;
  entitlement: SyncState['entitlement'];
  /** The cached table of the account's current currency. */
  smartTaxTable: SmartTaxTable | null;
  unreadableRecordCount: number;
  /**
   * Not null from the detection of corrupt data until the index is rebuilt. Meanwhile the other
   * fields are incomplete and must not be shown. `progress` is 0 to 1.
   */
  rebuild: { progress: number; hasFailed: boolean } | null;
}

export interface AccountStore {
  state: StoreApi<AccountState>;
  getLedger(): Ledger;
  /**
   * Saves all of `writes`, or none and throws `StorageFullError`, `InvalidRecordError` or
   * `StoreUnavailableError`.
   */
  commit(writes: readonly RecordWrite[]): void;
  /** Resolves once `state.rebuild` is null. Restarts a rebuild that failed on a full disk. */
  waitUntilReady(): Promise<void>;
  /** Stops counting the current unreadable records. Sync still tries to recover them. */
  dismissUnreadableRecords(): void;
  /** Ends all writes to the storage, including those of a running sync or rebuild. */
  close(): void;
  isClosed(): boolean;
  /** For sync: runs `operation`, then publishes the state. `now` is in epoch milliseconds. */
  accessDatabase<Result>(operation: (database: AccountDatabase, now: number) => Result): Result;
}
