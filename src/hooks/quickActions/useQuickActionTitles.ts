import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../app/useServices';

/** Fills the app icon's long-press menu in the app's language, whether or not a user is signed in. */
export function useQuickActionTitles(): void {
  const { t } = useTranslation();
  const { quickActions } = useServices();
  useEffect(() => {
    quickActions.setTitles({
      expense: t('quickActions.expense'),
      payment: t('quickActions.payment'),
    });
  }, [quickActions, t]);
}
