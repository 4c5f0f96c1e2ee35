import { useTranslation } from 'react-i18next';
import { deleteRecord } from '../../modules/actions/records';
import type { Entry } from '../../modules/records/types';
import { useCommit } from '../account/useCommit';
import { useDateFormatter } from '../app/useDateFormatter';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useDialogs } from '../overlays/useDialogs';
import { useDescribeEntry } from './useDescribeEntry';

/** Returns the function that asks, then deletes. It resolves to whether the entry was deleted. */
export function useDeleteEntry(): (entry: Entry) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const { formatDate } = useDateFormatter();
  const { confirmDeletion } = useDialogs();
  const describeEntry = useDescribeEntry();
  const commit = useCommit();

  return async entry => {
    const isConfirmed = await confirmDeletion({
      name: t('entry.deleteName', {
        title: describeEntry(entry).title,
        amount: formatMoney(entry.amountMinor),
      }),
      message: t(`entry.deleteMessage.${entry.billId === null ? entry.type : 'billPayment'}`, {
        date: formatDate(entry.date),
      }),
    });
    return isConfirmed && commit(() => deleteRecord('entries', entry.id));
  };
}
