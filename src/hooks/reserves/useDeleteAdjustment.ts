import { useTranslation } from 'react-i18next';
import { getAdjustmentTitle } from '../../i18n/getAdjustmentTitle';
import { deleteRecord } from '../../modules/actions/records';
import type { Adjustment } from '../../modules/records/types';
import { useCommit } from '../account/useCommit';
import { useDateFormatter } from '../app/useDateFormatter';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useDialogs } from '../overlays/useDialogs';

/** Returns the function that asks, then deletes. */
export function useDeleteAdjustment(): (adjustment: Adjustment) => Promise<void> {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const { formatDate } = useDateFormatter();
  const { confirmDeletion } = useDialogs();
  const commit = useCommit();

  return async adjustment => {
    const { id, target, amountMinor, date } = adjustment;
    const isConfirmed = await confirmDeletion({
      name: t('entry.deleteName', {
        title: getAdjustmentTitle(adjustment, t),
        // Unsigned, as for an entry: a line can break between a sign and a currency symbol.
        amount: formatMoney(Math.abs(amountMinor)),
      }),
      message: t(`reserves.adjustment.deleteMessage.${target === 'balance' ? target : 'reserve'}`, {
        date: formatDate(date),
      }),
    });
    if (isConfirmed) commit(() => deleteRecord('adjustments', id));
  };
}
