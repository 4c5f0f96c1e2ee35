import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useDeleteEntry } from '../../hooks/entry/useDeleteEntry';
import { useDescribeEntry } from '../../hooks/entry/useDescribeEntry';
import type { Entry } from '../../modules/records/types';
import { SwipeableRow } from '../primitives/SwipeableRow';

interface EntryRowProps {
  entry: Entry;
  /** For lists that are not grouped by day. */
  showDate?: boolean;
}

/** Opens the entry on a tap, and offers Edit and Delete on a swipe. */
export const EntryRow = memo(function EntryRow({
  entry,
  showDate = false,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatHundredths } = useNumberFormatter();
  const { formatRelativeDate } = useDateFormatter();
  const description = useDescribeEntry()(entry);
  const deleteEntry = useDeleteEntry();
  const isPayment = entry.type === 'payment';
  const details = [
    showDate && formatRelativeDate(entry.date),
    entry.hoursHundredths !== null &&
      t('common.hours', { hours: formatHundredths(entry.hoursHundredths) }),
    entry.note !== description.title && entry.note,
  ];

  function editEntry(): void {
    navigation.navigate('EntryForm', { entryId: entry.id });
  }

  return (
    <SwipeableRow
      {...description}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleLineCount={1}
      value={formatMoney(isPayment ? entry.amountMinor : -entry.amountMinor, {
        showPlusSign: true,
      })}
      valueColor={isPayment ? 'positive' : 'foreground'}
      onPress={editEntry}
      actions={[
        { label: t('common.edit'), icon: 'create-outline', onPress: editEntry },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => deleteEntry(entry),
        },
      ]}
    />
  );
});
