import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { useAccount } from '../../hooks/account/useAccount';
import { useSaveLocally } from '../../hooks/settings/useSaveLocally';

export function UnreadableRecordsCard({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const saveLocally = useSaveLocally();
  return (
    <EmptyState
      icon="warning-outline"
      color="tax"
      title={t('sync.unreadable.title', { count })}
      message={t('sync.unreadable.message')}
    >
      <Button
        variant="secondary"
        label={t('settings.balanceCheck.title')}
        onPress={() => navigation.navigate('BalanceCheck')}
      />
      <Button
        variant="text"
        label={t('sync.unreadable.dismiss')}
        onPress={() => saveLocally(store.dismissUnreadableRecords)}
      />
    </EmptyState>
  );
}
