import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../components/primitives/Badge';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import { Touchable } from '../../components/primitives/Touchable';
import { useAccount, useAccountState } from '../../hooks/account/useAccount';
import { useIsPremium } from '../../hooks/account/usePlan';
import { useSyncState } from '../../hooks/account/useSync';
import { useLastSyncedText } from '../../hooks/settings/useLastSyncedText';
import { useTheme } from '../../theme/theme';

/** Below this window width, in points at normal text size, the Upgrade button crowds out the address. */
const MIN_UPGRADE_WIDTH = 360;

export function AccountCard(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const isPremium = useIsPremium();
  const { syncStatus } = useSyncState();
  const count = useAccountState(state => state.pendingCount);
  const when = useLastSyncedText();
  const isRejected = syncStatus === 'rejected';
  const { width, fontScale } = useWindowDimensions();
  const isUpgradeShown = !isPremium && !isRejected && width / fontScale >= MIN_UPGRADE_WIDTH;

  function describeSync(): string {
    if (isRejected) return t('sync.summary.paused');
    if (count > 0) return t('sync.summary.waiting', { count });
    if (syncStatus === 'offline') return t('sync.summary.offline');
    return syncStatus === 'synced' ? t('sync.summary.synced', { when }) : t('sync.summary.syncing');
  }

  const upgradeButton = (
    <Touchable
      onPress={() => navigation.navigate('Paywall', { reason: 'general' })}
      style={tw`justify-center px-2`}
    >
      <Badge label={t('settings.plan.upgrade')} />
    </Touchable>
  );

  return (
    <ListCard>
      <ListRow
        icon={isRejected ? 'warning-outline' : 'person-outline'}
        iconColor={isRejected ? 'tax' : 'brandText'}
        title={user.email}
        subtitle={t('settings.plan.withSync', {
          plan: t(isPremium ? 'settings.plan.premium' : 'settings.plan.free'),
          syncSummary: describeSync(),
        })}
        hasChevron={!isUpgradeShown}
        control={isUpgradeShown && upgradeButton}
        onPress={() => navigation.navigate('SyncDetails')}
      />
    </ListCard>
  );
}
