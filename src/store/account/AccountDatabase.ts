import type { Settings } from '../../modules/records/settings';
import {
  buildSettings,
  loadCollections,
  stageCollectionChanges,
  type Collections,
} from './collectionIndex';
import { EntryIndex, isRevisionOnly } from './EntryIndex';
import type { JournaledStorage, WriteBatch } from './JournaledStorage';
import {
  isPending,
  readOutboxPage,
  stageOutboxChanges,
  stagePageReplacement,
  type Outbox,
} from './outbox';
import { getRecordKey, OUTBOX_KEY, SYNC_STATE_KEY, UNREADABLE_LIST_KEY } from './storageKeys';
import { encodeIndexValue, readIndexedRecord, readIndexValue, readRecord } from './storedValues';
import { INITIAL_SYNC_STATE, readSyncState, type SyncState } from './syncState';
import type { RecordChange, RecordReference, StoredRecord, UnreadableRecord } from './types';

interface DatabaseUpdate {
  /** At most one change per record. */
  changes?: readonly RecordChange[];
  syncState?: Partial<SyncState>;
  /** Replaces the whole list. */
  unreadableRecords?: readonly UnreadableRecord[];
}

/**
 * One account's records with their index, outbox and sync state. Memory changes only after the
 * storage has accepted a write. Any method throws `CorruptValueError` on an unreadable value.
 */
export class AccountDatabase {
  readonly entries: EntryIndex;
  collections: Collections;
  settings: Settings;
  outbox: Outbox;
  syncState: SyncState;
  unreadableRecords: readonly UnreadableRecord[];
  /**
   * Increases with every write that needs a new ledger. A ledger reads entries on demand, so an
   * entry's new revision needs none.
   */
  changeCount = 0;

  constructor(private readonly storage: JournaledStorage) {
    this.entries = new EntryIndex(storage);
    this.collections = loadCollections(storage);
    this.settings = buildSettings(this.collections.settings);
    this.outbox = readIndexValue(storage, OUTBOX_KEY);
    this.unreadableRecords = readIndexValue(storage, UNREADABLE_LIST_KEY);
    // Without a sync state the next sync compares every record with the server. Settings are pulled
    // last, so an onboarded account has been restored and stays usable offline.
    this.syncState = readSyncState(storage) ?? {
      ...INITIAL_SYNC_STATE,
      hasRestored: this.settings.onboardingDate !== null,
    };
  }

  /** Returns tombstones too. */
  readRecord(reference: RecordReference): StoredRecord | undefined {
    return readRecord(this.storage, reference);
  }

  getAllKeys(): string[] {
    return this.storage.getAllKeys();
  }

  write({ changes = [], syncState, unreadableRecords }: DatabaseUpdate): void {
    const batch: WriteBatch = new Map();
    for (const { collection, next } of changes) {
      batch.set(getRecordKey({ collection, id: next.id }), JSON.stringify(next));
    }
    const applyEntryChanges = this.entries.stageChanges(batch, changes);
    const collections = stageCollectionChanges(batch, this.collections, changes);
    const outbox = stageOutboxChanges(this.storage, batch, this.outbox, changes);
    if (unreadableRecords) batch.set(UNREADABLE_LIST_KEY, encodeIndexValue(unreadableRecords));
    const nextSyncState = { ...this.syncState, ...syncState };
    if (syncState) batch.set(SYNC_STATE_KEY, JSON.stringify(nextSyncState));

    this.storage.write(batch);

    applyEntryChanges();
    if (collections.settings !== this.collections.settings) {
      this.settings = buildSettings(collections.settings);
    }
    this.collections = collections;
    this.outbox = outbox;
    this.syncState = nextSyncState;
    this.unreadableRecords = unreadableRecords ?? this.unreadableRecords;
    if (changes.some(change => change.collection !== 'entries' || !isRevisionOnly(change))) {
      this.changeCount += 1;
    }
  }

  /** Drops what is no longer pending from an outbox page, and returns the pending records. */
  compactOutboxPage(pageNumber: number): (RecordReference & { record: StoredRecord })[] {
    const references = readOutboxPage(this.storage, pageNumber);
    const uniqueReferences = new Map(references.map(item => [getRecordKey(item), item]));
    const pendingRecords = [...uniqueReferences.values()]
      .map(reference => ({ ...reference, record: readIndexedRecord(this.storage, reference) }))
      .filter(({ record }) => isPending(record));
    if (pendingRecords.length < references.length) {
      const batch: WriteBatch = new Map();
      const remaining = pendingRecords.map(({ collection, id }) => ({ collection, id }));
      const outbox = stagePageReplacement(batch, this.outbox, pageNumber, remaining);
      this.storage.write(batch);
      this.outbox = outbox;
    }
    return pendingRecords;
  }
}
