import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../primitives/Button';
import { EmptyState } from '../primitives/EmptyState';

/** Takes the position of history that the free plan hides. */
export function HistoryLock(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('activity.locked.title')}
      message={t('activity.locked.message')}
    >
      <Button
        label={t('activity.locked.action')}
        onPress={() => navigation.navigate('Paywall', { reason: 'history' })}
      />
    </EmptyState>
  );
}
