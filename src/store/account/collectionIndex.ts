import { DEFAULT_SETTINGS, type Settings } from '../../modules/records/settings';
import type { CollectionName, RecordOf } from '../../modules/records/types';
import type { WriteBatch } from './JournaledStorage';
import { COLLECTION_NAMES, getIdListKey } from './storageKeys';
import {
  encodeIndexValue,
  readIndexedRecord,
  readIndexValue,
  type StorageReader,
} from './storedValues';
import type { RecordChange, StoredRecord } from './types';

type ListedCollectionName = Exclude<CollectionName, 'entries'>;

/** The live records of every collection except entries, which are too many to keep in memory. */
export type Collections = { [Name in ListedCollectionName]: readonly RecordOf<Name>[] };

export const LISTED_COLLECTION_NAMES = COLLECTION_NAMES.filter(name => name !== 'entries');

export const EMPTY_COLLECTIONS: Collections = {
  settings: [],
  streams: [],
  categories: [],
  bills: [],
  expectedPayments: [],
  releases: [],
  adjustments: [],
};

export function loadCollections(storage: StorageReader): Collections {
  const pairs = LISTED_COLLECTION_NAMES.map(collection => {
    const ids = readIndexValue<string[]>(storage, getIdListKey(collection));
    return [collection, ids.map(id => readIndexedRecord(storage, { collection, id }))];
  });
  return Object.fromEntries(pairs) as Collections;
}

/** Adds the id list of `records` to `batch`, and returns them ordered by `createdAt`, then id. */
export function stageIdList(
  batch: WriteBatch,
  collection: CollectionName,
  records: readonly StoredRecord[],
): StoredRecord[] {
  const sorted = [...records].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
  batch.set(getIdListKey(collection), encodeIndexValue(sorted.map(record => record.id)));
  return sorted;
}

/** Collections without changes keep their array identity. */
export function stageCollectionChanges(
  batch: WriteBatch,
  collections: Collections,
  changes: readonly RecordChange[],
): Collections {
  let result = collections;
  for (const name of LISTED_COLLECTION_NAMES) {
    const changed = changes.filter(change => change.collection === name).map(({ next }) => next);
    if (changed.length === 0) continue;
    const changedIds = new Set(changed.map(record => record.id));
    const records = [
      ...collections[name].filter(record => !changedIds.has(record.id)),
      ...changed.filter(record => record.deletedAt === null),
    ];
    result = { ...result, [name]: stageIdList(batch, name, records) };
  }
  return result;
}

export function buildSettings(records: Collections['settings']): Settings {
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(records.map(({ id, value }) => [id, value])),
  };
}
