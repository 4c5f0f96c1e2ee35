import { useTranslation } from 'react-i18next';
import type { RecordWrite } from '../../modules/records/types';
import { useCommit } from '../account/useCommit';
import { useDialogs } from '../overlays/useDialogs';

/**
 * For saving a record that a sync deleted while its form was open. Returns the function that asks,
 * then commits `restoreWrite`, so that the save is an edit and keeps the fields that the form does not
 * show. It resolves to whether the record was restored.
 */
export function useRestoreDeleted(): (restoreWrite: RecordWrite) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const commit = useCommit();

  return async restoreWrite =>
    (await confirmAction({
      title: t('common.restoreDialog.title'),
      message: t('common.restoreDialog.message'),
      confirmLabel: t('common.restoreDialog.confirm'),
    })) && commit(() => [restoreWrite]);
}
