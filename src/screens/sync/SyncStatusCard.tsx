import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { useManualSync } from '../../hooks/account/useManualSync';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import type { SyncCondition } from '../../sync/deriveSyncCondition';

const CONDITION_STYLES = {
  synced: { titleKey: 'synced', icon: 'cloud-done-outline', color: 'positive' },
  waiting: { titleKey: 'waiting', icon: 'cloud-upload-outline', color: 'brandText' },
  offline: { titleKey: 'offline', icon: 'cloud-offline-outline', color: 'foregroundMuted' },
  refused: { titleKey: 'paused', icon: 'pause-outline', color: 'tax' },
  sessionExpired: { titleKey: 'paused', icon: 'key-outline', color: 'tax' },
  storageFull: { titleKey: 'paused', icon: 'phone-portrait-outline', color: 'tax' },
} as const;

interface SyncStatusCardProps {
  condition: Exclude<SyncCondition, 'accountMissing'>;
}

export function SyncStatusCard({ condition }: SyncStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { isSyncing, syncNow } = useManualSync();
  const signOut = useSignOut();
  const { titleKey, ...iconProps } = CONDITION_STYLES[condition];
  const isSessionExpired = condition === 'sessionExpired';
  const isRejected = titleKey === 'paused';
  const title = t(`sync.titles.${titleKey}`);
  const retryVariant = isRejected ? 'primary' : 'secondary';
  useAnnouncement(isSyncing ? undefined : title);

  return (
    <EmptyState {...iconProps} title={title} message={t(`sync.messages.${condition}`)}>
      {isSessionExpired && <Button label={t('sync.signInAgain')} onPress={signOut} />}
      <Button
        variant={isSessionExpired ? 'text' : retryVariant}
        label={t(isRejected ? 'common.tryAgain' : 'sync.syncNow')}
        isLoading={isSyncing}
        onPress={syncNow}
      />
    </EmptyState>
  );
}
