import { getRecordKey } from '../store/account/storageKeys';
import type { RecordReference } from '../store/account/types';
import { RemoteError, type RemoteWrite } from './RemoteStore';
import type { SyncContext } from './types';
import { clearUnreadable } from './unreadableRecords';

type OutboxWrite = RemoteWrite & RecordReference;

/** Identifies one version of a record, so that an edit of a refused record is sent. */
const getVersionKey = (write: OutboxWrite): string =>
  `${getRecordKey(write)}@${write.record.updatedAt}`;

/** Resolves to false when the rules refuse `writes`. Rejects with `conflict` after a lost race. */
async function commitWrites(
  { store, remote }: SyncContext,
  epoch: string,
  writes: readonly OutboxWrite[],
): Promise<boolean> {
  const cursor = store.accessDatabase(({ syncState }) => syncState.cursor);
  try {
    await remote.commitWrites({ epoch, revision: cursor }, writes);
  } catch (error) {
    if (!(error instanceof RemoteError) || error.code !== 'denied') throw error;
    // The rules also deny a transaction that lost a race.
    const user = await remote.readUser();
    if (user?.epoch === epoch && user.revision === cursor) return false;
    throw new RemoteError('conflict', `Server version moved from revision=${cursor}`);
  }

  const revision = cursor + 1;
  store.accessDatabase(database => {
    const changes = writes.flatMap(({ collection, id, record }) => {
      const previous = database.readRecord({ collection, id });
      // A record that was edited during the request stays pending.
      if (previous?.updatedAt !== record.updatedAt) return [];
      return { collection, previous, next: { ...previous, revision } };
    });
    const unreadableRecords = clearUnreadable(database, writes);
    database.write({ changes, unreadableRecords, syncState: { cursor: revision } });
  });
  return true;
}

/**
 * Pushes each outbox page in one transaction, and the records of a refused page one at a time.
 * It continues with records saved in the meantime, and ends when only refused ones remain.
 * Resolves to whether any record was refused.
 */
export async function pushOutbox(context: SyncContext, epoch: string): Promise<boolean> {
  const { store, yieldFrame } = context;
  const refusedVersionKeys = new Set<string>();
  let hasSentWrites = true;
  while (hasSentWrites) {
    hasSentWrites = false;
    for (const pageNumber of store.accessDatabase(({ outbox }) => outbox.pageNumbers)) {
      await yieldFrame();
      const writes = store
        .accessDatabase(database => database.compactOutboxPage(pageNumber))
        .filter(write => !refusedVersionKeys.has(getVersionKey(write)));
      if (writes.length === 0) continue;
      hasSentWrites = true;
      if (writes.length > 1 && (await commitWrites(context, epoch, writes))) continue;
      for (const write of writes) {
        const isAccepted = await commitWrites(context, epoch, [write]);
        if (!isAccepted) refusedVersionKeys.add(getVersionKey(write));
      }
    }
  }
  return refusedVersionKeys.size > 0 && store.state.getState().pendingCount > 0;
}
