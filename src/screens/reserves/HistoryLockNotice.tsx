import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/primitives/Notice';

export function HistoryLockNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="lock-closed-outline"
      message={t('reserves.history.locked')}
      action={{
        label: t('common.seePremium'),
        onPress: () => navigation.navigate('Paywall', { reason: 'history' }),
      }}
    />
  );
}
