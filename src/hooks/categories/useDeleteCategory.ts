import { useTranslation } from 'react-i18next';
import { getCategoryName } from '../../i18n/recordNames';
import { deleteRecord } from '../../modules/actions/records';
import type { Category } from '../../modules/records/types';
import { useCommit } from '../account/useCommit';
import { useDialogs } from '../overlays/useDialogs';

/** Returns the function that asks, then deletes. It resolves to whether the category was deleted. */
export function useDeleteCategory(): (category: Category) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmDeletion } = useDialogs();
  const commit = useCommit();

  return async category => {
    const isConfirmed = await confirmDeletion({
      name: getCategoryName(category, t),
      message: t('categories.deleteMessage'),
    });
    return isConfirmed && commit(() => deleteRecord('categories', category.id));
  };
}
