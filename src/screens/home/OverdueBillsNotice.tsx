import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/primitives/Notice';

/** An occurrence that was paid but never marked keeps lowering Safe to Spend, so Home points to it. */
export function OverdueBillsNotice({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      message={t('home.overdueBills', { count })}
      action={{
        label: t('home.seeBills'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Activity', params: { segment: 'bills' } }),
      }}
    />
  );
}
