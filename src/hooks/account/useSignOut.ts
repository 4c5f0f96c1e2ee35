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

  function getMessage(): string {
    const { pendingCount: count, hasRestored } = store.state.getState();
    if (outcome === 'accountMissing' && hasRestored) return t('app.signOutDialog.accountMissing');
    return count > 0
      ? t('app.signOutDialog.unsynced', { count, email: user.email })
      : t('app.signOutDialog.message', { email: user.email });
  }

  return async () => {
    const isConfirmed = await confirmAction({
      title: t('app.signOutDialog.title'),
      message: getMessage(),
      confirmLabel: t('app.signOut'),
    });
    if (isConfirmed) await auth.signOut();
  };
}
