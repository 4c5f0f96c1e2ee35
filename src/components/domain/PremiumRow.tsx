import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanLimits } from '../../hooks/account/usePlan';
import type { PremiumFeature } from '../../modules/entitlements/paywallReason';
import { Badge } from '../primitives/Badge';
import { ListRow, type ListRowProps } from '../primitives/ListRow';

interface PremiumRowProps extends ListRowProps {
  feature: PremiumFeature;
}

/** A row that shows a lock and opens the Paywall while the plan lacks `feature`. */
export function PremiumRow({ feature, ...rowProps }: PremiumRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (usePlanLimits().canUseFeature(feature)) return <ListRow hasChevron {...rowProps} />;
  return (
    <ListRow
      {...rowProps}
      accessory={<Badge icon="lock-closed" label={t('common.premium')} />}
      onPress={() => navigation.navigate('Paywall', { reason: feature })}
    />
  );
}
