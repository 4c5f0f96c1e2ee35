import { RECORD_SCHEMAS } from '../../modules/records/schemas';
import type { CollectionName, RecordOf } from '../../modules/records/types';
import type { KeyValueStorage } from '../../platform/interfaces/storage';
import { CorruptValueError } from './errors';
import { getRecordKey } from './storageKeys';
import type { RecordReference, StoredRecord } from './types';

export type StorageReader = Pick<KeyValueStorage, 'getString'>;

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns undefined unless `value` is a valid record with the given id. */
export function validateRecord(
  { collection, id }: RecordReference,
  value: unknown,
): StoredRecord | undefined {
  const record = RECORD_SCHEMAS[collection].safeParse(value).data;
  return record?.id === id ? record : undefined;
}

/** Returns undefined when there is no such record, and throws when its value is corrupt. */
export function readRecord<Name extends CollectionName>(
  storage: StorageReader,
  reference: { collection: Name; id: string },
): RecordOf<Name> | undefined {
  const key = getRecordKey(reference);
  const text = storage.getString(key);
  if (text === undefined) return undefined;
  const record = validateRecord(reference, parseJson(text));
  if (!record) throw new CorruptValueError(key);
  return record as RecordOf<Name>;
}

/** Reads a record that the index lists, so that its absence is corruption too. */
export function readIndexedRecord<Name extends CollectionName>(
  storage: StorageReader,
  reference: { collection: Name; id: string },
): RecordOf<Name> {
  const record = readRecord(storage, reference);
  if (!record) throw new CorruptValueError(getRecordKey(reference), reference);
  return record;
}

/**
 * An index value is `<length of json>:<json>`. The length detects a truncated or foreign value in
 * constant time, whereas validating every total against a schema would dominate the launch time.
 */
export function encodeIndexValue(value: unknown): string {
  const json = JSON.stringify(value);
  return `${json.length}:${json}`;
}

/** Returns undefined when `text` is not a result of `encodeIndexValue`. */
export function decodeIndexValue(text: string): unknown {
  const json = text.slice(text.indexOf(':') + 1);
  return text.startsWith(`${json.length}:`) ? parseJson(json) : undefined;
}

export function readIndexValue<Value>(storage: StorageReader, key: string): Value {
  const value = decodeIndexValue(storage.getString(key) ?? '');
  if (value === undefined) throw new CorruptValueError(key);
  return value as Value;
}
