import { useTranslation } from 'react-i18next';
import { useServices } from '../app/useServices';
import { useDialogs } from '../overlays/useDialogs';
import { useAccount } from './useAccount';
import { useSyncState } from './useSync';

/** Asks first, naming any unsynced changes. They stay on the device for the account's next sign-in. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { store, user } = useAccount();
  const { outcome } = useSyncState();
  const { confirmAction } = useDialogs();

  function getMessage(count: number): string {
    return count > 0
      ? t('app.signOutDialog.unsynced', { count, email: user.email })
      : t('app.signOutDialog.message', { email: user.email });
  }

  return async () => {
    const { pendingCount, hasRestored } = store.state.getState();
    const isOnlyCopy = outcome === 'accountMissing' && hasRestored;
    const isConfirmed = await confirmAction({
      title: t('app.signOutDialog.title'),
      message: isOnlyCopy ? t('app.signOutDialog.accountMissing') : getMessage(pendingCount),
      confirmLabel: t('app.signOut'),
      isDestructive: isOnlyCopy,
    });
    if (isConfirmed) await auth.signOut();
  };
}
