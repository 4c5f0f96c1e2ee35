import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryName } from '../../i18n/recordNames';
import type { Entry } from '../../modules/records/types';
import { getCategoryStyle, type RecordStyle } from '../../theme/recordStyles';
import { useAccountState } from '../account/useAccount';

interface EntryDescription extends RecordStyle {
  title: string;
}

/** Returns the function that resolves an entry's stream or category to its title and icon. */
export function useDescribeEntry(): (entry: Entry) => EntryDescription {
  const { t } = useTranslation();
  const streams = useAccountState(({ ledger }) => ledger.streams);
  const categories = useAccountState(({ ledger }) => ledger.categories);

  return useCallback(
    entry => {
      if (entry.type === 'payment') {
        const title =
          streams.find(({ id }) => id === entry.streamId)?.name ?? t('entry.types.payment');
        return { title, icon: 'arrow-down-outline', iconColor: 'positive' };
      }
      if (entry.billId !== null && entry.note)
        return { title: entry.note, icon: 'receipt-outline', iconColor: 'bill' };
      const category = categories.find(({ id }) => id === entry.categoryId);
      return { title: getCategoryName(category, t), ...getCategoryStyle(category) };
    },
    [streams, categories, t],
  );
}
