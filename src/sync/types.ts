import type { AccountStore } from '../store/account/types';
import type { RemoteStore } from './RemoteStore';

/**
 * - `synced`: this device and the server hold the same records.
 * - `rejected`: the server refused a request. Refused records stay in the outbox.
 * - `accountMissing`: the user document does not exist. Local data is untouched.
 * - `closed`: the store was closed during the run.
 */
export type SyncOutcome = 'synced' | 'rejected' | 'accountMissing' | 'closed';

/** Documents of the first restore. */
export interface RestoreProgress {
  restoredCount: number;
  totalCount: number;
}

export interface SyncOptions {
  store: AccountStore;
  remote: RemoteStore;
  onProgress?: (progress: RestoreProgress) => void;
  /** The number of documents that one pull request reads. */
  pageSize?: number;
}

export interface SyncContext extends Required<SyncOptions> {
  yieldFrame(): Promise<void>;
}
