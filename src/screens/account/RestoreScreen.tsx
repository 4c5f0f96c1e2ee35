import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from '../../components/layout/FailureScreen';
import { Button } from '../../components/primitives/Button';
import { useManualSync } from '../../hooks/account/useManualSync';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useSyncState } from '../../hooks/account/useSync';
import { ProgressScreen } from './ProgressScreen';

/** The first sync of an account on this device. */
export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { syncStatus, restoreProgress } = useSyncState();
  const { isSyncing, syncNow } = useManualSync();
  const signOut = useSignOut();

  if (syncStatus === 'offline' || syncStatus === 'rejected') {
    return (
      <FailureScreen
        icon="cloud-offline-outline"
        title={t('app.restore.failedTitle')}
        message={t(`app.restore.${syncStatus}`)}
      >
        <Button label={t('common.tryAgain')} isLoading={isSyncing} onPress={syncNow} />
        <Button variant="text" label={t('app.signOut')} onPress={signOut} />
      </FailureScreen>
    );
  }

  const { restoredCount = 0, totalCount = 0 } = restoreProgress ?? {};
  return (
    <ProgressScreen
      icon="cloud-download-outline"
      title={t('app.restore.title')}
      message={t('app.restore.message')}
      fraction={totalCount > 0 ? restoredCount / totalCount : 0}
      progressText={
        totalCount > 0 ? t('app.restore.progress', { restoredCount, totalCount }) : undefined
      }
    />
  );
}
