import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { AppText } from '../../components/primitives/AppText';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import { useAccountState } from '../../hooks/account/useAccount';
import { useSyncState } from '../../hooks/account/useSync';
import { useLastSyncedText } from '../../hooks/settings/useLastSyncedText';
import { deriveSyncCondition } from '../../sync/deriveSyncCondition';
import { useTheme } from '../../theme/theme';
import { AccountMissingCard } from './AccountMissingCard';
import { SyncStatusCard } from './SyncStatusCard';
import { UnreadableRecordsCard } from './UnreadableRecordsCard';

export function SyncDetailsScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const condition = deriveSyncCondition(useSyncState());
  const pendingCount = useAccountState(state => state.pendingCount);
  const unreadableCount = useAccountState(state => state.unreadableRecordCount);
  const lastSyncedText = useLastSyncedText();
  // "Everything is synced" would contradict the report of unreadable records.
  const isStatusShown = condition !== 'synced' || unreadableCount === 0;

  return (
    <ScrollScreen header={<StackHeader title={t('sync.title')} />}>
      {unreadableCount > 0 && <UnreadableRecordsCard count={unreadableCount} />}
      {condition === 'accountMissing' ? (
        <AccountMissingCard />
      ) : (
        isStatusShown && <SyncStatusCard condition={condition} />
      )}
      <ListCard>
        <ListRow
          icon="time-outline"
          iconColor="teal"
          title={t('sync.lastSynced')}
          value={lastSyncedText}
          valueColor="foregroundSecondary"
        />
        <ListRow
          icon="cloud-upload-outline"
          title={t('sync.waitingChanges')}
          value={
            pendingCount > 0 ? t('sync.changes', { count: pendingCount }) : t('sync.noChanges')
          }
          valueColor="foregroundSecondary"
        />
      </ListCard>
      <AppText variant="caption" color="foregroundMuted" style={tw`text-center`}>
        {t('sync.footnote')}
      </AppText>
    </ScrollScreen>
  );
}
