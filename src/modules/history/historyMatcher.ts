import { UNASSIGNED_KEY } from '../ledger/types';
import type { Entry, EntryType } from '../records/types';
import { normalizeSearchText } from '../text/normalizeSearchText';
import type { NonEntryRecord } from './nonEntryRecords';
import { createTextMatcher } from './textMatcher';

export interface HistoryFilter {
  type: 'all' | EntryType | 'nonEntry';
  /** Limits payments to a stream id or expenses to a category id, or either to `UNASSIGNED_KEY`. */
  groupKey?: string;
}

/** The names that the rows show. */
export interface RecordNames {
  /** By live stream id for payments and live category id for expenses, plus `UNASSIGNED_KEY`. */
  groups: Record<EntryType, readonly (readonly [groupKey: string, name: string])[]>;
  getNonEntryName(item: NonEntryRecord): string;
}

export interface HistoryMatcher {
  /** False when the filter excludes every entry, so that none needs to be read. */
  canMatchEntries: boolean;
  isEntryMatch(entry: Entry): boolean;
  isNonEntryMatch(item: NonEntryRecord): boolean;
}

export function createHistoryMatcher(
  query: string,
  filter: HistoryFilter,
  names: RecordNames,
  currency: string,
): HistoryMatcher {
  const isTextMatch = createTextMatcher(query, currency);
  const normalizeNames = (type: EntryType): Map<string, string> =>
    new Map(names.groups[type].map(([key, name]) => [key, normalizeSearchText(name)]));
  const groupNames = { payment: normalizeNames('payment'), expense: normalizeNames('expense') };

  return {
    canMatchEntries: filter.type !== 'nonEntry',
    isEntryMatch({ type, streamId, categoryId, note, amountMinor }) {
      if (filter.type !== 'all' && filter.type !== type) return false;
      const groupId = type === 'payment' ? streamId : categoryId;
      const groupKey = groupId !== null && groupNames[type].has(groupId) ? groupId : UNASSIGNED_KEY;
      if (filter.groupKey !== undefined && filter.groupKey !== groupKey) return false;
      return isTextMatch(groupNames[type].get(groupKey) ?? '', note, amountMinor);
    },
    isNonEntryMatch: item =>
      (filter.type === 'all' || filter.type === 'nonEntry') &&
      isTextMatch(
        normalizeSearchText(names.getNonEntryName(item)),
        item.type === 'release' ? item.record.note : '',
        Math.abs(item.record.amountMinor),
      ),
  };
}
