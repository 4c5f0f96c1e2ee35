import { useTranslation } from 'react-i18next';
import { deleteRecord } from '../../modules/actions/records';
import type { Bill } from '../../modules/records/types';
import { useCommit } from '../account/useCommit';
import { useDialogs } from '../overlays/useDialogs';

/** Returns the function that asks, then deletes. It resolves to whether the bill was deleted. */
export function useDeleteBill(): (bill: Bill) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmDeletion } = useDialogs();
  const commit = useCommit();

  return async ({ id, name, repeat }) =>
    (await confirmDeletion({ name, message: t(`bills.deleteMessage.${repeat}`) })) &&
    commit(() => deleteRecord('bills', id));
}
