import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../primitives/Button';
import { EmptyState } from '../primitives/EmptyState';
import { Notice } from '../primitives/Notice';

/** The prompt for history that the free plan hides: a card, or a one-line notice with `noticeText`. */
export function HistoryLock({ noticeText }: { noticeText?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('activity.locked.action'),
    onPress: () => navigation.navigate('Paywall', { reason: 'history' }),
  };
  if (noticeText) return <Notice icon="lock-closed-outline" message={noticeText} action={action} />;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('activity.locked.title')}
      message={t('activity.locked.message')}
    >
      <Button {...action} />
    </EmptyState>
  );
}
