import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/primitives/Notice';
import { useAccountState } from '../../hooks/account/useAccount';
import { useSyncProblem } from '../../hooks/settings/useSyncProblem';

/** Home's note about sync. It renders nothing while sync needs no attention. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problem = useSyncProblem();
  const pendingCount = useAccountState(state => state.pendingCount);
  const unreadableCount = useAccountState(state => state.unreadableRecordCount);
  const action = { label: t('sync.details'), onPress: () => navigation.navigate('SyncDetails') };

  if (problem === 'rejected') {
    return <Notice tone="warning" message={t('sync.notice.paused')} action={action} />;
  }
  if (unreadableCount > 0) {
    const message = t('sync.unreadable.title', { count: unreadableCount });
    return <Notice tone="warning" message={message} action={action} />;
  }
  if (problem === 'offline') {
    const message = t('sync.notice.offline', { count: pendingCount });
    return <Notice icon="cloud-offline-outline" message={message} action={action} />;
  }
  return null;
}
