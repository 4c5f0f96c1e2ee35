import type { IsoMonth } from '../../modules/dates/types';
import { RECORD_SCHEMAS } from '../../modules/records/schemas';
import type { CollectionName } from '../../modules/records/types';
import type { RecordReference } from './types';

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export const FORMAT_VERSION_KEY = 'formatVersion';
export const JOURNAL_KEY = 'journal';
export const SYNC_STATE_KEY = 'syncState';

/** Keys with this prefix are derived from the others, and a rebuild replaces them. */
export const INDEX_PREFIX = 'index/';
/** A rebuild removes this key first and writes it last, so its absence marks the index as stale. */
export const MONTH_LIST_KEY = 'index/months';
export const OUTBOX_KEY = 'index/outbox';
export const UNREADABLE_LIST_KEY = 'index/unreadable';

export const getMonthKey = (month: IsoMonth): string => `index/months/${month}`;
export const getDaysKey = (month: IsoMonth): string => `index/days/${month}`;
export const getIdListKey = (collection: CollectionName): string => `index/ids/${collection}`;
export const getOutboxPageKey = (pageNumber: number): string => `index/outbox/${pageNumber}`;

export const getRecordKey = ({ collection, id }: RecordReference): string =>
  `records/${collection}/${id}`;

/** Holds the raw value of an unreadable record. */
export const getQuarantineKey = ({ collection, id }: RecordReference): string =>
  `quarantine/${collection}/${id}`;

/** The inverse of `getRecordKey` and `getQuarantineKey`. Returns null for any other key. */
export function parseRecordKey(
  key: string,
  expectedPrefix: 'records' | 'quarantine',
): RecordReference | null {
  const [prefix, collection = '', id] = key.split('/');
  if (prefix !== expectedPrefix || !(collection in RECORD_SCHEMAS) || id === undefined) return null;
  return { collection: collection as CollectionName, id };
}
