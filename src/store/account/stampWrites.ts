import { shallow } from 'zustand/vanilla/shallow';
import { RECORD_SCHEMAS } from '../../modules/records/schemas';
import type { RecordWrite } from '../../modules/records/types';
import type { AccountDatabase } from './AccountDatabase';
import { InvalidRecordError } from './errors';
import { PENDING_REVISION } from './outbox';
import { getRecordKey } from './storageKeys';
import type { RecordChange, StoredRecord } from './types';

/** Returns the record that `write` produces, or null when it changes nothing. */
function stampWrite(
  write: RecordWrite,
  previous: StoredRecord | undefined,
  now: number,
  getCreationTime: (now: number) => number,
): StoredRecord | null {
  const liveRecord = previous?.deletedAt === null ? previous : undefined;
  // Exceeding the previous value makes an edit win over the version it replaces, whatever the clock.
  const updatedAt = Math.max(now, (previous?.updatedAt ?? -1) + 1);
  const revision = PENDING_REVISION;
  if (write.fields === null) {
    return liveRecord ? { ...liveRecord, updatedAt, deletedAt: updatedAt, revision } : null;
  }
  const createdAt = liveRecord?.createdAt ?? getCreationTime(now);
  const result = RECORD_SCHEMAS[write.collection].safeParse({
    ...write.fields,
    id: write.id,
    createdAt,
    updatedAt: Math.max(updatedAt, createdAt),
    deletedAt: null,
    revision,
  });
  if (!result.success) {
    const fieldNames = result.error.issues.map(issue => issue.path.join('.'));
    throw new InvalidRecordError(write, fieldNames);
  }
  const record = result.data;
  const isUnchanged =
    liveRecord && shallow({ ...liveRecord, updatedAt: record.updatedAt, revision }, record);
  return isUnchanged ? null : record;
}

/** Returns a function that turns an action's writes into validated record changes. */
export function createWriteStamper(): (
  database: AccountDatabase,
  writes: readonly RecordWrite[],
  now: number,
) => RecordChange[] {
  let previousNow = 0;
  let offsetMs = 0;

  // Lists are ordered by `createdAt`, so records created in one millisecond get distinct values.
  function getCreationTime(now: number): number {
    offsetMs = now === previousNow ? offsetMs + 1 : 0;
    previousNow = now;
    return now + offsetMs;
  }

  return (database, writes, now) => {
    const changes = new Map<string, RecordChange>();
    for (const write of writes) {
      const key = getRecordKey(write);
      const earlierChange = changes.get(key);
      const previous = earlierChange ? earlierChange.previous : database.readRecord(write);
      const next = stampWrite(write, earlierChange?.next ?? previous, now, getCreationTime);
      if (next) changes.set(key, { collection: write.collection, previous, next });
    }
    return [...changes.values()];
  };
}
