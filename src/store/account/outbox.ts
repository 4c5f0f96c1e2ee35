import type { WriteBatch } from './JournaledStorage';
import { getOutboxPageKey, OUTBOX_KEY } from './storageKeys';
import { encodeIndexValue, readIndexValue, type StorageReader } from './storedValues';
import type { RecordChange, RecordReference, StoredRecord } from './types';

/** One page is pushed in one server transaction. */
export const OUTBOX_PAGE_SIZE = 50;

/** The `revision` of a record version that the server has not accepted. */
export const PENDING_REVISION = 0;

/**
 * The outbox is an index of the pending records: a queue in pages, so that a save rewrites one page
 * however long the queue is. A page may still list records that are no longer pending.
 */
export interface Outbox {
  pendingCount: number;
  /** Ascending. */
  pageNumbers: readonly number[];
}

export function isPending(record: StoredRecord | undefined): boolean {
  return record?.revision === PENDING_REVISION;
}

export function readOutboxPage(storage: StorageReader, pageNumber: number): RecordReference[] {
  return readIndexValue(storage, getOutboxPageKey(pageNumber));
}

/** Adds `references` to `batch` as new pages after `pageNumbers`, and returns all page numbers. */
export function stageNewPages(
  batch: WriteBatch,
  pageNumbers: readonly number[],
  references: readonly RecordReference[],
): number[] {
  const nextPageNumbers = [...pageNumbers];
  for (let start = 0; start < references.length; start += OUTBOX_PAGE_SIZE) {
    const pageNumber = (nextPageNumbers.at(-1) ?? 0) + 1;
    const page = references.slice(start, start + OUTBOX_PAGE_SIZE);
    batch.set(getOutboxPageKey(pageNumber), encodeIndexValue(page));
    nextPageNumbers.push(pageNumber);
  }
  return nextPageNumbers;
}

export function stageOutboxChanges(
  storage: StorageReader,
  batch: WriteBatch,
  outbox: Outbox,
  changes: readonly RecordChange[],
): Outbox {
  const transitions = changes.filter(
    ({ previous, next }) => isPending(previous) !== isPending(next),
  );
  if (transitions.length === 0) return outbox;
  const added = transitions
    .filter(({ next }) => isPending(next))
    .map(({ collection, next }) => ({ collection, id: next.id }));
  const removedCount = transitions.length - added.length;

  let { pageNumbers } = outbox;
  if (added.length > 0) {
    const lastPageNumber = pageNumbers.at(-1);
    const lastPage = lastPageNumber === undefined ? [] : readOutboxPage(storage, lastPageNumber);
    // An action's records go into one page, so that other devices receive them together.
    if (lastPageNumber !== undefined && lastPage.length + added.length <= OUTBOX_PAGE_SIZE) {
      batch.set(getOutboxPageKey(lastPageNumber), encodeIndexValue([...lastPage, ...added]));
    } else {
      pageNumbers = stageNewPages(batch, pageNumbers, added);
    }
  }
  const next = { pendingCount: outbox.pendingCount + added.length - removedCount, pageNumbers };
  batch.set(OUTBOX_KEY, encodeIndexValue(next));
  return next;
}

/** Replaces a page's content with `references`, and removes the page when there are none. */
export function stagePageReplacement(
  batch: WriteBatch,
  outbox: Outbox,
  pageNumber: number,
  references: readonly RecordReference[],
): Outbox {
  if (references.length > 0) {
    batch.set(getOutboxPageKey(pageNumber), encodeIndexValue(references));
    return outbox;
  }
  const pageNumbers = outbox.pageNumbers.filter(candidate => candidate !== pageNumber);
  const next = { ...outbox, pageNumbers };
  batch.set(getOutboxPageKey(pageNumber), null);
  batch.set(OUTBOX_KEY, encodeIndexValue(next));
  return next;
}
