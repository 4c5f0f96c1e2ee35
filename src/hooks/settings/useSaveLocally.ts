import { useTranslation } from 'react-i18next';
import { useDialogs } from '../overlays/useDialogs';

/** For writes that are not records, and so bypass `useCommit`. A full disk is shown in a dialog. */
export function useSaveLocally(): (write: () => void) => void {
  const { t } = useTranslation();
  const { showMessage } = useDialogs();
  return write => {
    try {
      write();
    } catch {
      void showMessage(t('common.saveFailure', { returnObjects: true }));
    }
  };
}
