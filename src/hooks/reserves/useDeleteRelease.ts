import { useTranslation } from 'react-i18next';
import { deleteRecord } from '../../modules/actions/records';
import type { Release } from '../../modules/records/types';
import { useCommit } from '../account/useCommit';
import { useDateFormatter } from '../app/useDateFormatter';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useDialogs } from '../overlays/useDialogs';

/** Returns the function that asks, then deletes. It resolves to whether the release was deleted. */
export function useDeleteRelease(): (release: Release) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const { formatDate } = useDateFormatter();
  const { confirmDeletion } = useDialogs();
  const commit = useCommit();

  return async ({ id, kind, amountMinor, date }) => {
    const isConfirmed = await confirmDeletion({
      name: t('entry.deleteName', {
        title: t(`reserves.release.titles.${kind}`),
        amount: formatMoney(amountMinor),
      }),
      message: t('reserves.release.deleteMessage', { date: formatDate(date) }),
    });
    return isConfirmed && commit(() => deleteRecord('releases', id));
  };
}
