import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryName } from '../../i18n/recordNames';
import type { HistoryFilter } from '../../modules/history/historyMatcher';
import { UNASSIGNED_KEY } from '../../modules/ledger/types';
import { getCategoryStyle, type RecordStyle } from '../../theme/recordStyles';
import { useAccountState } from '../account/useAccount';

export interface FilterOption extends HistoryFilter, Partial<RecordStyle> {
  label: string;
}

export type FilterOptions = Record<'type' | 'stream' | 'category', FilterOption[]>;

const FILTER_TYPES = ['all', 'payment', 'expense', 'nonEntry'] as const;

export function isSameFilter(first: HistoryFilter, second: HistoryFilter): boolean {
  return first.type === second.type && first.groupKey === second.groupKey;
}

/** The filters on offer, by section. A stream implies payments and a category implies expenses. */
export function useFilterOptions(): FilterOptions {
  const { t } = useTranslation();
  const streams = useAccountState(({ ledger }) => ledger.streams);
  const categories = useAccountState(({ ledger }) => ledger.categories);

  return useMemo(
    () => ({
      type: FILTER_TYPES.map(type => ({ type, label: t(`activity.filter.types.${type}`) })),
      stream: [...streams, undefined].map(stream => ({
        type: 'payment',
        groupKey: stream?.id ?? UNASSIGNED_KEY,
        label: stream?.name ?? t('activity.filter.noStream'),
      })),
      category: [...categories, undefined].map(category => ({
        type: 'expense',
        groupKey: category?.id ?? UNASSIGNED_KEY,
        label: getCategoryName(category, t),
        ...getCategoryStyle(category),
      })),
    }),
    [streams, categories, t],
  );
}
