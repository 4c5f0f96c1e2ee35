import type { CollectionName } from '../modules/records/types';
import type { AccountDatabase } from '../store/account/AccountDatabase';
import { getRecordKey } from '../store/account/storageKeys';
import type { AccountStore, RecordReference, UnreadableRecord } from '../store/account/types';

/** Records that the server, as of now, has no valid copy of `ids`. */
export function reportUnreadable(
  store: AccountStore,
  collection: CollectionName,
  ids: readonly string[],
): void {
  store.accessDatabase((database, now) => {
    const records = new Map(database.unreadableRecords.map(item => [getRecordKey(item), item]));
    for (const id of ids) {
      const key = getRecordKey({ collection, id });
      const isDismissed = records.get(key)?.isDismissed ?? false;
      records.set(key, { collection, id, checkedAt: now, isDismissed });
    }
    database.write({ unreadableRecords: [...records.values()] });
  });
}

/** Returns the unreadable list without `references`, or undefined when it lists none of them. */
export function clearUnreadable(
  { unreadableRecords }: AccountDatabase,
  references: readonly RecordReference[],
): UnreadableRecord[] | undefined {
  if (unreadableRecords.length === 0) return undefined;
  const clearedKeys = new Set(references.map(getRecordKey));
  const remaining = unreadableRecords.filter(item => !clearedKeys.has(getRecordKey(item)));
  return remaining.length < unreadableRecords.length ? remaining : undefined;
}
