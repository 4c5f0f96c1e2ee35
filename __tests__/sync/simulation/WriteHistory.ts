import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { omitMetadata } from '../../../src/modules/actions/records';
import type { RecordWrite } from '../../../src/modules/records/types';
import { getRecordKey } from '../../../src/store/account/storageKeys';
import type { AccountStore, StoredRecord } from '../../../src/store/account/types';

/** Every version that any device has saved: the model that the final state is checked against. */
export class WriteHistory {
  private readonly versionsByKey = new Map<string, StoredRecord[]>();

  /** Commits `writes`, and checks that each stored version has its fields and outranks the last. */
  recordCommit(store: AccountStore, writes: RecordWrite[]) {
    const readRecords = () =>
      store.accessDatabase(database => writes.map(write => database.readRecord(write)));
    const previousRecords = readRecords();
    store.commit(writes);
    readRecords().forEach((record, index) => {
      const [write, previous] = [writes[index] as RecordWrite, previousRecords[index]];
      const fields = record?.deletedAt === null ? omitMetadata(record) : null;
      const key = getRecordKey(write);
      assert.deepEqual(fields, write.fields);
      if (!record || isDeepStrictEqual(record, previous)) return;
      assert.ok(record.updatedAt > (previous?.updatedAt ?? -1), `updatedAt of ${key} did not grow`);
      this.versionsByKey.set(key, [...(this.versionsByKey.get(key) ?? []), record]);
    });
  }

  /**
   * Asserts that `records` has exactly the saved keys, each at a version that no other outranks. So
   * nothing is missing, and a deleted record is live only through a later edit.
   */
  assertLatestVersions(records: Map<string, StoredRecord>) {
    assert.deepEqual([...records.keys()].sort(), [...this.versionsByKey.keys()].sort());
    this.versionsByKey.forEach((versions, key) => {
      const updatedAt = Math.max(...versions.map(version => version.updatedAt));
      const record = { ...records.get(key), revision: 0 };
      const isLatest =
        records.get(key)?.updatedAt === updatedAt &&
        versions.some(version => isDeepStrictEqual(version, record));
      assert.ok(isLatest, `${key} is not at its latest saved version`);
    });
  }
}
