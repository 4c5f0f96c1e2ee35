import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../primitives/Notice';

/** Goes beside a list of which the free plan hides a part. */
export function HistoryLockNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="lock-closed-outline"
      message={message}
      action={{
        label: t('common.seePremium'),
        onPress: () => navigation.navigate('Paywall', { reason: 'history' }),
      }}
    />
  );
}
