import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/primitives/ListRow';
import { useAccountState } from '../../hooks/account/useAccount';
import { useIsPremium } from '../../hooks/account/usePlan';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { toIsoDate } from '../../modules/dates/days';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { SettingsGroup } from './SettingsGroup';

export function SubscriptionGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const isPremium = useIsPremium();
  const expiresAt = useAccountState(({ entitlement }) => entitlement.premiumExpiresAt);

  if (!isPremium) {
    return (
      <SettingsGroup title={t('settings.groups.subscription')}>
        <ListRow
          icon="diamond-outline"
          title={t('settings.plan.free')}
          subtitle={t('settings.plan.freeDetail')}
          hasChevron
          onPress={() => navigation.navigate('Paywall', { reason: 'general' })}
        />
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title={t('settings.groups.subscription')}>
      <ListRow
        icon="diamond-outline"
        title={t('paywall.title')}
        subtitle={
          expiresAt === null
            ? t('settings.plan.active')
            : t('settings.plan.paidUntil', { date: formatDate(toIsoDate(expiresAt)) })
        }
      />
      <ManageSubscriptionRow />
    </SettingsGroup>
  );
}
