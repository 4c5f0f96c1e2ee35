import { isPending, OUTBOX_PAGE_SIZE, PENDING_REVISION } from '../store/account/outbox';
import { parseRecordKey } from '../store/account/storageKeys';
import type { SyncState } from '../store/account/syncState';
import type { ServerVersion } from './RemoteStore';
import type { SyncContext } from './types';

/** True before the first sync, and when the server was restored from a backup. */
export function hasEpochChanged(syncState: SyncState, server: ServerVersion): boolean {
  const seenRevision = syncState.pullCheckpoint?.targetRevision ?? syncState.cursor;
  return server.epoch !== syncState.epoch || server.revision < seenRevision;
}

/**
 * Queues every local record and resets the cursor. The next pull acknowledges the records that the
 * server still has, and the next push sends the rest. The stored epoch is null in between, so an
 * interrupted run starts again.
 */
export async function adoptEpoch({ store, yieldFrame }: SyncContext, epoch: string): Promise<void> {
  const keys = store.accessDatabase(database => {
    database.write({ syncState: { epoch: null, cursor: 0, pullCheckpoint: null } });
    return database.getAllKeys();
  });
  for (let start = 0; start < keys.length; start += OUTBOX_PAGE_SIZE) {
    await yieldFrame();
    store.accessDatabase(database => {
      const changes = keys.slice(start, start + OUTBOX_PAGE_SIZE).flatMap(key => {
        const reference = parseRecordKey(key, 'records');
        const previous = reference && database.readRecord(reference);
        if (!previous || isPending(previous)) return [];
        const next = { ...previous, revision: PENDING_REVISION };
        return { collection: reference.collection, previous, next };
      });
      database.write({ changes });
    });
  }
  store.accessDatabase(database => database.write({ syncState: { epoch } }));
}
