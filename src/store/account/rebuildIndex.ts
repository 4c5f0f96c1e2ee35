import { getMonth } from '../../modules/dates/months';
import type { IsoMonth } from '../../modules/dates/types';
import { addEntryToDays, type DayIndex } from '../../modules/ledger/monthIndex';
import type { CollectionName, Entry } from '../../modules/records/types';
import { LISTED_COLLECTION_NAMES, stageIdList } from './collectionIndex';
import { stageMonth } from './EntryIndex';
import { CorruptValueError } from './errors';
import type { JournaledStorage, WriteBatch } from './JournaledStorage';
import { isPending, OUTBOX_PAGE_SIZE, stageNewPages } from './outbox';
import {
  getQuarantineKey,
  getRecordKey,
  INDEX_PREFIX,
  MONTH_LIST_KEY,
  OUTBOX_KEY,
  parseRecordKey,
  SYNC_STATE_KEY,
  UNREADABLE_LIST_KEY,
} from './storageKeys';
import { decodeIndexValue, encodeIndexValue, readRecord } from './storedValues';
import { readSyncState } from './syncState';
import type { RecordReference, StoredRecord, UnreadableRecord } from './types';

const KEYS_PER_SLICE = 25;
const SCAN_PROGRESS_SHARE = 0.95;

interface RecordScan {
  daysByMonth: Map<IsoMonth, readonly DayIndex[]>;
  listedRecords: Map<CollectionName, StoredRecord[]>;
  pendingRecords: RecordReference[];
  quarantinedRecords: Map<string, RecordReference>;
}

function quarantineRecord(storage: JournaledStorage, reference: RecordReference): void {
  const key = getRecordKey(reference);
  const batch: WriteBatch = new Map();
  storage.write(
    batch.set(getQuarantineKey(reference), storage.getString(key) ?? '').set(key, null),
  );
}

function scanRecord(storage: JournaledStorage, scan: RecordScan, reference: RecordReference): void {
  let record: StoredRecord | undefined;
  try {
    record = readRecord(storage, reference);
  } catch (error) {
    if (!(error instanceof CorruptValueError)) throw error;
    quarantineRecord(storage, reference);
    scan.quarantinedRecords.set(getRecordKey(reference), reference);
  }
  if (isPending(record)) scan.pendingRecords.push(reference);
  if (record?.deletedAt !== null) return;
  if (reference.collection === 'entries') {
    const month = getMonth((record as Entry).date);
    scan.daysByMonth.set(month, addEntryToDays(scan.daysByMonth.get(month) ?? [], record as Entry));
  } else {
    scan.listedRecords.get(reference.collection)?.push(record);
  }
}

function listUnreadableRecords(storage: JournaledStorage, scan: RecordScan): UnreadableRecord[] {
  const storedList = decodeIndexValue(storage.getString(UNREADABLE_LIST_KEY) ?? '') ?? [];
  const records = new Map(
    (storedList as UnreadableRecord[]).map(item => [getRecordKey(item), item]),
  );
  scan.quarantinedRecords.forEach((reference, key) => {
    const record = readRecord(storage, reference);
    const wasRecovered = record !== undefined && !isPending(record);
    const isDismissed = records.get(key)?.isDismissed ?? false;
    if (!wasRecovered) records.set(key, { ...reference, checkedAt: null, isDismissed });
  });
  return [...records.values()];
}

/**
 * Derives every index value from the records, and moves unreadable records to quarantine. It yields
 * its progress, 0 to 1, after each slice of work. An interrupted rebuild restarts at the next launch.
 */
export function* rebuildIndex(
  storage: JournaledStorage,
  missingRecords: readonly RecordReference[],
): Generator<number> {
  function writeBatch<Result>(stage: (batch: WriteBatch) => Result): Result {
    const batch: WriteBatch = new Map();
    const result = stage(batch);
    storage.write(batch);
    return result;
  }

  writeBatch(batch => batch.set(MONTH_LIST_KEY, null));
  missingRecords.forEach(reference => quarantineRecord(storage, reference));
  const scan: RecordScan = {
    daysByMonth: new Map(),
    listedRecords: new Map(LISTED_COLLECTION_NAMES.map(name => [name, []])),
    pendingRecords: [],
    quarantinedRecords: new Map(),
  };
  const keys = storage.getAllKeys();
  for (const [keyIndex, key] of keys.entries()) {
    if (keyIndex % KEYS_PER_SLICE === 0) yield (SCAN_PROGRESS_SHARE * keyIndex) / keys.length;
    const reference = parseRecordKey(key, 'records');
    if (reference) {
      scanRecord(storage, scan, reference);
    } else if (key.startsWith(INDEX_PREFIX) && key !== UNREADABLE_LIST_KEY) {
      writeBatch(batch => batch.set(key, null));
    } else {
      const quarantined = parseRecordKey(key, 'quarantine');
      if (quarantined) scan.quarantinedRecords.set(getRecordKey(quarantined), quarantined);
    }
  }

  for (const [month, days] of scan.daysByMonth) {
    writeBatch(batch => stageMonth(batch, month, days));
    yield SCAN_PROGRESS_SHARE;
  }
  let pageNumbers: number[] = [];
  for (let start = 0; start < scan.pendingRecords.length; start += OUTBOX_PAGE_SIZE) {
    const references = scan.pendingRecords.slice(start, start + OUTBOX_PAGE_SIZE);
    pageNumbers = writeBatch(batch => stageNewPages(batch, pageNumbers, references));
    yield SCAN_PROGRESS_SHARE;
  }
  writeBatch(batch => {
    scan.listedRecords.forEach((records, collection) => stageIdList(batch, collection, records));
    const outbox = { pendingCount: scan.pendingRecords.length, pageNumbers };
    const unreadableRecords = listUnreadableRecords(storage, scan);
    batch.set(OUTBOX_KEY, encodeIndexValue(outbox));
    batch.set(UNREADABLE_LIST_KEY, encodeIndexValue(unreadableRecords));
    // The damage may also have removed records without a trace. A null epoch makes the next sync
    // compare every record with the server.
    const syncState = readSyncState(storage);
    if (syncState) batch.set(SYNC_STATE_KEY, JSON.stringify({ ...syncState, epoch: null }));
    batch.set(MONTH_LIST_KEY, encodeIndexValue([...scan.daysByMonth.keys()].sort()));
  });
}
