import { getMonth } from '../modules/dates/months';
import type { CollectionName, Entry } from '../modules/records/types';
import { validateRecord } from '../store/account/storedValues';
import type { StoredRecord } from '../store/account/types';
import { mergeRecord } from './mergeRecord';
import type { RemoteDocument } from './RemoteStore';
import type { SyncContext } from './types';
import { clearUnreadable, reportUnreadable } from './unreadableRecords';

/** A slice is one local transaction, whose cost grows with its records and the months it rewrites. */
const MAX_SLICE_RECORD_COUNT = 40;
const MAX_SLICE_MONTH_COUNT = 2;

function splitIntoSlices(collection: CollectionName, records: StoredRecord[]): StoredRecord[][] {
  const items = records
    .map(record => ({
      record,
      month: collection === 'entries' ? getMonth((record as Entry).date) : '',
    }))
    .sort((a, b) => Number(a.month > b.month) - Number(a.month < b.month));
  const slices: { records: StoredRecord[]; months: Set<string> }[] = [];
  for (const { record, month } of items) {
    const slice = slices.at(-1);
    const hasCapacity =
      slice &&
      slice.records.length < MAX_SLICE_RECORD_COUNT &&
      (slice.months.has(month) || slice.months.size < MAX_SLICE_MONTH_COUNT);
    if (hasCapacity) {
      slice.records.push(record);
      slice.months.add(month);
    } else {
      slices.push({ records: [record], months: new Set([month]) });
    }
  }
  return slices.map(slice => slice.records);
}

/** Merges the valid `documents` into the store, and reports the others as unreadable. */
export async function mergeDocuments(
  { store, yieldFrame }: SyncContext,
  collection: CollectionName,
  documents: readonly RemoteDocument[],
): Promise<void> {
  const records: StoredRecord[] = [];
  const invalidIds: string[] = [];
  for (const { id, data } of documents) {
    const record = validateRecord({ collection, id }, data);
    if (record) records.push(record);
    else invalidIds.push(id);
    await yieldFrame();
  }
  if (invalidIds.length > 0) reportUnreadable(store, collection, invalidIds);

  for (const slice of splitIntoSlices(collection, records)) {
    store.accessDatabase(database => {
      const changes = slice.flatMap(remoteRecord => {
        const previous = database.readRecord({ collection, id: remoteRecord.id });
        const next = mergeRecord(previous, remoteRecord);
        return next ? { collection, previous, next } : [];
      });
      const references = slice.map(({ id }) => ({ collection, id }));
      database.write({ changes, unreadableRecords: clearUnreadable(database, references) });
    });
    await yieldFrame();
  }
}
