import type { CollectionName } from '../modules/records/types';
import { COLLECTION_NAMES } from '../store/account/storageKeys';
import type { SyncState } from '../store/account/syncState';
import { mergeDocuments } from './mergeDocuments';
import type { SyncContext } from './types';

/** Settings are last, so a device that reads an account as onboarded has its other records. */
const PULL_ORDER: readonly CollectionName[] = [
  ...COLLECTION_NAMES.filter(name => name !== 'settings'),
  'settings',
];

/**
 * Merges every document whose revision is greater than the cursor, then advances the cursor.
 *
 * A document that is overwritten during the pull gets a revision above `targetRevision`, so the next
 * pull reads it. A resumed pull therefore keeps the target that it began with.
 */
export async function pullChanges(context: SyncContext, serverRevision: number): Promise<void> {
  const { store, remote, pageSize, onProgress } = context;
  const saveSyncState = (syncState: Partial<SyncState>): void =>
    store.accessDatabase(database => database.write({ syncState }));
  const { cursor, pullCheckpoint, hasRestored } = store.accessDatabase(
    ({ syncState }) => syncState,
  );
  const targetRevision = pullCheckpoint?.targetRevision ?? serverRevision;
  let documentCount = pullCheckpoint?.documentCount ?? 0;

  const isFirstRestore = !hasRestored && cursor === 0;
  const counts = isFirstRestore
    ? await Promise.all(PULL_ORDER.map(collection => remote.countDocuments(collection, cursor)))
    : [];
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  function reportProgress(): void {
    if (isFirstRestore)
      onProgress({ restoredCount: Math.min(documentCount, totalCount), totalCount });
  }
  reportProgress();

  const firstIndex = pullCheckpoint ? PULL_ORDER.indexOf(pullCheckpoint.collection) : 0;
  for (const collection of PULL_ORDER.slice(firstIndex)) {
    let startAfter = pullCheckpoint?.collection === collection ? pullCheckpoint.startAfter : null;
    for (;;) {
      const page = await remote.readPage({
        collection,
        sinceRevision: cursor,
        startAfter,
        pageSize,
      });
      await mergeDocuments(context, collection, page);
      const lastDocument = page.at(-1);
      if (!lastDocument) break;
      startAfter = { revision: lastDocument.revision, id: lastDocument.id };
      documentCount += page.length;
      saveSyncState({ pullCheckpoint: { targetRevision, collection, startAfter, documentCount } });
      reportProgress();
      if (page.length < pageSize) break;
    }
  }
  saveSyncState({ cursor: targetRevision, pullCheckpoint: null });
}
