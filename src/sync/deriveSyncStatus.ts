import { StorageFullError } from '../store/account/errors';
import { RemoteError } from './RemoteStore';
import type { SyncOutcome } from './types';

export type SyncStatus = 'synced' | 'waiting' | 'offline' | 'restoring' | 'rejected';

interface SyncStatusInput {
  isOnline: boolean;
  hasRestored: boolean;
  pendingCount: number;
  /** The result of the latest run that resolved. */
  outcome?: SyncOutcome;
  /** The error of the latest attempt, when it rejected. */
  error?: unknown;
}

export function deriveSyncStatus(input: SyncStatusInput): SyncStatus {
  const { isOnline, hasRestored, pendingCount, outcome, error } = input;
  const errorCode = error instanceof RemoteError ? error.code : null;
  if (!isOnline || errorCode === 'unavailable') return 'offline';
  if (errorCode === 'unauthenticated' || error instanceof StorageFullError) return 'rejected';
  if (outcome === 'rejected' || outcome === 'accountMissing') return 'rejected';
  if (!hasRestored) return 'restoring';
  return pendingCount > 0 || error ? 'waiting' : 'synced';
}
