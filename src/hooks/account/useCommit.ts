import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '../../modules/ledger/types';
import type { RecordWrite } from '../../modules/records/types';
import { useServices } from '../app/useServices';
import { useDialogs } from '../overlays/useDialogs';
import { useAccount } from './useAccount';
import { useRequestSync } from './useSync';

/** Runs `action` on the latest ledger and saves its writes. Returns false if the save failed. */
type Commit = (action: (ledger: Ledger) => readonly RecordWrite[]) => boolean;

/** The one way that screens change data. A failure is shown in a dialog and changes nothing. */
export function useCommit(): Commit {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { store } = useAccount();
  const { showMessage } = useDialogs();
  const requestSync = useRequestSync();

  return useCallback(
    action => {
      try {
        store.commit(action(store.getLedger()));
      } catch {
        haptics.trigger('error');
        void showMessage({
          title: t('common.saveFailure.title'),
          message: t('common.saveFailure.message'),
        });
        return false;
      }
      haptics.trigger('success');
      requestSync();
      return true;
    },
    [store, haptics, showMessage, requestSync, t],
  );
}
