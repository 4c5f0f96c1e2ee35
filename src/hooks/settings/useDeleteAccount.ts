import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/useAccount';
import { useRequestSync } from '../account/useSync';
import { useServices } from '../app/useServices';
import { useSaveLastStream } from '../entry/useSaveLastStream';
import { useDialogs } from '../overlays/useDialogs';
import { useShowToast } from '../overlays/useShowToast';

interface AccountDeletion {
  isDeleting: boolean;
  hasFailed: boolean;
  /** Asks first, except when it repeats a failed attempt. */
  requestDeletion(): Promise<void>;
}

/** Local data is erased only after the server confirms. A retry after a lost reply confirms again. */
export function useDeleteAccount(): AccountDeletion {
  const { t } = useTranslation();
  const { auth, storage } = useServices();
  const { user, store } = useAccount();
  const saveLastStream = useSaveLastStream();
  const { confirmAction, showMessage } = useDialogs();
  const showToast = useShowToast();
  const requestSync = useRequestSync();

  /** The account no longer exists, so a failure here is reported and does not prevent sign-out. */
  async function deleteLocalData(): Promise<void> {
    // Closed first, so that a running sync cannot write to the erased storage.
    store.close();
    try {
      await storage.deleteAccountStorage(user.uid);
      saveLastStream(null);
      showToast(t('settings.deleteAccount.deleted'));
    } catch {
      void showMessage({
        title: t('settings.deleteAccount.deleted'),
        message: t('settings.deleteAccount.localFailure'),
      });
    }
  }

  const deletion = useMutation({
    networkMode: 'always',
    async mutationFn() {
      await auth.deleteAccount();
      await deleteLocalData();
      await auth.signOut();
    },
    // The request may have been applied, which a sync detects and reports.
    onError: requestSync,
  });
  usePreventRemove(deletion.isPending, () => {});

  return {
    isDeleting: deletion.isPending,
    hasFailed: deletion.isError,
    async requestDeletion() {
      const isConfirmed =
        deletion.isError ||
        (await confirmAction({
          title: t('settings.deleteAccount.confirmTitle'),
          message: t('settings.deleteAccount.confirmMessage', { email: user.email }),
          confirmLabel: t('settings.deleteAccount.confirm'),
          isDestructive: true,
        }));
      if (isConfirmed) deletion.mutate();
    },
  };
}
