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

/** Sends `writes` in one transaction or, if that is refused, one at a time. Resolves to the refused. */
async function pushPage(
  context: SyncContext,
  epoch: string,
  writes: readonly OutboxWrite[],
): Promise<OutboxWrite[]> {
  if (writes.length > 1 && (await commitWrites(context, epoch, writes))) return [];
  const refusedWrites: OutboxWrite[] = [];
  for (const write of writes) {
    if (!(await commitWrites(context, epoch, [write]))) refusedWrites.push(write);
  }
  return refusedWrites;
}

/**
 * Pushes the outbox, including records saved in the meantime, until only refused records remain.
 * Resolves to whether any does.
 */
export async function pushOutbox(context: SyncContext, epoch: string): Promise<boolean> {
  const { store, yieldFrame } = context;
  const refusedVersionKeys = new Set<string>();
  let pageNumber = 0;
  let hasSentWrites = false;
  for (;;) {
    await yieldFrame();
    // The page list is read each time, because saves extend it and a rebuild renumbers it.
    const page = store.accessDatabase(database => {
      pageNumber = database.outbox.pageNumbers.find(candidate => candidate > pageNumber) ?? 0;
      return pageNumber === 0 ? null : database.compactOutboxPage(pageNumber);
    });
    if (page) {
      const writes = page.filter(write => !refusedVersionKeys.has(getVersionKey(write)));
      const refusedWrites = await pushPage(context, epoch, writes);
      refusedWrites.forEach(write => refusedVersionKeys.add(getVersionKey(write)));
      hasSentWrites ||= writes.length > 0;
    } else if (hasSentWrites) {
      // Another pass removes the acknowledged pages and finds the edits made during this one.
      hasSentWrites = false;
    } else {
      break;
    }
  }
  return refusedVersionKeys.size > 0 && store.state.getState().pendingCount > 0;
}
