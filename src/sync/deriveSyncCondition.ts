import { StorageFullError } from '../store/account/errors';
import type { SyncStatus } from './deriveSyncStatus';
import { RemoteError } from './RemoteStore';
import type { SyncOutcome } from './types';

type RejectionCause = 'refused' | 'sessionExpired' | 'storageFull' | 'accountMissing';

/** A `SyncStatus` of a restored account, with `rejected` replaced by its cause. */
export type SyncCondition = 'synced' | 'waiting' | 'offline' | RejectionCause;

interface SyncConditionInput {
  syncStatus: SyncStatus;
  outcome?: SyncOutcome;
  error?: unknown;
}

export function deriveSyncCondition({
  syncStatus,
  outcome,
  error,
}: SyncConditionInput): SyncCondition {
  if (syncStatus === 'restoring') return 'waiting';
  if (syncStatus !== 'rejected') return syncStatus;
  // `error` belongs to a later attempt than `outcome`, so it takes precedence.
  if (error instanceof StorageFullError) return 'storageFull';
  if (error instanceof RemoteError && error.code === 'unauthenticated') return 'sessionExpired';
  return outcome === 'accountMissing' ? 'accountMissing' : 'refused';
}
