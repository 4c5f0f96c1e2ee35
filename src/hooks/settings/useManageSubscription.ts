import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAccount } from '../account/useAccount';
import { useDialogs } from '../overlays/useDialogs';

/** Returns the function that opens the store's subscription page. */
export function useManageSubscription(): () => Promise<void> {
  const { t } = useTranslation();
  const { billing } = useAccount();
  const { showMessage } = useDialogs();
  return async () => {
    try {
      await Linking.openURL(billing.managementUrl);
    } catch {
      await showMessage(t('settings.plan.storeFailure', { returnObjects: true }));
    }
  };
}
