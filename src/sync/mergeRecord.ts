import { shallow } from 'zustand/vanilla/shallow';
import { isPending, PENDING_REVISION } from '../store/account/outbox';
import type { StoredRecord } from '../store/account/types';

/**
 * Returns the record to store, or null to keep `local` as it is. The greater `updatedAt` wins, and
 * the server wins a tie, which also acknowledges a push whose reply was lost.
 */
export function mergeRecord(
  local: StoredRecord | undefined,
  remote: StoredRecord,
): StoredRecord | null {
  if (!local || remote.updatedAt >= local.updatedAt) return shallow(local, remote) ? null : remote;
  // If the server had accepted the newer local version, it has lost it since: push it again.
  return isPending(local) ? null : { ...local, revision: PENDING_REVISION };
}
