import { useTranslation } from 'react-i18next';
import { useServices } from '../app/useServices';
import { useDialogs } from '../overlays/useDialogs';
import { useAccount } from './useAccount';

/** Asks first, naming any unsynced changes. They stay on the device for the account's next sign-in. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { store, user } = useAccount();
  const { confirmAction } = useDialogs();

  return async () => {
    const count = store.state.getState().pendingCount;
    const isConfirmed = await confirmAction({
      title: t('app.signOutDialog.title'),
      message:
        count > 0
          ? t('app.signOutDialog.unsynced', { count, email: user.email })
          : t('app.signOutDialog.message', { email: user.email }),
      confirmLabel: t('app.signOut'),
    });
    if (isConfirmed) await auth.signOut();
  };
}
