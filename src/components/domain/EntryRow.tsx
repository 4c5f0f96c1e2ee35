import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useDeleteEntry } from '../../hooks/entry/useDeleteEntry';
import { useDescribeEntry } from '../../hooks/entry/useDescribeEntry';
import type { Entry } from '../../modules/records/types';
import { RecordRow } from './RecordRow';

interface EntryRowProps {
  entry: Entry;
  /** For lists that are not grouped by day. */
  showDate?: boolean;
}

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

  return (
    <RecordRow
      {...description}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleLineCount={1}
      value={formatMoney(isPayment ? entry.amountMinor : -entry.amountMinor, {
        showPlusSign: true,
      })}
      valueColor={isPayment ? 'positive' : 'foreground'}
      onEdit={() => navigation.navigate('EntryForm', { entryId: entry.id })}
      onDelete={() => deleteEntry(entry)}
    />
  );
});
